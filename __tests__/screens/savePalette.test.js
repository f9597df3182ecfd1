import { fireEvent, screen } from '@testing-library/react-native';
import { createDraft } from '../support/drafts';
import { getUserPalettes } from '../support/editor';
import { doubleTapButton, pressButton, renderApp } from '../support/renderApp';

async function renderSaveSheet(palettes) {
  const app = await renderApp({ initialUrl: 'fandeck://create', palettes });
  await pressButton('Save');
  return app;
}

async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Palette name'), name);
  await pressButton('Save');
}

async function setDatabaseReadOnly(services, isReadOnly) {
  const connection = await services.openDatabase();
  await connection.execAsync(`PRAGMA query_only = ${isReadOnly}`);
}

test('suggests the lowest unused "Untitled N"', async () => {
  await renderSaveSheet([createDraft({ name: 'Untitled 1' }), createDraft({ name: 'Untitled 3' })]);

  expect(screen.getByLabelText('Palette name')).toHaveDisplayValue('Untitled 2');
});

test.each([
  ['a blank name', '   ', 'Enter a name.'],
  ['61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.']
])('rejects %s', async (_, name, expectedMessage) => {
  const { container } = await renderSaveSheet();

  await submitName(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getUserPalettes(container)).toEqual([]);
});

test('accepts 60 characters that each take two UTF-16 code units', async () => {
  const { container } = await renderSaveSheet();
  const name = '🎨'.repeat(60);

  await submitName(name);

  expect(getUserPalettes(container)).toMatchObject([{ name }]);
});

test('a double tap saves once', async () => {
  const { container } = await renderSaveSheet();

  await doubleTapButton('Save');

  expect(getUserPalettes(container)).toHaveLength(1);
});

test('a failed write shows a message and keeps the name', async () => {
  const { services } = await renderSaveSheet();
  await setDatabaseReadOnly(services, true);

  await submitName('Закат');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save the palette/);
  expect(screen.getByLabelText('Palette name')).toHaveDisplayValue('Закат');
});

test('Save works again after a failed write', async () => {
  const { container, services } = await renderSaveSheet();
  await setDatabaseReadOnly(services, true);
  await submitName('Закат');
  await setDatabaseReadOnly(services, false);

  await pressButton('Save');

  expect(getUserPalettes(container)).toMatchObject([{ name: 'Закат' }]);
});
