import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createDraft } from '../support/drafts';
import {
  BLUE,
  createGrayImageWithRedArea,
  createStripedImage,
  encodePng,
  TRANSPARENT
} from '../support/images';
import { flushUpdates, pressButton, pressTab, renderApp } from '../support/renderApp';
import { getLabeledHexes, getUserPalettes, performAccessibilityAction } from '../support/editor';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn()
}));

const GRAY_PHOTO = encodePng(createGrayImageWithRedArea(2));
const UNREADABLE_FILE = Buffer.from('not an image');

async function choosePhoto({ photoFiles }, bytes) {
  const assets = [{ uri: photoFiles.addCachedFile(bytes) }];
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await pressButton('Choose from library');
}

async function renderPhotoMode(bytes = GRAY_PHOTO) {
  const { container, services } = await renderApp({ initialUrl: 'fandeck://create' });
  await pressTab('Photo');
  await choosePhoto(services, bytes);
  return { container, services, getPalettes: () => getUserPalettes(container) };
}

function listShownHexes() {
  return getLabeledHexes(/^Copy #/);
}

function movePoint(number, actionName) {
  performAccessibilityAction(`Sample point ${number}`, actionName);
}

async function savePalette() {
  await pressButton('Save');
  fireEvent(screen.getByLabelText('Palette name'), 'submitEditing');
  await flushUpdates();
}

async function reopenPalette(name) {
  await pressTab('Browse');
  await pressButton(`More actions for ${name}`);
  await pressButton('Open photo');
}

test('acceptance 6: a mostly gray photo with one small red area gives a red color', async () => {
  await renderPhotoMode();

  expect(listShownHexes()).toContain('#DC1E1E');
  expect(screen.getAllByLabelText(/^Sample point/)).toHaveLength(5);
});

test.each([
  ['More colors', 3, 8],
  ['Fewer colors', 2, 3]
])('%s is disabled after %i presses, at %i points', async (name, pressCount, pointCount) => {
  await renderPhotoMode();

  for (let index = 0; index < pressCount; index += 1) await pressButton(name);

  expect(screen.getAllByLabelText(/^Sample point/)).toHaveLength(pointCount);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('an accessibility action moves a point and re-samples it', async () => {
  await renderPhotoMode();
  const number = listShownHexes().indexOf('#DC1E1E') + 1;

  movePoint(number, 'moveDown');

  expect(screen.getByLabelText(`Sample point ${number}`)).toHaveAccessibilityValue({
    text: '#ADADAD, 75% from the left, 31% from the top'
  });
});

test('tapping a swatch copies its hex', async () => {
  const { services } = await renderPhotoMode();

  await pressButton('Copy #DC1E1E');

  expect(await services.clipboard.readText()).toBe('#DC1E1E');
});

test('Save stores the shown colors, their points and the photo', async () => {
  const { container, getPalettes } = await renderPhotoMode();
  const colors = listShownHexes().map((hex) => ({ hex }));

  await savePalette();

  const [palette] = getPalettes();
  expect(palette).toMatchObject({ name: 'Untitled 1', kind: 'photo', colors });
  expect(palette.samplePoints).toHaveLength(5);
  expect(await container.photos.getPhotoSource(palette.photoId)).toMatchObject({
    width: 256,
    height: 192
  });
});

test('a photo that cannot be stored shows an error and saves no palette', async () => {
  const { services, getPalettes } = await renderPhotoMode();
  jest.spyOn(services.photoFiles, 'writeBytes').mockRejectedValue(new Error('No space left'));

  await savePalette();

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  expect(getPalettes()).toEqual([]);
});

test('saving a reopened palette updates the moved point and keeps the rest', async () => {
  const { getPalettes } = await renderPhotoMode();
  await savePalette();
  const [{ id, name, photoId, samplePoints }] = getPalettes();
  await reopenPalette(name);

  movePoint(1, 'increment');
  await savePalette();

  const [firstPoint, ...otherPoints] = samplePoints;
  const expectedPoints = [{ x: firstPoint.x + 0.05, y: firstPoint.y }, ...otherPoints];
  expect(getPalettes()).toMatchObject([{ id, name, photoId, samplePoints: expectedPoints }]);
});

test('saving a reopened palette does not revert a later edit of it', async () => {
  const { container, getPalettes } = await renderPhotoMode();
  await savePalette();
  const [original] = getPalettes();
  await reopenPalette(original.name);
  const colors = original.colors.slice(0, 2);
  await act(() => container.paletteStore.getState().savePalette({ ...original, colors }));

  await savePalette();

  expect(getPalettes()).toMatchObject([{ name: 'Untitled 2' }, { id: original.id, colors }]);
});

test('another photo in a reopened palette saves as a new palette', async () => {
  const { services, getPalettes } = await renderPhotoMode();
  await savePalette();
  const [original] = getPalettes();
  await reopenPalette(original.name);

  await choosePhoto(services, encodePng(createStripedImage([BLUE])));
  await savePalette();

  expect(getPalettes()).toEqual([expect.objectContaining({ name: 'Untitled 2' }), original]);
});

test('Undo restores an unsaved draft that a reopened palette replaced', async () => {
  const { services } = await renderPhotoMode();
  await savePalette();
  await pressTab('Create');
  await choosePhoto(services, encodePng(createStripedImage([BLUE])));
  await reopenPalette('Untitled 1');

  await pressButton('Undo');

  expect(listShownHexes()).toContain('#1E3A5F');
});

test('reopening a palette whose photo is not on the device shows a message', async () => {
  const photoId = '00000000-0000-4000-8000-000000000000';
  await renderApp({ palettes: [{ ...createDraft({ name: 'Synced' }), kind: 'photo', photoId }] });

  await reopenPalette('Synced');

  expect(screen.getByRole('heading', { name: 'The photo isn’t here' })).toBeOnTheScreen();
});

test.each([
  ['an unreadable file', UNREADABLE_FILE, /can’t be read as a photo/],
  ['a transparent image', encodePng(createStripedImage([TRANSPARENT])), /fully transparent/]
])('%s shows a message', async (_, bytes, message) => {
  await renderPhotoMode(bytes);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('an unreadable file leaves the open draft in place', async () => {
  const { services } = await renderPhotoMode();
  const hexes = listShownHexes();

  await choosePhoto(services, UNREADABLE_FILE);

  expect(screen.getByText(/can’t be read as a photo/)).toBeOnTheScreen();
  expect(listShownHexes()).toEqual(hexes);
});

describe('a slow photo', () => {
  async function chooseSlowPhoto() {
    const { services } = await renderPhotoMode(UNREADABLE_FILE);
    let finishRead;
    const slowRead = new Promise((resolve) => (finishRead = () => resolve(GRAY_PHOTO)));
    jest.spyOn(services.photoFiles, 'readCachedBytes').mockReturnValueOnce(slowRead);
    await choosePhoto(services, GRAY_PHOTO);
    return { ...services, finishRead };
  }

  test('shows progress', async () => {
    await chooseSlowPhoto();

    expect(screen.getByRole('progressbar', { name: 'Finding the colors…' })).toBeOnTheScreen();
  });

  test('does not replace a later one', async () => {
    const { photoFiles, links, finishRead } = await chooseSlowPhoto();
    const laterUri = photoFiles.addCachedFile(encodePng(createStripedImage([BLUE])));
    await act(async () => links.emitUrl(`fandeck://photo?uri=${encodeURIComponent(laterUri)}`));

    await act(async () => finishRead());

    expect(listShownHexes()).toContain('#1E3A5F');
  });
});
