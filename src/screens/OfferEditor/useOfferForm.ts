import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useDraft } from '../../store/hooks';
import type { MarketItemDetail } from '../../types/api.generated';
import { getInitialValues, type OfferValues } from './offerValues';
import { useOfferResolver, type ValidOffer } from './useOfferResolver';

export type OfferFormMethods = UseFormReturn<OfferValues, unknown, ValidOffer>;

interface OfferFormState {
  form: OfferFormMethods;
  isDraftRestored: boolean;
  discardDraft: () => void;
  /** Discards the draft and returns to the live offer, or to an empty form. */
  resetForm: () => void;
}

/** Creates the editor's form, and saves each change as a draft for this request or pool. */
export function useOfferForm(detail: MarketItemDetail): OfferFormState {
  const { initialDraft, saveDraft, discardDraft } = useDraft<OfferValues>(
    `offer:${detail.item.id}`,
  );
  const [isDraftRestored, setIsDraftRestored] = useState(
    initialDraft !== undefined,
  );
  const form = useForm({
    defaultValues: { ...getInitialValues(detail), ...initialDraft },
    resolver: useOfferResolver(detail.item),
    // FormScrollView scrolls to the first error, which may not belong to a text input.
    shouldFocusError: false,
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && saveDraft(values),
      }),
    [saveDraft, subscribe],
  );

  function resetForm(): void {
    form.reset(getInitialValues(detail));
    discardDraft();
    setIsDraftRestored(false);
  }

  return { form, isDraftRestored, discardDraft, resetForm };
}
