package httpapi

import (
	"context"
	"fmt"

	"safarsouq/server/api"
)

// ListNotifications handles GET /notifications.
func (h *Handlers) ListNotifications(
	ctx context.Context, request api.ListNotificationsRequestObject,
) (api.ListNotificationsResponseObject, error) {
	page, err := h.Notification.ListNotifications(ctx, getActor(ctx), request.Params)
	return api.ListNotifications200JSONResponse(page), err
}

// GetNotification handles GET /notifications/{id}.
func (h *Handlers) GetNotification(
	ctx context.Context, request api.GetNotificationRequestObject,
) (api.GetNotificationResponseObject, error) {
	notification, err := h.Notification.GetNotification(ctx, getActor(ctx), request.ID)
	return api.GetNotification200JSONResponse(notification), err
}

// GetUnreadCounts handles GET /notifications/unread-counts.
func (h *Handlers) GetUnreadCounts(ctx context.Context, _ api.GetUnreadCountsRequestObject) (api.GetUnreadCountsResponseObject, error) {
	counts, err := h.Notification.GetUnreadCounts(ctx, getActor(ctx))
	return api.GetUnreadCounts200JSONResponse(counts), err
}

// MarkNotificationsRead handles POST /notifications/read.
func (h *Handlers) MarkNotificationsRead(
	ctx context.Context, request api.MarkNotificationsReadRequestObject,
) (api.MarkNotificationsReadResponseObject, error) {
	counts, err := h.Notification.MarkNotificationsRead(ctx, getActor(ctx), *request.Body)
	return api.MarkNotificationsRead200JSONResponse(counts), err
}

// OpenAppLink handles GET /open/{target}/{id}. Mail clients strip links that have a custom scheme.
func (h *Handlers) OpenAppLink(_ context.Context, request api.OpenAppLinkRequestObject) (api.OpenAppLinkResponseObject, error) {
	location := fmt.Sprintf("safarsouq://%s/%s", request.LinkTargetParameter, request.ID)
	return api.OpenAppLink302Response{Headers: api.OpenAppLink302ResponseHeaders{Location: location}}, nil
}
