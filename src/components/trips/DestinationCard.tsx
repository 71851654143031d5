import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../libs/format';
import { createStyles, radius, spacing } from '../../libs/theme';
import {
  Button,
  Card,
  Skeleton,
  Text,
  Touchable,
  type ButtonProps,
} from '../ui';
import { DestinationArtwork } from './DestinationArtwork';

const ARTWORK_HEIGHT = 132;

interface DestinationCardProps {
  destination: string;
  subtitle: string;
  badges?: ReactNode;
  onPress?: () => void;
  action?: ButtonProps;
  /** The row under the artwork. Its items spread to both edges, and wrap when they don't fit. */
  children: ReactNode;
}

export function DestinationCard({
  destination,
  subtitle,
  badges,
  onPress,
  action,
  children,
}: DestinationCardProps): ReactElement {
  const styles = useStyles();
  const { formatCity } = useFormatters();
  const artwork = (
    <DestinationArtwork
      airportCode={destination}
      style={[styles.topCorners, styles.artwork]}
    >
      <View style={styles.badges}>{badges}</View>
      <View>
        <Text variant="display" color="onImage">
          {formatCity(destination)}
        </Text>
        <Text
          variant="subhead"
          weight="medium"
          color="onImage"
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      </View>
    </DestinationArtwork>
  );

  if (!action) {
    return (
      <Card onPress={onPress} style={styles.card}>
        {artwork}
        <View style={styles.footer}>{children}</View>
      </Card>
    );
  }
  // Screen readers cannot reach a button inside another, so only the artwork takes `onPress`.
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress}>{artwork}</Touchable>
      <View style={styles.footer}>
        <View style={styles.summary}>{children}</View>
        <Button size="small" variant="outline" {...action} />
      </View>
    </Card>
  );
}

export function DestinationCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Skeleton
        height={ARTWORK_HEIGHT}
        borderRadius={0}
        style={styles.topCorners}
      />
      <View style={styles.footer}>
        <Skeleton width="45%" />
        <Skeleton width="25%" />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  topCorners: {
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  artwork: {
    minHeight: ARTWORK_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // A subtitle that wraps crosses the artwork's sun.
  subtitle: { textShadowColor: colors.imageBackground, textShadowRadius: 3 },
  summary: { flexGrow: 1, flexBasis: 120 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
}));
