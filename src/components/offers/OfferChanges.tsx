import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../libs/format';
import type { Offer } from '../../types/api.generated';
import { Notice } from '../ui';

/** Says what the last revision changed. */
export function OfferChanges({ offer }: { offer: Offer }): ReactElement | null {
  const { t } = useTranslation('offers');
  const { formatInstant, formatPrice, joinList } = useFormatters();
  const { changes, previousTotalPrice } = offer;

  if (changes.length === 0) {
    return null;
  }
  const sentences = [
    t('revisedFields', {
      fields: joinList(changes.map(change => t(`change.${change}`))),
    }),
  ];
  if (previousTotalPrice) {
    sentences.push(
      t('revisedPrice', {
        previousPrice: formatPrice(
          previousTotalPrice.amount,
          previousTotalPrice.currency,
        ),
        price: formatPrice(offer.totalPrice, offer.currency),
      }),
    );
  }
  return (
    <Notice
      tone="info"
      icon="update"
      title={t('revisedAt', { time: formatInstant(offer.updatedAt) })}
      message={sentences.join(' ')}
    />
  );
}
