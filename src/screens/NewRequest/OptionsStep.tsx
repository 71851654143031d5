import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../components/pickers';
import { HotelFields } from '../../components/tripForm/HotelFields';
import { NoteField } from '../../components/tripForm/NoteField';
import { PrivacyOptions } from '../../components/tripForm/PrivacyOptions';
import {
  getRequestCurrency,
  type TripValues,
} from '../../components/tripForm/tripValues';
import { SectionTitle } from '../../components/ui';
import { OptionGrid } from './OptionGrid';

const TRIP_TYPES = [
  { value: 'flights', icon: 'airplane' },
  { value: 'flights_hotel', icon: 'bed-outline' },
] as const;

export function OptionsStep(): ReactElement {
  const { t } = useTranslation(['newRequest', 'trip']);
  const { control, getValues } = useFormContext<TripValues>();
  const { field: tripType } = useController({ control, name: 'tripType' });
  const isPooled = useWatch({ control, name: 'privacy' }) === 'pool';
  const currency = useController({ control, name: 'currency' });

  return (
    <>
      <OptionGrid
        options={TRIP_TYPES.map(option => ({
          ...option,
          label: t(`trip:tripType.${option.value}`),
        }))}
        value={tripType.value}
        onChange={tripType.onChange}
      />
      {tripType.value === 'flights_hotel' && <HotelFields />}
      <SectionTitle title={t('privacy.title')} size="small" />
      <PrivacyOptions
        order={['private', 'pool']}
        poolLabel={t('privacy.pool.label')}
        poolDescription={t('privacy.pool.description')}
      />
      <SectionTitle title={t('budget')} size="small" />
      <CurrencyField
        label={t('currency.label')}
        value={getRequestCurrency(getValues())}
        onChange={currency.field.onChange}
        isDisabled={isPooled}
        hint={isPooled ? t('currency.poolHint') : undefined}
        error={currency.fieldState.error?.message}
      />
      <NoteField />
    </>
  );
}
