import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createTripSchema } from './tripSchema';
import type { TripValues } from './tripValues';
import type { GetDepartLimits } from './useDepartLimits';

export function useTripForm(
  defaultValues: TripValues,
  getDepartLimits: GetDepartLimits,
): UseFormReturn<TripValues> {
  const { t } = useTranslation(['newRequest', 'errors']);
  const form = useForm<TripValues>({
    defaultValues,
    resolver: (values, context, options) => {
      const schema = createTripSchema(t, getDepartLimits(values.origin));
      return zodResolver(schema)(values, context, options);
    },
    shouldFocusError: false,
  });
  const { getFieldState, trigger, watch } = form;

  // One field's error is often fixed in another: a return date by switching to one way.
  useEffect(() => {
    const subscription = watch((values, { name: changedName }) => {
      const names = Object.keys(values) as (keyof TripValues)[];
      const invalidNames = names.filter(name => getFieldState(name).invalid);
      if (changedName && invalidNames.length > 0) {
        void trigger(invalidNames);
      }
    });
    return subscription.unsubscribe;
  }, [getFieldState, trigger, watch]);

  return form;
}
