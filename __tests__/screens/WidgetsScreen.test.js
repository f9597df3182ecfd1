import { screen, waitFor } from '@testing-library/react-native';
import { createDraft } from '../support/drafts';
import { createFakeWidget } from '../support/fakes/widget';
import { pressButton, pressByRole, pressTab, renderApp } from '../support/renderApp';

const EMPTY_PROMPT = 'Like or create a palette to see it here';

async function openWidgetsScreen() {
  await pressTab('Guide');
  await pressButton('Widgets and shortcuts');
  await pressButton('Set up a widget');
}

async function renderWidgetsScreen(sourceName, options) {
  const app = await renderApp({ palettes: [createDraft({ name: 'Client Work' })], ...options });
  await openWidgetsScreen();
  await pressButton(sourceName);
  return app;
}

test('acceptance 12: a widget set to Liked shows the empty prompt when there are no likes', async () => {
  await renderWidgetsScreen('Liked');
  expect(screen.getByText(EMPTY_PROMPT)).toBeOnTheScreen();
});

test('acceptance 12: a liked palette appears in the widget after a tap on the arrow', async () => {
  await renderWidgetsScreen('Liked');
  await pressButton(EMPTY_PROMPT);
  await pressButton('Like Client Work');
  await openWidgetsScreen();

  await pressButton('Show next palette');

  expect(screen.getByRole('button', { name: 'Open Client Work' })).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_PROMPT)).not.toBeOnTheScreen();
});

test('acceptance 12: a like reaches the snapshot that Home Screen widgets read', async () => {
  const { services } = await renderApp({ palettes: [createDraft({ name: 'Client Work' })] });
  await pressButton('Like Client Work');
  await waitFor(() =>
    expect(services.widget.getSnapshot()?.sources[0]).toMatchObject({
      id: 'liked',
      palettes: [{ name: 'Client Work' }]
    })
  );
});

test('the empty prompt opens Browse', async () => {
  await renderWidgetsScreen('Liked');
  await pressButton(EMPTY_PROMPT);
  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});

test('a tap on the widget opens its palette', async () => {
  await renderWidgetsScreen('Mine');
  await pressButton('Open Client Work');
  expect(screen.getByRole('tab', { name: 'Palette' })).toBeSelected();
  expect(screen.getByText('Client Work')).toBeOnTheScreen();
});

test('the arrow shows another palette of the source', async () => {
  const palettes = [createDraft({ name: 'Client A' }), createDraft({ name: 'Client B' })];
  await renderWidgetsScreen('Mine', { palettes });
  const expectedName = screen.queryByText('Client A') ? 'Client B' : 'Client A';
  await pressButton('Show next palette');
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test.each([
  ['Small', 0],
  ['Medium', 0],
  ['Large', 3]
])('a %s widget of three colors has %i hex labels', async (sizeName, expectedCount) => {
  await renderWidgetsScreen('Mine');
  await pressTab(sizeName);
  expect(screen.queryAllByText(/^#[0-9A-F]{6}$/)).toHaveLength(expectedCount);
});

test('the chosen source and layout become the defaults for new widgets', async () => {
  const { services } = await renderWidgetsScreen('Mine');
  await pressByRole('radio', 'Circles');
  await waitFor(() =>
    expect(services.widget.getSnapshot()?.defaults).toEqual({ sourceId: 'mine', layout: 'circles' })
  );
});

test('there is no add button when the launcher cannot pin a widget', async () => {
  await renderWidgetsScreen('Mine');
  expect(screen.queryByRole('button', { name: 'Add to Home Screen' })).not.toBeOnTheScreen();
});

test('the add button asks the launcher for a widget of the chosen size', async () => {
  const widget = createFakeWidget({ isPinSupported: true });
  await renderWidgetsScreen('Mine', { services: { widget } });
  await pressTab('Large');
  await pressButton('Add to Home Screen');
  expect(widget.requestPin).toHaveBeenCalledWith('large');
});

test('a refused request to add a widget is reported', async () => {
  const widget = createFakeWidget({ isPinSupported: true });
  widget.requestPin.mockRejectedValue(new Error('Unsupported launcher'));
  await renderWidgetsScreen('Mine', { services: { widget } });
  await pressButton('Add to Home Screen');
  expect(await screen.findByText(/The widget could not be added/)).toBeOnTheScreen();
});
