import type { StackRoutes } from '../../navigation/routes';
import type { QueryResult } from '../../store/api/queryResult';
import type { Booking } from '../../types/api.generated';

export type BookingSection = NonNullable<StackRoutes['Booking']['section']>;

export type BookingSheet =
  | 'menu'
  | 'paymentInstructions'
  | 'markPaid'
  | 'markTicketed'
  | 'cancel';

export interface WorkspaceActions {
  openSheet: (sheet: BookingSheet) => void;
  showSection: (section: BookingSection) => void;
}

export interface WorkspaceProps {
  booking: Booking;
  actions: WorkspaceActions;
}

export interface SectionProps {
  booking: Booking;
  query: QueryResult<Booking>;
}
