import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useServerErrors } from '../../libs/errors';
import { useIdempotencyKey } from '../../libs/hooks/useIdempotencyKey';
import { toApiError, type ApiErrorCode } from '../../services/apiError';
import {
  useReviseOfferMutation,
  useSubmitOfferMutation,
} from '../../store/api/agencyOffers.api';
import type { MarketItemDetail } from '../../types/api.generated';
import { getOfferTarget } from './offerValues';
import type { OfferFormMethods } from './useOfferForm';
import type { ValidOffer } from './useOfferResolver';

const LOST_RESPONSE_CODES: ApiErrorCode[] = ['network', 'timeout'];

/** Returns a function that validates `form`, then revises the live offer or submits a new one. */
export function useSendOffer(
  form: OfferFormMethods,
  { item, liveOffer }: MarketItemDetail,
  onSent: () => void,
): () => Promise<void> {
  const { t } = useTranslation('offerEditor');
  const showToast = useToast();
  const showServerErrors = useServerErrors(form);
  const getIdempotencyKey = useIdempotencyKey();
  const [submitOffer, submission] = useSubmitOfferMutation();
  const [reviseOffer] = useReviseOfferMutation();

  function sendOffer({ expectedVersion, ...terms }: ValidOffer) {
    const data = { ...terms, ...getOfferTarget(item) };
    const idempotencyKey = getIdempotencyKey(data);
    // After a lost response the refetched `liveOffer` is this offer, which a retry must not revise.
    const isRetry =
      submission.originalArgs?.idempotencyKey === idempotencyKey &&
      LOST_RESPONSE_CODES.includes(toApiError(submission.error).code);
    if (!liveOffer || isRetry) {
      return submitOffer({ data, idempotencyKey });
    }
    return reviseOffer({
      id: liveOffer.id,
      data: { ...terms, expectedVersion: expectedVersion ?? liveOffer.version },
    });
  }

  return form.handleSubmit(async offer => {
    const { error } = await sendOffer(offer);
    if (!error) {
      showToast(t(liveOffer ? 'revised' : 'submitted'));
      onSent();
    } else if (toApiError(error).code === 'offer_changed') {
      // The agent has now been told, so the next attempt replaces the latest version.
      form.setValue('expectedVersion', null);
      form.setError('root', { message: t('changedElsewhere') });
    } else {
      showServerErrors(error);
    }
  });
}
