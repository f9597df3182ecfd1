import { useEffect, useRef, useState } from 'react';

const IDLE = { runningFormatId: null, failure: null };

/**
 * Runs one export at a time: `startTask(formatId, (signal) => promise)`. `cancelTask` and
 * unmounting abort the signal. After a rejection, `failure` is `{ formatId, step }`.
 */
export function useExportTask() {
  const [state, setState] = useState(IDLE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startTask(formatId, runExport) {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ runningFormatId: formatId, failure: null });

    let failure = null;
    try {
      await runExport(controller.signal);
    } catch (error) {
      failure = { formatId, step: error.step ?? 'create' };
    }
    if (controller.signal.aborted) return;
    controllerRef.current = null;
    setState({ runningFormatId: null, failure });
  }

  function cancelTask() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState(IDLE);
  }

  return { ...state, startTask, cancelTask };
}
