import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../libs/theme';
import { Icon, Text } from '../ui';
import type { TextProps } from '../ui';

interface RouteCodesProps
  extends Pick<TextProps, 'variant' | 'color' | 'weight'> {
  origin: string;
  destination: string;
}

/** Two airport codes joined by an arrow that mirrors in an RTL layout. */
export function RouteCodes({
  origin,
  destination,
  variant,
  color,
  weight = 'semibold',
}: RouteCodesProps): ReactElement {
  const { t } = useTranslation('trip');

  return (
    <View
      accessible
      aria-label={t('route', { origin, destination })}
      style={styles.row}
    >
      <Text variant={variant} color={color} weight={weight}>
        {origin}
      </Text>
      <Icon name="arrow-right" size={15} color={color} />
      <Text variant={variant} color={color} weight={weight}>
        {destination}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
