package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// GetCurrentUser handles GET /me.
func (h *Handlers) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	user, err := h.Account.GetCurrentUser(ctx, getActor(ctx))
	return api.GetCurrentUser200JSONResponse(user), err
}

// UpdateProfile handles PUT /me/profile.
func (h *Handlers) UpdateProfile(
	ctx context.Context, request api.UpdateProfileRequestObject,
) (api.UpdateProfileResponseObject, error) {
	user, err := h.Account.UpdateProfile(ctx, getActor(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(user), err
}

// UpdateSettings handles PATCH /me/settings.
func (h *Handlers) UpdateSettings(
	ctx context.Context, request api.UpdateSettingsRequestObject,
) (api.UpdateSettingsResponseObject, error) {
	user, err := h.Account.UpdateSettings(ctx, getActor(ctx), *request.Body)
	return api.UpdateSettings200JSONResponse(user), err
}
