import { useEffect, useState } from 'react';

/** The time, renewed each period. Call it in the smallest component that shows it. */
export function useNow(periodMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), periodMs);
    return () => clearInterval(interval);
  }, [periodMs]);
  return now;
}
