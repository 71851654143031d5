import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listMonths } from '../../components/calendar/calendarMonths';
import { AirportFilterChip, OptionFilterChip } from '../../components/pickers';
import { useDepartLimits } from '../../components/tripForm/useDepartLimits';
import { ChipGroup } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import type { ListFilters } from '../../types/api';

export type PoolFilters = Pick<
  ListFilters<'listPools'>,
  'origin' | 'destination' | 'month'
>;

interface PoolFilterChipsProps {
  filters: PoolFilters;
  onChange: (filters: PoolFilters) => void;
}

export function PoolFilterChips({
  filters,
  onChange,
}: PoolFilterChipsProps): ReactElement {
  const { t } = useTranslation('pools');
  const { formatMonth } = useFormatters();
  const getDepartLimits = useDepartLimits();
  const { minDate, maxDate } = getDepartLimits(filters.origin);
  const monthOptions = listMonths(minDate, maxDate).map(month => ({
    value: month,
    label: formatMonth(month),
  }));

  return (
    <ChipGroup isScrollable>
      <AirportFilterChip
        label={t('filters.origin')}
        value={filters.origin}
        onChange={origin => onChange({ ...filters, origin })}
      />
      <AirportFilterChip
        label={t('filters.destination')}
        value={filters.destination}
        onChange={destination => onChange({ ...filters, destination })}
      />
      <OptionFilterChip
        label={t('filters.month')}
        options={monthOptions}
        value={filters.month}
        onChange={month => onChange({ ...filters, month })}
      />
    </ChipGroup>
  );
}
