import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useErrorMessages } from '../../libs/errors';
import {
  createPassportSchema,
  getPassportErrors,
  type PassportRules,
  type PassportValues,
} from '../../libs/passports';
import type { PassportInput } from '../../types/api.generated';

interface PassportFormOptions {
  travellerIndex: number;
  defaultValues: PassportValues;
  rules: PassportRules;
  /** A failed call. Its errors for `travellerIndex` are shown on their fields. */
  serverError: unknown;
  onChange?: (values: PassportValues) => void;
}

export type PassportFormState = UseFormReturn<
  PassportValues,
  unknown,
  PassportInput
>;

export function usePassportForm({
  travellerIndex,
  defaultValues,
  rules,
  serverError,
  onChange,
}: PassportFormOptions): PassportFormState {
  const { getFieldMessage } = useErrorMessages();
  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    shouldFocusError: false,
    resolver: zodResolver(createPassportSchema(rules, getFieldMessage)),
  });
  const { subscribe, setError } = form;
  const handleChange = useEffectEvent((values: PassportValues) =>
    onChange?.(values),
  );

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => handleChange(values),
      }),
    [subscribe],
  );

  useEffect(() => {
    const fieldErrors = getPassportErrors(serverError, travellerIndex);
    for (const { field, code, limit } of fieldErrors) {
      setError(field as keyof PassportValues, {
        message: getFieldMessage(code, limit),
      });
    }
  }, [getFieldMessage, serverError, setError, travellerIndex]);

  return form;
}
