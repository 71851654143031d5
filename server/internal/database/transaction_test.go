package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

// funcPublisher calls itself for each Publish.
type funcPublisher func(events []model.Event)

func (p funcPublisher) Publish(events ...model.Event) { p(events) }
func (funcPublisher) DisconnectUser(uuid.UUID)        {}

func TestRunTransaction_PublishesAfterCommit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := model.NewUser(api.RoleTraveller, "name@example.com", api.LocaleEn)
	var visibleUserCount int64
	publisher := funcPublisher(func([]model.Event) { server.DB.Model(&model.User{}).Count(&visibleUserCount) })

	err := database.RunTransaction(t.Context(), server.DB, publisher, func(tx *gorm.DB) ([]model.Event, error) {
		return []model.Event{{ResourceID: user.ID}}, tx.Create(&user).Error
	})

	require.NoError(t, err)
	assert.EqualValues(t, 1, visibleUserCount)
}

func TestRunTransaction_PublishesNothingAfterRollback(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	var publishedEvents []model.Event
	publisher := funcPublisher(func(events []model.Event) { publishedEvents = events })

	err := database.RunTransaction(t.Context(), server.DB, publisher, func(*gorm.DB) ([]model.Event, error) {
		return []model.Event{{ResourceID: model.NewID()}}, assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, publishedEvents)
}
