import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureKind } from '../network/ApiError';

/** Runs one account action at a time. `failure` is null, or `{ kind, message }` for the last one. */
export function useAccountAction() {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [runningAction, setRunningAction] = useState(null);
  const [failure, setFailure] = useState(null);

  function describeFailure(error) {
    const kind = getFailureKind(error);
    const count = Math.ceil(error.retryAfterSeconds / 60) || 1;
    return { kind, message: t([`sync.failures.${kind}`, 'sync.failures.server'], { count }) };
  }

  /** `runningAction` is `name` while `action` runs. Resolves to the failure, if there is one. */
  async function runAction(name, action) {
    if (isRunningRef.current) return null;
    isRunningRef.current = true;
    setRunningAction(name);
    setFailure(null);
    try {
      await action();
      return null;
    } catch (error) {
      const nextFailure = describeFailure(error);
      setFailure(nextFailure);
      return nextFailure;
    } finally {
      isRunningRef.current = false;
      setRunningAction(null);
    }
  }

  return { runningAction, failure, runAction, clearFailure: () => setFailure(null) };
}
