import { Fragment, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  Divider,
  FieldError,
  SectionTitle,
  Sheet,
  useSheet,
} from '../../../components/ui';
import { toCalendarDate } from '../../../libs/format';
import type {
  MarketItemDetail,
  SegmentInput,
} from '../../../types/api.generated';
import type { OfferValues } from '../offerValues';
import { useOfferPreview } from '../useOfferPreview';
import { FlightWarnings } from './FlightWarnings';
import { LegEditor } from './LegEditor';
import { PasteItineraryForm } from './PasteItineraryForm';
import { SegmentForm } from './SegmentForm';
import { getRequestedLegs, replaceLegs, sortByLeg } from './segments';
import {
  getNextSegmentValues,
  toSegmentValues,
  type SegmentValues,
} from './segmentValues';
import { useSegmentErrors } from './useSegmentErrors';

export function FlightsSection({
  detail,
}: {
  detail: MarketItemDetail;
}): ReactElement {
  const { t } = useTranslation('offerEditor');
  const { field, fieldState } = useController<OfferValues, 'segments'>({
    name: 'segments',
  });
  const segments = field.value;
  const preview = useOfferPreview(detail.item);
  const segmentErrors = useSegmentErrors(segments, preview.error);
  const requestedLegs = getRequestedLegs(detail);
  const pasteSheet = useSheet();
  const segmentSheet = useSheet();
  // A new segment has the index after the last.
  const [editedSegment, setEditedSegment] = useState<{
    index: number;
    values: SegmentValues;
  }>();

  function editSegment(index: number, values: SegmentValues): void {
    setEditedSegment({ index, values });
    segmentSheet.open();
  }

  function spliceSegment(index: number, replacements: SegmentInput[]): void {
    field.onChange(
      sortByLeg([
        ...segments.slice(0, index),
        ...replacements,
        ...segments.slice(index + 1),
      ]),
    );
    segmentSheet.close();
  }

  function applyPastedSegments(pastedSegments: SegmentInput[]): void {
    field.onChange(replaceLegs(segments, pastedSegments));
    pasteSheet.close();
  }

  return (
    <>
      <SectionTitle
        title={t('flights.title')}
        end={
          <Chip
            label={t('paste.title')}
            icon="clipboard-outline"
            onPress={pasteSheet.open}
          />
        }
      />
      <Card>
        {requestedLegs.map((requestedLeg, legIndex) => (
          <Fragment key={requestedLeg.direction}>
            {legIndex > 0 && <Divider />}
            <LegEditor
              requestedLeg={requestedLeg}
              segments={segments}
              segmentErrors={segmentErrors}
              preview={preview.currentData}
              onEdit={(index, segment) =>
                editSegment(index, toSegmentValues(segment))
              }
              onAdd={() =>
                editSegment(
                  segments.length,
                  getNextSegmentValues(requestedLeg, segments),
                )
              }
            />
          </Fragment>
        ))}
        <FlightWarnings warnings={preview.currentData?.warnings ?? []} />
      </Card>
      <FieldError
        message={fieldState.error?.message ?? fieldState.error?.root?.message}
      />
      <Sheet
        isOpen={pasteSheet.isOpen}
        onClose={pasteSheet.close}
        title={t('paste.title')}
      >
        <PasteItineraryForm
          requestedLegs={requestedLegs}
          referenceDate={toCalendarDate(Date.parse(detail.item.createdAt))}
          onApply={applyPastedSegments}
        />
      </Sheet>
      <Sheet
        isOpen={segmentSheet.isOpen}
        onClose={segmentSheet.close}
        title={t('segment.title')}
      >
        {editedSegment && (
          <SegmentForm
            initialValues={editedSegment.values}
            requestedLegs={requestedLegs}
            error={segmentErrors[editedSegment.index]}
            onSave={segment => spliceSegment(editedSegment.index, [segment])}
            onRemove={
              editedSegment.index < segments.length
                ? () => spliceSegment(editedSegment.index, [])
                : undefined
            }
          />
        )}
      </Sheet>
    </>
  );
}
