import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet, useSheet } from '../ui';

interface OptionFilterChipProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Filters by one of `options`. The sheet adds an "Any" option, whose value is `undefined`. */
export function OptionFilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: OptionFilterChipProps<Value>): ReactElement {
  const { t } = useTranslation('components');
  const sheet = useSheet();
  const selectedOption = options.find(option => option.value === value);

  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        accessibilityLabel={
          selectedOption ? `${label}: ${selectedOption.label}` : label
        }
        endIcon="chevron-down"
        isSelected={selectedOption !== undefined}
        onPress={sheet.open}
      />
      <OptionSheet<Value | undefined>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={[{ value: undefined, label: t('anyOption') }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
