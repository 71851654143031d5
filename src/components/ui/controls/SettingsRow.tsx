import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, spacing } from '../../../libs/theme';
import { Icon } from '../content/Icon';
import type { IconName } from '../content/Icon';
import { RowLabel } from '../content/RowLabel';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

interface SettingsRowProps {
  label: string;
  icon?: IconName;
  value?: string;
  description?: string;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function SettingsRow({
  label,
  icon,
  value,
  description,
  onPress,
  isDestructive = false,
}: SettingsRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      <RowLabel
        label={label}
        description={description}
        weight="medium"
        color={color}
        style={styles.texts}
      />
      {value ? (
        <Text
          variant="subhead"
          color="textMuted"
          align="end"
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {!isDestructive && (
        <Icon name="chevron-right" size={22} color="textMuted" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
  value: { maxWidth: '55%' },
}));
