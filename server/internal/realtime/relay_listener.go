package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"safarsouq/server/internal/database"
)

func connectListener(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	connectionConfig, err := database.ParseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	listener, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return nil, fmt.Errorf("connect relay listener: %w", err)
	}
	if _, err := listener.Exec(ctx, "LISTEN "+relayChannel); err != nil {
		return nil, errors.Join(fmt.Errorf("listen on %s: %w", relayChannel, err), listener.Close(ctx))
	}
	return listener, nil
}

// receiveNotifications applies the other instances' calls until ctx is done, and reconnects listener when it fails.
func (r *Relay) receiveNotifications(ctx context.Context, listener *pgx.Conn) {
	reconnect := func() (err error) {
		listener, err = connectListener(ctx, r.databaseURL)
		return err
	}
	for {
		err := errors.Join(r.readNotifications(ctx, listener), listener.Close(ctx))
		if ctx.Err() != nil {
			return
		}
		r.logger.Warn("relay listener disconnected", "error", err)
		if !r.retryUntilDone(ctx, reconnect) {
			return
		}
		// PostgreSQL does not replay missed notifications, which may have included a DisconnectUser.
		r.hub.DisconnectAll()
	}
}

func (r *Relay) readNotifications(ctx context.Context, listener *pgx.Conn) error {
	for {
		received, err := listener.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var notification relayNotification
		if err := json.Unmarshal([]byte(received.Payload), &notification); err != nil {
			return fmt.Errorf("decode relay notification: %w", err)
		}
		if notification.InstanceID != r.instanceID {
			r.applyNotification(notification)
		}
	}
}

func (r *Relay) applyNotification(notification relayNotification) {
	for _, call := range notification.Calls {
		if call.Event != nil {
			r.hub.Publish(*call.Event)
		}
		if call.DisconnectUserID != nil {
			r.hub.DisconnectUser(*call.DisconnectUserID)
		}
	}
	if notification.HasDroppedCalls {
		r.hub.DisconnectAll()
	}
}
