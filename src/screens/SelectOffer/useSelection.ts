import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { useIdempotencyKey } from '../../libs/hooks/useIdempotencyKey';
import type { StackRoutes } from '../../navigation/routes';
import { useSelectOfferMutation } from '../../store/api/bookings.api';
import { useAppDispatch } from '../../store/hooks';
import { passportDraftsDiscarded } from '../../store/passportDrafts.slice';
import type { SelectOfferInput } from '../../types/api.generated';

export interface Selection {
  submit: (data: SelectOfferInput) => Promise<{ error?: unknown }>;
  isSubmitting: boolean;
  error: unknown;
  clearError: () => void;
}

/**
 * Selects the offer and opens its booking. `existingBookingId` comes from the
 * refetched trip request, so the booking also opens when the response is lost.
 */
export function useSelection(
  { requestId, offerId }: StackRoutes['SelectOffer'],
  existingBookingId: string | undefined,
): Selection {
  const { t } = useTranslation('passports');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const getIdempotencyKey = useIdempotencyKey();
  const [selectOffer, result] = useSelectOfferMutation();
  const bookingId = result.data?.id ?? existingBookingId;

  useEffect(() => {
    if (!bookingId) {
      return;
    }
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Tabs', params: { screen: 'Bookings' } },
        { name: 'Booking', params: { bookingId } },
      ],
    });
    dispatch(passportDraftsDiscarded(requestId));
    showToast(t('selection.done'));
  }, [bookingId, dispatch, navigation, requestId, showToast, t]);

  return {
    submit: data =>
      selectOffer({
        requestId,
        offerId,
        data,
        idempotencyKey: getIdempotencyKey(data),
      }),
    isSubmitting: result.isLoading,
    error: result.error,
    clearError: result.reset,
  };
}
