import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutationSheet } from '../../components/data';
import {
  ActionSheet,
  IconButton,
  useSheet,
  type SheetAction,
} from '../../components/ui';
import { useCancelTripRequestMutation } from '../../store/api/tripRequests.api';
import type { TripRequest } from '../../types/api.generated';

export function RequestMenu({
  tripRequest,
}: {
  tripRequest: TripRequest;
}): ReactElement {
  const { t } = useTranslation(['requestDetail', 'common']);
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const confirmSheet = useSheet();
  const [cancelTripRequest, cancellation] = useCancelTripRequestMutation();
  const cancelAction = tripRequest.poolId ? 'leave' : 'cancel';

  const actions: SheetAction[] = [
    {
      label: t('postAgain'),
      icon: 'repeat',
      onPress: () =>
        navigation.navigate('NewRequest', { sourceRequestId: tripRequest.id }),
    },
  ];
  if (tripRequest.allowedActions.includes(cancelAction)) {
    actions.push({
      label: t(`${cancelAction}.action`),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: confirmSheet.open,
    });
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="onImage"
        label={t('common:more')}
        onPress={menuSheet.open}
      />
      <ActionSheet
        isOpen={menuSheet.isOpen}
        onClose={menuSheet.close}
        title={t('menuTitle')}
        actions={actions}
      />
      <MutationSheet
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        title={t(`${cancelAction}.title`)}
        message={t(`${cancelAction}.message`)}
        confirmLabel={t(`${cancelAction}.action`)}
        isDestructive
        mutation={cancellation}
        onConfirm={() => cancelTripRequest(tripRequest.id)}
      />
    </>
  );
}
