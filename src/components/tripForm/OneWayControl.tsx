import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui';
import type { TripValues } from './tripValues';

export function OneWayControl(): ReactElement {
  const { t } = useTranslation(['newRequest', 'trip']);
  const { field } = useController<TripValues, 'isOneWay'>({ name: 'isOneWay' });

  return (
    <SegmentedControl
      options={[
        { value: 'return', label: t('dates.returnTrip') },
        { value: 'oneWay', label: t('trip:oneWay') },
      ]}
      value={field.value ? 'oneWay' : 'return'}
      onChange={value => field.onChange(value === 'oneWay')}
    />
  );
}
