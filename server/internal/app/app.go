// Package app wires the server together. The release binary, the dev entry and the tests all build
// it here, and differ only in their settings and Dependencies.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"slices"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"safarsouq/server/internal/auth"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/httpapi"
	"safarsouq/server/internal/jobs"
	"safarsouq/server/internal/mail"
	"safarsouq/server/internal/metrics"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/ratelimit"
	"safarsouq/server/internal/realtime"
	"safarsouq/server/internal/storage"
)

// Dependencies are the parts that an entry point hands in.
type Dependencies struct {
	Clock  clockwork.Clock
	Logger *slog.Logger
	Google auth.IdentityProvider
}

// App is one server instance.
type App struct {
	httpapi.Services
	Config    config.Config
	DB        *gorm.DB
	Hub       *realtime.Hub
	Publisher model.Publisher
	Mail      *mail.Sender
	Files     *storage.Store
	Jobs      *jobs.Scheduler
	Handler   http.Handler

	dependencies Dependencies
	metrics      *metrics.Metrics
	closers      []func()
}

// New connects to the database and builds an instance, which the caller must close. It runs no job
// and accepts no request until Serve is called.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	application := &App{Config: settings, dependencies: dependencies}
	if err := application.buildComponents(ctx); err != nil {
		application.Close()
		return nil, err
	}
	return application, nil
}

// Close closes the sockets and the database connections, and waits for the instance's goroutines.
func (a *App) Close() {
	for _, closeComponent := range slices.Backward(a.closers) {
		closeComponent()
	}
	a.closers = nil
}

func (a *App) buildComponents(ctx context.Context) error {
	if err := a.openDatabase(ctx); err != nil {
		return err
	}
	if err := a.startRealtime(ctx); err != nil {
		return err
	}
	if err := a.buildServices(); err != nil {
		return err
	}
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	a.metrics = metrics.New(pool, a.Hub.CountSockets)
	a.Jobs = jobs.NewScheduler(a.listJobs(), a.dependencies.Logger, a.metrics)
	return a.buildRouter()
}

func (a *App) openDatabase(ctx context.Context) (err error) {
	a.DB, err = database.Open(ctx, a.Config.Database.URL, a.Config.Database.MaxConnections, a.dependencies.Clock)
	if err != nil {
		return err
	}
	a.closers = append(a.closers, func() {
		if err := database.Close(a.DB); err != nil {
			a.dependencies.Logger.Warn("closing the database failed", "error", err)
		}
	})
	return nil
}

func (a *App) startRealtime(ctx context.Context) error {
	a.Hub = realtime.NewHub()
	relay, err := realtime.StartRelay(ctx, a.Hub, a.DB, a.Config.Database.URL, a.dependencies.Logger)
	if err != nil {
		return err
	}
	a.Publisher = relay
	a.closers = append(a.closers, a.Hub.Close, relay.Close)
	return nil
}

func (a *App) buildRouter() error {
	addressLimiter, err := a.newLimiter(a.Config.RateLimit.PerAddress)
	if err != nil {
		return err
	}
	a.Handler, err = httpapi.NewRouter(httpapi.Dependencies{
		Services:       a.Services,
		DB:             a.DB,
		Hub:            a.Hub,
		Clock:          a.dependencies.Clock,
		Logger:         a.dependencies.Logger,
		Metrics:        a.metrics,
		AddressLimiter: addressLimiter,
		TrustedProxies: a.Config.TrustedProxies,
	})
	return err
}

func (a *App) newLimiter(maxAttempts uint32) (*ratelimit.Limiter, error) {
	limiter, err := ratelimit.New(maxAttempts, a.Config.RateLimit.Interval)
	if err != nil {
		return nil, err
	}
	a.closers = append(a.closers, limiter.Close)
	return limiter, nil
}
