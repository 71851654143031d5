import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import type { Offer } from '../../types/api.generated';

interface ChangedOfferNoticeProps {
  offer: Offer;
  acceptedOffer: Offer;
}

export function ChangedOfferNotice({
  offer,
  acceptedOffer,
}: ChangedOfferNoticeProps): ReactElement {
  const { t } = useTranslation(['passports', 'offers']);
  const { formatPrice, joinList } = useFormatters();
  const price = formatPrice(offer.totalPrice, offer.currency);
  const previousPrice = formatPrice(
    acceptedOffer.totalPrice,
    acceptedOffer.currency,
  );
  const changes = joinList(
    offer.changes.map(change => t(`offers:change.${change}`)),
  );
  // `offer.changes` covers only the last revision.
  const areChangesComplete = offer.version === acceptedOffer.version + 1;

  const sentences = [
    price === previousPrice
      ? t('changed.samePrice', { price })
      : t('changed.newPrice', { price, previousPrice }),
    areChangesComplete && changes
      ? t('offers:revisedFields', { fields: changes })
      : t('changed.checkTerms'),
    t('changed.formKept'),
  ];

  return (
    <Notice
      tone="accent"
      title={t('changed.title')}
      message={sentences.join(' ')}
    />
  );
}
