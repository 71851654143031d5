package database_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func newUserKeyset(isDescending bool) database.Keyset[model.User] {
	return database.Keyset[model.User]{
		TimeColumn: "created_at",
		IDColumn:   "id",
		Descending: isDescending,
		GetCursor:  func(user model.User) database.Cursor { return database.Cursor{Time: user.CreatedAt, ID: user.ID} },
	}
}

// createUsersWithEqualTimes returns four ids, oldest first. The last three share their created_at.
func createUsersWithEqualTimes(server *testserver.Server) []uuid.UUID {
	ids := []uuid.UUID{server.CreateTraveller().User.ID}
	server.Clock.Advance(time.Microsecond)
	for range 3 {
		ids = append(ids, server.CreateTraveller().User.ID)
	}
	return ids
}

func listPagesOfTwo(t *testing.T, db *gorm.DB, keyset database.Keyset[model.User]) [][]uuid.UUID {
	t.Helper()
	var pages [][]uuid.UUID
	var cursor *string
	for len(pages) == 0 || cursor != nil {
		page, err := keyset.FindPage(db, new(2), cursor)
		require.NoError(t, err)
		var ids []uuid.UUID
		for _, user := range page.Rows {
			ids = append(ids, user.ID)
		}
		pages, cursor = append(pages, ids), page.NextCursor
	}
	return pages
}

func TestFindPage_ListsEachRowOnceAscending(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createUsersWithEqualTimes(server)

	pages := listPagesOfTwo(t, server.DB, newUserKeyset(false))

	assert.Equal(t, [][]uuid.UUID{{ids[0], ids[1]}, {ids[2], ids[3]}}, pages)
}

func TestFindPage_ListsEachRowOnceDescending(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createUsersWithEqualTimes(server)

	pages := listPagesOfTwo(t, server.DB, newUserKeyset(true))

	assert.Equal(t, [][]uuid.UUID{{ids[3], ids[2]}, {ids[1], ids[0]}}, pages)
}

func TestFindPage_RejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	_, err := newUserKeyset(false).FindPage(server.DB, nil, new("not a cursor"))

	assert.Equal(t, apperror.NewInvalidField("cursor", api.FieldErrorCodeInvalid), err)
}
