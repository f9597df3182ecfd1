import { screen } from '@testing-library/react-native';
import { findPack } from '../../libs/palette/catalog';
import { getBrowseCount } from '../support/browse';
import { pressButton, pressByRole, pressTab, renderApp, restartApp } from '../support/renderApp';

async function renderLibrary() {
  const app = await renderApp();
  await pressTab('Library');
  return app;
}

function togglePack(name) {
  return pressByRole('switch', `Show ${name} in Browse`);
}

test.each(['Sanzo Wada', 'Maps and Charts', 'Interface Scales'])(
  '%s starts hidden and new',
  async (name) => {
    await renderLibrary();

    expect(screen.getByRole('switch', { name: `Show ${name} in Browse` })).not.toBeChecked();
    expect(screen.getByRole('button', { name: `${name} pack, new` })).toBeOnTheScreen();
  }
);

test('showing a pack adds its palettes to Browse', async () => {
  await renderApp();
  const initialCount = getBrowseCount();
  await pressTab('Library');

  await togglePack('Sanzo Wada');

  await pressTab('Browse');
  expect(getBrowseCount()).toBe(initialCount + findPack('sanzo-wada').palettes.length);
});

test('a hidden pack stays hidden after a restart', async () => {
  const { services } = await renderLibrary();
  await togglePack('Warm');

  await restartApp(services);

  await pressTab('Library');
  expect(screen.getByRole('switch', { name: 'Show Warm in Browse' })).not.toBeChecked();
});

test('the last visible starter pack stays on and says why', async () => {
  await renderLibrary();
  for (const name of ['Warm', 'Cool', 'Vibrant', 'Neutral']) await togglePack(name);

  await togglePack('Dark');

  expect(screen.getByRole('switch', { name: 'Show Dark in Browse' })).toBeChecked();
  expect(screen.getByText(/One Starter Kit pack stays on/)).toBeOnTheScreen();
});

test('a row opens the palettes of its pack', async () => {
  await renderLibrary();

  await pressButton('Sanzo Wada pack, new');

  expect(await screen.findByText(findPack('sanzo-wada').palettes[0].name)).toBeOnTheScreen();
});

test('viewing a pack removes its New badge', async () => {
  await renderLibrary();
  await pressButton('Sanzo Wada pack, new');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Sanzo Wada pack' })).not.toHaveTextContent(/New/);
});
