import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isolateText, useFormatters } from '../../libs/format';
import { useLocale } from '../../libs/i18n';
import { translateExtra } from '../../libs/offers';
import { spacing } from '../../libs/theme';
import type { Offer } from '../../types/api.generated';
import { Card, Divider, InfoRow, SectionTitle, Text } from '../ui';
import { IconLine } from './IconLine';
import { useOfferTexts } from './useOfferTexts';

export const ITEM_LIST_ICONS = {
  inclusions: { icon: 'check', iconColor: 'success' },
  exclusions: { icon: 'close', iconColor: 'danger' },
} as const;

/** Everything in an offer besides its price and flights, as sibling cards. */
export function OfferTerms({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('offers');
  const { formatInstant, joinFacts } = useFormatters();
  const {
    describeCabinBag,
    describeCheckedBag,
    describeHotel,
    describeRefund,
  } = useOfferTexts();
  const describeTerms = (terms: string): string =>
    terms ? isolateText(terms) : t('notStated');

  return (
    <>
      <Card>
        <InfoRow
          icon="bag-suitcase-outline"
          title={describeCheckedBag(offer)}
          description={describeCabinBag(offer)}
        />
        {offer.hotelName ? (
          <InfoRow
            icon="bed-outline"
            title={offer.hotelName}
            description={describeHotel(offer)}
          />
        ) : null}
        <Divider />
        <ItemList offer={offer} field="inclusions" />
        <ItemList offer={offer} field="exclusions" />
      </Card>
      <SectionTitle title={t('conditions')} />
      <Card>
        <InfoRow
          icon="calendar-edit"
          title={t('changeTerms')}
          description={describeTerms(offer.changeTerms)}
        />
        <InfoRow
          icon={offer.refundable ? 'cash-refund' : 'cash-remove'}
          title={joinFacts([t('cancellationTerms'), describeRefund(offer)])}
          description={describeTerms(offer.cancellationTerms)}
        />
        {offer.status !== 'selected' && (
          <InfoRow
            icon="timer-outline"
            title={t('validUntil')}
            description={formatInstant(offer.validUntil)}
          />
        )}
      </Card>
    </>
  );
}

function ItemList({
  offer,
  field,
}: {
  offer: Offer;
  field: keyof typeof ITEM_LIST_ICONS;
}): ReactElement {
  const { t } = useTranslation('offers');
  const { locale } = useLocale();
  return (
    <View style={styles.list}>
      <Text role="heading" variant="overline" color="textMuted">
        {t(field)}
      </Text>
      {offer[field].map((item, index) => (
        <IconLine
          key={index}
          variant="subhead"
          text={translateExtra(item, locale)}
          {...ITEM_LIST_ICONS[field]}
        />
      ))}
      {offer[field].length === 0 && (
        <Text variant="subhead" color="textMuted">
          {t('notStated')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
