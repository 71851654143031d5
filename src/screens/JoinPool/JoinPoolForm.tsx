import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSubmitButton } from '../../components/data';
import { HotelFields } from '../../components/tripForm/HotelFields';
import { NoteField } from '../../components/tripForm/NoteField';
import { OneWayControl } from '../../components/tripForm/OneWayControl';
import { PrivacyOptions } from '../../components/tripForm/PrivacyOptions';
import { TravellerSteppers } from '../../components/tripForm/TravellerSteppers';
import { TripDatesFields } from '../../components/tripForm/TripDatesFields';
import { PoolCard } from '../../components/trips/PoolCard';
import {
  DiscardChangesGuard,
  FormScrollView,
  Notice,
  SectionTitle,
  Text,
} from '../../components/ui';
import { useFormatters } from '../../libs/format';
import type { Pool } from '../../types/api.generated';
import { useJoinPoolForm } from './useJoinPoolForm';

interface JoinPoolFormProps {
  pool: Pool;
  onPosted: (requestId: string) => void;
}

export function JoinPoolForm({
  pool,
  onPosted,
}: JoinPoolFormProps): ReactElement {
  const { t } = useTranslation('pools', { keyPrefix: 'joinPool' });
  const { formatInstant, formatMonthName } = useFormatters();
  const { form, departLimits } = useJoinPoolForm(pool, onPosted);
  const { isDirty, isSubmitting, submitCount } = form.formState;
  const isPrivate = form.watch('privacy') === 'private';

  return (
    <FormProvider {...form}>
      <FormScrollView
        submitCount={submitCount}
        footer={
          <>
            {pool.status !== 'open' && (
              <Notice
                tone="accent"
                title={t('closedTitle')}
                message={t('closedMessage')}
              />
            )}
            <FormSubmitButton
              form={form}
              label={t(isPrivate ? 'submitPrivate' : 'submit')}
            />
          </>
        }
      >
        <PoolCard pool={pool} />
        {pool.status === 'open' && (
          <PrivacyOptions
            order={['pool', 'private']}
            poolLabel={t('poolOption')}
            poolDescription={t('poolDescription', {
              time: formatInstant(pool.windowEndsAt),
            })}
          />
        )}
        <SectionTitle title={t('dates')} />
        <OneWayControl />
        <TripDatesFields departLimits={departLimits} />
        {!isPrivate && (
          <Text variant="footnote" color="textMuted">
            {t('datesHint', { month: formatMonthName(pool.month) })}
          </Text>
        )}
        <SectionTitle title={t('travellers')} />
        <TravellerSteppers />
        {pool.tripType === 'flights_hotel' && (
          <>
            <SectionTitle title={t('hotel')} />
            <HotelFields />
          </>
        )}
        <NoteField />
      </FormScrollView>
      <DiscardChangesGuard hasChanges={isDirty && !isSubmitting} />
    </FormProvider>
  );
}
