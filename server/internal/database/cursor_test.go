package database

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzDecodeCursor_RoundTripsWhatItAccepts(f *testing.F) {
	f.Add(encodeCursor(Cursor{Time: time.Date(2027, time.March, 12, 13, 40, 0, 1000, time.UTC), ID: uuid.Max}))
	f.Add("not a cursor")
	f.Fuzz(func(t *testing.T, encoded string) {
		expected, err := decodeCursor(encoded)
		if err != nil {
			return
		}
		actual, err := decodeCursor(encodeCursor(expected))
		require.NoError(t, err)
		assert.Equal(t, expected.Time.UTC(), actual.Time.UTC())
		assert.Equal(t, expected.ID, actual.ID)
	})
}
