package market_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

func (s scenario) runJobsAfter(duration time.Duration) {
	s.Clock.Advance(duration)
	s.RunJobs()
}

func TestCloseExpiredWindows_SkipsOpenWindow(t *testing.T) {
	s := newScenario(t)

	s.runJobsAfter(windowDuration - time.Second)

	assert.Equal(t, api.TripRequestStatusOpen, s.getRequest().Status)
}

func TestCloseExpiredWindows_PublishesOneEventFromTwoSchedulers(t *testing.T) {
	s := newScenario(t)
	room := model.TripRequestRoom(s.tripRequest.ID)
	socket := s.traveller.OpenSocket(room)
	s.Clock.Advance(windowDuration)

	// Both runs publish to this instance's hub, so ReadEvents would return a duplicate.
	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return s.Market.CloseExpiredWindows(t.Context()) })
	}
	require.NoError(t, group.Wait())

	assert.Equal(t, model.NewEvents(api.RealtimeEventTypeRequestClosed, s.tripRequest.ID, room), socket.ReadEvents())
}

func TestCloseExpiredWindows_NotifiesEachPoolMember(t *testing.T) {
	s := newPoolScenario(t)

	s.runJobsAfter(windowDuration)

	assert.Len(t, listNotifications(s.traveller, api.NotificationTypeWindowClosed), 1)
	assert.Len(t, listNotifications(s.otherMember, api.NotificationTypeWindowClosed), 1)
}

func TestCloseExpiredWindows_KeepsPoolOffersSelectable(t *testing.T) {
	s := newPoolScenario(t)
	s.agent.SubmitOffer(s.tripRequest)

	s.runJobsAfter(windowDuration)

	assert.Equal(t, []api.OfferAction{"select"}, s.listOffers()[0].AllowedActions)
}

func TestSendSelectionReminders_RemindsOnceWithin24HoursOfDeadline(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.tripRequest, func(input *api.SubmitOfferInput) { input.ValidUntil = s.tripRequest.SelectionEndsAt })
	var reminderCounts []int

	for _, step := range []time.Duration{windowDuration + selectionDuration - day - time.Second, time.Second, time.Hour} {
		s.runJobsAfter(step)
		reminderCounts = append(reminderCounts, len(listNotifications(s.traveller, api.NotificationTypeSelectionDeadline)))
	}

	assert.Equal(t, []int{0, 1, 1}, reminderCounts)
}

func TestSendSelectionReminders_SkipsRequestWhoseOffersHaveExpired(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.tripRequest)

	s.runJobsAfter(windowDuration + selectionDuration - day)

	assert.Empty(t, listNotifications(s.traveller, api.NotificationTypeSelectionDeadline))
}

func TestExpireTripRequests_MarksLiveOffersLostAtDeadline(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	var statuses []api.OfferStatus

	for _, step := range []time.Duration{windowDuration + selectionDuration - time.Second, time.Second} {
		s.runJobsAfter(step)
		statuses = append(statuses, getAgencyOffer(s.agent, offer).Offer.Status)
	}

	assert.Equal(t, []api.OfferStatus{"active", "lost"}, statuses)
}

func TestSettlePoolOffers_SettlesByBookingAtDeadline(t *testing.T) {
	s := newPoolScenario(t)
	otherAgent := s.CreateVerifiedAgency()
	booked, unbooked := s.agent.SubmitOffer(s.tripRequest), otherAgent.SubmitOffer(s.tripRequest)
	selectOffer(s.traveller, booked)

	s.runJobsAfter(windowDuration + selectionDuration)

	assert.Equal(t, api.OfferStatusSelected, getAgencyOffer(s.agent, booked).Offer.Status)
	assert.Equal(t, api.OfferStatusLost, getAgencyOffer(otherAgent, unbooked).Offer.Status)
}
