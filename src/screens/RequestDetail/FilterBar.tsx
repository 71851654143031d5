import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipGroup,
  SegmentedControl,
  Sheet,
  SwitchRow,
  useSheet,
} from '../../components/ui';
import { FILTER_NAMES, SORT_ORDERS, type OfferFilters } from './offerFilters';

const FILTER_ICONS = {
  refundable: 'cash-refund',
  checkedBag: 'bag-suitcase-outline',
  direct: 'airplane',
} as const;

interface FilterBarProps {
  filters: OfferFilters;
  matchCount: number;
  onChange: (filters: OfferFilters) => void;
}

export function FilterBar({
  filters,
  matchCount,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation('requestDetail');
  const sheet = useSheet();
  const sortLabel = t(`sort.${filters.sortOrder}`);

  return (
    <>
      <ChipGroup isScrollable>
        <Chip
          isSelected
          icon="sort-variant"
          label={sortLabel}
          accessibilityLabel={`${t('sortAndFilter')}: ${sortLabel}`}
          onPress={sheet.open}
        />
        {FILTER_NAMES.map(name => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`filter.${name}`)}
            isSelected={filters[name]}
            onPress={() => onChange({ ...filters, [name]: !filters[name] })}
          />
        ))}
      </ChipGroup>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('sortAndFilter')}
      >
        <SegmentedControl
          options={SORT_ORDERS.map(value => ({
            value,
            label: t(`sort.${value}`),
          }))}
          value={filters.sortOrder}
          onChange={sortOrder => onChange({ ...filters, sortOrder })}
        />
        {FILTER_NAMES.map(name => (
          <SwitchRow
            key={name}
            icon={FILTER_ICONS[name]}
            label={t(`filter.${name}`)}
            value={filters[name]}
            onChange={isOn => onChange({ ...filters, [name]: isOn })}
          />
        ))}
        <Button
          label={t('showOffers', { count: matchCount })}
          onPress={sheet.close}
        />
      </Sheet>
    </>
  );
}
