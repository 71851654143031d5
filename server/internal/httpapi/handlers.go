package httpapi

import (
	"gorm.io/gorm"

	"safarsouq/server/internal/account"
	"safarsouq/server/internal/agency"
	"safarsouq/server/internal/auth"
	"safarsouq/server/internal/booking"
	"safarsouq/server/internal/market"
	"safarsouq/server/internal/notification"
)

// Services are what the handlers call.
type Services struct {
	Auth         *auth.Service
	Account      *account.Service
	Market       *market.Service
	Deletion     *account.DeletionService
	Agency       *agency.Service
	Booking      *booking.Service
	Notification *notification.Service
}

// Handlers implements api.StrictServerInterface, with one file per resource. A handler translates
// HTTP and calls one service method.
type Handlers struct {
	Services
	db *gorm.DB
}
