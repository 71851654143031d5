import type { ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApiForm } from '../../libs/forms';
import { FormTextField } from '../ui';

interface FieldProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  name: FieldPath<Values>;
}

interface EmailFieldProps<Values extends FieldValues>
  extends FieldProps<Values> {
  /** The field that the return key focuses. Without it, the key submits the form. */
  nextName?: FieldPath<Values>;
}

export function EmailField<Values extends FieldValues>({
  form,
  name,
  nextName,
}: EmailFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t('email')}
      icon="email-outline"
      isLtr
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType={nextName ? 'next' : 'go'}
      submitBehavior="submit"
      onSubmitEditing={
        nextName ? () => form.setFocus(nextName) : form.submitForm
      }
    />
  );
}

/** An account's existing password. Its return key submits the form. */
export function PasswordField<Values extends FieldValues>({
  form,
  name,
}: FieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      control={form.control}
      name={name}
      label={t('password')}
      icon="lock-outline"
      isPassword
      autoComplete="current-password"
      returnKeyType="go"
      onSubmitEditing={form.submitForm}
    />
  );
}
