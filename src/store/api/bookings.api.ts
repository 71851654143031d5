import type { Dispatch } from '@reduxjs/toolkit';
import type {
  Booking,
  BookingStatusInput,
  BookingSummaryPage,
  PaymentInstructionsInput,
  SelectOfferInput,
} from '../../types/api.generated';
import { api, LIST } from './api';
import {
  createPageQuery,
  cursorPagination,
  type Cursor,
  type Idempotent,
} from './requestOptions';

const bookingsApi = api.injectEndpoints({
  endpoints: build => ({
    listBookings: build.infiniteQuery<BookingSummaryPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: createPageQuery('/bookings'),
      providesTags: [{ type: 'Booking', id: LIST }],
    }),
    getBooking: build.query<Booking, string>({
      query: id => ({ url: `/bookings/${id}` }),
      providesTags: (_result, _error, id) => [{ type: 'Booking', id }],
    }),
    selectOffer: build.mutation<
      Booking,
      Idempotent<SelectOfferInput> & { offerId: string; requestId: string }
    >({
      query: ({ offerId, data, idempotencyKey }) => ({
        url: `/offers/${offerId}/select`,
        method: 'POST',
        data,
        idempotencyKey,
      }),
      onQueryStarted: cacheReturnedBooking,
      // A refusal invalidates too, because it means that the cached offer is stale.
      invalidatesTags: (_result, _error, { requestId }) => [
        { type: 'TripRequest', id: requestId },
        { type: 'TripRequest', id: LIST },
        { type: 'Booking', id: LIST },
      ],
    }),
    updateBookingStatus: build.mutation<
      Booking,
      { id: string; data: BookingStatusInput }
    >({
      query: ({ id, data }) => ({
        url: `/bookings/${id}/status`,
        method: 'PATCH',
        data,
      }),
      onQueryStarted: cacheReturnedBooking,
      invalidatesTags: (result, _error, { id }) => [
        { type: 'Booking', id: result ? LIST : id },
      ],
    }),
    updatePaymentInstructions: build.mutation<
      Booking,
      { id: string; data: PaymentInstructionsInput }
    >({
      query: ({ id, data }) => ({
        url: `/bookings/${id}/payment-instructions`,
        method: 'PUT',
        data,
      }),
      onQueryStarted: cacheReturnedBooking,
      invalidatesTags: (result, _error, { id }) => [
        { type: 'Booking', id: result ? LIST : id },
      ],
    }),
  }),
});

/** Shows a mutation's result at once, without waiting for a refetch. */
async function cacheReturnedBooking(
  _argument: unknown,
  lifecycle: {
    dispatch: Dispatch;
    queryFulfilled: Promise<{ data: Booking }>;
  },
): Promise<void> {
  const { dispatch, queryFulfilled } = lifecycle;
  const result = await queryFulfilled.catch(() => undefined);
  if (result) {
    dispatch(
      bookingsApi.util.upsertQueryEntries([
        { endpointName: 'getBooking', arg: result.data.id, value: result.data },
      ]),
    );
  }
}

export const {
  useListBookingsInfiniteQuery,
  useGetBookingQuery,
  useSelectOfferMutation,
  useUpdateBookingStatusMutation,
  useUpdatePaymentInstructionsMutation,
} = bookingsApi;
