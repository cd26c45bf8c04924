import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` to 0, starting on mount and on each `restartCountdown`. */
export function useCountdown(durationSeconds: number) {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const [startedAtMs, setStartedAtMs] = useState(Date.now);

  // Timers pause while the user reads their mail, so the remainder comes from the clock.
  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAtMs) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, startedAtMs]);

  function restartCountdown() {
    setStartedAtMs(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
