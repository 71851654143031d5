import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isolateLtr } from '../../libs/format';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { signOut } from '../../store/session.thunks';
import { ActionSheet, IconButton, useSheet } from '../ui';

/** The account actions of a user who has not reached the Account tab yet. */
export function SetupMenu({ variant }: { variant?: 'onImage' }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { email } = useCurrentUser();
  const menu = useSheet();

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant={variant}
        label={t('title')}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('title')}
        actions={[
          {
            icon: 'logout',
            label: t('signOut.action'),
            description: isolateLtr(email),
            onPress: () => dispatch(signOut()),
          },
          {
            icon: 'trash-can-outline',
            label: t('deletion.title'),
            isDestructive: true,
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
    </>
  );
}
