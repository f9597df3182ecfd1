import { createStore } from 'zustand/vanilla';
import { i18n } from '../../i18n';
import { startWidgetPublisher } from '../../operations/widgetPublisher';
import { createFakeWidget } from '../support/fakes/widget';
import { createPaletteState, createUserPalettes } from '../support/paletteState';

const [PALETTE] = createUserPalettes(1);

async function startPublishing() {
  const widget = createFakeWidget();
  const paletteStore = createStore(() => createPaletteState([PALETTE]));
  const settingsStore = createStore(() => ({
    installId: 'install',
    widgetDefaults: { sourceId: 'liked', layout: 'stripes', size: 'small' }
  }));
  startWidgetPublisher({ services: { widget }, paletteStore, settingsStore, translate: i18n.t });
  await jest.runAllTimersAsync();
  return { widget, paletteStore, settingsStore };
}

test.each([
  ['a like', createPaletteState([PALETTE], [PALETTE.id]), 'liked', ['Palette 0']],
  ['a rename', createPaletteState([{ ...PALETTE, name: 'Harbor' }]), 'mine', ['Harbor']],
  ['a deletion', createPaletteState([]), 'mine', []]
])('publishes %s', async (_, paletteState, sourceId, expectedNames) => {
  const { widget, paletteStore } = await startPublishing();

  paletteStore.setState(paletteState);
  await jest.runAllTimersAsync();

  const { palettes } = widget.getSnapshot().sources.find(({ id }) => id === sourceId);
  expect(palettes.map(({ name }) => name)).toEqual(expectedNames);
});

test('publishes new defaults', async () => {
  const { widget, settingsStore } = await startPublishing();
  settingsStore.setState({ widgetDefaults: { sourceId: 'mine', layout: 'bars', size: 'small' } });
  await jest.runAllTimersAsync();
  expect(widget.getSnapshot().defaults).toEqual({ sourceId: 'mine', layout: 'bars' });
});

test('does not publish an unchanged snapshot again', async () => {
  const { widget, paletteStore } = await startPublishing();
  paletteStore.setState(createPaletteState([{ ...PALETTE }]));
  await jest.runAllTimersAsync();
  expect(widget.publishSnapshot).toHaveBeenCalledTimes(1);
});
