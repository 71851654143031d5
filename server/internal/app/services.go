package app

import (
	"safarsouq/server/internal/account"
	"safarsouq/server/internal/auth"
	"safarsouq/server/internal/mail"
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
	a.Account = account.NewService(db)
	return nil
}
