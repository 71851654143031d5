package realtime

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/model"
)

const (
	relayChannel    = "safarsouq_realtime"
	relayQueueSize  = 16384
	relayRetryDelay = 250 * time.Millisecond
	notifyTimeout   = 5 * time.Second
	// maxCallsPerNotification keeps a payload under PostgreSQL's limit of 8,000 bytes.
	maxCallsPerNotification = 40
	// batchDelay lets concurrent writes share one notification, which is a transaction of its own.
	batchDelay = 10 * time.Millisecond
)

// relayedCall is one published event or one DisconnectUser call.
type relayedCall struct {
	Event            *model.Event `json:"event,omitempty"`
	DisconnectUserID *uuid.UUID   `json:"disconnectUserId,omitempty"`
}

type relayNotification struct {
	InstanceID uuid.UUID     `json:"instanceId"`
	Calls      []relayedCall `json:"calls"`
	// HasDroppedCalls reports that the sender's queue overflowed.
	HasDroppedCalls bool `json:"hasDroppedCalls,omitempty"`
}

// Relay is the model.Publisher of a server. It applies each call to the local hub at once, and
// passes it to the other instances with NOTIFY. One goroutine sends the notifications in batches,
// outside the write transactions: NOTIFY takes a cluster-wide lock until its transaction commits.
type Relay struct {
	hub             *Hub
	db              *gorm.DB
	databaseURL     string
	logger          *slog.Logger
	instanceID      uuid.UUID
	queue           chan relayedCall
	hasDroppedCalls atomic.Bool
	cancel          context.CancelFunc
	workers         sync.WaitGroup
}

// StartRelay returns a relay that is already listening. The caller must close it.
func StartRelay(ctx context.Context, hub *Hub, db *gorm.DB, databaseURL string, logger *slog.Logger) (*Relay, error) {
	listener, err := connectListener(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	// The relay outlives ctx, to carry the events of the requests that finish during shutdown.
	workerContext, cancel := context.WithCancel(context.WithoutCancel(ctx))
	relay := &Relay{
		hub:         hub,
		db:          db,
		databaseURL: databaseURL,
		logger:      logger,
		instanceID:  uuid.New(),
		queue:       make(chan relayedCall, relayQueueSize),
		cancel:      cancel,
	}
	relay.workers.Go(func() { relay.sendNotifications(workerContext) })
	relay.workers.Go(func() { relay.receiveNotifications(workerContext, listener) })
	return relay, nil
}

// Publish implements model.Publisher.
func (r *Relay) Publish(events ...model.Event) {
	r.hub.Publish(events...)
	for _, event := range events {
		r.enqueueCall(relayedCall{Event: &event})
	}
}

// DisconnectUser implements model.Publisher.
func (r *Relay) DisconnectUser(userID uuid.UUID) {
	r.hub.DisconnectUser(userID)
	r.enqueueCall(relayedCall{DisconnectUserID: &userID})
}

// Close sends the queued calls, if the database is reachable, and stops the relay.
func (r *Relay) Close() {
	r.cancel()
	r.workers.Wait()
}

func (r *Relay) enqueueCall(call relayedCall) {
	select {
	case r.queue <- call:
	default:
		r.hasDroppedCalls.Store(true)
	}
}

func (r *Relay) sendNotifications(ctx context.Context) {
	for ctx.Err() == nil || len(r.queue) > 0 {
		select {
		case call := <-r.queue:
			if len(r.queue) < maxCallsPerNotification {
				time.Sleep(batchDelay)
			}
			payload := string(encodeJSON(r.collectBatch(call)))
			if !r.retryUntilDone(ctx, func() error { return r.sendPayload(ctx, payload) }) {
				return
			}
		case <-ctx.Done():
		}
	}
}

func (r *Relay) collectBatch(firstCall relayedCall) relayNotification {
	calls := []relayedCall{firstCall}
	for len(calls) < maxCallsPerNotification && len(r.queue) > 0 {
		calls = append(calls, <-r.queue)
	}
	return relayNotification{InstanceID: r.instanceID, Calls: calls, HasDroppedCalls: r.hasDroppedCalls.Swap(false)}
}

// sendPayload ignores the cancellation of ctx, so that Close can empty the queue.
func (r *Relay) sendPayload(ctx context.Context, payload string) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), notifyTimeout)
	defer cancel()
	return r.db.WithContext(ctx).Exec("SELECT pg_notify(?, ?)", relayChannel, payload).Error
}

// retryUntilDone calls operation at least once, and again until it succeeds or ctx is done.
func (r *Relay) retryUntilDone(ctx context.Context, operation func() error) (hasSucceeded bool) {
	for attemptCount := 1; ; attemptCount++ {
		err := operation()
		if err == nil {
			return true
		}
		if attemptCount == 1 {
			r.logger.Warn("relay cannot reach the database; retrying", "error", err)
		}
		select {
		case <-time.After(relayRetryDelay):
		case <-ctx.Done():
			return false
		}
	}
}
