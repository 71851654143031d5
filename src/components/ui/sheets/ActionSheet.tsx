import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from './Sheet';
import type { BaseSheetProps } from './SheetModal';
import { SheetRow } from './SheetRow';
import type { SheetRowContent } from './SheetRow';

export interface SheetAction extends SheetRowContent {
  onPress: () => void;
}

interface ActionSheetProps extends BaseSheetProps {
  actions: readonly SheetAction[];
}

/** A menu that closes when one of its actions runs. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <SheetRow
            key={action.label}
            {...action}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
