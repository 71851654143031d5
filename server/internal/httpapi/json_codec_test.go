package httpapi

import (
	"bytes"
	"encoding/json"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
)

func encodeResponse(t *testing.T, value any) string {
	t.Helper()
	var body bytes.Buffer
	require.NoError(t, jsonCodec{}.MarshalWrite(&body, value))
	return body.String()
}

func TestJSONCodec_EncodesSameValuesAsStandardLibrary(t *testing.T) {
	t.Parallel()
	instant := time.Date(2027, time.March, 12, 9, 30, 0, 123_456_000, time.UTC)
	values := []any{
		api.Offer{ID: uuid.New(), AgencyName: "وكالة \"النجم\" <&>\n\x00", ValidUntil: instant, Inclusions: []string{}},
		api.MarketItem{Trip: &api.Trip{DepartDate: api.CalendarDate{Time: instant}}},
	}
	expected, err := json.Marshal(values)
	require.NoError(t, err)

	assert.JSONEq(t, string(expected), encodeResponse(t, values))
}

func TestJSONCodec_ReplacesInvalidUTF8(t *testing.T) {
	t.Parallel()
	assert.True(t, utf8.ValidString(encodeResponse(t, api.Offer{AgencyName: "Al \xff Noor"})))
}
