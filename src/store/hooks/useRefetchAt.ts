import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from './useStore';

/** Covers the error of the clock offset, so that the server agrees that the deadline has passed. */
const CLOCK_MARGIN_MS = 1500;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * Calls `refetch` when the earliest of `deadlines` passes by the server's clock. The refetched data
 * must drop that deadline for the next one to be scheduled.
 */
export function useRefetchAt(
  deadlines: string[],
  refetch: () => unknown,
): void {
  const clockOffsetMs = useAppSelector(state => state.connection.clockOffsetMs);
  const deadlineMs = Math.min(...deadlines.map(Date.parse));
  const refetchQuery = useEffectEvent(refetch);

  useEffect(() => {
    const delayMs = deadlineMs + CLOCK_MARGIN_MS - (Date.now() + clockOffsetMs);
    if (delayMs > MAX_TIMEOUT_MS) {
      return undefined;
    }
    const timeoutId = setTimeout(() => refetchQuery(), Math.max(delayMs, 0));
    return () => clearTimeout(timeoutId);
  }, [clockOffsetMs, deadlineMs]);
}
