package main

import (
	"bufio"
	"context"
	"errors"
	"log/slog"
	"net"
	"os"

	"safarsouq/server/internal/app"
	"safarsouq/server/internal/database"
)

func serveAPI(ctx context.Context, application *app.App, _ []string) error {
	if err := database.RequireMigrated(ctx, application.DB); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", application.Config.Address())
	if err != nil {
		return err
	}
	slog.Info("serving API", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}

func migrateDatabase(ctx context.Context, application *app.App, _ []string) error {
	if err := database.Migrate(ctx, application.DB); err != nil {
		return err
	}
	slog.Info("database is up to date")
	return nil
}

// createReviewer reads the password from standard input, because other users can see a process's arguments.
func createReviewer(ctx context.Context, application *app.App, arguments []string) error {
	email, name := arguments[0], arguments[1]
	input := bufio.NewScanner(os.Stdin)
	if !input.Scan() {
		return errors.Join(errors.New("expected the password on standard input"), input.Err())
	}
	reviewer, err := application.Auth.CreateReviewer(ctx, email, name, input.Text())
	if err != nil {
		return err
	}
	slog.Info("created reviewer", "id", reviewer.ID)
	return nil
}
