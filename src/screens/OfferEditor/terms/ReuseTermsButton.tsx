import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, useToast } from '../../../components/ui';
import { useListAgencyOffersInfiniteQuery } from '../../../store/api/agencyOffers.api';
import {
  getReusableTerms,
  type OfferValues,
  type ReusableTerms,
} from '../offerValues';

/** Fills baggage, conditions, inclusions and exclusions from the agency's newest offer. */
export function ReuseTermsButton(): ReactElement | null {
  const { t } = useTranslation('offerEditor');
  const showToast = useToast();
  const { setValue } = useFormContext<OfferValues>();
  const { data } = useListAgencyOffersInfiniteQuery({ limit: 1 });
  const lastOffer = data?.pages[0]?.items[0]?.offer;

  function reuseTerms(): void {
    for (const [name, value] of Object.entries(getReusableTerms(lastOffer))) {
      setValue(name as keyof ReusableTerms, value, { shouldValidate: true });
    }
    showToast(t('reuse.done'));
  }

  return lastOffer ? (
    <Chip label={t('reuse.action')} icon="history" onPress={reuseTerms} />
  ) : null;
}
