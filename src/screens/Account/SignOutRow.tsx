import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, SettingsRow, useSheet } from '../../components/ui';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session.thunks';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const dispatch = useAppDispatch();
  const sheet = useSheet();

  return (
    <>
      <SettingsRow icon="logout" label={t('action')} onPress={sheet.open} />
      <ConfirmSheet
        title={t('title')}
        message={t('message')}
        confirmLabel={t('action')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={() => dispatch(signOut())}
      />
    </>
  );
}
