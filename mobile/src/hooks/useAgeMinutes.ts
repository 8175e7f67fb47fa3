import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** The whole minutes since `timestamp`, kept current. Negative for a time in the future. */
export function useAgeMinutes(timestamp: string): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return Math.trunc((nowMs - Date.parse(timestamp)) / 60_000);
}
