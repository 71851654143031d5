package model_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/internal/model"
)

func TestParseRoom_ReadsEveryKind(t *testing.T) {
	t.Parallel()
	id := model.NewID()

	for _, expected := range []model.Room{
		model.TripRequestRoom(id), model.PoolRoom(id), model.BookingRoom(id), model.UserRoom(id), model.MarketRoom(),
	} {
		actual, ok := model.ParseRoom(expected.String())
		require.True(t, ok)
		assert.Equal(t, expected, actual)
	}
}

func TestParseRoom_RejectsOtherSpellings(t *testing.T) {
	t.Parallel()
	id := "0194aaaa-bbbb-7ccc-8ddd-eeeeffff0000"

	for _, name := range []string{"", "user", "user:1", "agency:" + id, "market:" + id, "user:" + strings.ToUpper(id)} {
		_, ok := model.ParseRoom(name)
		assert.False(t, ok, "name %q", name)
	}
}

func FuzzParseRoom_AcceptsOnlyCanonicalNames(f *testing.F) {
	f.Add("market")
	f.Add("request:0194aaaa-bbbb-7ccc-8ddd-eeeeffff0000")
	f.Fuzz(func(t *testing.T, name string) {
		if _, ok := model.ParseRoom(name); ok {
			assert.Regexp(t, `^(market|(request|pool|booking|user):[0-9a-f-]{36})$`, name)
		}
	})
}
