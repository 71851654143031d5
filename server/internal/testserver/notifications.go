package testserver

import (
	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

// ListNotifications returns the first page of the client's notifications, newest first.
func (c *Client) ListNotifications() []api.Notification {
	c.t.Helper()
	return Decode[api.NotificationPage](c.Get("/notifications")).Items
}

// ListNotificationTypes returns the types of ListNotifications.
func (c *Client) ListNotificationTypes() []api.NotificationType {
	c.t.Helper()
	return model.MapSlice(c.ListNotifications(), func(notification api.Notification) api.NotificationType { return notification.Type })
}
