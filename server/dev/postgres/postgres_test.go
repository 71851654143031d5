package postgres

import (
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCreateIfMissing_NamesRemedyWhenNoServerListens(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///safarsouq?host="+t.TempDir())
	devDatabase, err := FromEnvironment()
	require.NoError(t, err)

	assert.ErrorContains(t, devDatabase.CreateIfMissing(t.Context()), "remedy: start PostgreSQL")
}

func TestAddRemedy_MatchesCause(t *testing.T) {
	t.Parallel()
	for sqlState, expected := range map[string]string{
		invalidAuthorization:  "createuser --createdb",
		invalidPassword:       "user:password",
		insufficientPrivilege: "CREATEDB",
	} {
		assert.ErrorContains(t, addRemedy(&pgconn.PgError{Code: sqlState}), expected)
	}
}
