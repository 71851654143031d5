import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePartyRole } from '../../../components/bookings';
import { IconCircle, Text, type IconName } from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { createStyles, spacing, type Tone } from '../../../libs/theme';
import type {
  TimelineEntry,
  TimelineEntryType,
} from '../../../types/api.generated';
import { getActorKey } from '../timeline';

const ENTRY_ICONS: Record<TimelineEntryType, { icon: IconName; tone?: Tone }> =
  {
    selected: { icon: 'tag-check-outline' },
    payment_instructions_added: { icon: 'bank-outline' },
    payment_instructions_changed: { icon: 'pencil-outline', tone: 'accent' },
    passports_corrected: { icon: 'passport', tone: 'accent' },
    paid: { icon: 'cash-check', tone: 'info' },
    ticketed: { icon: 'ticket-confirmation-outline', tone: 'success' },
    cancelled: { icon: 'close', tone: 'danger' },
  };

/** The timeline's entries, newest first. */
export function History({
  timeline,
}: {
  timeline: TimelineEntry[];
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('bookings');
  const { formatInstant, joinFacts } = useFormatters();
  const role = usePartyRole();

  return (
    <View role="list">
      {[...timeline].reverse().map(entry => (
        <View key={entry.id} accessible role="listitem" style={styles.entry}>
          <View style={styles.track}>
            <IconCircle size={36} {...ENTRY_ICONS[entry.type]} />
            {entry !== timeline[0] && <View style={styles.connector} />}
          </View>
          <View style={styles.texts}>
            <Text variant="subhead" weight="semibold">
              {t(`history.entry.${entry.type}`)}
            </Text>
            <Text variant="footnote" color="textMuted">
              {joinFacts([
                t(`history.actor.${getActorKey(entry, role)}`),
                formatInstant(entry.createdAt),
              ])}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1, paddingBottom: spacing.md },
}));
