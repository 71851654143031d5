import { useTranslation } from 'react-i18next';
import { isolateText, useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { compareAmounts } from '../../libs/money';
import { getAirlineName } from '../../libs/reference';
import type { Leg, Offer, Segment } from '../../types/api.generated';

interface OfferTexts {
  /** "Direct", "1 stop · BAH" or "2 stops" */
  describeStops(leg: Leg, segments: Segment[]): string;
  describeAirlines(leg: Leg, segments: Segment[]): string;
  /** The whole leg as screen readers announce it. */
  describeLeg(leg: Leg, segments: Segment[]): string;
  /** "£542 each", or undefined if it would only repeat the total. */
  describePerPersonPrice(offer: Offer): string | undefined;
  describeCheckedBag(offer: Pick<Offer, 'checkedBagKg'>): string;
  describeCabinBag(offer: Pick<Offer, 'cabinBag'>): string;
  /** "4 stars · Breakfast" */
  describeHotel(offer: Pick<Offer, 'hotelStars' | 'board'>): string;
  describeRefund(offer: Pick<Offer, 'refundable'>): string;
}

export function getLegSegments(leg: Leg, segments: Segment[]): Segment[] {
  return segments.filter(segment => segment.leg === leg.direction);
}

/** The wording that the card, the detail and Compare share. */
export function useOfferTexts(): OfferTexts {
  const { t } = useTranslation(['offers', 'trip']);
  const { locale, isRtl } = useLocale();
  const {
    formatCity,
    formatDuration,
    formatInstant,
    formatPrice,
    joinFacts,
    joinList,
  } = useFormatters();

  function describeStops(leg: Leg, segments: Segment[]): string {
    const [firstSegment] = getLegSegments(leg, segments);
    if (leg.stops === 1 && firstSegment) {
      // Arabic sentences read better with the city's name than with a Latin code.
      return t('oneStop', {
        airport: isRtl ? formatCity(firstSegment.to) : firstSegment.to,
      });
    }
    return leg.stops === 0
      ? t('trip:direct')
      : t('trip:stops', { count: leg.stops });
  }

  function describeAirlines(leg: Leg, segments: Segment[]): string {
    const names = getLegSegments(leg, segments).map(({ airline }) =>
      getAirlineName(airline, locale),
    );
    return joinList([...new Set(names)]);
  }

  return {
    describeStops,
    describeAirlines,
    describeLeg: (leg, segments) =>
      t('legSentence', {
        direction: t(`trip:leg.${leg.direction}`),
        airline: describeAirlines(leg, segments),
        from: formatCity(leg.from),
        to: formatCity(leg.to),
        departure: formatInstant(leg.departAt),
        arrival: formatInstant(leg.arriveAt),
        duration: formatDuration(leg.durationMinutes),
        stops: describeStops(leg, segments),
      }),
    describePerPersonPrice: ({ perPersonPrice, totalPrice, currency }) =>
      compareAmounts(perPersonPrice, totalPrice) === 0
        ? undefined
        : t('each', { price: formatPrice(perPersonPrice, currency) }),
    describeCheckedBag: ({ checkedBagKg }) =>
      checkedBagKg > 0
        ? t('checkedBag', { kilograms: checkedBagKg })
        : t('noCheckedBag'),
    describeCabinBag: ({ cabinBag }) =>
      cabinBag
        ? t('cabinBag', { allowance: isolateText(cabinBag) })
        : t('noCabinBag'),
    describeHotel: ({ hotelStars, board }) =>
      joinFacts([
        hotelStars !== undefined && t('trip:stars', { count: hotelStars }),
        board && t(`trip:board.${board}`),
      ]),
    describeRefund: ({ refundable }) =>
      refundable ? t('trip:refundable') : t('trip:nonRefundable'),
  };
}
