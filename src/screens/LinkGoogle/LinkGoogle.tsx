import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AuthCard,
  CodeField,
  PasswordField,
  ResendCodeLink,
} from '../../components/auth';
import { SubmitButton } from '../../components/data';
import { Button } from '../../components/ui';
import { useServerErrors } from '../../libs/errors';
import { useApiForm, useFieldSchemas } from '../../libs/forms';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useSendGoogleLinkCodeMutation,
  useSignInWithGoogleMutation,
} from '../../store/api/auth.api';

/** Proves ownership of the account that has the Google identity's email address. */
export function LinkGoogleScreen({
  navigation,
  route,
}: StackScreenProps<'LinkGoogle'>): ReactElement {
  const { credential } = route.params;
  const { t } = useTranslation('auth');
  const schemas = useFieldSchemas();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const [sendCode, { isLoading: isSendingCode }] =
    useSendGoogleLinkCodeMutation();
  const [isUsingCode, setIsUsingCode] = useState(false);
  const form = useApiForm({
    schema: z.object({
      password: isUsingCode ? z.string() : schemas.password,
      code: isUsingCode ? schemas.code : z.string(),
    }),
    defaultValues: { password: '', code: '' },
    onSubmit({ password, code }) {
      const proof = isUsingCode ? { code } : { password };
      return signInWithGoogle({ ...credential, ...proof }).unwrap();
    },
  });
  const showServerErrors = useServerErrors(form);

  async function switchToCode(): Promise<void> {
    form.reset();
    const { error } = await sendCode(credential);
    if (error) {
      showServerErrors(error);
    } else {
      setIsUsingCode(true);
    }
  }

  return (
    <AuthCard
      title={t('google.linkTitle')}
      description={t(
        isUsingCode ? 'google.linkWithCode' : 'google.linkWithPassword',
      )}
      form={form}
      submitLabel={t('google.link')}
      onBack={navigation.goBack}
    >
      {isUsingCode ? (
        <>
          <CodeField form={form} name="code" onComplete={form.submitForm} />
          <ResendCodeLink onResend={() => sendCode(credential).unwrap()} />
          <Button
            variant="text"
            size="small"
            label={t('google.usePassword')}
            onPress={() => setIsUsingCode(false)}
          />
        </>
      ) : (
        <>
          <PasswordField form={form} name="password" />
          <SubmitButton
            variant="text"
            size="small"
            label={t('google.useCode')}
            isLoading={isSendingCode}
            onPress={switchToCode}
          />
        </>
      )}
    </AuthCard>
  );
}
