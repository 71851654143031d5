import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CurrencyField } from '../../../components/pickers';
import {
  FormTextField,
  Notice,
  SectionTitle,
  Text,
} from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { parsePrice } from '../../../libs/money';
import { spacing } from '../../../libs/theme';
import type { MarketItem } from '../../../types/api.generated';
import { getPriceFieldName, type OfferValues } from '../offerValues';
import { useOfferPreview } from '../useOfferPreview';

const PRICE_INPUT_PROPS = {
  keyboardType: 'decimal-pad',
  returnKeyType: 'done',
  maxLength: 30,
  isLtr: true,
} as const;

export function PriceSection({ item }: { item: MarketItem }): ReactElement {
  const { t } = useTranslation('offerEditor');
  const { control } = useFormContext<OfferValues>();
  const { field: currency, fieldState } = useController({
    control,
    name: 'currency',
  });
  const { trip } = item;

  return (
    <>
      <SectionTitle title={t('price.title')} />
      <View style={styles.row}>
        <CurrencyField
          label={t('price.currency')}
          value={currency.value}
          onChange={currency.onChange}
          error={fieldState.error?.message}
          isCompact
          style={styles.currency}
        />
        <FormTextField
          control={control}
          name={getPriceFieldName(item)}
          label={
            trip
              ? t('price.total', {
                  travellerCount: trip.adults + trip.children + trip.infants,
                })
              : t('price.perPerson')
          }
          style={styles.amount}
          {...PRICE_INPUT_PROPS}
        />
      </View>
      <DerivedPrice item={item} currency={currency.value} />
      {item.pool && (
        <FormTextField
          control={control}
          name="infantPrice"
          label={t('price.infant')}
          hint={t('price.infantHint')}
          {...PRICE_INPUT_PROPS}
        />
      )}
      {currency.value !== item.currency && (
        <Notice
          tone="accent"
          message={t('price.otherCurrency', {
            requested: item.currency,
            chosen: currency.value,
          })}
          action={{
            label: t('price.useCurrency', { currency: item.currency }),
            onPress: () => currency.onChange(item.currency),
          }}
        />
      )}
    </>
  );
}

/** The per-person price of a private request, or the total of a pool, as the server derives it. */
function DerivedPrice({
  item,
  currency,
}: {
  item: MarketItem;
  currency: string;
}): ReactElement {
  const { t } = useTranslation('offerEditor');
  const { formatPrice } = useFormatters();
  const { control } = useFormContext<OfferValues>();
  const name = getPriceFieldName(item);
  const price = parsePrice(useWatch({ control, name }), currency);
  const preview = useOfferPreview(
    item,
    price.status === 'valid' ? { currency, [name]: price.amount } : undefined,
  ).currentData;
  const amount = item.pool ? preview?.totalPrice : preview?.perPersonPrice;

  return (
    <Text variant="footnote" color="textMuted" style={styles.derivedPrice}>
      {amount
        ? t(item.pool ? 'price.derivedTotal' : 'price.derivedPerPerson', {
            price: formatPrice(amount, currency),
          })
        : t('price.hint')}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  currency: { flexGrow: 1, flexBasis: 112 },
  amount: { flexGrow: 100, flexBasis: 160 },
  derivedPrice: { marginTop: -spacing.xs },
});
