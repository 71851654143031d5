import type { Booking } from '../../../types/api.generated';

export interface BookingSheetProps {
  booking: Booking;
  isOpen: boolean;
  onClose: () => void;
}
