import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HARBOR } from './exportPalettes';
import { flushUpdates, pressButton, renderApp } from './renderApp';

export async function openExportSheet(paletteName) {
  // A user's palette is listed before a curated one of the same name.
  const [menuButton] = await screen.findAllByLabelText(`More actions for ${paletteName}`);
  fireEvent.press(menuButton);
  await pressButton('Export');
}

/** Renders the app with the export sheet open on the first of `palettes`. */
export async function renderExportSheet({ palettes = [HARBOR], ...options } = {}) {
  const app = await renderApp({ palettes, ...options });
  await openExportSheet(palettes[0].name);
  return { ...app, exportFiles: app.services.exportFiles };
}

/** Resolves to the only file that the fake `exportFiles` has shared. */
export async function waitForSharedFile(exportFiles) {
  await waitFor(() => expect(exportFiles.sharedFiles).toHaveLength(1));
  await flushUpdates();
  return exportFiles.sharedFiles[0];
}
