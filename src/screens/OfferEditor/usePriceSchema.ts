import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useErrorMessages } from '../../libs/errors';
import { parsePrice, type ParsedPrice } from '../../libs/money';
import { getCurrencyPrecision } from '../../libs/reference';

type CreatePriceSchema = (
  currency: string,
  options?: { allowZero: boolean },
) => z.ZodType<string, string>;

/** Returns a factory of schemas that turn a typed price into the API's decimal string. */
export function usePriceSchema(): CreatePriceSchema {
  const { t } = useTranslation('offerEditor');
  const { getFieldMessage } = useErrorMessages();

  function getPriceMessage(
    price: Exclude<ParsedPrice, { status: 'valid' }>,
    currency: string,
  ): string {
    if (price.status === 'ambiguous') {
      const [grouped, decimal] = price.readings;
      return t('price.ambiguous', { grouped, decimal });
    }
    return getFieldMessage(price.status, getCurrencyPrecision(currency));
  }

  return (currency, options) =>
    z.string().transform((text, context) => {
      const price = parsePrice(text, currency, options);
      if (price.status === 'valid') {
        return price.amount;
      }
      context.addIssue(getPriceMessage(price, currency));
      return z.NEVER;
    });
}
