package testserver

import (
	"context"
	"runtime"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"safarsouq/server/dev/postgres"
)

// `go test ./...` runs one package per core, and in each package one test per core. These limits
// keep a machine with many cores within PostgreSQL's default of 100 connections.
const (
	maxTestProcesses       = 4
	maxParallelTests       = 4
	maxDatabaseConnections = 4
)

// The default of the -parallel flag is GOMAXPROCS. The benchmark command, which imports this package, keeps every core.
func init() {
	if testing.Testing() {
		runtime.GOMAXPROCS(min(runtime.GOMAXPROCS(0), maxParallelTests))
	}
}

// acquireProcessLock waits for one of maxTestProcesses advisory locks. The returned connection
// holds it until the process exits.
var acquireProcessLock = sync.OnceValues(func() (*pgx.Conn, error) {
	ctx := context.Background()
	configured, err := postgres.FromEnvironment()
	if err != nil {
		return nil, err
	}
	connection, err := configured.WithName("postgres").Connect(ctx)
	if err != nil {
		return nil, err
	}
	for {
		for lockIndex := range maxTestProcesses {
			var isAcquired bool
			err := connection.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtext('safarsouq_test'), $1)", lockIndex).Scan(&isAcquired)
			if err != nil || isAcquired {
				return connection, err
			}
		}
		time.Sleep(100 * time.Millisecond)
	}
})
