import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NewPasswordField } from '../../components/account';
import { AuthCard, CodeField, ResendCodeLink } from '../../components/auth';
import { useToast } from '../../components/ui';
import { isolateLtr } from '../../libs/format';
import { useApiForm, useFieldSchemas } from '../../libs/forms';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useResetPasswordMutation,
  useSendPasswordResetCodeMutation,
} from '../../store/api/auth.api';

export function ResetPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const schemas = useFieldSchemas();
  const [resetPassword] = useResetPasswordMutation();
  const [sendCode] = useSendPasswordResetCodeMutation();
  const form = useApiForm({
    schema: z.object({ code: schemas.code, password: schemas.newPassword }),
    defaultValues: { code: '', password: '' },
    async onSubmit(values) {
      await resetPassword({ ...values, email }).unwrap();
      showToast(t('resetPassword.saved'));
    },
  });

  return (
    <AuthCard
      title={t('resetPassword.title')}
      description={t('resetPassword.description', { email: isolateLtr(email) })}
      form={form}
      submitLabel={t('resetPassword.submit')}
      onBack={navigation.goBack}
    >
      <CodeField
        form={form}
        name="code"
        onComplete={() => form.setFocus('password')}
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('resetPassword.newPassword')}
      />
      <ResendCodeLink onResend={() => sendCode({ email }).unwrap()} />
    </AuthCard>
  );
}
