import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { createStyles, spacing } from '../../../libs/theme';
import type { Booking } from '../../../types/api.generated';
import { getStatusSteps, type StatusStep } from './statusSteps';
import { StepMarker } from './StepMarker';

export function StatusTimeline({
  booking,
}: {
  booking: Booking;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('bookings');
  const steps = getStatusSteps(booking);

  return (
    <View
      accessible
      role="img"
      aria-label={t('statusLabel', { status: t(`status.${booking.status}`) })}
      aria-live="polite"
      style={styles.timeline}
    >
      {steps.map((step, index) => (
        <View key={step.name} style={styles.step}>
          <View style={styles.track}>
            <Connector toStep={index > 0 ? step : undefined} />
            <StepMarker state={step.state} />
            <Connector toStep={steps[index + 1]} />
          </View>
          <Text
            variant="footnote"
            weight="semibold"
            color={step.state === 'upcoming' ? 'textMuted' : 'text'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {t(`status.${step.name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Half of the line that leads to `toStep`. Without one it only takes up space. */
function Connector({ toStep }: { toStep?: StatusStep }): ReactElement {
  const styles = useStyles();
  const colorStyle =
    toStep?.state === 'upcoming' ? styles.upcoming : styles.reached;
  return <View style={[styles.connector, toStep && colorStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  timeline: { flexDirection: 'row', marginBottom: spacing.xxs },
  step: { flex: 1, gap: spacing.xs },
  track: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  connector: { flex: 1, height: 2 },
  reached: { backgroundColor: colors.accent },
  upcoming: { backgroundColor: colors.border },
}));
