import { act, fireEvent, screen } from '@testing-library/react-native';
import { LAYOUTS } from '../../constants/palette';
import { fireCanvasGesture, getCanvasPaletteName, swipeCanvas } from '../support/canvas';
import { createDraft } from '../support/drafts';
import {
  flushUpdates,
  pressButton,
  pressByRole,
  pressTab,
  renderApp,
  restartApp
} from '../support/renderApp';

async function openCanvas(cardName = /^Harbor at Dusk, /) {
  const app = await renderApp();
  await pressButton(cardName);
  return app;
}

async function openLikedList() {
  await renderApp();
  await pressButton('Like Glacier Milk');
  await pressButton('Like Harbor at Dusk');
  await pressButton('Liked');
  await pressButton(/^Harbor at Dusk, /);
}

test('acceptance 2: tapping a color copies its exact hex and shows the toast', async () => {
  const { services } = await openCanvas();

  await pressButton('Deep Navy, dark muted blue, #1E3A5F, RGB 30 58 95');

  expect(await services.clipboard.readText()).toBe('#1E3A5F');
  expect(screen.getByText('Copied #1E3A5F')).toBeOnTheScreen();
});

test.each(LAYOUTS)('the %s layout shows hex and RGB on every color', async (defaultLayout) => {
  const { container } = await openCanvas();

  await act(() => container.settingsStore.getState().updateSettings({ defaultLayout }));

  expect(screen.getAllByText(/^#[0-9A-F]{6}$/)).toHaveLength(5);
  expect(screen.getAllByText(/^\d+ \d+ \d+$/)).toHaveLength(5);
});

describe('paging', () => {
  test.each([
    ['up', 'Glacier Milk'],
    ['down', 'Harbor at Dusk'],
    ['slightlyUp', 'Fig and Honey']
  ])('a swipe %s from Fig and Honey shows %s', async (direction, expectedName) => {
    await openCanvas(/^Fig and Honey, /);

    await swipeCanvas(direction);

    expect(getCanvasPaletteName()).toBe(expectedName);
  });

  test('an accessibility action shows the next palette', async () => {
    await openCanvas();

    fireEvent(screen.getByRole('button', { name: /#1E3A5F/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'nextPalette' }
    });
    await flushUpdates();

    expect(getCanvasPaletteName()).toBe('Fig and Honey');
  });

  test('follows the list that the user came from', async () => {
    await openLikedList();

    await swipeCanvas('up');

    expect(getCanvasPaletteName()).toBe('Glacier Milk');
  });

  test('unliking a palette of the Liked list keeps its page', async () => {
    await openLikedList();

    await pressButton('Unlike Harbor at Dusk');

    expect(getCanvasPaletteName()).toBe('Harbor at Dusk');
  });

  test('skips the palettes of a pack that was hidden', async () => {
    await openCanvas();
    await pressTab('Library');
    await pressByRole('switch', 'Show Warm in Browse');
    await pressTab('Palette');

    await swipeCanvas('up');

    expect(getCanvasPaletteName()).toBe('Glacier Milk');
  });

  test('deleting the palette on the canvas shows the next one', async () => {
    await renderApp({ palettes: [createDraft({ name: 'Client Work' })] });
    await pressButton('More actions for Client Work');

    await pressButton('Delete');

    await pressTab('Palette');
    expect(getCanvasPaletteName()).toBe('Harbor at Dusk');
  });
});

test.each([
  ['left', 'grid'],
  ['right', 'bars']
])(
  'a swipe %s selects the %s layout for the next launch too',
  async (direction, expectedLayout) => {
    const { services } = await openCanvas();

    await swipeCanvas(direction);

    const { container } = await restartApp(services);
    expect(container.settingsStore.getState().defaultLayout).toBe(expectedLayout);
  }
);

test('the export sheet closes when its palette is deleted', async () => {
  const { container, palettes } = await renderApp({ palettes: [createDraft()] });
  await pressTab('Palette');
  await pressButton('Export');

  await act(() => container.paletteStore.getState().deletePalette(palettes[0].id));

  expect(screen.queryByRole('heading', { name: 'Export' })).toBeNull();
});

test('a long press opens the editor', async () => {
  await openCanvas();

  await fireCanvasGesture('canvas-edit');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

describe('the gesture hint', () => {
  test('does not return after it is dismissed', async () => {
    const { services } = await openCanvas();
    await pressButton('Got it');

    await restartApp(services);

    await pressTab('Palette');
    expect(screen.queryByText('Tap a color to copy it')).toBeNull();
  });

  test('closes on the first swipe', async () => {
    await openCanvas();
    const hint = screen.getByText('Tap a color to copy it');

    await swipeCanvas('up');

    expect(hint).not.toBeOnTheScreen();
  });
});
