import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';

export interface Submission {
  json: string;
  key: string;
}

interface SubmissionStorage {
  initialDraft: Submission | undefined;
  saveDraft: (submission: Submission) => void;
}

/**
 * Returns a function that gives the same key for as long as it receives the
 * same payload, so that a retry after a lost response creates no second row.
 * With `storage`, the key outlives the screen.
 */
export function useIdempotencyKey(
  storage?: SubmissionStorage,
): (payload: unknown) => string {
  const lastSubmission = useRef(storage?.initialDraft);
  return payload => {
    const json = JSON.stringify(payload);
    if (lastSubmission.current?.json !== json) {
      lastSubmission.current = { json, key: nanoid() };
      storage?.saveDraft(lastSubmission.current);
    }
    return lastSubmission.current.key;
  };
}
