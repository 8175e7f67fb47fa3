import { useEffect, useState } from 'react';

interface Countdown {
  remainingSec: number;
  restartCountdown(): void;
}

/** Counts down from mount. It reads the clock, because timers pause while the app is in the background. */
export function useCountdown(durationSec: number): Countdown {
  const [startTimeMs, setStartTimeMs] = useState(() => Date.now());
  const [elapsedSec, setElapsedSec] = useState(0);
  const isRunning = elapsedSec < durationSec;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => setElapsedSec(Math.round((Date.now() - startTimeMs) / 1000)), 1000);
    return () => clearInterval(timer);
  }, [isRunning, startTimeMs]);

  function restartCountdown(): void {
    setStartTimeMs(Date.now());
    setElapsedSec(0);
  }

  return { remainingSec: isRunning ? durationSec - elapsedSec : 0, restartCountdown };
}
