package model

import (
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

// ErrWindowClosed refuses a write that needs an open window.
var ErrWindowClosed = apperror.NewConflict(api.ProblemCodeWindowClosed, "window closed")

// OfferTarget is what an agency makes an offer on: a private trip request or a pool. It is a row of
// the market_items view, and holds no identity.
type OfferTarget struct {
	ID   uuid.UUID
	Kind api.MarketItemKind
	// Trip has only the route, cabin and trip type if the target is a pool.
	Trip     Trip `gorm:"embedded"`
	Currency string
	// Status is the stored api.TripRequestStatus or api.PoolStatus.
	Status       string
	WindowEndsAt time.Time
	CreatedAt    time.Time

	// These fields are zero unless the target is a pool.
	Month       api.Month
	MemberCount int
	SeatCount   int
}

// ToTarget returns a private request as a target of offers.
func (r TripRequest) ToTarget() OfferTarget {
	return OfferTarget{
		ID:           r.ID,
		Kind:         api.MarketItemKindRequest,
		Trip:         r.Trip,
		Currency:     r.Currency,
		Status:       string(r.Status),
		WindowEndsAt: r.WindowEndsAt,
		CreatedAt:    r.CreatedAt,
	}
}

// ToTarget returns the pool as a target of offers.
func (p Pool) ToTarget() OfferTarget {
	return OfferTarget{
		ID:           p.ID,
		Kind:         api.MarketItemKindPool,
		Trip:         Trip{Origin: p.Origin, Destination: p.Destination, Cabin: p.Cabin, TripType: p.TripType},
		Currency:     p.Currency,
		Status:       string(p.Status),
		WindowEndsAt: p.WindowEndsAt,
		CreatedAt:    p.CreatedAt,
		Month:        p.Month,
		MemberCount:  p.MemberCount,
		SeatCount:    p.SeatCount,
	}
}

// IsPool reports whether the target is a pool.
func (t OfferTarget) IsPool() bool {
	return t.Kind == api.MarketItemKindPool
}

// IsOpen reports whether the window is open at now. Selecting or cancelling ends it early.
func (t OfferTarget) IsOpen(now time.Time) bool {
	return t.Status == string(api.TripRequestStatusOpen) && now.Before(t.WindowEndsAt)
}

// RequireAcceptsOffers returns a 409 unless an agency may submit or revise an offer at now.
func (t OfferTarget) RequireAcceptsOffers(now time.Time) error {
	if !t.IsOpen(now) {
		return ErrWindowClosed
	}
	if t.IsPool() && t.MemberCount < minPoolMemberCount {
		return apperror.NewConflict(api.ProblemCodePoolTooSmall, "pool %s needs %d members, found %d",
			t.ID, minPoolMemberCount, t.MemberCount).WithLimit(minPoolMemberCount)
	}
	return nil
}

// ToResponse returns the part of a Market row that is the same for every agency.
func (t OfferTarget) ToResponse(liveOfferCount int, now time.Time) api.MarketItem {
	item := api.MarketItem{
		ID:             t.ID,
		Kind:           t.Kind,
		Origin:         t.Trip.Origin,
		Destination:    t.Trip.Destination,
		Cabin:          t.Trip.Cabin,
		TripType:       t.Trip.TripType,
		Currency:       t.Currency,
		OfferCount:     liveOfferCount,
		WindowEndsAt:   t.WindowEndsAt,
		AllowedActions: []api.MarketItemAction{},
		CreatedAt:      t.CreatedAt,
	}
	if t.IsPool() {
		item.Pool = new(t.toPool().ToResponse(liveOfferCount, now))
	} else {
		item.Trip = new(t.Trip.ToResponse())
	}
	return item
}

func (t OfferTarget) toPool() Pool {
	return Pool{
		ID:           t.ID,
		Origin:       t.Trip.Origin,
		Destination:  t.Trip.Destination,
		Month:        t.Month,
		Cabin:        t.Trip.Cabin,
		TripType:     t.Trip.TripType,
		Currency:     t.Currency,
		MemberCount:  t.MemberCount,
		SeatCount:    t.SeatCount,
		Status:       api.PoolStatus(t.Status),
		WindowEndsAt: t.WindowEndsAt,
		CreatedAt:    t.CreatedAt,
	}
}
