import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useFormatters } from '../../libs/format';
import { tripRequestsApi } from '../../store/api/tripRequests.api';
import { useAppDispatch } from '../../store/hooks';
import type { Offer } from '../../types/api.generated';

/** Announces each offer that arrives, and marks the offers viewed when the screen closes. */
export function useNewOffers(requestId: string, offers: Offer[]): void {
  const { t } = useTranslation('requestDetail');
  const { formatPrice } = useFormatters();
  const dispatch = useAppDispatch();
  const [newestOffer] = offers
    .filter(offer => offer.isNew)
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  const announcedOfferId = useRef(newestOffer?.id);

  useEffect(() => {
    if (newestOffer && newestOffer.id !== announcedOfferId.current) {
      announcedOfferId.current = newestOffer.id;
      AccessibilityInfo.announceForAccessibility(
        t('newOfferAnnouncement', {
          agency: newestOffer.agencyName,
          price: formatPrice(newestOffer.totalPrice, newestOffer.currency),
        }),
      );
    }
  }, [formatPrice, newestOffer, t]);

  const markOffersViewed = useEffectEvent(() => {
    if (newestOffer) {
      const data = { viewedAt: newestOffer.createdAt };
      void dispatch(
        tripRequestsApi.endpoints.markOffersViewed.initiate({
          id: requestId,
          data,
        }),
      );
    }
  });
  useEffect(() => () => markOffersViewed(), []);
}
