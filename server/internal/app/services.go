package app

import (
	"safarsouq/server/internal/account"
	"safarsouq/server/internal/agency"
	"safarsouq/server/internal/auth"
	"safarsouq/server/internal/booking"
	"safarsouq/server/internal/mail"
	"safarsouq/server/internal/market"
	"safarsouq/server/internal/notification"
	"safarsouq/server/internal/passport"
	"safarsouq/server/internal/storage"
)

func (a *App) buildServices() error {
	db, clock, publisher := a.DB, a.dependencies.Clock, a.Publisher

	accountLimiter, err := a.newLimiter(a.Config.RateLimit.PerAccount)
	if err != nil {
		return err
	}
	a.Auth, err = auth.NewService(db, clock, publisher, a.Config.Auth, accountLimiter, a.dependencies.Google)
	if err != nil {
		return err
	}
	a.Mail, err = mail.NewSender(db, clock, a.Config.SMTP)
	if err != nil {
		return err
	}
	a.Files, err = storage.NewStore(db, a.Config.UploadDirectory, a.dependencies.Logger)
	if err != nil {
		return err
	}
	keyring, err := passport.NewKeyring(a.Config.Passport)
	if err != nil {
		return err
	}
	a.Account = account.NewService(db)
	a.Market = market.NewService(db, clock, publisher)
	a.Deletion = account.NewDeletionService(db, publisher, a.Files)
	a.Agency = agency.NewService(db, publisher, a.Files)
	a.Booking = booking.NewService(db, publisher, a.Files, keyring)
	a.Notification = notification.NewService(db, publisher, a.Config.PublicURL)
	return nil
}
