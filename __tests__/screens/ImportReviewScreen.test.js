import { screen } from '@testing-library/react-native';
import { TEN_HEXES } from '../support/drafts';
import { createAseColor, createAseFile, createAseGroup } from '../support/importFiles';
import {
  doubleTapButton,
  pressButton,
  pressByRole,
  pressTab,
  renderApp
} from '../support/renderApp';
import { getUserPalettes } from '../support/editor';

const ELEVEN_COLORS = [...TEN_HEXES, '#000000'].join('\n');
const RED = createAseColor('RGB ', [1, 0, 0]);
const CYAN_INK = createAseColor('CMYK', [1, 0, 0, 0]);

async function pasteText(text) {
  const app = await renderApp();
  await app.services.clipboard.writeText(text);
  await pressTab('Create');
  await pressButton('Paste colors');
  return app;
}

async function openFile(fileName, content) {
  const app = await renderApp();
  app.services.importFiles.setPickedFile(fileName, content);
  await pressTab('Create');
  await pressButton('Open a file');
  return app;
}

test('shows pasted colors before anything is saved', async () => {
  const app = await pasteText('1e3a5f, 3f7c85');
  expect(await screen.findByText('#3F7C85')).toBeOnTheScreen();
  expect(getUserPalettes(app.container)).toEqual([]);
});

test('saves an opened link as a manual palette with its name', async () => {
  const app = await renderApp({
    initialUrl: 'fandeck://import?name=Red%2FBlue&colors=FF0000-0000FF'
  });
  await pressButton('Save palette');
  await pressButton('Save');
  expect(getUserPalettes(app.container)).toMatchObject([
    { name: 'Red/Blue', kind: 'manual', colors: [{ hex: '#FF0000' }, { hex: '#0000FF' }] }
  ]);
});

test('saves a long list as numbered palettes that are named after the file', async () => {
  const app = await openFile('Coast.hex', ELEVEN_COLORS);
  await pressButton('Save 2 palettes');
  expect(getUserPalettes(app.container).map((palette) => palette.name)).toEqual([
    'Coast 1',
    'Coast 2'
  ]);
});

test('a double tap saves the palettes once', async () => {
  const app = await pasteText(ELEVEN_COLORS);
  await doubleTapButton('Save 2 palettes');
  expect(getUserPalettes(app.container)).toHaveLength(2);
});

test('saves only the selected palettes', async () => {
  const app = await openFile('Coast.hex', ELEVEN_COLORS);
  await pressByRole('checkbox', 'Coast 1, 6 colors');
  await pressButton('Save palette');
  expect(getUserPalettes(app.container)).toMatchObject([{ name: 'Coast 2' }]);
});

test('disables saving when nothing is selected', async () => {
  await pasteText(ELEVEN_COLORS);
  await pressButton('Select none');
  expect(screen.getByRole('button', { name: 'Select a palette' })).toBeDisabled();
});

test('keeps the review open when saving fails', async () => {
  const { services } = await pasteText(ELEVEN_COLORS);
  const connection = await services.openDatabase();
  await connection.execAsync('PRAGMA query_only = ON');
  await pressButton('Save 2 palettes');
  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('opens a single color in the editor', async () => {
  await pasteText('#1E3A5F');
  expect(await screen.findByRole('button', { name: 'Add color' })).toBeOnTheScreen();
});

test('opens a one-color group in the editor after saving the other groups', async () => {
  await openFile('a.ase', createAseFile([...createAseGroup('Web', [RED, RED]), RED]));
  await pressButton('Save palette');
  expect(await screen.findByRole('button', { name: 'Add color' })).toBeOnTheScreen();
});

test('marks CMYK colors as approximate', async () => {
  await openFile('a.ase', createAseFile([RED, CYAN_INK]));
  expect(await screen.findByText(/^CMYK colors are approximate/)).toBeOnTheScreen();
});

test.each([
  ['This file is empty', 'a.ase', ''],
  ['This file is cut off', 'a.ase', 'ASEF'],
  ['This isn’t a palette file', 'a.pdf', '%PDF-1.7'],
  ['Line 2 isn’t a color', 'a.gpl', 'GIMP Palette\n30 58']
])('shows "%s"', async (title, fileName, content) => {
  await openFile(fileName, content);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('pastes again after an empty clipboard', async () => {
  const { services } = await pasteText('');
  await services.clipboard.writeText('#1E3A5F #3F7C85');
  await pressButton('Paste again');
  expect(await screen.findByText('Found 2 colors')).toBeOnTheScreen();
});
