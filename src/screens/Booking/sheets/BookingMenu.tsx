import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../../components/ui';
import { useCopyText } from '../useCopyText';
import type { WorkspaceProps } from '../workspace';
import type { BookingSheetProps } from './sheetProps';

export function BookingMenu({
  booking,
  actions,
  ...sheetProps
}: BookingSheetProps & WorkspaceProps): ReactElement {
  const { t } = useTranslation('bookings');
  const copyText = useCopyText();
  const { allowedActions, reference, status } = booking;

  const menuActions: SheetAction[] = [
    {
      label: t('menu.copyReference'),
      description: reference,
      icon: 'content-copy',
      onPress: () => copyText(reference),
    },
  ];
  if (allowedActions.includes('cancel')) {
    menuActions.push({
      label: t('cancel.action'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => actions.openSheet('cancel'),
    });
  } else if (status === 'ticketed' && allowedActions.includes('send_message')) {
    menuActions.push({
      label: t('menu.askToCancel'),
      description: t('menu.askToCancelHint'),
      icon: 'message-question-outline',
      onPress: () => actions.showSection('chat'),
    });
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={t('menu.title')}
      actions={menuActions}
    />
  );
}
