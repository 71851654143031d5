import { zodResolver } from '@hookform/resolvers/zod';
import type { Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorMessages } from '../../libs/errors';
import { normalizeDigits } from '../../libs/format';
import type {
  Board,
  MarketItem,
  OfferTermsInput,
  SegmentInput,
} from '../../types/api.generated';
import { hasLeg, hasTimes } from './flights/segments';
import type { OfferValues } from './offerValues';
import { usePriceSchema } from './usePriceSchema';

export type ValidOffer = OfferTermsInput & Pick<OfferValues, 'expectedVersion'>;

const omittedField = z.unknown().transform(() => undefined);

/** Validates the editor's values and converts them to the API's. Length limits are left to the server. */
export function useOfferResolver(
  item: MarketItem,
): Resolver<OfferValues, unknown, ValidOffer> {
  const { t } = useTranslation('offerEditor');
  const { getFieldMessage } = useErrorMessages();
  const createPriceSchema = usePriceSchema();
  const isPool = item.kind === 'pool';
  const hasHotel = item.tripType === 'flights_hotel';

  function createSchema(currency: string) {
    const requiredMessage = getFieldMessage('required');
    const requiredText = z.string().trim().min(1, requiredMessage);
    return z.object({
      segments: z
        .array(
          z.custom<SegmentInput>().refine(hasTimes, t('flights.timesMissing')),
        )
        .refine(
          segments => hasLeg(segments, 'outbound'),
          getFieldMessage('outbound_leg_required'),
        )
        .refine(
          segments => !item.trip?.returnDate || hasLeg(segments, 'return'),
          getFieldMessage('return_leg_required'),
        ),
      currency: z.string(),
      totalPrice: isPool ? omittedField : createPriceSchema(currency),
      perPersonPrice: isPool ? createPriceSchema(currency) : omittedField,
      infantPrice: isPool
        ? createPriceSchema(currency, { allowZero: true })
        : omittedField,
      checkedBagKg: z
        .string()
        .trim()
        .min(1, t('baggage.missing'))
        .overwrite(normalizeDigits)
        .regex(/^\d{1,3}$/, t('baggage.invalid'))
        .transform(Number),
      cabinBag: requiredText,
      hotelName: hasHotel ? requiredText : omittedField,
      hotelStars: hasHotel ? z.number(requiredMessage) : omittedField,
      board: hasHotel
        ? z.custom<Board>(Boolean, t('hotel.boardMissing'))
        : omittedField,
      inclusions: z.array(z.string()),
      exclusions: z.array(z.string()),
      refundable: z.boolean(),
      changeTerms: requiredText,
      cancellationTerms: requiredText,
      validUntil: z.string(),
      expectedVersion: z.number().nullable(),
    }) as z.ZodType<ValidOffer, OfferValues>;
  }

  return (values, context, options) =>
    zodResolver(createSchema(values.currency))(values, context, options);
}
