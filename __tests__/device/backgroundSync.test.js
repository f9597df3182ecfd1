import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { defineBackgroundSync } from '../../device/backgroundSync';
import { createSyncStore } from '../../stores/syncStore';
import { buildPaletteRecord, createTestRepositories } from '../support/createTestRepositories';
import { createFakeSecureStorage } from '../support/fakes/secureStorage';
import { failOffline, stubApi } from '../support/stubApi';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn()
}));

let api, dependencies, syncStore;

beforeEach(async () => {
  jest.clearAllMocks();
  api = stubApi();
  const services = { apiUrl: 'http://localhost', secureStorage: createFakeSecureStorage() };
  dependencies = { services, repositories: createTestRepositories() };
  syncStore = createSyncStore(dependencies);
  defineBackgroundSync(syncStore);
  await syncStore.getState().signIn('ada@example.com', '123456');
  await syncStore.getState().syncNow();
});

function runTaskAfterColdStart() {
  defineBackgroundSync(createSyncStore(dependencies));
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  return runTask();
}

test('signing in registers the task', () => {
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledTimes(1);
});

test('signing out unregisters the task', async () => {
  await syncStore.getState().signOut();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledTimes(1);
});

test('the task pushes pending changes without the app being rendered', async () => {
  await dependencies.repositories.paletteRepository.savePalettes([buildPaletteRecord()]);

  expect(await runTaskAfterColdStart()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(api['/sync/push']).toHaveBeenCalledTimes(1);
});

test('the task reports a failed sync', async () => {
  api['/sync/pull'].mockImplementation(failOffline);

  expect(await runTaskAfterColdStart()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
