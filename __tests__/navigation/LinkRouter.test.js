import { act, screen } from '@testing-library/react-native';
import { createLink } from '../../libs/links';
import { findPack } from '../../libs/palette/catalog';
import { getCanvasPaletteName } from '../support/canvas';
import { createDraft } from '../support/drafts';
import { createFakePhotoFiles } from '../support/fakes/photoFiles';
import { BLUE, createStripedImage, encodePng, RED } from '../support/images';
import {
  advanceTimers,
  pressButton,
  pressTab,
  renderApp,
  resizeWindow,
  TABLET_SIZE
} from '../support/renderApp';
import { getUserPalettes, openEditor } from '../support/editor';

const HIDDEN_PALETTE = findPack('sanzo-wada').palettes[0];
const IMPORT_URL = 'fandeck://import?name=Shared&colors=1E3A5F-3F7C85';

async function emitUrl(services, url) {
  await act(async () => services.links.emitUrl(url));
}

const STARTS = {
  cold: (url, services) => renderApp({ initialUrl: url, services }),
  async warm(url, services) {
    const app = await renderApp({ services });
    await pressTab('Library');
    await pressButton('Warm pack');
    await emitUrl(app.services, url);
    return app;
  }
};

describe.each(Object.entries(STARTS))('from a %s start', (_, startWithUrl) => {
  function startWithPhoto(parameters) {
    const photoFiles = createFakePhotoFiles();
    const uri = photoFiles.addCachedFile(encodePng(createStripedImage([RED, BLUE])));
    return startWithUrl(createLink('photo', { uri, ...parameters }), { photoFiles });
  }

  test('a palette link opens its palette, also from a hidden pack', async () => {
    await startWithUrl(`fandeck://palette/${HIDDEN_PALETTE.id}`);

    expect(getCanvasPaletteName()).toBe(HIDDEN_PALETTE.name);
  });

  test.each([
    ['fandeck://random', 'button', /, insights$/],
    ['fandeck://ambient', 'button', /^Exit Ambient/],
    ['fandeck://create', 'heading', 'Create'],
    ['fandeck://camera', 'button', 'Close camera'],
    ['fandeck://browse', 'heading', 'Browse'],
    [IMPORT_URL, 'button', /^Save/]
  ])('%s opens its screen', async (url, role, name) => {
    await startWithUrl(url);

    expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
  });

  test('a photo link opens the photo in Create', async () => {
    await startWithPhoto();

    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Photo' })).toBeSelected();
  });

  test('a photo link with save=1 saves exactly one palette', async () => {
    const { container } = await startWithPhoto({ save: '1' });
    await screen.findByRole('button', { name: 'Untitled 1, insights' });

    await resizeWindow(TABLET_SIZE);
    await advanceTimers(1000);

    expect(getUserPalettes(container)).toMatchObject([{ kind: 'photo' }]);
  });

  test.each([
    ['fandeck://palette/unknown-id', /isn’t on this device/],
    [createLink('photo', { uri: 'file:///other-app/photo.jpg' }), /can’t open that photo/],
    ['fandeck://constructor', /doesn’t recognize that link/]
  ])('%s lands on Browse with a message', async (url, message) => {
    await startWithUrl(url);

    expect(screen.getByRole('heading', { name: 'Browse' })).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

test('a link to a deleted palette shows a message', async () => {
  const { container, services, palettes } = await renderApp({ palettes: [createDraft()] });
  await act(() => container.paletteStore.getState().deletePalette(palettes[0].id));

  await emitUrl(services, `fandeck://palette/${palettes[0].id}`);

  expect(screen.getByText(/isn’t on this device/)).toBeOnTheScreen();
});

test('Ambient from a link exits to the canvas', async () => {
  await renderApp({ initialUrl: 'fandeck://ambient' });

  await pressButton(/^Exit Ambient/);

  expect(getCanvasPaletteName()).toBe('Harbor at Dusk');
});

test('the same link works a second time', async () => {
  const { services } = await renderApp({ initialUrl: 'fandeck://create' });
  await pressTab('Browse');

  await emitUrl(services, 'fandeck://create');

  expect(screen.getByRole('heading', { name: 'Create' })).toBeOnTheScreen();
});

test('a link closes an open sheet', async () => {
  const { services } = await renderApp();
  await pressButton('Mood');

  await emitUrl(services, 'fandeck://create');

  expect(screen.queryByRole('heading', { name: 'Mood' })).toBeNull();
});

describe('with unsaved changes in the editor', () => {
  async function emitUrlDuringEdit() {
    const { services } = await renderApp();
    await openEditor('Fig and Honey');
    await pressButton(/^Add/);
    await emitUrl(services, 'fandeck://create');
  }

  test('"Keep editing" drops the link and keeps the draft', async () => {
    await emitUrlDuringEdit();

    await pressButton('Keep editing');

    expect(screen.getByText('6 of 10')).toBeOnTheScreen();
  });

  test('"Discard and open" follows the link', async () => {
    await emitUrlDuringEdit();

    await pressButton('Discard and open');

    expect(screen.getByRole('heading', { name: 'Create' })).toBeOnTheScreen();
  });
});
