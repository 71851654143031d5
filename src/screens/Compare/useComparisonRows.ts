import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../libs/format';
import { findBestOffers, findCheapestOffers } from '../../libs/offers';
import type { Leg, LegDirection, Offer, Trip } from '../../types/api.generated';
import type { CellLine, ComparisonRow } from './comparison';
import { useCellLines } from './useCellLines';

/** Returns the table's rows. A row that applies to none of `offers` is left out. */
export function useComparisonRows(
  offers: Offer[],
  trip: Trip,
): ComparisonRow[] {
  const { t } = useTranslation(['compare', 'offers', 'trip']);
  const { formatParty, formatWeekdayDate, joinFacts } = useFormatters();
  const cellLines = useCellLines();

  function buildRow(
    title: string,
    getLines: (offer: Offer) => CellLine[],
    bestOffers: Offer[] = [],
  ): ComparisonRow {
    const cells = offers.map(offer => ({
      offerId: offer.id,
      agencyName: offer.agencyName,
      lines: getLines(offer),
      isBest: bestOffers.includes(offer),
    }));
    return { title, cells };
  }

  function findHighest(
    getScore: (offer: Offer) => number,
    candidates = offers,
  ): Offer[] {
    return findBestOffers(
      candidates,
      (first, second) => getScore(second) - getScore(first),
    );
  }

  function buildPriceRow(): ComparisonRow {
    const cheapestOffers = findCheapestOffers(offers);
    const hasOneCurrency =
      new Set(offers.map(offer => offer.currency)).size === 1;
    return buildRow(
      joinFacts([
        t(hasOneCurrency ? 'totalPrice' : 'mixedCurrencies'),
        formatParty(trip),
      ]),
      offer => cellLines.getPriceLines(offer, cheapestOffers[0]),
      // A price that comes with a warning is not presented as the best.
      cheapestOffers.filter(offer => offer.warnings.length === 0),
    );
  }

  function buildLegRow(direction: LegDirection): ComparisonRow | false {
    const findLeg = (offer: Offer): Leg | undefined =>
      offer.legs.find(leg => leg.direction === direction);
    const legs = offers.flatMap(offer => findLeg(offer) ?? []);
    const dates = [
      ...new Set(legs.map(leg => formatWeekdayDate(leg.departAt))),
    ];
    const hasOneDate = dates.length === 1;
    return (
      legs.length > 0 &&
      buildRow(
        joinFacts([t(`trip:leg.${direction}`), hasOneDate && dates[0]]),
        offer =>
          cellLines.getLegLines(offer, findLeg(offer), {
            hasDate: !hasOneDate,
          }),
        findHighest(
          offer => -(findLeg(offer)?.durationMinutes ?? 0),
          offers.filter(findLeg),
        ),
      )
    );
  }

  return [
    buildPriceRow(),
    offers.some(offer => offer.warnings.length > 0) &&
      buildRow(t('warnings'), cellLines.getWarningLines),
    buildLegRow('outbound'),
    buildLegRow('return'),
    buildRow(
      t('offers:baggage'),
      cellLines.getBaggageLines,
      findHighest(offer => offer.checkedBagKg),
    ),
    offers.some(offer => offer.hotelName) &&
      buildRow(
        t('offers:hotel'),
        cellLines.getHotelLines,
        findHighest(offer => offer.hotelStars ?? 0),
      ),
    buildRow(t('offers:inclusions'), offer =>
      cellLines.getItemLines(offer, 'inclusions'),
    ),
    buildRow(t('offers:exclusions'), offer =>
      cellLines.getItemLines(offer, 'exclusions'),
    ),
    buildRow(t('offers:changeTerms'), cellLines.getChangeLines),
    buildRow(
      t('offers:cancellationTerms'),
      cellLines.getCancellationLines,
      findHighest(offer => Number(offer.refundable)),
    ),
    buildRow(
      t('offers:validUntil'),
      cellLines.getValidityLines,
      findHighest(offer => Date.parse(offer.validUntil)),
    ),
  ].filter(row => row !== false);
}
