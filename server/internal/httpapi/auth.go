package httpapi

import (
	"context"

	"safarsouq/server/api"
)

// SignUp handles POST /auth/signup.
func (h *Handlers) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	session, err := h.Auth.SignUp(ctx, *request.Body)
	return api.SignUp201JSONResponse(session), err
}

// SignIn handles POST /auth/login.
func (h *Handlers) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	session, err := h.Auth.SignIn(ctx, *request.Body)
	return api.SignIn200JSONResponse(session), err
}

// SignInWithGoogle handles POST /auth/google.
func (h *Handlers) SignInWithGoogle(
	ctx context.Context, request api.SignInWithGoogleRequestObject,
) (api.SignInWithGoogleResponseObject, error) {
	session, err := h.Auth.SignInWithGoogle(ctx, *request.Body)
	return api.SignInWithGoogle200JSONResponse(session), err
}

// SendGoogleLinkCode handles POST /auth/google/link-code.
func (h *Handlers) SendGoogleLinkCode(
	ctx context.Context, request api.SendGoogleLinkCodeRequestObject,
) (api.SendGoogleLinkCodeResponseObject, error) {
	return api.SendGoogleLinkCode204Response{}, h.Auth.SendGoogleLinkCode(ctx, *request.Body)
}

// RefreshSession handles POST /auth/refresh.
func (h *Handlers) RefreshSession(
	ctx context.Context, request api.RefreshSessionRequestObject,
) (api.RefreshSessionResponseObject, error) {
	session, err := h.Auth.RefreshSession(ctx, *request.Body)
	return api.RefreshSession200JSONResponse(session), err
}

// SignOut handles POST /auth/logout.
func (h *Handlers) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Auth.SignOut(ctx, *request.Body)
}

// SendVerificationCode handles POST /auth/verification-code.
func (h *Handlers) SendVerificationCode(
	ctx context.Context, _ api.SendVerificationCodeRequestObject,
) (api.SendVerificationCodeResponseObject, error) {
	return api.SendVerificationCode204Response{}, h.Auth.SendVerificationCode(ctx, getActor(ctx))
}

// VerifyEmail handles POST /auth/verify-email.
func (h *Handlers) VerifyEmail(ctx context.Context, request api.VerifyEmailRequestObject) (api.VerifyEmailResponseObject, error) {
	user, err := h.Auth.VerifyEmail(ctx, getActor(ctx), *request.Body)
	return api.VerifyEmail200JSONResponse(user), err
}

// SendPasswordResetCode handles POST /auth/password-reset-code.
func (h *Handlers) SendPasswordResetCode(
	ctx context.Context, request api.SendPasswordResetCodeRequestObject,
) (api.SendPasswordResetCodeResponseObject, error) {
	return api.SendPasswordResetCode204Response{}, h.Auth.SendPasswordResetCode(ctx, *request.Body)
}

// ResetPassword handles POST /auth/reset-password.
func (h *Handlers) ResetPassword(
	ctx context.Context, request api.ResetPasswordRequestObject,
) (api.ResetPasswordResponseObject, error) {
	session, err := h.Auth.ResetPassword(ctx, *request.Body)
	return api.ResetPassword200JSONResponse(session), err
}

// ChangePassword handles PUT /me/password.
func (h *Handlers) ChangePassword(
	ctx context.Context, request api.ChangePasswordRequestObject,
) (api.ChangePasswordResponseObject, error) {
	session, err := h.Auth.ChangePassword(ctx, getActor(ctx), *request.Body)
	return api.ChangePassword200JSONResponse(session), err
}
