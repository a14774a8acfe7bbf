import { useEffect, useState } from 'react';

/** Whole seconds since the component mounted. */
export function useElapsedSeconds(): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    // Timers stop while the user reads the text in another app, so ticks cannot be counted.
    const startTime = Date.now();
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startTime) / 1000)),
      250,
    );
    return () => clearInterval(timer);
  }, []);
  return elapsedSeconds;
}
