import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer } from '../../components/ui';
import type { Offer, TripRequest } from '../../types/api.generated';

interface OfferFooterProps {
  offer: Offer;
  tripRequest: TripRequest;
}

export function OfferFooter({
  offer,
  tripRequest,
}: OfferFooterProps): ReactElement {
  const { t } = useTranslation(['offers', 'requestDetail']);
  const navigation = useNavigation();
  const { id: requestId, bookingId } = tripRequest;

  return (
    <Footer>
      {bookingId ? (
        <Button
          label={t('requestDetail:openBooking')}
          onPress={() => navigation.navigate('Booking', { bookingId })}
        />
      ) : (
        <Button
          label={t('select')}
          isDisabled={!offer.allowedActions.includes('select')}
          onPress={() =>
            navigation.navigate('SelectOffer', { requestId, offerId: offer.id })
          }
        />
      )}
    </Footer>
  );
}
