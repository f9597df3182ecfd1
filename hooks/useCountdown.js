import { useEffect, useState } from 'react';

/** Counts down to a deadline, so it stays correct while timers are paused in the background. */
export function useCountdown() {
  const [deadline, setDeadline] = useState(0);
  const [secondsLeft, setSecondsLeft] = useState(0);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => {
      setSecondsLeft(Math.max(Math.round((deadline - Date.now()) / 1000), 0));
    }, 1000);
    return () => clearInterval(timer);
  }, [deadline, isRunning]);

  function startCountdown(seconds) {
    setDeadline(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }

  return { secondsLeft, startCountdown };
}
