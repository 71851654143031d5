package httpapi

import (
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/account"
	"safarsouq/server/internal/auth"
)

// Services are what the handlers call.
type Services struct {
	Auth    *auth.Service
	Account *account.Service
}

// Handlers implements api.StrictServerInterface, with one file per resource. A handler translates
// HTTP and calls one service method.
type Handlers struct {
	api.StrictServerInterface
	Services
	db *gorm.DB
}
