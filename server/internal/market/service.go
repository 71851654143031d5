// Package market implements trip requests, pools and the offers that agencies make on them.
//
// Every write to an offer holds the lock of its target or of its agency. A statement that locks
// several rows of one table locks them in id order.
package market

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"safarsouq/server/internal/model"
)

// Service owns the transactions, authorization and rules of the /requests, /pools, /market and
// /offers routes.
type Service struct {
	db        *gorm.DB
	clock     clockwork.Clock
	publisher model.Publisher
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, publisher model.Publisher) *Service {
	return &Service{db: db, clock: clock, publisher: publisher}
}
