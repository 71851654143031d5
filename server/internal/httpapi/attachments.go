package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// UploadAttachment handles POST /bookings/{id}/attachments.
func (h *Handlers) UploadAttachment(
	ctx context.Context, request api.UploadAttachmentRequestObject,
) (api.UploadAttachmentResponseObject, error) {
	attachment, err := h.Booking.UploadAttachment(ctx, getActor(ctx), request.ID, request.Body, request.Params.IdempotencyKey)
	return api.UploadAttachment201JSONResponse(attachment), err
}

// DownloadAttachment handles GET /attachments/{id}.
func (h *Handlers) DownloadAttachment(
	ctx context.Context, request api.DownloadAttachmentRequestObject,
) (api.DownloadAttachmentResponseObject, error) {
	download, err := h.Booking.DownloadAttachment(ctx, getActor(ctx), request.ID)
	return api.DownloadAttachment200AsteriskResponse{
		Body:          download.Content,
		ContentType:   download.ContentType,
		ContentLength: download.ContentLength,
		Headers:       api.DownloadAttachment200ResponseHeaders{ContentDisposition: download.ContentDisposition},
	}, err
}

// DeleteAttachment handles DELETE /attachments/{id}.
func (h *Handlers) DeleteAttachment(
	ctx context.Context, request api.DeleteAttachmentRequestObject,
) (api.DeleteAttachmentResponseObject, error) {
	return api.DeleteAttachment204Response{}, h.Booking.DeleteAttachment(ctx, getActor(ctx), request.ID)
}
