import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

/** The current time, refreshed every `intervalMs` and on each return to the foreground. */
export function useCurrentTime(intervalMs = 30_000): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useOnForeground(() => setCurrentTime(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTime;
}
