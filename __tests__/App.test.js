import { act, screen } from '@testing-library/react-native';
import { createDraft } from './support/drafts';
import { createFailingDatabase } from './support/fakes/database';
import { pressButton, renderApp, restartApp } from './support/renderApp';

beforeEach(() => {
  // Each test causes a failure that is logged.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe('a database that does not open', () => {
  async function restartWithFailingDatabase() {
    const { openDatabase, setFailing } = createFailingDatabase();
    const palettes = [createDraft({ name: 'Client Work' })];
    const { services } = await renderApp({ services: { openDatabase }, palettes });
    setFailing(true);
    await restartApp(services);
    return { setFailing };
  }

  test('gets a failure screen', async () => {
    await restartWithFailingDatabase();

    expect(screen.getByRole('heading', { name: 'Couldn’t open your palettes' })).toBeOnTheScreen();
  });

  test('still holds its palettes when Retry succeeds', async () => {
    const { setFailing } = await restartWithFailingDatabase();
    setFailing(false);

    await pressButton('Retry');

    expect(await screen.findByText('Client Work')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function causeRenderError() {
    const app = await renderApp();
    act(() => app.container.browseStore.setState({ query: null }));
    return app;
  }

  test('is reported as a crash', async () => {
    const { services } = await causeRenderError();

    expect(services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
  });

  test('gets a failure screen', async () => {
    await causeRenderError();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });
});
