import { useTranslation } from 'react-i18next';
import { countDaysBetween, useFormatters } from '../../libs/format';
import type { Trip } from '../../types/api.generated';

/** Returns a formatter for "4-star hotel, 2 rooms, 7 nights", which is empty for flights only. */
export function useHotelNeeds(): (trip: Trip) => string {
  const { t } = useTranslation('trip');
  const { joinList } = useFormatters();

  return ({ tripType, hotelStars, rooms, departDate, returnDate }) =>
    tripType === 'flights'
      ? ''
      : joinList([
          hotelStars ? t('starHotel', { count: hotelStars }) : t('withHotel'),
          rooms !== undefined && t('rooms', { count: rooms }),
          returnDate &&
            t('nights', { count: countDaysBetween(departDate, returnDate) }),
        ]);
}
