package notification_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func updateSettings(client *testserver.Client, settings api.SettingsInput) {
	client.Patch("/me/settings", settings).RequireStatus(http.StatusOK)
}

func markRead(client *testserver.Client, resourceID *api.UUID) api.UnreadCounts {
	return testserver.Decode[api.UnreadCounts](client.Post("/notifications/read", api.NotificationsReadInput{ResourceID: resourceID}))
}

func TestCreate_PublishesEventThatNamesNotification(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	traveller, agent := server.CreateTraveller(), server.CreateVerifiedAgency()
	socket := traveller.OpenSocket(model.UserRoom(traveller.User.ID))

	offer := agent.SubmitOffer(traveller.PostTripRequest(), testserver.WithTotalPrice("KWD", "418.605"))

	notificationID := socket.WaitForEvent(api.RealtimeEventTypeNotificationCreated).ResourceID
	expected := api.Notification{
		ID:          notificationID,
		Type:        api.NotificationTypeOfferCreated,
		RequestID:   offer.RequestID,
		OfferID:     &offer.ID,
		AgencyName:  &agent.User.Agency.LegalName,
		Origin:      new("LHR"),
		Destination: new("DXB"),
		Price:       &api.Money{Amount: "418.605", Currency: "KWD"},
		CreatedAt:   testserver.StartTime,
	}
	assert.Equal(t, expected, testserver.Decode[api.Notification](traveller.Get("/notifications/"+notificationID.String())))
}

func TestCreate_OmitsOnlyCategoryThatIsSwitchedOff(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expectedBySettings := map[api.NotificationSettings][]api.NotificationType{
		{Bookings: true, Messages: true}: {"message", "booking_paid"},
		{Offers: true, Messages: true}:   {"message", "offer_created"},
		{Offers: true, Bookings: true}:   {"booking_paid", "offer_created"},
	}
	for settings, expected := range expectedBySettings {
		traveller := server.CreateTraveller()
		updateSettings(traveller, api.SettingsInput{NotificationSettings: &settings})

		booking := testserver.CreateBookingBetween(traveller, server.CreateVerifiedAgency())
		booking.ApplyStatuses(api.BookingStatusPaid)
		booking.SendMessage(booking.Agent, "Thank you")

		assert.Equal(t, expected, traveller.ListNotificationTypes(), "%+v", settings)
	}
}

func TestCreate_SendsNoEventOrEmailForCategoryThatIsSwitchedOff(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	traveller := server.CreateTraveller()
	updateSettings(traveller, api.SettingsInput{NotificationSettings: &api.NotificationSettings{Email: true}})
	socket := traveller.OpenSocket(model.UserRoom(traveller.User.ID))

	server.CreateVerifiedAgency().SubmitOffer(traveller.PostTripRequest())

	eventTypes := model.MapSlice(socket.ReadEvents(), func(event model.Event) api.RealtimeEventType { return event.Type })
	assert.NotContains(t, eventTypes, api.RealtimeEventTypeNotificationCreated)
	assert.Empty(t, readEmailsAfter(server, traveller, time.Hour))
}

func TestListNotifications_ContinuesFromCursor(t *testing.T) {
	t.Parallel()
	fixture := testserver.New(t).CreateOfferFixture()
	fixture.Agent.ReviseOffer(fixture.Offer, testserver.WithTotalPrice("GBP", "1100"))
	firstPage := testserver.Decode[api.NotificationPage](fixture.Traveller.Get("/notifications?limit=1"))

	lastPage := testserver.Decode[api.NotificationPage](fixture.Traveller.Get("/notifications?cursor=" + *firstPage.NextCursor))

	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, api.NotificationTypeOfferCreated, lastPage.Items[0].Type)
}

func TestGetUnreadCounts_CountsEachNotificationUnderOneTab(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture, losingAgent := server.CreateOfferFixture(), server.CreateVerifiedAgency()
	losingAgent.SubmitOffer(fixture.TripRequest)
	fixture.Traveller.SendSelection(fixture.Offer)
	expectedByClient := map[*testserver.Client]api.UnreadCounts{
		fixture.Traveller: {Total: 2, Requests: 2},
		fixture.Agent:     {Total: 1, Bookings: 1},
		losingAgent:       {Total: 1, Offers: 1},
	}
	for client, expected := range expectedByClient {
		assert.Equal(t, expected, testserver.Decode[api.UnreadCounts](client.Get("/notifications/unread-counts")))
	}
}

func TestMarkNotificationsRead_MarksOnlyThoseAboutResource(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	booking.ApplyStatuses(api.BookingStatusPaid)

	assert.Equal(t, api.UnreadCounts{Total: 1, Bookings: 1}, markRead(booking.Traveller, &booking.TripRequest.ID))
}

func TestMarkNotificationsRead_MarksAllWithoutResource(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	booking.ApplyStatuses(api.BookingStatusPaid)

	assert.Zero(t, markRead(booking.Traveller, nil))
}

func TestMarkNotificationsRead_LeavesThoseOfOtherUsers(t *testing.T) {
	t.Parallel()
	fixture := testserver.New(t).CreateOfferFixture()

	markRead(fixture.Agent, &fixture.Offer.ID)

	assert.Nil(t, fixture.Traveller.ListNotifications()[0].ReadAt)
}
