import { act, screen, within } from '@testing-library/react-native';
import Pane from '../../components/common/Pane';
import SheetOverlay from '../../components/common/SheetOverlay';
import { getCanvasPaletteName } from '../support/canvas';
import { createFakeHinge } from '../support/fakes/hinge';
import {
  PHONE_SIZE,
  pressButton,
  pressTab,
  renderApp,
  resizeWindow,
  TABLET_SIZE
} from '../support/renderApp';

const DUAL_SCREEN_SIZE = { width: 1108, height: 720 };
const HINGE = { orientation: 'vertical', x: 540, y: 0, width: 28, height: 720 };

test('on a tablet a card opens beside Browse', async () => {
  await renderApp({ windowSize: TABLET_SIZE });

  await pressButton(/^Fig and Honey, Warm/);

  expect(getCanvasPaletteName()).toBe('Fig and Honey');
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('on a tablet the Palette tab expands the canvas', async () => {
  await renderApp({ windowSize: TABLET_SIZE });

  await pressTab('Palette');

  expect(getCanvasPaletteName()).toBe('Harbor at Dusk');
  expect(screen.queryByRole('searchbox')).toBeNull();
});

test('leaving Ambient keeps the screen beside the canvas', async () => {
  await renderApp({ windowSize: TABLET_SIZE });
  await pressButton('Harbor at Dusk, insights');
  await pressButton('Ambient');

  await pressButton(/^Exit Ambient/);

  expect(screen.getByRole('tab', { name: 'Check' })).toBeOnTheScreen();
});

test('narrowing the window to one pane keeps the selection', async () => {
  await renderApp({ windowSize: TABLET_SIZE });
  await pressButton(/^Fig and Honey, Warm/);

  await resizeWindow(PHONE_SIZE);

  await pressTab('Palette');
  expect(getCanvasPaletteName()).toBe('Fig and Honey');
});

test('unfolding on the Palette tab puts Browse beside the same palette', async () => {
  const { services } = await renderApp();
  await pressButton(/^Fig and Honey, Warm/);
  await resizeWindow(DUAL_SCREEN_SIZE);

  await act(async () => services.hinge.emitHinge(HINGE));

  expect(getCanvasPaletteName()).toBe('Fig and Honey');
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test.each([
  ['Mood', { x: 0, width: 540 }],
  ['Export', { x: 568, width: 540 }]
])('the %s sheet stays on its side of the hinge', async (buttonName, expectedRect) => {
  await renderApp({ windowSize: DUAL_SCREEN_SIZE, services: { hinge: createFakeHinge(HINGE) } });

  await pressButton(buttonName);

  const pane = within(screen.UNSAFE_getByType(SheetOverlay)).UNSAFE_getByType(Pane);
  expect(pane.props.rect).toMatchObject(expectedRect);
});
