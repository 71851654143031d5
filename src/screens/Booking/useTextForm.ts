import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useErrorMessages } from '../../libs/errors';
import { MAX_LONG_TEXT_LENGTH } from '../../libs/forms';
import { useDraft } from '../../store/hooks';

export interface TextValues {
  text: string;
}

interface TextForm {
  form: UseFormReturn<TextValues>;
  discardDraft: () => void;
}

/** A form of one required long text, which is kept as a draft under `draftKey`. */
export function useTextForm(draftKey: string, savedText = ''): TextForm {
  const { getFieldMessage } = useErrorMessages();
  const { initialDraft, saveDraft, discardDraft } =
    useDraft<TextValues>(draftKey);
  const schema = z.object({
    text: z
      .string()
      .trim()
      .min(1, getFieldMessage('required'))
      .max(
        MAX_LONG_TEXT_LENGTH,
        getFieldMessage('too_long', MAX_LONG_TEXT_LENGTH),
      ),
  });
  const form = useForm({
    defaultValues: initialDraft ?? { text: savedText },
    resolver: zodResolver(schema),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          values.text ? saveDraft(values) : discardDraft(),
      }),
    [discardDraft, saveDraft, subscribe],
  );

  return { form, discardDraft };
}
