import { act, fireEvent, screen } from '@testing-library/react-native';
import ColorStrip from '../../components/common/ColorStrip';
import Icon from '../../components/common/Icon';
import { findPack } from '../../libs/palette/catalog';
import { getBrowseCount, getCardLabels } from '../support/browse';
import { createDraft } from '../support/drafts';
import { createFailingDatabase } from '../support/fakes/database';
import {
  advanceTimers,
  pressButton,
  pressByRole,
  pressTab,
  renderApp,
  restartApp
} from '../support/renderApp';

async function applyFilter(filter, option) {
  await pressButton(filter);
  await pressButton(option);
}

describe('acceptance 1: a fresh install', () => {
  test('lists more than 800 palettes', async () => {
    await renderApp();

    expect(getBrowseCount()).toBeGreaterThan(800);
  });

  test.each([
    ['My palettes', 'No palettes of your own yet'],
    ['Liked', 'No liked palettes yet']
  ])('has nothing in %s', async (scope, message) => {
    await renderApp();

    await pressButton(scope);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getBrowseCount()).toBe(0);
  });
});

test('the default order interleaves the moods', async () => {
  await renderApp();

  const moods = getCardLabels()
    .slice(0, 5)
    .map((label) => label.split(', ').at(-2));
  expect(moods).toEqual(['Vibrant', 'Warm', 'Cool', 'Dark', 'Neutral']);
});

describe('search and filters', () => {
  test('acceptance 10: five colors and the cool mood list only cool palettes of five', async () => {
    await renderApp();
    await applyFilter('Colors', '5 colors');

    await applyFilter('Mood', 'Cool');

    const expectedPalettes = findPack('cool').palettes.filter(({ colors }) => colors.length === 5);
    expect(getBrowseCount()).toBe(expectedPalettes.length);
    for (const label of getCardLabels()) expect(label).toMatch(/, Cool, 5 colors$/);
  });

  test('typing a name narrows the list', async () => {
    await renderApp();

    fireEvent.changeText(screen.getByRole('searchbox'), ' fig AND honey ');

    expect(getCardLabels()).toEqual(['Fig and Honey, Warm, 5 colors']);
  });

  test('filters without a match show the empty message', async () => {
    await renderApp();

    await applyFilter('Type', 'Photo');

    expect(screen.getByText('No palettes match these filters')).toBeOnTheScreen();
  });

  test.each(['Clear', 'Remove filter Photo'])('"%s" restores the list', async (buttonName) => {
    await renderApp();
    const initialCount = getBrowseCount();
    await applyFilter('Type', 'Photo');

    await pressButton(buttonName);

    expect(getBrowseCount()).toBe(initialCount);
  });
});

describe('likes', () => {
  test('a like survives a restart', async () => {
    const { services } = await renderApp();
    await pressButton('Like Fig and Honey');

    await restartApp(services);

    await pressButton('Liked');
    expect(getCardLabels()).toEqual(['Fig and Honey, Warm, 5 colors']);
  });

  test('a liked palette stays listed when its pack is hidden', async () => {
    await renderApp();
    const initialCount = getBrowseCount();
    await pressButton('Like Fig and Honey');
    await pressTab('Library');

    await pressByRole('switch', 'Show Warm in Browse');

    await pressTab('Browse');
    expect(getBrowseCount()).toBe(initialCount - findPack('warm').palettes.length + 1);
  });

  test('a failed write is reported and leaves the heart empty', async () => {
    const { openDatabase, setFailing } = createFailingDatabase();
    await renderApp({ services: { openDatabase } });
    setFailing(true);

    await pressButton('Like Fig and Honey');

    expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Like Fig and Honey' })).toBeOnTheScreen();
  });

  test('liking re-renders the heart of one card and no strip', async () => {
    // An element gets a new props object each time that its parent renders.
    const getCardProps = () =>
      [...screen.UNSAFE_getAllByType(ColorStrip), ...screen.UNSAFE_getAllByType(Icon)]
        .map((element) => element.props)
        .filter((props) => props.hexes || props.name.startsWith('heart'));
    await renderApp();
    await advanceTimers(1000);
    const previousProps = getCardProps();

    await pressButton('Like Fig and Honey');

    const renderedProps = getCardProps().filter((props) => !previousProps.includes(props));
    expect(renderedProps).toEqual([expect.objectContaining({ name: 'heart' })]);
  });
});

test('an open card menu follows a change to its palette', async () => {
  const { container, palettes } = await renderApp({
    palettes: [createDraft({ name: 'Client Work' })]
  });
  await pressButton('More actions for Client Work');

  await act(() =>
    container.paletteStore.getState().savePalette({ ...palettes[0], name: 'Renamed' })
  );

  expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
});

describe('delete', () => {
  async function deleteLikedPalette() {
    const app = await renderApp({ palettes: [createDraft({ name: 'Client Work' })] });
    await pressButton('Like Client Work');
    await pressButton('More actions for Client Work');
    await pressButton('Delete');
    return app;
  }

  test('the menu of a curated palette has no Delete', async () => {
    await renderApp();

    await pressButton('More actions for Fig and Honey');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test.each(['My palettes', 'Liked'])(
    'a deleted palette is absent from %s after a restart',
    async (scope) => {
      const { services } = await deleteLikedPalette();

      await restartApp(services);

      await pressButton(scope);
      expect(getBrowseCount()).toBe(0);
    }
  );

  test('Undo restores the palette and its like', async () => {
    await deleteLikedPalette();

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Unlike Client Work' })).toBeOnTheScreen();
  });
});
