import type {
  Message,
  MessageInput,
  MessagePage,
  MessagesReadInput,
} from '../../types/api.generated';
import { api, LIST } from './api';
import {
  cursorPagination,
  type Cursor,
  type Idempotent,
} from './requestOptions';

const PAGE_SIZE = 50;

export const messagesApi = api.injectEndpoints({
  endpoints: build => ({
    listMessages: build.infiniteQuery<MessagePage, string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: bookingId, pageParam: cursor }) => ({
        url: `/bookings/${bookingId}/messages`,
        params: { limit: PAGE_SIZE, cursor },
      }),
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

export const { useListMessagesInfiniteQuery, useMarkMessagesReadMutation } =
  messagesApi;
