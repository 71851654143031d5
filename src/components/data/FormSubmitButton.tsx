import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ApiForm } from '../../libs/forms';
import { Notice } from '../ui';
import { SubmitButton } from './SubmitButton';

interface FormSubmitButtonProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  label: string;
}

/** Submits `form`, under the last failure that belongs to no field. */
export function FormSubmitButton<Values extends FieldValues>({
  form,
  label,
}: FormSubmitButtonProps<Values>): ReactElement {
  const { errors, isSubmitting } = form.formState;
  const rootMessage = errors.root?.message;

  return (
    <>
      {rootMessage ? <Notice tone="danger" message={rootMessage} /> : null}
      <SubmitButton
        label={label}
        isLoading={isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
