import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, useSheet } from '../ui';
import { AirportPicker } from './AirportPicker';

interface AirportFilterChipProps {
  label: string;
  value: string | undefined;
  onChange: (airportCode: string | undefined) => void;
}

/** Opens the airport picker while it is empty, and clears the filter once it is set. */
export function AirportFilterChip({
  label,
  value,
  onChange,
}: AirportFilterChipProps): ReactElement {
  const { t } = useTranslation('components');
  const picker = useSheet();

  return (
    <>
      {value ? (
        <Chip
          label={`${label} ${value}`}
          accessibilityLabel={t('clearFilter', { label, value })}
          endIcon="close"
          isSelected
          onPress={() => onChange(undefined)}
        />
      ) : (
        <Chip label={label} endIcon="chevron-down" onPress={picker.open} />
      )}
      <AirportPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={label}
        onChange={onChange}
      />
    </>
  );
}
