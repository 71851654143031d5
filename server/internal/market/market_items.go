package market

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// marketRow is a private request or a pool as one agency sees it.
type marketRow struct {
	model.OfferTarget
	LiveOfferCount int
	OwnOffer       *api.OwnOffer `gorm:"serializer:json"`
}

const marketRowColumnsSQL = `market_items.*,
	(SELECT count(*) FROM offers WHERE target_id = market_items.id AND ` + isLiveOfferSQL + `) AS live_offer_count,
	(SELECT json_build_object('id', id, 'currency', currency, 'totalPrice', total_price::text, 'perPersonPrice', per_person_price::text)
		FROM offers WHERE target_id = market_items.id AND agency_id = ? AND ` + isLiveOfferSQL + `) AS own_offer`

// ListMarketItems lists the open private requests and pools for a verified agency.
func (s *Service) ListMarketItems(ctx context.Context, actor model.Actor, params api.ListMarketItemsParams) (api.MarketItemPage, error) {
	if err := actor.RequireVerifiedAgency(); err != nil {
		return api.MarketItemPage{}, err
	}
	view := api.MarketViewAll
	if params.View != nil {
		view = *params.View
	}
	now := s.clock.Now()
	query := selectMarketRows(s.db.WithContext(ctx), actor).Where(isOpenAtSQL, now)
	query = filterByMarketView(query, view, actor.AgencyID)
	query = filterByColumn(query, "origin", params.Origin)
	query = filterByColumn(query, "destination", params.Destination)
	query = filterByColumn(query, "cabin", params.Cabin)
	query = filterByColumn(query, "trip_type", params.TripType)

	// Every window has the same length, so the latest deadline is also the newest item.
	keyset := database.Keyset[marketRow]{
		TimeColumn: "window_ends_at",
		IDColumn:   "id",
		Descending: view != api.MarketViewClosingSoon,
		GetCursor:  func(row marketRow) database.Cursor { return database.Cursor{Time: row.WindowEndsAt, ID: row.ID} },
	}
	page, err := keyset.FindPage(query, params.Limit, params.Cursor)
	items := model.MapSlice(page.Rows, func(row marketRow) api.MarketItem { return row.toResponse(actor, now) })
	return api.MarketItemPage{Items: items, NextCursor: page.NextCursor}, err
}

func selectMarketRows(db *gorm.DB, actor model.Actor) *gorm.DB {
	return db.Table("market_items").Select(marketRowColumnsSQL, actor.AgencyID)
}

func filterByMarketView(query *gorm.DB, view api.MarketView, agencyID uuid.UUID) *gorm.DB {
	switch view {
	case api.MarketViewNoOffer:
		return query.Where("NOT EXISTS (SELECT FROM offers WHERE target_id = market_items.id AND agency_id = ? AND "+isLiveOfferSQL+")", agencyID)
	case api.MarketViewPools:
		return query.Where("kind = 'pool'")
	default:
		return query
	}
}

func (r marketRow) toResponse(actor model.Actor, now time.Time) api.MarketItem {
	item := r.ToResponse(r.LiveOfferCount, now)
	item.OwnOffer = r.OwnOffer
	if actor.AgencyStatus != api.AgencyStatusVerified || r.RequireAcceptsOffers(now) != nil {
		return item
	}
	if r.OwnOffer == nil {
		item.AllowedActions = []api.MarketItemAction{api.MarketItemActionSubmit}
	} else {
		item.AllowedActions = []api.MarketItemAction{api.MarketItemActionRevise}
	}
	return item
}
