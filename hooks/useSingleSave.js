import { useRef, useState } from 'react';

/**
 * Returns `runSave(save)`, which calls `save` again only after it has rejected, so that a double tap
 * saves once. `status` is 'idle', 'saving' or 'failed'.
 */
export function useSingleSave() {
  const [status, setStatus] = useState('idle');
  // A second tap can arrive before `status` renders.
  const hasStartedRef = useRef(false);

  async function runSave(save) {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    setStatus('saving');
    try {
      await save();
    } catch {
      hasStartedRef.current = false;
      setStatus('failed');
    }
  }

  return { status, runSave };
}
