import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthCard, EmailField } from '../../components/auth';
import { useApiForm, useFieldSchemas } from '../../libs/forms';
import type { StackScreenProps } from '../../navigation/routes';
import { useSendPasswordResetCodeMutation } from '../../store/api/auth.api';

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const schemas = useFieldSchemas();
  const [sendCode] = useSendPasswordResetCodeMutation();
  const form = useApiForm({
    schema: z.object({ email: schemas.email }),
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await sendCode({ email }).unwrap();
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <AuthCard
      title={t('forgotPassword.title')}
      description={t('forgotPassword.description')}
      form={form}
      submitLabel={t('forgotPassword.submit')}
      onBack={navigation.goBack}
    >
      <EmailField form={form} name="email" />
    </AuthCard>
  );
}
