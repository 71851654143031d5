import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles, radius, spacing } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { RowLabel } from '../content/RowLabel';
import { Touchable } from './Touchable';

interface OptionCardProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
  description?: string;
  style?: StyleProp<ViewStyle>;
}

export function OptionCard({
  label,
  icon,
  isSelected,
  onPress,
  description,
  style,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
      style={[
        styles.card,
        Boolean(description) && styles.described,
        isSelected && styles.selected,
        style,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      <RowLabel
        label={label}
        description={description}
        variant={description ? 'body' : 'subhead'}
        weight="semibold"
        color={color}
        style={styles.texts}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
  described: { gap: spacing.md, paddingVertical: spacing.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  texts: { flex: 1 },
}));
