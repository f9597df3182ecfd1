import { fireEvent, screen } from '@testing-library/react-native';
import { DURATIONS_MS } from '../../constants/theme';
import { createDraft } from './drafts';
import { advanceTimers, pressButton, renderApp } from './renderApp';

export async function openEditor(paletteName) {
  await pressButton(`More actions for ${paletteName}`);
  await pressButton('Edit');
}

/** Renders the app with one user palette made from `fields`, and opens it in the editor. */
export async function renderEditor(fields) {
  const app = await renderApp({ palettes: [createDraft(fields)] });
  await openEditor(app.palettes[0].name);
  return app;
}

/** Returns the hex at the end of each accessibility label that matches `labelPattern`. */
export function getLabeledHexes(labelPattern) {
  return screen
    .getAllByLabelText(labelPattern)
    .map((row) => row.props.accessibilityLabel.slice(-7));
}

export function getEditorHexes() {
  return getLabeledHexes(/^Edit color/);
}

export function typeColor(text) {
  fireEvent.changeText(screen.getByLabelText('Hex or RGB color'), text);
}

export async function pressDone() {
  await pressButton('Done');
  await advanceTimers(DURATIONS_MS.sheet);
}

/** Opens the picker with the button `buttonName`, types `text` and closes the picker. */
export async function pickColor(buttonName, text) {
  await pressButton(buttonName);
  typeColor(text);
  await pressDone();
}

export function performAccessibilityAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Presses Save on the screen, then in the sheet that asks for the name. */
export async function saveWithSuggestedName() {
  await pressButton('Save');
  await pressButton('Save');
}

export function getUserPalettes(container) {
  return container.paletteStore.getState().userPalettes;
}
