import { getElapsedTime, getSyncStatus } from '../../../libs/sync/syncStatus';

const SYNCED_STATE = {
  isSyncing: false,
  failureKind: null,
  pendingChanges: 0,
  rejectedChanges: 0,
  lastSuccessAt: '2027-01-09T10:00:00.000Z'
};

test.each([
  [{}, 'synced'],
  [{ isSyncing: true, failureKind: 'offline' }, 'syncing'],
  [{ pendingChanges: 1 }, 'syncing'],
  [{ lastSuccessAt: null }, 'syncing'],
  [{ failureKind: 'offline', pendingChanges: 1 }, 'offline'],
  [{ failureKind: 'timeout' }, 'error'],
  [{ rejectedChanges: 1 }, 'error']
])('the status for %j is %s', (changes, expected) => {
  expect(getSyncStatus({ ...SYNCED_STATE, ...changes })).toBe(expected);
});

test.each([
  [-5000, 'now', 0],
  [59_999, 'now', 0],
  [60_000, 'minutes', 1],
  [3_599_999, 'minutes', 59],
  [3_600_000, 'hours', 1],
  [172_800_000, 'days', 2]
])('%i ms elapsed has the unit %s and the count %i', (elapsedMs, unit, count) => {
  expect(getElapsedTime(elapsedMs)).toEqual({ unit, count });
});
