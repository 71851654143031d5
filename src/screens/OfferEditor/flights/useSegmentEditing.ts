import { useRef, useState } from 'react';
import { useSheet } from '../../../components/ui';
import type { SegmentInput } from '../../../types/api.generated';
import { insertSegment, sortByLeg, type RequestedLeg } from './segments';
import {
  getNextSegmentValues,
  toSegmentValues,
  type SegmentValues,
} from './segmentValues';

interface EditedSegment {
  /** A new segment has the index after the last. */
  index: number;
  initialValues: SegmentValues;
  onSave: (segment: SegmentInput) => void;
  onRemove?: () => void;
  onChange?: (values: SegmentValues) => void;
}

interface SegmentEditing {
  sheet: ReturnType<typeof useSheet>;
  editedSegment: EditedSegment | undefined;
  addSegment: (requestedLeg: RequestedLeg) => void;
  editSegment: (index: number, segment: SegmentInput) => void;
}

/** The state of the sheet that adds or edits one of `segments`. */
export function useSegmentEditing(
  segments: SegmentInput[],
  onChange: (segments: SegmentInput[]) => void,
): SegmentEditing {
  const sheet = useSheet();
  const [editedSegment, setEditedSegment] = useState<EditedSegment>();
  // A swipe dismisses the sheet, so a half-entered segment is kept for its next opening.
  const unsavedSegment = useRef<{ index: number; values: SegmentValues }>(null);

  function saveSegments(nextSegments: SegmentInput[]): void {
    onChange(sortByLeg(nextSegments));
    unsavedSegment.current = null;
    sheet.close();
  }

  function addSegment(requestedLeg: RequestedLeg): void {
    const index = segments.length;
    const unsaved = unsavedSegment.current;
    const canResume =
      unsaved?.index === index && unsaved.values.leg === requestedLeg.direction;
    setEditedSegment({
      index,
      initialValues: canResume
        ? unsaved.values
        : getNextSegmentValues(requestedLeg, segments),
      onSave: segment => saveSegments(insertSegment(segments, segment)),
      onChange: values => {
        unsavedSegment.current = { index, values };
      },
    });
    sheet.open();
  }

  function editSegment(index: number, segment: SegmentInput): void {
    const before = segments.slice(0, index);
    const after = segments.slice(index + 1);
    setEditedSegment({
      index,
      initialValues: toSegmentValues(segment),
      onSave: savedSegment => saveSegments([...before, savedSegment, ...after]),
      onRemove: () => saveSegments([...before, ...after]),
    });
    sheet.open();
  }

  return { sheet, editedSegment, addSegment, editSegment };
}
