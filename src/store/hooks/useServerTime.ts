import { useEffect, useState } from 'react';
import { useAppSelector } from './useStore';

/** Returns the server's time in milliseconds, and renders the caller every `intervalMs`. */
export function useServerTime(intervalMs: number): number {
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const intervalId = setInterval(
      () => setTickCount(count => count + 1),
      intervalMs,
    );
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return Date.now() + clockOffsetMs;
}
