import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AirportFilterChip, OptionFilterChip } from '../../components/pickers';
import { ChipGroup } from '../../components/ui';
import type { ListFilters } from '../../types/api';
import type { Cabin, TripType } from '../../types/api.generated';

const CABINS: Cabin[] = ['economy', 'premium_economy', 'business', 'first'];
const TRIP_TYPES: TripType[] = ['flights', 'flights_hotel'];

export type MarketFilters = Omit<
  ListFilters<'listMarketItems'>,
  'view' | 'limit'
>;

interface MarketFilterChipsProps {
  filters: MarketFilters;
  onChange: (filters: MarketFilters) => void;
}

export function MarketFilterChips({
  filters,
  onChange,
}: MarketFilterChipsProps): ReactElement {
  const { t } = useTranslation(['market', 'trip']);

  return (
    <ChipGroup isScrollable>
      <AirportFilterChip
        label={t('filter.origin')}
        value={filters.origin}
        onChange={origin => onChange({ ...filters, origin })}
      />
      <AirportFilterChip
        label={t('filter.destination')}
        value={filters.destination}
        onChange={destination => onChange({ ...filters, destination })}
      />
      <OptionFilterChip
        label={t('filter.cabin')}
        options={CABINS.map(value => ({
          value,
          label: t(`trip:cabin.${value}`),
        }))}
        value={filters.cabin}
        onChange={cabin => onChange({ ...filters, cabin })}
      />
      <OptionFilterChip
        label={t('filter.tripType')}
        options={TRIP_TYPES.map(value => ({
          value,
          label: t(`trip:tripType.${value}`),
        }))}
        value={filters.tripType}
        onChange={tripType => onChange({ ...filters, tripType })}
      />
    </ChipGroup>
  );
}
