import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePartyRole } from '../../../components/bookings';
import {
  Button,
  Footer,
  IconButton,
  type ButtonProps,
} from '../../../components/ui';
import { sizes } from '../../../libs/theme';
import type { WorkspaceProps } from '../workspace';

/** Returns the button that advances the booking, if the user has one. */
function useMainAction({
  booking,
  actions,
}: WorkspaceProps): ButtonProps | undefined {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const { allowedActions, nextStep, requestId } = booking;

  if (allowedActions.includes('mark_paid')) {
    return {
      label: t('markPaid.action'),
      icon: 'cash-check',
      variant: nextStep === 'pay' ? 'primary' : 'outline',
      onPress: () => actions.openSheet('markPaid'),
    };
  }
  if (allowedActions.includes('mark_ticketed')) {
    return {
      label: t('markTicketed.action'),
      icon: 'check',
      onPress: () => actions.openSheet('markTicketed'),
    };
  }
  if (allowedActions.includes('post_again')) {
    return {
      label: t('postAgain'),
      icon: 'repeat',
      onPress: () =>
        navigation.navigate('NewRequest', { sourceRequestId: requestId }),
    };
  }
  return undefined;
}

export function OverviewFooter({
  booking,
  actions,
}: WorkspaceProps): ReactElement | null {
  const { t } = useTranslation('bookings');
  const role = usePartyRole();
  const mainAction = useMainAction({ booking, actions });
  const canMessage = booking.allowedActions.includes('send_message');
  const messageAction = {
    label: t(`message.${role}`),
    icon: 'message-text-outline',
    onPress: () => actions.showSection('chat'),
  } as const;

  if (mainAction) {
    return (
      <Footer style={styles.row}>
        {canMessage && (
          <IconButton
            {...messageAction}
            variant="filled"
            style={styles.messageButton}
          />
        )}
        <Button {...mainAction} style={styles.mainButton} />
      </Footer>
    );
  }
  return canMessage ? (
    <Footer>
      <Button {...messageAction} />
    </Footer>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  messageButton: { width: sizes.button, height: sizes.button },
  mainButton: { flex: 1 },
});
