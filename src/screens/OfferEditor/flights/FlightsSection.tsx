import { Fragment, type ReactElement } from 'react';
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
import { getRequestedLegs, replaceLegs } from './segments';
import { useSegmentEditing } from './useSegmentEditing';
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
  const {
    sheet: segmentSheet,
    editedSegment,
    addSegment,
    editSegment,
  } = useSegmentEditing(segments, field.onChange);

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
              onEdit={editSegment}
              onAdd={() => addSegment(requestedLeg)}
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
            {...editedSegment}
            requestedLegs={requestedLegs}
            error={segmentErrors[editedSegment.index]}
          />
        )}
      </Sheet>
    </>
  );
}
