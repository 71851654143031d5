package market

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

const (
	jobBatchSize = 100
	// reminderLeadTime is how long before the selection deadline a traveller is reminded.
	reminderLeadTime = 24 * time.Hour
)

// CloseExpiredWindows records the end of each window that has passed, and notifies its travellers.
func (s *Service) CloseExpiredWindows(ctx context.Context) error {
	if err := processDueRows(ctx, s, "status = 'open'", 0, closePools); err != nil {
		return err
	}
	return processDueRows(ctx, s, "status = 'open'", 0, closeTripRequests)
}

// SendSelectionReminders notifies, once, each traveller who has an offer and 24 hours left to select it.
func (s *Service) SendSelectionReminders(ctx context.Context) error {
	return processDueRows(ctx, s, "status = 'closed' AND reminded_at IS NULL", model.SelectionDuration-reminderLeadTime, remindTravellers)
}

// ExpireTripRequests records the end of each selection period, and marks a private request's offers lost.
func (s *Service) ExpireTripRequests(ctx context.Context) error {
	return processDueRows(ctx, s, "status = 'closed'", model.SelectionDuration, expireTripRequests)
}

// SettlePoolOffers ends the live offers of each pool whose selection period has passed.
func (s *Service) SettlePoolOffers(ctx context.Context) error {
	return processDueRows(ctx, s, "status = 'closed' AND settled_at IS NULL", model.SelectionDuration, settlePools)
}

// processDueRows claims, one batch per transaction, the rows that match condition and whose window
// ended at least delay ago. process must change them so that they no longer match.
func processDueRows[Row model.TripRequest | model.Pool](
	ctx context.Context, s *Service, condition string, delay time.Duration, process func(*gorm.DB, []Row) ([]model.Event, error),
) error {
	for {
		var rows []Row
		err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
			query := tx.Clauses(database.SkipLocked).Where(condition).Where("window_ends_at <= ?", tx.NowFunc().Add(-delay))
			if err := query.Order("window_ends_at").Limit(jobBatchSize).Find(&rows).Error; err != nil {
				return nil, fmt.Errorf("claim %T where %s: %w", rows, condition, err)
			}
			if len(rows) == 0 {
				return nil, nil
			}
			return process(tx, rows)
		})
		if err != nil || len(rows) < jobBatchSize {
			return err
		}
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
	events, err := settleOffers(tx, mapSlice(tripRequests, func(tripRequest model.TripRequest) uuid.UUID { return tripRequest.ID }))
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
	events, err := settleOffers(tx, mapSlice(pools, func(pool model.Pool) uuid.UUID { return pool.ID }))
	for _, pool := range pools {
		events = append(events, model.NewEvents(api.RealtimeEventTypePoolUpdated, pool.ID, model.PoolRoom(pool.ID))...)
	}
	return events, err
}
