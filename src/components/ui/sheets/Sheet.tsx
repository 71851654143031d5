import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../libs/theme';
import { SheetModal } from './SheetModal';
import type { BaseSheetProps } from './SheetModal';
import { SheetHeader } from './SheetParts';

interface SheetProps extends BaseSheetProps {
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when the screen is shorter. */
export function Sheet({ children, ...sheetProps }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <SheetModal {...sheetProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetHeader title={sheetProps.title} onClose={sheetProps.onClose} />
        <View
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
