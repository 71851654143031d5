import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { sizes, spacing, useTheme } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { RowLabel } from '../content/RowLabel';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconName;
  isDisabled?: boolean;
}

/** The whole row is the control; the platform switch inside it only shows the value. */
export function SwitchRow({
  label,
  value,
  onChange,
  description,
  icon,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const switchColors = {
    trackColor: { true: colors.accent, false: colors.control },
    ios_backgroundColor: colors.control,
    thumbColor: colors.onImage,
    activeThumbColor: colors.onImage,
  };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={22} />}
      <RowLabel
        label={label}
        description={description}
        weight="medium"
        style={styles.texts}
      />
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} disabled={isDisabled} {...switchColors} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  indicator: { pointerEvents: 'none' },
});
