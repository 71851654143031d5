import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from './Sheet';
import type { BaseSheetProps } from './SheetModal';
import { SheetRow } from './SheetRow';
import type { SheetRowContent } from './SheetRow';

interface OptionSheetProps<Value> extends BaseSheetProps {
  options: readonly (SheetRowContent & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chooses one of a few values, then closes. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map(({ value: optionValue, ...content }) => (
          <SheetRow
            key={content.label}
            {...content}
            role="radio"
            isSelected={optionValue === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(optionValue);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
