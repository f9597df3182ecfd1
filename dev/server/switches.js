import { setTimeout as sleep } from 'node:timers/promises';

export const DEFAULT_SWITCHES = { delayMs: 0, isOffline: false, refusalStatus: null };

export function areSwitchesValid({ delayMs, isOffline, refusalStatus, ...unknownSwitches }) {
  const isErrorStatus =
    Number.isInteger(refusalStatus) && refusalStatus >= 400 && refusalStatus < 600;
  return (
    Number.isInteger(delayMs) &&
    delayMs >= 0 &&
    typeof isOffline === 'boolean' &&
    (refusalStatus === null || isErrorStatus) &&
    Object.keys(unknownSwitches).length === 0
  );
}

/** Delays, disconnects or refuses each request according to the current values of `switches`. */
export function applySwitches(switches) {
  return async (request, response, next) => {
    const { delayMs, isOffline, refusalStatus } = switches;
    if (delayMs > 0) await sleep(delayMs);

    if (isOffline) {
      request.socket.destroy();
    } else if (refusalStatus !== null) {
      const code = refusalStatus === 401 ? 'unauthorized' : 'internal_error';
      const message = `The refusalStatus switch is set to ${refusalStatus}.`;
      response.status(refusalStatus).json({ error: { code, message } });
    } else {
      next();
    }
  };
}
