import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 1000;

/** Returns the browser's time in epoch milliseconds, updated each second. */
export function useCurrentTime(): number {
  const [timeMs, setTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return timeMs;
}
