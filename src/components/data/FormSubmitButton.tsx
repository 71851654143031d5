import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../libs/forms';
import { Notice } from '../ui';
import { SubmitButton } from './SubmitButton';

interface FormSubmitButtonProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  label: string;
  isDisabled?: boolean;
}

/** Submits `form`, under the last failure that belongs to no field. */
export function FormSubmitButton<Values extends FieldValues>({
  form,
  label,
  isDisabled,
}: FormSubmitButtonProps<Values>): ReactElement {
  const { errors, isSubmitting } = form.formState;
  const rootMessage = errors.root?.message;

  return (
    <>
      {rootMessage ? <Notice tone="danger" message={rootMessage} /> : null}
      <SubmitButton
        label={label}
        isDisabled={isDisabled}
        isLoading={isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
