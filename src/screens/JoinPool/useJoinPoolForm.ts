import { useEffect } from 'react';
import {
  createDefaultTripValues,
  toJoinPoolInput,
  toTripRequestInput,
  type DateLimits,
  type TripValues,
} from '../../components/tripForm/tripValues';
import { useDepartLimits } from '../../components/tripForm/useDepartLimits';
import { useTripForm } from '../../components/tripForm/useTripForm';
import { useServerErrors } from '../../libs/errors';
import { parseDateValue } from '../../libs/format';
import type { ApiForm } from '../../libs/forms';
import { useIdempotencyKey } from '../../libs/hooks/useIdempotencyKey';
import { useJoinPoolMutation } from '../../store/api/pools.api';
import { useCreateTripRequestMutation } from '../../store/api/tripRequests.api';
import { useCurrentUser } from '../../store/hooks';
import type { Pool, TripRequest } from '../../types/api.generated';

interface JoinPoolFormState {
  form: ApiForm<TripValues>;
  departLimits: DateLimits;
}

function restrictToMonth(
  { minDate, maxDate }: DateLimits,
  month: string,
): DateLimits {
  const firstDate = `${month}-01`;
  const lastDate = `${month}-${parseDateValue(month).daysInMonth()}`;
  return {
    minDate: firstDate > minDate ? firstDate : minDate,
    maxDate: lastDate < maxDate ? lastDate : maxDate,
  };
}

/** Joins `pool`, or posts the same trip privately if the traveller prefers or the pool has closed. */
export function useJoinPoolForm(
  pool: Pool,
  onPosted: (requestId: string) => void,
): JoinPoolFormState {
  const { origin, destination, cabin, tripType } = pool;
  const getDepartLimits = useDepartLimits();
  const departLimits = restrictToMonth(getDepartLimits(origin), pool.month);
  const form = useTripForm(
    {
      ...createDefaultTripValues(useCurrentUser().country),
      origin,
      destination,
      cabin,
      tripType,
      privacy: 'pool',
    },
    () => departLimits,
  );
  const [joinPool] = useJoinPoolMutation();
  const [createTripRequest] = useCreateTripRequestMutation();
  const getIdempotencyKey = useIdempotencyKey();
  const showServerErrors = useServerErrors(form);
  const { clearErrors, setValue } = form;

  useEffect(() => {
    if (pool.status !== 'open') {
      setValue('privacy', 'private');
      clearErrors('root');
    }
  }, [clearErrors, pool.status, setValue]);

  function postTripRequest(values: TripValues): Promise<TripRequest> {
    const idempotencyKey = getIdempotencyKey(toTripRequestInput(values));
    return values.privacy === 'pool'
      ? joinPool({
          id: pool.id,
          data: toJoinPoolInput(values),
          idempotencyKey,
        }).unwrap()
      : createTripRequest({
          data: toTripRequestInput(values),
          idempotencyKey,
        }).unwrap();
  }

  const submitForm = form.handleSubmit(async values => {
    try {
      onPosted((await postTripRequest(values)).id);
    } catch (error) {
      showServerErrors(error);
    }
  });

  return { form: { ...form, submitForm }, departLimits };
}
