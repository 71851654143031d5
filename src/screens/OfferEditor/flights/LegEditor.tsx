import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LegRow } from '../../../components/offers';
import {
  Button,
  FieldError,
  Icon,
  Text,
  Touchable,
} from '../../../components/ui';
import { useFormatters } from '../../../libs/format';
import { createStyles, radius, sizes, spacing } from '../../../libs/theme';
import type { OfferPreview, SegmentInput } from '../../../types/api.generated';
import { findRouteGap, type RequestedLeg } from './segments';
import { SegmentSummary } from './SegmentSummary';

interface LegEditorProps {
  requestedLeg: RequestedLeg;
  /** The segments of every leg, and the error of each. */
  segments: SegmentInput[];
  segmentErrors: (string | undefined)[];
  preview: OfferPreview | undefined;
  onEdit: (index: number, segment: SegmentInput) => void;
  onAdd: () => void;
}

export function LegEditor({
  requestedLeg,
  segments,
  segmentErrors,
  preview,
  onEdit,
  onAdd,
}: LegEditorProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['offerEditor', 'trip']);
  const { formatFlightNumber, formatWeekdayDate, joinFacts } = useFormatters();
  const { direction } = requestedLeg;
  const legSegments = segments.filter(segment => segment.leg === direction);
  const [firstSegment] = legSegments;
  const leg = preview?.legs.find(
    previewLeg => previewLeg.direction === direction,
  );
  const legRow = preview && leg && (
    <LegRow leg={leg} segments={preview.segments} />
  );
  // A direct flight needs no row besides its leg's, which is then the control that edits it.
  const isDirect = leg?.stops === 0;
  const editIcon = <Icon name="pencil-outline" size={18} color="textMuted" />;
  const heading = (
    <View style={styles.heading}>
      <Text variant="overline" color="textMuted" style={styles.title}>
        {joinFacts([
          t(`trip:leg.${direction}`),
          formatWeekdayDate(firstSegment?.departAt || requestedLeg.date),
          isDirect && firstSegment && formatFlightNumber(firstSegment),
        ])}
      </Text>
      {isDirect && editIcon}
    </View>
  );

  return (
    <View style={styles.leg}>
      {!isDirect && heading}
      {!isDirect && legRow}
      {legSegments.map(segment => {
        const index = segments.indexOf(segment);
        return (
          <View key={index} style={styles.segment}>
            <Touchable
              aria-label={t('flights.edit', {
                flight: formatFlightNumber(segment),
              })}
              onPress={() => onEdit(index, segment)}
              style={[styles.control, !isDirect && styles.outlined]}
            >
              {isDirect && heading}
              {isDirect ? (
                legRow
              ) : (
                <SegmentSummary segment={segment} end={editIcon} />
              )}
            </Touchable>
            <FieldError message={segmentErrors[index]} />
          </View>
        );
      })}
      {findRouteGap(requestedLeg, segments) && (
        <Button
          label={t(
            firstSegment ? 'flights.addConnection' : `flights.add.${direction}`,
          )}
          icon="plus"
          variant="subtle"
          size="small"
          onPress={onAdd}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  leg: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  segment: { gap: spacing.xs },
  control: {
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  outlined: {
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
}));
