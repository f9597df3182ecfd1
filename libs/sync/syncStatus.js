const MINUTE_MS = 60_000;
const TIME_UNITS = [
  { unit: 'days', durationMs: 24 * 60 * MINUTE_MS },
  { unit: 'hours', durationMs: 60 * MINUTE_MS },
  { unit: 'minutes', durationMs: MINUTE_MS }
];

/** Returns 'offline', 'syncing', 'error' or 'synced' for the state of a signed-in sync store. */
export function getSyncStatus({
  isSyncing,
  failureKind,
  pendingChanges,
  rejectedChanges,
  lastSuccessAt
}) {
  if (isSyncing) return 'syncing';
  if (failureKind === 'offline') return 'offline';
  if (failureKind !== null || rejectedChanges > 0) return 'error';
  // A run is scheduled and has not started yet.
  if (pendingChanges > 0 || lastSuccessAt === null) return 'syncing';
  return 'synced';
}

/** Returns `elapsedMs` in its largest whole unit, or with the unit 'now' below one minute. */
export function getElapsedTime(elapsedMs) {
  const match = TIME_UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  if (!match) return { unit: 'now', count: 0 };
  return { unit: match.unit, count: Math.floor(elapsedMs / match.durationMs) };
}
