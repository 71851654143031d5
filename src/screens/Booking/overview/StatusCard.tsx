import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import {
  createStyles,
  radius,
  spacing,
  toneColors,
  useTheme,
  type Tone,
} from '../../../libs/theme';
import type { Money } from '../../../types/api.generated';

interface StatusCardProps {
  tone: Tone;
  title: string;
  price: Money;
  children: ReactNode;
}

/** The tinted card that says what the booking's status asks of the user. */
export function StatusCard({
  tone,
  title,
  price,
  children,
}: StatusCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatPrice } = useFormatters();
  const backgroundColor = colors[toneColors[tone].background];

  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View style={styles.header}>
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
        <Text variant="display" isTabular>
          {formatPrice(price.amount, price.currency)}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface StatusCardPanelProps {
  children: ReactNode;
  button?: ReactNode;
}

export function StatusCardPanel({
  children,
  button,
}: StatusCardPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.panelContent}>{children}</View>
      {button ? <View style={styles.panelButton}>{button}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: 14, borderRadius: radius.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexBasis: 130 },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  panelContent: { flex: 1, paddingVertical: 10 },
  panelButton: { marginEnd: -10 },
}));
