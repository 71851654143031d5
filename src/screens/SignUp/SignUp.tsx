import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NewPasswordField } from '../../components/account';
import {
  AuthCard,
  EmailField,
  GoogleButton,
  PromptLink,
} from '../../components/auth';
import { useApiForm, useFieldSchemas } from '../../libs/forms';
import { useLocale } from '../../libs/i18n';
import type { StackScreenProps } from '../../navigation/routes';
import { useSignUpMutation } from '../../store/api/auth.api';

export function SignUpScreen({
  navigation,
  route,
}: StackScreenProps<'SignUp'>): ReactElement {
  const { role } = route.params;
  const { t } = useTranslation('auth');
  const { locale } = useLocale();
  const schemas = useFieldSchemas();
  const [signUp] = useSignUpMutation();
  const form = useApiForm({
    schema: z.object({ email: schemas.email, password: schemas.newPassword }),
    defaultValues: { email: '', password: '' },
    onSubmit: values => signUp({ ...values, role, locale }).unwrap(),
  });

  return (
    <AuthCard
      title={t(`signUpForm.${role}Title`)}
      form={form}
      submitLabel={t('createAccount')}
      onBack={navigation.goBack}
    >
      <GoogleButton signUpRole={role} />
      <EmailField form={form} name="email" nextName="password" />
      <NewPasswordField form={form} name="password" label={t('password')} />
      <PromptLink
        prompt={t('signUpForm.signInPrompt')}
        label={t('signIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthCard>
  );
}
