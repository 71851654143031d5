import type {
  Message,
  MessageInput,
  MessagePage,
  MessagesReadInput,
} from '../../types/api.generated';
import { api, LIST } from './api';
import type { Idempotent } from './requestOptions';

const PAGE_SIZE = 50;

export const messagesApi = api.injectEndpoints({
  endpoints: build => ({
    listMessages: build.query<MessagePage, string>({
      query: bookingId => ({
        url: `/bookings/${bookingId}/messages`,
        params: { limit: PAGE_SIZE },
      }),
    }),
    listOlderMessages: build.query<
      MessagePage,
      { bookingId: string; cursor: string }
    >({
      query: ({ bookingId, cursor }) => ({
        url: `/bookings/${bookingId}/messages`,
        params: { limit: PAGE_SIZE, cursor },
      }),
      keepUnusedDataFor: 0,
    }),
    sendMessage: build.mutation<
      Message,
      Idempotent<MessageInput> & { bookingId: string }
    >({
      query: ({ bookingId, ...options }) => ({
        url: `/bookings/${bookingId}/messages`,
        method: 'POST',
        ...options,
      }),
    }),
    markMessagesRead: build.mutation<
      void,
      { bookingId: string; data: MessagesReadInput }
    >({
      query: ({ bookingId, data }) => ({
        url: `/bookings/${bookingId}/messages/read`,
        method: 'POST',
        data,
      }),
      invalidatesTags: (_result, error, { bookingId }) =>
        error
          ? []
          : [
              { type: 'Booking', id: bookingId },
              { type: 'Booking', id: LIST },
              'Notification',
            ],
    }),
  }),
});

export const {
  useListMessagesQuery,
  useLazyListOlderMessagesQuery,
  useMarkMessagesReadMutation,
} = messagesApi;
