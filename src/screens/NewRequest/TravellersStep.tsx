import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TravellerSteppers } from '../../components/tripForm/TravellerSteppers';
import type { TripValues } from '../../components/tripForm/tripValues';
import { SectionTitle } from '../../components/ui';
import { OptionGrid } from './OptionGrid';

const CABINS = [
  { value: 'economy', icon: 'seat-recline-normal' },
  { value: 'premium_economy', icon: 'seat-legroom-extra' },
  { value: 'business', icon: 'seat-recline-extra' },
  { value: 'first', icon: 'seat-flat' },
] as const;

export function TravellersStep(): ReactElement {
  const { t } = useTranslation(['newRequest', 'trip']);
  const { field: cabin } = useController<TripValues, 'cabin'>({
    name: 'cabin',
  });

  return (
    <>
      <TravellerSteppers />
      <SectionTitle title={t('cabin')} size="small" />
      <OptionGrid
        options={CABINS.map(option => ({
          ...option,
          label: t(`trip:cabin.${option.value}`),
        }))}
        value={cabin.value}
        onChange={cabin.onChange}
      />
    </>
  );
}
