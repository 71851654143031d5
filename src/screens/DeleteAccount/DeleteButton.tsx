import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/data';
import { ConfirmSheet, useSheet, useToast } from '../../components/ui';
import { useErrorMessages } from '../../libs/errors';
import { isolateLtr } from '../../libs/format';
import { useRequestDeletionMutation } from '../../store/api/account.api';
import { useAppDispatch, useCurrentUser, useIsOnline } from '../../store/hooks';
import { signOut } from '../../store/session.thunks';

export function DeleteButton(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { getErrorMessage } = useErrorMessages();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { email } = useCurrentUser();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const [requestDeletion, { isLoading, error }] = useRequestDeletionMutation();

  async function deleteAccount(): Promise<void> {
    const result = await requestDeletion();
    if (!result.error) {
      showToast(t('done'));
      await dispatch(signOut());
    }
  }

  return (
    <>
      <SubmitButton variant="danger" label={t('action')} onPress={sheet.open} />
      <ConfirmSheet
        isDestructive
        title={t('confirmTitle')}
        message={t('confirmMessage', { email: isolateLtr(email) })}
        confirmLabel={t('confirm')}
        cancelLabel={t('keep')}
        error={error && getErrorMessage(error)}
        isLoading={isLoading}
        isConfirmDisabled={!isOnline}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={deleteAccount}
      />
    </>
  );
}
