package testserver

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"safarsouq/server/dev/postgres"
	"safarsouq/server/internal/database"
	"safarsouq/server/migrations"
)

// CreateDatabase returns a migrated, empty database on DATABASE_URL's server, and drops it after the test.
func CreateDatabase(t testing.TB) postgres.Database {
	t.Helper()
	_, err := acquireProcessLock()
	require.NoError(t, err)
	template, err := getTemplate()
	require.NoError(t, err)

	testDatabase := template.WithRandomName("safarsouq_test_")
	statement := fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s", testDatabase.QuotedName(), template.QuotedName())
	require.NoError(t, testDatabase.ExecOnServer(t.Context(), statement))
	t.Cleanup(func() { require.NoError(t, testDatabase.Drop(context.Background())) })
	return testDatabase
}

// InterruptDatabase drops the connections to this test's database and refuses new ones, until the
// returned function is called.
func (s *Server) InterruptDatabase() (restoreDatabase func()) {
	s.t.Helper()
	allowConnections := func(isAllowed bool) {
		statement := fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", s.Database.QuotedName(), isAllowed)
		require.NoError(s.t, s.Database.ExecOnServer(s.t.Context(), statement))
	}
	allowConnections(false)
	const terminateSQL = "SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user"
	require.NoError(s.t, s.Database.ExecOnServer(s.t.Context(), terminateSQL, s.Database.Name, WaitTimeout.Milliseconds()))
	return func() { allowConnections(true) }
}

// getTemplate returns the database that tests copy. Its name holds the migrations' hash, so test
// processes share it, and it is kept for the next run.
var getTemplate = sync.OnceValues(func() (postgres.Database, error) {
	configured, err := postgres.FromEnvironment()
	if err != nil {
		return postgres.Database{}, err
	}
	migrationsHash, err := hashMigrations()
	if err != nil {
		return postgres.Database{}, err
	}
	template := configured.WithName(fmt.Sprintf("safarsouq_template_%.8x", migrationsHash))
	return template, createTemplateIfMissing(context.Background(), template)
})

func createTemplateIfMissing(ctx context.Context, template postgres.Database) error {
	connection, err := template.WithName("postgres").Connect(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx) // Releases the advisory lock.
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", template.Name); err != nil {
		return err
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", template.Name).Scan(&exists)
	if err != nil || exists {
		return err
	}

	// The template gets its name last, so that an interrupted run leaves no incomplete one.
	incomplete := template.WithName(template.Name + "_incomplete")
	if err := createMigratedDatabase(ctx, incomplete); err != nil {
		return errors.Join(err, incomplete.Drop(ctx))
	}
	_, err = connection.Exec(ctx, fmt.Sprintf("ALTER DATABASE %s RENAME TO %s", incomplete.QuotedName(), template.QuotedName()))
	return err
}

func createMigratedDatabase(ctx context.Context, target postgres.Database) error {
	if err := target.CreateIfMissing(ctx); err != nil {
		return err
	}
	db, err := database.Open(ctx, target.URL(), maxDatabaseConnections, clockwork.NewRealClock())
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

func hashMigrations() ([]byte, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	hash := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return nil, err
		}
		hash.Write(append([]byte(name), content...))
	}
	return hash.Sum(nil), nil
}
