import { createSnapshotBuilder } from '../libs/widget/snapshot';
import { startPublisher } from './startPublisher';

/** Keeps the widgets' snapshot current. Returns a function that stops publishing. */
export function startWidgetPublisher({ services, paletteStore, settingsStore, translate }) {
  const { installId } = settingsStore.getState();
  let buildSnapshot = null;
  let publishedJson = null;

  function selectInputs() {
    const { userPalettes, palettesById, likedIds } = paletteStore.getState();
    const { widgetDefaults } = settingsStore.getState();
    return { userPalettes, palettesById, likedIds, widgetDefaults };
  }

  async function publishSnapshot({ widgetDefaults, ...paletteState }) {
    buildSnapshot ??= createSnapshotBuilder({ installId, translate });
    const snapshotJson = JSON.stringify(buildSnapshot(paletteState, widgetDefaults));
    if (snapshotJson === publishedJson) return;
    await services.widget.publishSnapshot(snapshotJson);
    publishedJson = snapshotJson;
  }

  const stores = [paletteStore, settingsStore];
  return startPublisher({ stores, selectInputs, publish: publishSnapshot });
}
