import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { spacing } from '../../libs/theme';
import { useServerTime } from '../../store/hooks';
import { Icon, Text } from '../ui';

const TICK_INTERVAL_MS = 15_000;

/** "31h 12m left", by the server's clock. */
export function TimeLeft({ endsAt }: { endsAt: string }): ReactElement {
  const { formatTimeLeft } = useFormatters();
  const nowMs = useServerTime(TICK_INTERVAL_MS);

  return (
    <View style={styles.row}>
      <Icon name="timer-outline" size={15} color="textMuted" />
      <Text variant="footnote" color="textMuted" isTabular>
        {formatTimeLeft(Date.parse(endsAt) - nowMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
