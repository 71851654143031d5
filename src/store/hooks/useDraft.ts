import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { draftDiscarded, draftSaved } from '../drafts.slice';
import type { RootState } from '../store';

interface DraftStorage<Values> {
  /** The draft as it was on mount. Saving does not render the caller. */
  initialDraft: Values | undefined;
  saveDraft: (values: Values) => void;
  discardDraft: () => void;
}

/** A form's values, kept across restarts. Never use it for passports or passwords. */
export function useDraft<Values>(key: string): DraftStorage<Values> {
  const store = useStore<RootState>();
  return useMemo(() => {
    const draft = store.getState().drafts.items.find(item => item.key === key);
    return {
      initialDraft: draft?.values as Values | undefined,
      // The store freezes what it holds, and the form goes on mutating its values.
      saveDraft: values =>
        store.dispatch(
          draftSaved({ key, values: JSON.parse(JSON.stringify(values)) }),
        ),
      discardDraft: () => store.dispatch(draftDiscarded(key)),
    };
  }, [key, store]);
}
