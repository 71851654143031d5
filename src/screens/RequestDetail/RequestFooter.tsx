import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer, type ButtonProps } from '../../components/ui';
import type { TripRequest } from '../../types/api.generated';
import { getRequestPhase } from './requestPhase';

interface RequestFooterProps {
  tripRequest: TripRequest;
  comparedOfferIds: string[];
}

/** The request's next action, if it has one. */
export function RequestFooter({
  tripRequest,
  comparedOfferIds,
}: RequestFooterProps): ReactElement | null {
  const { t } = useTranslation('requestDetail');
  const navigation = useNavigation();
  const { id: requestId, bookingId } = tripRequest;

  function getAction(): ButtonProps | null {
    if (bookingId) {
      return {
        label: t('openBooking'),
        icon: 'ticket-confirmation-outline',
        onPress: () => navigation.navigate('Booking', { bookingId }),
      };
    }
    if (comparedOfferIds.length > 0) {
      return {
        label: t('compareOffers', { count: comparedOfferIds.length }),
        icon: 'compare-horizontal',
        isDisabled: comparedOfferIds.length === 1,
        onPress: () =>
          navigation.navigate('Compare', {
            requestId,
            offerIds: comparedOfferIds,
          }),
      };
    }
    if (['open', 'choosing'].includes(getRequestPhase(tripRequest))) {
      return null;
    }
    return {
      label: t('postAgain'),
      icon: 'repeat',
      onPress: () =>
        navigation.navigate('NewRequest', { sourceRequestId: requestId }),
    };
  }

  const action = getAction();
  return (
    action && (
      <Footer>
        <Button {...action} />
      </Footer>
    )
  );
}
