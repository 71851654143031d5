import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  AuthCard,
  EmailField,
  GoogleButton,
  PasswordField,
  PromptLink,
} from '../../components/auth';
import { Button } from '../../components/ui';
import { useApiForm, useFieldSchemas } from '../../libs/forms';
import { spacing } from '../../libs/theme';
import type { StackScreenProps } from '../../navigation/routes';
import { useSignInMutation } from '../../store/api/auth.api';

export function SignInScreen({
  navigation,
}: StackScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const schemas = useFieldSchemas();
  const [signIn] = useSignInMutation();
  const form = useApiForm({
    schema: z.object({ email: schemas.email, password: schemas.password }),
    defaultValues: { email: '', password: '' },
    onSubmit: values => signIn(values).unwrap(),
  });

  return (
    <AuthCard
      title={t('signInForm.title')}
      form={form}
      submitLabel={t('signIn')}
      onBack={navigation.goBack}
    >
      <GoogleButton />
      <EmailField form={form} name="email" nextName="password" />
      <PasswordField form={form} name="password" />
      <Button
        variant="text"
        size="small"
        label={t('signInForm.forgotPassword')}
        onPress={() =>
          navigation.navigate('ForgotPassword', {
            email: form.getValues('email'),
          })
        }
        style={styles.forgotPassword}
      />
      <PromptLink
        prompt={t('signInForm.signUpPrompt')}
        label={t('createAccount')}
        onPress={() => navigation.popTo('RoleChoice')}
      />
    </AuthCard>
  );
}

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
