// Command safarsouq is the release binary of the SafarSouq server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"safarsouq/server/internal/app"
	"safarsouq/server/internal/auth"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/gcpacing"
)

const usage = `usage: safarsouq COMMAND

  serve                        run the API and the background jobs
  migrate                      apply the pending database migrations
  create-reviewer EMAIL NAME   create a reviewer whose password is the first line of standard input`

type command struct {
	argumentCount int
	run           func(ctx context.Context, application *app.App, arguments []string) error
}

var commands = map[string]command{
	"serve":           {argumentCount: 0, run: serveAPI},
	"migrate":         {argumentCount: 0, run: migrateDatabase},
	"create-reviewer": {argumentCount: 2, run: createReviewer},
}

func main() {
	gcpacing.Start()
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	selected, ok := commands[arguments[0]]
	if !ok || len(arguments[1:]) != selected.argumentCount {
		return errors.New(usage)
	}
	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	dependencies := app.Dependencies{Clock: clockwork.NewRealClock(), Logger: slog.Default(), Google: auth.Google}
	application, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer application.Close()
	return selected.run(ctx, application, arguments[1:])
}
