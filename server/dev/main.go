// Command dev runs the production server with local stand-ins: an OpenID Connect issuer, an SMTP
// inbox and an adjustable clock. Run it from the server directory with `go run ./dev`.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/caarlos0/env/v11"

	"safarsouq/server/dev/inbox"
	"safarsouq/server/dev/oidcissuer"
	"safarsouq/server/dev/postgres"
	"safarsouq/server/dev/settings"
	"safarsouq/server/internal/app"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/database"
)

var (
	accountsPath = flag.String("accounts", "../dev/accounts.json", "file of the accounts to create in an empty database")
	isTemporary  = flag.Bool("temporary", false, "use a new database beside DATABASE_URL's, and delete it at exit")
	isSimulating = flag.Bool("simulate-agencies", false, "answer new trip requests and pools with sample offers")
)

// devServer is the application and its stand-ins.
type devServer struct {
	*app.App
	clock  *adjustableClock
	inbox  *inbox.Inbox
	issuer *oidcissuer.Issuer
}

func main() {
	flag.Parse()
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	address := net.JoinHostPort(cmp.Or(os.Getenv("HOST"), "127.0.0.1"), cmp.Or(os.Getenv("PORT"), "8080"))
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("%w\nremedy: set HOST and PORT to a free address", err)
	}
	devDatabase, err := postgres.FromEnvironment()
	if err != nil {
		return err
	}
	if *isTemporary {
		devDatabase = devDatabase.WithRandomName("safarsouq_temporary_")
		defer func() { err = errors.Join(err, deleteData(context.WithoutCancel(ctx), devDatabase)) }()
	}
	if err := devDatabase.CreateIfMissing(ctx); err != nil {
		return err
	}

	server, err := newDevServer(ctx, getServerURL(listener), devDatabase)
	if err != nil {
		return err
	}
	defer server.Close()
	return server.seedAndServe(ctx, listener)
}

func newDevServer(ctx context.Context, serverURL string, devDatabase postgres.Database) (*devServer, error) {
	localInbox, err := inbox.Start(func(email inbox.Email) {
		slog.Info("email received", "to", email.To, "subject", email.Subject, "code", email.Code)
	})
	if err != nil {
		return nil, err
	}
	issuer, err := oidcissuer.New(serverURL)
	if err != nil {
		return nil, err
	}
	environment := settings.NewEnvironment(devDatabase.URL(), serverURL, getUploadDirectory(devDatabase), localInbox.Port)
	overrides := env.ToMap(os.Environ())
	delete(overrides, "DATABASE_URL") // devDatabase is derived from it.
	maps.Copy(environment, overrides)
	serverConfig, err := config.Parse(environment)
	if err != nil {
		return nil, err
	}
	slog.SetLogLoggerLevel(serverConfig.LogLevel)

	clock := newAdjustableClock()
	dependencies := app.Dependencies{Clock: clock, Logger: slog.Default(), Google: issuer.IdentityProvider()}
	application, err := app.New(ctx, serverConfig, dependencies)
	if err != nil {
		return nil, err
	}
	server := &devServer{App: application, clock: clock, inbox: localInbox, issuer: issuer}
	server.addDevRoutes()
	return server, nil
}

func (s *devServer) seedAndServe(ctx context.Context, listener net.Listener) error {
	if err := database.Migrate(ctx, s.DB); err != nil {
		return err
	}
	// An interrupted run would leave a database that is neither empty nor seeded.
	if err := s.seedEmptyDatabase(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("load seed data: %w", err)
	}
	if *isSimulating {
		if err := s.startSimulatedAgencies(ctx); err != nil {
			return fmt.Errorf("start simulated agencies: %w", err)
		}
	}
	slog.Info("serving API", "url", s.Config.PublicURL, "accounts", *accountsPath)
	return s.Serve(ctx, listener)
}

// getServerURL returns an address at which this machine reaches listener.
func getServerURL(listener net.Listener) string {
	address := listener.Addr().(*net.TCPAddr)
	if address.IP.IsUnspecified() || address.IP.IsLoopback() {
		return fmt.Sprintf("http://localhost:%d", address.Port)
	}
	return "http://" + address.String()
}

func getUploadDirectory(devDatabase postgres.Database) string {
	return filepath.Join("build", "uploads", devDatabase.Name)
}

func deleteData(ctx context.Context, devDatabase postgres.Database) error {
	return errors.Join(devDatabase.Drop(ctx), os.RemoveAll(getUploadDirectory(devDatabase)))
}
