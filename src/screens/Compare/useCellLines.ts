import { useTranslation } from 'react-i18next';
import {
  getLegSegments,
  ITEM_LIST_ICONS,
  useOfferTexts,
} from '../../components/offers';
import { isolateLtr, isolateText, useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { compareAmounts, subtractAmounts } from '../../libs/money';
import { isLiveOffer, translateExtra } from '../../libs/offers';
import type { Leg, Offer } from '../../types/api.generated';
import type { CellLine } from './comparison';

interface CellLines {
  getPriceLines: (offer: Offer, cheapestOffer?: Offer) => CellLine[];
  getWarningLines: (offer: Offer) => CellLine[];
  getLegLines: (
    offer: Offer,
    leg: Leg | undefined,
    options: { hasDate: boolean },
  ) => CellLine[];
  getBaggageLines: (offer: Offer) => CellLine[];
  getHotelLines: (offer: Offer) => CellLine[];
  getItemLines: (
    offer: Offer,
    field: keyof typeof ITEM_LIST_ICONS,
  ) => CellLine[];
  getChangeLines: (offer: Offer) => CellLine[];
  getCancellationLines: (offer: Offer) => CellLine[];
  getValidityLines: (offer: Offer) => CellLine[];
}

/** Returns one line for each of `texts` that is present. */
function toLines(
  emphasis: CellLine['emphasis'],
  ...texts: (string | false | undefined)[]
): CellLine[] {
  return texts.flatMap(text => (text ? { text, emphasis } : []));
}

/** The content of one offer's cell in each row. */
export function useCellLines(): CellLines {
  const { t } = useTranslation(['compare', 'offers']);
  const { locale } = useLocale();
  const format = useFormatters();
  const texts = useOfferTexts();
  const notStatedLines = toLines('secondary', t('offers:notStated'));
  const getTermsLines = (terms: string): CellLine[] =>
    terms ? toLines('body', isolateText(terms)) : notStatedLines;

  return {
    getPriceLines(offer, cheapestOffer) {
      const { currency, totalPrice, previousTotalPrice: previous } = offer;
      const lowestPrice =
        isLiveOffer(offer) && cheapestOffer
          ? cheapestOffer.totalPrice
          : totalPrice;
      return [
        ...toLines('price', format.formatPrice(totalPrice, currency)),
        ...toLines(
          'previousPrice',
          previous && format.formatPrice(previous.amount, previous.currency),
        ),
        ...toLines(
          'secondary',
          texts.describePerPersonPrice(offer),
          compareAmounts(totalPrice, lowestPrice) > 0 &&
            t('more', {
              price: format.formatPrice(
                subtractAmounts(totalPrice, lowestPrice),
                currency,
              ),
            }),
        ),
      ];
    },
    getWarningLines: ({ warnings }) =>
      warnings.length === 0
        ? toLines('secondary', t('noWarnings'))
        : warnings.map(warning => ({
            text: t(`offers:warning.${warning}`),
            emphasis: 'body',
            icon: 'alert-outline',
            iconColor: 'accentText',
          })),
    getLegLines({ segments }, leg, { hasDate }) {
      if (!leg) {
        return toLines('secondary', t('noFlight'));
      }
      const times = [leg.departAt, leg.arriveAt]
        .map(format.formatTime)
        .join(' – ');
      const dayOffset =
        leg.dayOffset === 0
          ? ''
          : ` ${isolateLtr(format.formatDayOffset(leg.dayOffset))}`;
      return [
        ...toLines(
          'primary',
          hasDate && format.formatWeekdayDate(leg.departAt),
          times + dayOffset,
        ),
        ...toLines(
          'secondary',
          format.formatDuration(leg.durationMinutes),
          texts.describeStops(leg, segments),
          texts.describeAirlines(leg, segments),
          format.joinList(
            getLegSegments(leg, segments).map(format.formatFlightNumber),
          ),
        ),
      ];
    },
    getBaggageLines: offer => [
      ...toLines('primary', texts.describeCheckedBag(offer)),
      ...toLines('secondary', texts.describeCabinBag(offer)),
    ],
    getHotelLines: offer =>
      offer.hotelName
        ? [
            ...toLines('primary', offer.hotelName),
            ...toLines('secondary', texts.describeHotel(offer)),
          ]
        : notStatedLines,
    getItemLines: (offer, field) =>
      offer[field].length === 0
        ? notStatedLines
        : offer[field].map(text => ({
            text: translateExtra(text, locale),
            emphasis: 'body',
            ...ITEM_LIST_ICONS[field],
          })),
    getChangeLines: offer => getTermsLines(offer.changeTerms),
    getCancellationLines: offer => [
      ...toLines('primary', texts.describeRefund(offer)),
      ...getTermsLines(offer.cancellationTerms),
    ],
    getValidityLines: offer =>
      toLines('primary', format.formatInstant(offer.validUntil)),
  };
}
