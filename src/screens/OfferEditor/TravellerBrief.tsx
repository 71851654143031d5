import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow, Notice } from '../../components/ui';
import { isolateText, useFormatters } from '../../libs/format';
import type { MarketItemDetail } from '../../types/api.generated';
import { useHotelNeeds } from './useHotelNeeds';

/** Who posted a private request, and what they asked for beyond the flights. */
export function TravellerBrief({
  detail,
}: {
  detail: MarketItemDetail;
}): ReactElement {
  const { t } = useTranslation(['offerEditor', 'trip']);
  const { formatRoute, joinFacts } = useFormatters();
  const formatHotelNeeds = useHotelNeeds();
  const { item, givenName, note } = detail;

  return (
    <>
      <InfoRow
        icon="account-outline"
        tone="accent"
        title={
          givenName
            ? t('requestedBy', { name: isolateText(givenName) })
            : t('privateRequest')
        }
        description={joinFacts([
          formatRoute(item.origin, item.destination),
          item.offerCount > 0
            ? t('trip:offers', { count: item.offerCount })
            : t('noOffersYet'),
        ])}
      />
      {item.trip?.tripType === 'flights_hotel' && (
        <InfoRow
          icon="bed-outline"
          title={t('hotelNeeded')}
          description={formatHotelNeeds(item.trip)}
        />
      )}
      {note ? (
        <Notice icon="message-text-outline" message={isolateText(note)} />
      ) : null}
    </>
  );
}
