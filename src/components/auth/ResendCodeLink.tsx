import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../libs/errors';
import { useIsOnline, useServerTime } from '../../store/hooks';
import { Notice, useToast } from '../ui';
import { PromptLink } from './PromptLink';

/** A new code replaces the previous one, so the email needs time to arrive. */
const RESEND_INTERVAL_MS = 30_000;

interface ResendCodeLinkProps {
  onResend: () => Promise<unknown>;
}

export function ResendCodeLink({
  onResend,
}: ResendCodeLinkProps): ReactElement {
  const { t } = useTranslation('auth');
  const { getErrorMessage } = useErrorMessages();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const nowMs = useServerTime(1000);
  const [enabledAtMs, setEnabledAtMs] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();
  const remainingSeconds = Math.ceil((enabledAtMs - nowMs) / 1000);

  async function resendCode(): Promise<void> {
    setErrorMessage(undefined);
    setEnabledAtMs(nowMs + RESEND_INTERVAL_MS);
    try {
      await onResend();
      showToast(t('code.resent'));
    } catch (error) {
      setEnabledAtMs(0);
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <PromptLink
        prompt={t('code.resendPrompt')}
        label={
          remainingSeconds > 0
            ? t('code.resendCountdown', { seconds: remainingSeconds })
            : t('code.resend')
        }
        isDisabled={remainingSeconds > 0 || !isOnline}
        onPress={resendCode}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </>
  );
}
