package market

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// poolRow is a pool as one traveller sees it.
type poolRow struct {
	model.Pool
	LiveOfferCount int
	OwnRequestID   *uuid.UUID
}

const poolRowColumnsSQL = `pools.*,
	(SELECT count(*) FROM offers WHERE target_id = pools.id AND ` + isLiveOfferSQL + `) AS live_offer_count,
	(SELECT id FROM trip_requests WHERE pool_id = pools.id AND traveller_id = ? AND ` + isMemberSQL + `) AS own_request_id`

var poolKeyset = database.Keyset[poolRow]{
	TimeColumn: "window_ends_at",
	IDColumn:   "id",
	GetCursor:  func(row poolRow) database.Cursor { return database.Cursor{Time: row.WindowEndsAt, ID: row.ID} },
}

// ListPools lists the open pools, closing soonest first.
func (s *Service) ListPools(ctx context.Context, actor model.Actor, params api.ListPoolsParams) (api.PoolPage, error) {
	if err := actor.RequireRole(api.RoleTraveller); err != nil {
		return api.PoolPage{}, err
	}
	now := s.clock.Now()
	query := selectPoolRows(s.db.WithContext(ctx), actor).Where(isOpenAtSQL, now)
	query = filterByColumn(query, "origin", params.Origin)
	query = filterByColumn(query, "destination", params.Destination)
	query = filterByColumn(query, "month", params.Month)
	query = filterByColumn(query, "cabin", params.Cabin)
	query = filterByColumn(query, "trip_type", params.TripType)
	page, err := poolKeyset.FindPage(query, params.Limit, params.Cursor)
	items := model.MapSlice(page.Rows, func(row poolRow) api.Pool { return row.toResponse(now) })
	return api.PoolPage{Items: items, NextCursor: page.NextCursor}, err
}

// GetPool returns a pool of any status.
func (s *Service) GetPool(ctx context.Context, actor model.Actor, poolID uuid.UUID) (api.Pool, error) {
	if err := actor.RequireRole(api.RoleTraveller); err != nil {
		return api.Pool{}, err
	}
	row, err := takeByID[poolRow](selectPoolRows(s.db.WithContext(ctx), actor), "pool", poolID)
	return row.toResponse(s.clock.Now()), err
}

func selectPoolRows(db *gorm.DB, actor model.Actor) *gorm.DB {
	return db.Table("pools").Select(poolRowColumnsSQL, actor.UserID)
}

func (r poolRow) toResponse(now time.Time) api.Pool {
	response := r.ToResponse(r.LiveOfferCount, now)
	response.OwnRequestID = r.OwnRequestID
	return response
}

func findPoolMembers(db *gorm.DB, poolID uuid.UUID) ([]model.TripRequest, error) {
	var members []model.TripRequest
	if err := db.Where("pool_id = ?", poolID).Where(isMemberSQL).Order("id").Find(&members).Error; err != nil {
		return nil, fmt.Errorf("find members of pool %s: %w", poolID, err)
	}
	return members, nil
}
