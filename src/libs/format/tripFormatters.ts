import type { TFunction } from 'i18next';
import type { Pool, SegmentInput, Trip } from '../../types/api.generated';
import type { Locale } from '../i18n/locale';
import { getCityName } from '../reference/airports';
import { createDateFormatters } from './dateFormatters';
import { isolateLtr } from './direction';

type OptionalText = string | false | null | undefined;
type Party = Pick<Trip, 'adults' | 'children' | 'infants'>;
type TripFacts = Party &
  Pick<Trip, 'departDate'> & {
    returnDate?: string | null;
    cabin?: Trip['cabin'];
  };

export interface TripFormatters {
  /** "a · b", without the absent facts */
  joinFacts(facts: OptionalText[]): string;
  /** "a, b", without the absent items */
  joinList(items: OptionalText[]): string;
  /** "2 adults, 2 children, 1 infant" */
  formatParty(party: Party): string;
  /** "2 adults", or "5 travellers" when ages are mixed */
  formatPartySize(party: Party): string;
  /** "12–19 Mar · 2 adults · Economy" */
  formatTripSummary(trip: TripFacts): string;
  /** "February · 6 members · 17 seats" */
  formatPoolSummary(
    pool: Pick<Pool, 'month' | 'memberCount' | 'seatCount'>,
  ): string;
  /** "London" for LHR */
  formatCity(airportCode: string): string;
  /** "London to Dubai" */
  formatRoute(origin: string, destination: string): string;
  /** "EK 2", left to right in either locale */
  formatFlightNumber(
    segment: Pick<SegmentInput, 'airline' | 'flightNo'>,
  ): string;
}

export function createTripFormatters(
  t: TFunction,
  locale: Locale,
): TripFormatters {
  const { formatDateRange, formatMonthName } = createDateFormatters(t, locale);
  const joinFacts = (facts: OptionalText[]) =>
    facts.filter(Boolean).join(t('format.factSeparator'));
  const joinList = (items: OptionalText[]) =>
    items.filter(Boolean).join(t('format.listSeparator'));
  const formatCity = (airportCode: string) => getCityName(airportCode, locale);
  const formatParty = (party: Party) =>
    joinList(
      (['adults', 'children', 'infants'] as const).map(
        ageGroup =>
          party[ageGroup] > 0 &&
          t(ageGroup, { ns: 'trip', count: party[ageGroup] }),
      ),
    );

  return {
    joinFacts,
    joinList,
    formatParty,
    formatCity,
    formatPartySize: ({ adults, children, infants }) =>
      t(children + infants > 0 ? 'travellers' : 'adults', {
        ns: 'trip',
        count: adults + children + infants,
      }),
    formatTripSummary: trip =>
      joinFacts([
        formatDateRange(trip.departDate, trip.returnDate),
        !trip.returnDate && t('oneWay', { ns: 'trip' }),
        formatParty(trip),
        trip.cabin && t(`cabin.${trip.cabin}`, { ns: 'trip' }),
      ]),
    formatPoolSummary: pool =>
      joinFacts([
        formatMonthName(pool.month),
        t('members', { ns: 'trip', count: pool.memberCount }),
        t('seats', { ns: 'trip', count: pool.seatCount }),
      ]),
    formatRoute: (origin, destination) =>
      t('route', {
        ns: 'trip',
        origin: formatCity(origin),
        destination: formatCity(destination),
      }),
    formatFlightNumber: ({ airline, flightNo }) => {
      const flightNumber = `${airline} ${flightNo}`;
      return locale === 'ar' ? isolateLtr(flightNumber) : flightNumber;
    },
  };
}
