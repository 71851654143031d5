package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows a 20 MB file at about 25 KB/s.
	transferTimeout = 15 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 * 1024
)

// Serve runs the API on listener, the jobs and the metrics listener until ctx is done or one of
// them fails. It then waits for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.serveHTTP(ctx, listener, a.Handler) })
	group.Go(func() error { return a.Jobs.Run(ctx) })
	if a.Config.MetricsAddress != "" {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	return group.Wait()
}

func (a *App) serveMetrics(ctx context.Context) error {
	listener, err := net.Listen("tcp", a.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("METRICS_ADDRESS: %w", err)
	}
	a.dependencies.Logger.Info("serving metrics", "address", listener.Addr().String())
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", a.metrics.Handler())
	return a.serveHTTP(ctx, listener, routes)
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.dependencies.Logger.Handler(), slog.LevelWarn),
	}
	serveError := make(chan error, 1)
	go func() { serveError <- server.Serve(listener) }()

	select {
	case err := <-serveError:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}
