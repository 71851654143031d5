import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../../libs/theme';

interface FooterProps extends Pick<ViewProps, 'onLayout' | 'style'> {
  children: ReactNode;
}

/** A screen's pinned actions. It clears the home indicator and rises with the keyboard. */
export function Footer({
  children,
  onLayout,
  style,
}: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={onLayout}
        style={[
          styles.footer,
          { paddingBottom: insets.bottom + spacing.md },
          style,
        ]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
