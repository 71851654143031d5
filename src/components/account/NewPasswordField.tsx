import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH, type ApiForm } from '../../libs/forms';
import { FormTextField } from '../ui';

interface NewPasswordFieldProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: FieldPath<Values>;
  label: string;
}

/** The last field of a form that sets a password. Its return key submits the form. */
export function NewPasswordField<Values extends FieldValues>({
  form,
  name,
  label,
}: NewPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      control={form.control}
      name={name}
      label={label}
      hint={t('newPasswordHint', { limit: MIN_PASSWORD_LENGTH })}
      icon="lock-outline"
      isPassword
      autoComplete="new-password"
      returnKeyType="go"
      onSubmitEditing={form.submitForm}
    />
  );
}
