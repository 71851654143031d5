package testserver

import (
	"fmt"
	"os"
	"strings"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"safarsouq/server/internal/model"
)

// ListStoredFiles returns the names of the files in the upload directory.
func (s *Server) ListStoredFiles() []string {
	s.t.Helper()
	entries, err := os.ReadDir(s.Config.UploadDirectory)
	require.NoError(s.t, err)
	return model.MapSlice(entries, os.DirEntry.Name)
}

// DumpDatabase returns every row of every table as text, one row per line. Text inside a bytea
// column stays readable.
func (s *Server) DumpDatabase() string {
	s.t.Helper()
	tables, err := s.DB.Migrator().GetTables()
	require.NoError(s.t, err)
	queries := model.MapSlice(tables, func(table string) string {
		return fmt.Sprintf("SELECT '%[1]s' || %[1]s::text FROM %[1]s", table)
	})
	var rows []string
	require.NoError(s.t, s.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(s.t, tx.Exec("SET LOCAL bytea_output = 'escape'").Error)
		return tx.Raw(strings.Join(queries, " UNION ALL ") + " ORDER BY 1").Find(&rows).Error
	}))
	return strings.Join(rows, "\n")
}

// FailWrites makes every write to table fail, which interrupts a transaction at that statement,
// until the returned function is called.
func (s *Server) FailWrites(table string) (restoreWrites func()) {
	s.t.Helper()
	const createFunctionSQL = `CREATE FUNCTION fail_write() RETURNS trigger LANGUAGE plpgsql AS
		$$ BEGIN RAISE 'injected write failure'; END $$`
	const createTriggerSQL = "CREATE TRIGGER fail_write BEFORE INSERT OR UPDATE OR DELETE ON %s EXECUTE FUNCTION fail_write()"
	require.NoError(s.t, s.DB.Exec(createFunctionSQL).Error)
	require.NoError(s.t, s.DB.Exec(fmt.Sprintf(createTriggerSQL, table)).Error)
	return func() { require.NoError(s.t, s.DB.Exec("DROP FUNCTION fail_write CASCADE").Error) }
}
