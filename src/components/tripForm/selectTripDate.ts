export interface TripDates {
  departDate: string;
  returnDate: string;
}

/**
 * What the next tap on the calendar sets. `rangeEnd` follows a tap on a departure, whereas `return`
 * means that the user chose the return field.
 */
export type DateTarget = 'depart' | 'rangeEnd' | 'return';

interface DateSelectionState extends TripDates {
  target: DateTarget;
}

/** Applies a tap on `date` to a return trip's dates. */
export function selectTripDate(
  { departDate, returnDate, target }: DateSelectionState,
  date: string,
): DateSelectionState {
  const startsRange =
    target === 'depart' || (target === 'rangeEnd' && date < departDate);
  if (startsRange) {
    return {
      departDate: date,
      returnDate: returnDate < date ? '' : returnDate,
      target: 'rangeEnd',
    };
  }
  // Editing the return never moves the departure. An earlier return is a validation error.
  return {
    departDate,
    returnDate: date,
    target: departDate ? target : 'depart',
  };
}
