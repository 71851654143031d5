import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useRef } from 'react';

/**
 * Returns a function that gives the same key for as long as it receives the
 * same payload, so that a retry after a lost response creates no second row.
 */
export function useIdempotencyKey(): (payload: unknown) => string {
  const lastSubmission = useRef({ json: '', key: '' });
  return useCallback(payload => {
    const json = JSON.stringify(payload);
    if (json !== lastSubmission.current.json) {
      lastSubmission.current = { json, key: nanoid() };
    }
    return lastSubmission.current.key;
  }, []);
}
