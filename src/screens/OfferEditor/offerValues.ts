import moment from 'moment';
import type {
  Board,
  MarketItem,
  MarketItemDetail,
  Offer,
  SegmentInput,
  SubmitOfferInput,
} from '../../types/api.generated';

/** Days after the window closes. The first is the shortest validity that the server accepts. */
export const VALIDITY_DAY_COUNTS = [1, 3, 7] as const;
const DEFAULT_VALIDITY_DAY_COUNT = 3;

/** The terms that do not depend on the trip, which an agency can carry over from its last offer. */
export interface ReusableTerms {
  checkedBagKg: string;
  cabinBag: string;
  inclusions: string[];
  exclusions: string[];
  refundable: boolean;
  changeTerms: string;
  cancellationTerms: string;
}

/** The editor's fields as typed. A segment pasted without times has empty `departAt` and `arriveAt`. */
export interface OfferValues extends ReusableTerms {
  segments: SegmentInput[];
  currency: string;
  totalPrice: string;
  perPersonPrice: string;
  infantPrice: string;
  hotelName: string;
  hotelStars: number | null;
  board: Board | null;
  validUntil: string;
  /** The version of the live offer that these values started from. */
  expectedVersion: number | null;
}

export function getValidUntil(windowEndsAt: string, dayCount: number): string {
  return moment.utc(windowEndsAt).add(dayCount, 'days').toISOString();
}

export function getOfferTarget(
  item: MarketItem,
): Pick<SubmitOfferInput, 'requestId' | 'poolId'> {
  return item.kind === 'pool' ? { poolId: item.id } : { requestId: item.id };
}

/** The price that the agency enters. The server derives the other. */
export function getPriceFieldName(
  item: MarketItem,
): 'perPersonPrice' | 'totalPrice' {
  return item.kind === 'pool' ? 'perPersonPrice' : 'totalPrice';
}

export function getReusableTerms(offer: Offer | undefined): ReusableTerms {
  return {
    checkedBagKg: String(offer?.checkedBagKg ?? ''),
    cabinBag: offer?.cabinBag ?? '',
    inclusions: offer?.inclusions ?? [],
    exclusions: offer?.exclusions ?? [],
    refundable: offer?.refundable ?? false,
    changeTerms: offer?.changeTerms ?? '',
    cancellationTerms: offer?.cancellationTerms ?? '',
  };
}

export function getInitialValues({
  item,
  liveOffer,
}: MarketItemDetail): OfferValues {
  return {
    ...getReusableTerms(liveOffer),
    segments: (liveOffer?.segments ?? []).map(
      ({ leg, airline, flightNo, from, to, departAt, arriveAt }) => ({
        leg,
        airline,
        flightNo,
        from,
        to,
        departAt,
        arriveAt,
      }),
    ),
    currency: liveOffer?.currency ?? item.currency,
    totalPrice: liveOffer?.totalPrice ?? '',
    perPersonPrice: liveOffer?.perPersonPrice ?? '',
    infantPrice: liveOffer?.infantPrice ?? '',
    hotelName: liveOffer?.hotelName ?? '',
    hotelStars: liveOffer?.hotelStars ?? item.trip?.hotelStars ?? null,
    board: liveOffer?.board ?? null,
    validUntil:
      liveOffer?.validUntil ??
      getValidUntil(item.windowEndsAt, DEFAULT_VALIDITY_DAY_COUNT),
    expectedVersion: liveOffer?.version ?? null,
  };
}
