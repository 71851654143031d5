import type { Attachment } from '../../types/api.generated';
import { api } from './api';
import { createUploadRequest, type FileUpload } from './requestOptions';

const attachmentsApi = api.injectEndpoints({
  endpoints: build => ({
    uploadAttachment: build.mutation<
      Attachment,
      FileUpload & { bookingId: string; idempotencyKey: string }
    >({
      query: ({ bookingId, idempotencyKey, ...upload }) => ({
        ...createUploadRequest(`/bookings/${bookingId}/attachments`, upload),
        idempotencyKey,
      }),
      invalidatesTags: (_result, _error, { bookingId }) => [
        { type: 'Booking', id: bookingId },
      ],
    }),
    deleteAttachment: build.mutation<void, Attachment>({
      query: ({ id }) => ({ url: `/attachments/${id}`, method: 'DELETE' }),
      invalidatesTags: (_result, _error, { bookingId }) => [
        { type: 'Booking', id: bookingId },
      ],
    }),
  }),
});

export const { useUploadAttachmentMutation, useDeleteAttachmentMutation } =
  attachmentsApi;
