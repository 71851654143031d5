import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `checkbox` for a toggle, `radio` for one of a set, `button` for a chip that opens a sheet. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  endIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  endIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onButton' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant="subhead"
          weight="medium"
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={18} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
  },
  selected: { borderColor: colors.button, backgroundColor: colors.button },
  label: { flexShrink: 1 },
}));
