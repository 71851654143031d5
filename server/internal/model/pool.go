package model

import (
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
	"safarsouq/server/internal/reference"
)

const minPoolMemberCount = 2

// Pool is the demand of several travellers for one route, month, cabin and trip type. Its members
// are its trip requests that are not cancelled.
type Pool struct {
	ID          uuid.UUID
	Origin      string
	Destination string
	Month       api.Month
	Cabin       api.Cabin
	TripType    api.TripType
	Currency    string
	MemberCount int
	SeatCount   int
	// Status trails the clock until a job records the change. Rules use StatusAt.
	Status       api.PoolStatus
	WindowEndsAt time.Time
	// SettledAt is when the job for the selection deadline processed the pool's offers.
	SettledAt *time.Time
	CreatedAt time.Time
}

// NewPool returns an unsaved pool without members for a valid trip. Its window starts at now.
func NewPool(trip Trip, now time.Time) Pool {
	origin, _ := reference.FindAirport(trip.Origin)
	return Pool{
		ID:           NewID(),
		Origin:       trip.Origin,
		Destination:  trip.Destination,
		Month:        trip.Month(),
		Cabin:        trip.Cabin,
		TripType:     trip.TripType,
		Currency:     reference.GetCurrency(origin.Country),
		Status:       api.PoolStatusOpen,
		WindowEndsAt: now.Add(WindowDuration),
		CreatedAt:    now,
	}
}

// StatusAt returns the status at now, whether or not a job has recorded it.
func (p Pool) StatusAt(now time.Time) api.PoolStatus {
	if p.Status == api.PoolStatusOpen && !now.Before(p.WindowEndsAt) {
		return api.PoolStatusClosed
	}
	return p.Status
}

// MissingMemberCount returns how many more members the pool needs before agencies may offer.
func (p Pool) MissingMemberCount() int {
	return max(minPoolMemberCount-p.MemberCount, 0)
}

// ToResponse returns the pool as any user sees it.
func (p Pool) ToResponse(liveOfferCount int, now time.Time) api.Pool {
	return api.Pool{
		ID:                 p.ID,
		Origin:             p.Origin,
		Destination:        p.Destination,
		Month:              p.Month,
		Cabin:              p.Cabin,
		TripType:           p.TripType,
		Currency:           p.Currency,
		MemberCount:        p.MemberCount,
		SeatCount:          p.SeatCount,
		MissingMemberCount: p.MissingMemberCount(),
		OfferCount:         liveOfferCount,
		WindowEndsAt:       p.WindowEndsAt,
		Status:             p.StatusAt(now),
		CreatedAt:          p.CreatedAt,
	}
}
