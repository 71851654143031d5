import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Notice, TextField } from '../../../components/ui';
import { useErrorMessages } from '../../../libs/errors';
import { isolateLtr } from '../../../libs/format';
import { parseItinerary } from '../../../libs/itinerary/parseItinerary';
import { useDependencies } from '../../../services/dependencies';
import type { SegmentInput } from '../../../types/api.generated';
import { assignLegs } from './assignLegs';
import type { RequestedLeg } from './segments';
import { SegmentSummary } from './SegmentSummary';

const MAX_SEGMENT_COUNT = 12;
const EXAMPLE_LINE = '1 EK 2 Y 12MAR LHRDXB HK2 1340 0040+1';

interface PasteItineraryFormProps {
  requestedLegs: RequestedLeg[];
  /** The earliest date that a line without a year can mean. */
  referenceDate: string;
  onApply: (segments: SegmentInput[]) => void;
}

export function PasteItineraryForm({
  requestedLegs,
  referenceDate,
  onApply,
}: PasteItineraryFormProps): ReactElement {
  const { t } = useTranslation(['offerEditor', 'trip']);
  const { getFieldMessage } = useErrorMessages();
  const { clipboard } = useDependencies();
  const [text, setText] = useState('');
  const { segments: parsedSegments, unparsedLines } = parseItinerary(
    text,
    referenceDate,
  );
  const hasTooMany = parsedSegments.length > MAX_SEGMENT_COUNT;
  const segments = hasTooMany ? [] : assignLegs(parsedSegments, requestedLegs);
  const hasNothing =
    text.trim() !== '' && parsedSegments.length + unparsedLines.length === 0;

  useEffect(() => {
    // If reading the clipboard is refused, the agent can still paste into the field.
    clipboard.getText().then(
      clipboardText => {
        if (parseItinerary(clipboardText, referenceDate).segments.length > 0) {
          setText(typedText => typedText || clipboardText);
        }
      },
      () => undefined,
    );
  }, [clipboard, referenceDate]);

  return (
    <>
      <TextField
        label={t('paste.field')}
        placeholder={EXAMPLE_LINE}
        hint={t('paste.hint')}
        error={hasNothing ? t('paste.nothingFound') : undefined}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        multiline
        isLtr
        inputStyle={styles.input}
      />
      {hasTooMany && (
        <Notice
          tone="danger"
          title={t('paste.tooMany')}
          message={getFieldMessage('too_many', MAX_SEGMENT_COUNT)}
        />
      )}
      {segments.length > 0 && (
        <Card>
          {segments.map((segment, index) => (
            <SegmentSummary
              key={index}
              segment={segment}
              end={<Badge label={t(`trip:leg.${segment.leg}`)} />}
            />
          ))}
        </Card>
      )}
      {unparsedLines.length > 0 && (
        <Notice
          tone="accent"
          title={t('paste.unread', { count: unparsedLines.length })}
          message={unparsedLines.map(isolateLtr).join('\n')}
        />
      )}
      <Button
        label={
          segments.length > 0
            ? t('paste.use', { count: segments.length })
            : t('paste.useFlights')
        }
        isDisabled={segments.length === 0}
        onPress={() => onApply(segments)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Segment lines are long, and are left-aligned Latin text in either language.
  input: { minHeight: 96, fontSize: 13, textAlign: 'left' },
});
