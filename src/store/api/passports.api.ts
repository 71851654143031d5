import type {
  PassportList,
  PassportRecord,
  PassportsInput,
} from '../../types/api.generated';
import { api } from './api';

const passportsApi = api.injectEndpoints({
  endpoints: build => ({
    getPassports: build.query<PassportRecord[], string>({
      query: bookingId => ({ url: `/bookings/${bookingId}/passport` }),
      transformResponse: (list: PassportList) => list.items,
      // Passports stay in memory only while a screen shows them.
      keepUnusedDataFor: 0,
    }),
    correctPassports: build.mutation<
      PassportList,
      { bookingId: string; data: PassportsInput }
    >({
      query: ({ bookingId, data }) => ({
        url: `/bookings/${bookingId}/passport`,
        method: 'POST',
        data,
      }),
      invalidatesTags: (_result, _error, { bookingId }) => [
        { type: 'Booking', id: bookingId },
      ],
    }),
  }),
});

export const { useGetPassportsQuery, useCorrectPassportsMutation } =
  passportsApi;
