import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { startSyncTriggers } from '../../../operations/sync/startSyncTriggers';

let actions, stopSyncTriggers;

beforeEach(() => {
  actions = { syncNow: jest.fn(), cancelSync: jest.fn() };
  stopSyncTriggers = startSyncTriggers(actions);
});

test('syncs at start', () => {
  expect(actions.syncNow).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', 1],
  ['background', 0]
])('the app state %s starts %i runs', (appState, runCount) => {
  actions.syncNow.mockClear();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState(appState);

  expect(actions.syncNow).toHaveBeenCalledTimes(runCount);
});

test('syncs once for each change of the connection', () => {
  actions.syncNow.mockClear();
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;

  for (const isConnected of [false, true, true]) emitNetworkState({ isConnected });

  expect(actions.syncNow).toHaveBeenCalledTimes(2);
});

test('stopping cancels the scheduled runs', () => {
  stopSyncTriggers();

  expect(actions.cancelSync).toHaveBeenCalledTimes(1);
});
