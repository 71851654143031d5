import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useFormatters } from '../../libs/format';
import { createStyles, radius, spacing } from '../../libs/theme';
import { Text } from '../ui';

const MAX_SHOWN_COUNT = 99;

interface UnreadBadgeProps {
  count: number;
  /** Positions the badge over an icon. */
  style: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the label of the control under it states the count. */
export function UnreadBadge({
  count,
  style,
}: UnreadBadgeProps): ReactElement | null {
  const styles = useStyles();
  const { formatNumber } = useFormatters();

  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="background"
        maxFontSizeMultiplier={1}
      >
        {formatNumber(Math.min(count, MAX_SHOWN_COUNT))}
        {count > MAX_SHOWN_COUNT && '+'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.accentText,
    pointerEvents: 'none',
  },
}));
