import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, opacities, radius, spacing } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { IconCircle } from '../content/IconCircle';
import { RowLabel } from '../content/RowLabel';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

export interface SheetRowContent {
  label: string;
  description?: string;
  icon?: IconName;
  /** A short identifier shown in a tile, such as an airport or currency code. */
  code?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface SheetRowProps extends SheetRowContent {
  role?: 'button' | 'radio';
  isSelected?: boolean;
  onPress: () => void;
}

export function SheetRow({
  label,
  description,
  icon,
  code,
  isDestructive = false,
  isDisabled = false,
  role = 'button',
  isSelected = false,
  onPress,
}: SheetRowProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      role={role}
      aria-label={[label, description, code].filter(Boolean).join(', ')}
      aria-checked={role === 'radio' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {icon && (
        <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />
      )}
      {code ? (
        <View style={styles.codeTile}>
          <Text variant="footnote" weight="bold">
            {code}
          </Text>
        </View>
      ) : null}
      <RowLabel
        label={label}
        description={description}
        weight={isSelected || description ? 'semibold' : 'medium'}
        color={isDestructive ? 'danger' : 'text'}
        style={styles.texts}
      />
      {isSelected && <Icon name="check-circle" size={22} color="accent" />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: opacities.disabled },
  codeTile: {
    minWidth: 48,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
