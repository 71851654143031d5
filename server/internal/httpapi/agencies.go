package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// UploadLicenceFile handles POST /licence-files.
func (h *Handlers) UploadLicenceFile(
	ctx context.Context, request api.UploadLicenceFileRequestObject,
) (api.UploadLicenceFileResponseObject, error) {
	file, err := h.Agency.UploadLicenceFile(ctx, getActor(ctx), request.Body)
	return api.UploadLicenceFile201JSONResponse(file), err
}

// DownloadLicenceFile handles GET /licence-files/{id}.
func (h *Handlers) DownloadLicenceFile(
	ctx context.Context, request api.DownloadLicenceFileRequestObject,
) (api.DownloadLicenceFileResponseObject, error) {
	download, err := h.Agency.DownloadLicenceFile(ctx, getActor(ctx), request.ID)
	return api.DownloadLicenceFile200AsteriskResponse{
		Body:          download.Content,
		ContentType:   download.ContentType,
		ContentLength: download.ContentLength,
		Headers:       api.DownloadLicenceFile200ResponseHeaders{ContentDisposition: download.ContentDisposition},
	}, err
}

// RegisterAgency handles POST /agencies.
func (h *Handlers) RegisterAgency(ctx context.Context, request api.RegisterAgencyRequestObject) (api.RegisterAgencyResponseObject, error) {
	agency, err := h.Agency.RegisterAgency(ctx, getActor(ctx), *request.Body, request.Params.IdempotencyKey)
	return api.RegisterAgency201JSONResponse(agency), err
}

// ResubmitAgency handles PUT /agencies/{id}.
func (h *Handlers) ResubmitAgency(ctx context.Context, request api.ResubmitAgencyRequestObject) (api.ResubmitAgencyResponseObject, error) {
	agency, err := h.Agency.ResubmitAgency(ctx, getActor(ctx), request.ID, *request.Body)
	return api.ResubmitAgency200JSONResponse(agency), err
}

// GetAgencyProfile handles GET /agencies/{id}/profile.
func (h *Handlers) GetAgencyProfile(
	ctx context.Context, request api.GetAgencyProfileRequestObject,
) (api.GetAgencyProfileResponseObject, error) {
	profile, err := h.Agency.GetAgencyProfile(ctx, request.ID)
	return api.GetAgencyProfile200JSONResponse(profile), err
}

// ListAgencies handles GET /agencies.
func (h *Handlers) ListAgencies(ctx context.Context, request api.ListAgenciesRequestObject) (api.ListAgenciesResponseObject, error) {
	page, err := h.Agency.ListAgencies(ctx, getActor(ctx), request.Params)
	return api.ListAgencies200JSONResponse(page), err
}

// GetAgencyReview handles GET /agencies/{id}.
func (h *Handlers) GetAgencyReview(
	ctx context.Context, request api.GetAgencyReviewRequestObject,
) (api.GetAgencyReviewResponseObject, error) {
	review, err := h.Agency.GetAgencyReview(ctx, getActor(ctx), request.ID)
	return api.GetAgencyReview200JSONResponse(review), err
}

// UpdateAgencyStatus handles PATCH /agencies/{id}/status.
func (h *Handlers) UpdateAgencyStatus(
	ctx context.Context, request api.UpdateAgencyStatusRequestObject,
) (api.UpdateAgencyStatusResponseObject, error) {
	agency, err := h.Agency.UpdateAgencyStatus(ctx, getActor(ctx), request.ID, *request.Body)
	return api.UpdateAgencyStatus200JSONResponse(agency), err
}
