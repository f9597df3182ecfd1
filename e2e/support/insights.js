import { openLink, pressButton, savePalettes } from './preview';

/** Saves `draft`, opens it on the canvas and taps its name. */
export async function openInsights(page, draft) {
  const [palette] = await savePalettes(page, [draft]);
  await openLink(page, `fandeck://palette/${palette.id}`);
  await pressButton(page, `${draft.name}, insights`);
}
