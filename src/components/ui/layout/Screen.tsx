import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../../libs/theme';

interface ScreenProps {
  /** The vertical insets to apply. The tab bar and Footer apply the bottom inset themselves. */
  edges?: readonly ('top' | 'bottom')[];
  children: ReactNode;
}

export function Screen({
  edges = ['top'],
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingHorizontal: Math.max(insets.left, insets.right) },
        edges.includes('top') && { paddingTop: insets.top },
        edges.includes('bottom') && { paddingBottom: insets.bottom },
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
