package notification

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

func listNotificationTypes(t *testing.T) []api.NotificationType {
	t.Helper()
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	return model.MapSlice(spec.Components.Schemas["NotificationType"].Value.Enum, func(value any) api.NotificationType {
		return api.NotificationType(value.(string))
	})
}

func TestEmailTexts_CoverEveryNotificationType(t *testing.T) {
	t.Parallel()
	for locale, texts := range emailTextsByLocale {
		assert.ElementsMatch(t, listNotificationTypes(t), slices.Collect(maps.Keys(texts.items)), locale)
	}
}

func TestCategories_CoverEveryNotificationType(t *testing.T) {
	t.Parallel()
	assert.ElementsMatch(t, listNotificationTypes(t), slices.Collect(maps.Keys(categoryByType)))
}
