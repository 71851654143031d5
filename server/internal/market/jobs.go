package market

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// reminderLeadTime is how long before the selection deadline a traveller is reminded.
const reminderLeadTime = 24 * time.Hour

// CloseExpiredWindows records the end of each window that has passed, and notifies its travellers.
func (s *Service) CloseExpiredWindows(ctx context.Context) error {
	if err := database.ProcessBatches(ctx, s.db, s.publisher, selectDueRows("status = 'open'", 0), closePools); err != nil {
		return err
	}
	return database.ProcessBatches(ctx, s.db, s.publisher, selectDueRows("status = 'open'", 0), closeTripRequests)
}

// SendSelectionReminders notifies, once, each traveller who has an offer and 24 hours left to select it.
func (s *Service) SendSelectionReminders(ctx context.Context) error {
	filter := selectDueRows("status = 'closed' AND reminded_at IS NULL", model.SelectionDuration-reminderLeadTime)
	return database.ProcessBatches(ctx, s.db, s.publisher, filter, remindTravellers)
}

// ExpireTripRequests records the end of each selection period, and marks a private request's offers lost.
func (s *Service) ExpireTripRequests(ctx context.Context) error {
	return database.ProcessBatches(ctx, s.db, s.publisher, selectDueRows("status = 'closed'", model.SelectionDuration), expireTripRequests)
}

// SettlePoolOffers ends the live offers of each pool whose selection period has passed.
func (s *Service) SettlePoolOffers(ctx context.Context) error {
	filter := selectDueRows("status = 'closed' AND settled_at IS NULL", model.SelectionDuration)
	return database.ProcessBatches(ctx, s.db, s.publisher, filter, settlePools)
}

// selectDueRows selects the pools or requests that match condition and whose window ended at least delay ago.
func selectDueRows(condition string, delay time.Duration) func(*gorm.DB) *gorm.DB {
	return func(tx *gorm.DB) *gorm.DB {
		return tx.Where(condition).Where("window_ends_at <= ?", tx.NowFunc().Add(-delay)).Order("window_ends_at")
	}
}

func closeTripRequests(tx *gorm.DB, tripRequests []model.TripRequest) ([]model.Event, error) {
	if err := updateColumn(tx, tripRequests, "status", api.TripRequestStatusClosed); err != nil {
		return nil, err
	}
	events, err := notifyTravellers(tx, api.NotificationTypeWindowClosed, tripRequests, nil)
	return append(newRequestEvents(api.RealtimeEventTypeRequestClosed, tripRequests...), events...), err
}

func remindTravellers(tx *gorm.DB, tripRequests []model.TripRequest) ([]model.Event, error) {
	if err := updateColumn(tx, tripRequests, "reminded_at", tx.NowFunc()); err != nil {
		return nil, err
	}
	responses, err := buildRequestResponses(tx, tripRequests)
	if err != nil {
		return nil, err
	}
	var selectableRequests []model.TripRequest
	for index, response := range responses {
		if slices.Contains(response.AllowedActions, api.TripRequestActionSelect) {
			selectableRequests = append(selectableRequests, tripRequests[index])
		}
	}
	return notifyTravellers(tx, api.NotificationTypeSelectionDeadline, selectableRequests, nil)
}

func expireTripRequests(tx *gorm.DB, tripRequests []model.TripRequest) ([]model.Event, error) {
	if err := updateColumn(tx, tripRequests, "status", api.TripRequestStatusExpired); err != nil {
		return nil, err
	}
	// A pool member's id is the target of no offer. SettlePoolOffers holds the lock that a pool's offers need.
	events, err := settleOffers(tx, model.MapSlice(tripRequests, func(tripRequest model.TripRequest) uuid.UUID { return tripRequest.ID }))
	return append(newRequestEvents(api.RealtimeEventTypeRequestUpdated, tripRequests...), events...), err
}

// closePools closes locked pools. Their members' requests are closed separately, by the same job.
func closePools(tx *gorm.DB, pools []model.Pool) ([]model.Event, error) {
	return updateAndSettlePools(tx, pools, "status", api.PoolStatusClosed)
}

func settlePools(tx *gorm.DB, pools []model.Pool) ([]model.Event, error) {
	return updateAndSettlePools(tx, pools, "settled_at", tx.NowFunc())
}

func updateAndSettlePools(tx *gorm.DB, pools []model.Pool, column string, value any) ([]model.Event, error) {
	if err := updateColumn(tx, pools, column, value); err != nil {
		return nil, err
	}
	events, err := settleOffers(tx, model.MapSlice(pools, func(pool model.Pool) uuid.UUID { return pool.ID }))
	for _, pool := range pools {
		events = append(events, model.NewEvents(api.RealtimeEventTypePoolUpdated, pool.ID, model.PoolRoom(pool.ID))...)
	}
	return events, err
}
