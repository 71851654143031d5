package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// GetDeletionSummary handles GET /me/deletion-summary.
func (h *Handlers) GetDeletionSummary(
	ctx context.Context, _ api.GetDeletionSummaryRequestObject,
) (api.GetDeletionSummaryResponseObject, error) {
	summary, err := h.Deletion.GetDeletionSummary(ctx, getActor(ctx))
	return api.GetDeletionSummary200JSONResponse(summary), err
}

// RequestDeletion handles DELETE /me.
func (h *Handlers) RequestDeletion(ctx context.Context, _ api.RequestDeletionRequestObject) (api.RequestDeletionResponseObject, error) {
	return api.RequestDeletion202Response{}, h.Deletion.RequestDeletion(ctx, getActor(ctx))
}

// ListDeletionRequests handles GET /deletion-requests.
func (h *Handlers) ListDeletionRequests(
	ctx context.Context, request api.ListDeletionRequestsRequestObject,
) (api.ListDeletionRequestsResponseObject, error) {
	page, err := h.Deletion.ListDeletionRequests(ctx, getActor(ctx), request.Params)
	return api.ListDeletionRequests200JSONResponse(page), err
}

// CompleteDeletion handles POST /deletion-requests/{id}/complete.
func (h *Handlers) CompleteDeletion(
	ctx context.Context, request api.CompleteDeletionRequestObject,
) (api.CompleteDeletionResponseObject, error) {
	return api.CompleteDeletion204Response{}, h.Deletion.CompleteDeletion(ctx, getActor(ctx), request.ID)
}
