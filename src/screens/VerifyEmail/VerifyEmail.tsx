import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AuthCard,
  CodeField,
  PromptLink,
  ResendCodeLink,
} from '../../components/auth';
import { isolateLtr } from '../../libs/format';
import { useApiForm, useFieldSchemas } from '../../libs/forms';
import {
  useSendVerificationCodeMutation,
  useVerifyEmailMutation,
} from '../../store/api/auth.api';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { signOut } from '../../store/session.thunks';

export function VerifyEmailScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { email } = useCurrentUser();
  const schemas = useFieldSchemas();
  const [verifyEmail] = useVerifyEmailMutation();
  const [sendCode] = useSendVerificationCodeMutation();
  const form = useApiForm({
    schema: z.object({ code: schemas.code }),
    defaultValues: { code: '' },
    onSubmit: values => verifyEmail(values).unwrap(),
  });

  return (
    <AuthCard
      title={t('verifyEmail.title')}
      description={t('verifyEmail.description', { email: isolateLtr(email) })}
      form={form}
      submitLabel={t('verifyEmail.submit')}
    >
      <CodeField form={form} name="code" onComplete={form.submitForm} />
      <ResendCodeLink onResend={() => sendCode().unwrap()} />
      <PromptLink
        prompt={t('verifyEmail.wrongAddressPrompt')}
        label={t('verifyEmail.startAgain')}
        onPress={() => dispatch(signOut())}
      />
    </AuthCard>
  );
}
