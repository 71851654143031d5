import type { ReactElement } from 'react';
import type { BookingSheet, WorkspaceProps } from '../workspace';
import { BookingMenu } from './BookingMenu';
import { CancelSheet } from './CancelSheet';
import { MarkPaidSheet } from './MarkPaidSheet';
import { MarkTicketedSheet } from './MarkTicketedSheet';
import { PaymentInstructionsSheet } from './PaymentInstructionsSheet';
import type { BookingSheetProps } from './sheetProps';

interface BookingSheetsProps extends WorkspaceProps {
  sheet: BookingSheet | undefined;
  onClose: () => void;
}

export function BookingSheets({
  booking,
  actions,
  sheet,
  onClose,
}: BookingSheetsProps): ReactElement {
  const getProps = (name: BookingSheet): BookingSheetProps => ({
    booking,
    isOpen: sheet === name,
    onClose,
  });

  return (
    <>
      <BookingMenu {...getProps('menu')} actions={actions} />
      <PaymentInstructionsSheet {...getProps('paymentInstructions')} />
      <MarkPaidSheet {...getProps('markPaid')} />
      <MarkTicketedSheet {...getProps('markTicketed')} />
      <CancelSheet {...getProps('cancel')} />
    </>
  );
}
