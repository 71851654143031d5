package market_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func (s scenario) runJobsAfter(duration time.Duration) {
	s.Clock.Advance(duration)
	s.RunJobs()
}

func runJobsConcurrently(t *testing.T, instances ...*testserver.Server) {
	t.Helper()
	var group errgroup.Group
	for _, instance := range instances {
		group.Go(func() error { return instance.Jobs.RunOnce(t.Context()) })
	}
	require.NoError(t, group.Wait())
}

func TestCloseExpiredWindows_LeavesAnOpenWindowAlone(t *testing.T) {
	s := newScenario(t)

	s.runJobsAfter(windowLength - time.Second)

	assert.Equal(t, api.TripRequestStatusOpen, s.getRequest().Status)
}

func TestCloseExpiredWindows_PublishesOneEventFromTwoSchedulers(t *testing.T) {
	s := newScenario(t)
	room := model.TripRequestRoom(s.tripRequest.ID)
	socket := s.traveller.OpenSocket(room)
	s.Clock.Advance(windowLength)

	// Both runs publish to this instance's hub, so ReadEvents would return a duplicate.
	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return s.Market.CloseExpiredWindows(t.Context()) })
	}
	require.NoError(t, group.Wait())

	assert.Equal(t, model.NewEvents(api.RealtimeEventTypeRequestClosed, s.tripRequest.ID, room), socket.ReadEvents())
}

func TestCloseExpiredWindows_SendsOneEmailFromTwoInstances(t *testing.T) {
	s := newScenario(t)
	otherInstance := s.StartInstance()

	for _, step := range []time.Duration{windowLength, time.Hour, time.Hour} {
		s.Clock.Advance(step)
		runJobsConcurrently(t, s.Server, otherInstance)
	}

	assert.Len(t, s.ReadEmails(s.traveller.User.Email), 1)
}

func TestCloseExpiredWindows_NotifiesEachPoolMember(t *testing.T) {
	s := newPoolScenario(t)

	s.runJobsAfter(windowLength)

	assert.Len(t, listNotifications(s.traveller, api.NotificationTypeWindowClosed), 1)
	assert.Len(t, listNotifications(s.otherMember, api.NotificationTypeWindowClosed), 1)
}

func TestCloseExpiredWindows_KeepsAPoolsOffersSelectable(t *testing.T) {
	s := newPoolScenario(t)
	s.agent.SubmitOffer(s.tripRequest)

	s.runJobsAfter(windowLength)

	assert.Equal(t, []api.OfferAction{"select"}, s.listOffers()[0].AllowedActions)
}

func TestSendSelectionReminders_RemindsOnceWithin24HoursOfTheDeadline(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.tripRequest, func(input *api.SubmitOfferInput) { input.ValidUntil = s.tripRequest.SelectionEndsAt })
	var reminderCounts []int

	for _, step := range []time.Duration{windowLength + selectionLength - day - time.Second, time.Second, time.Hour} {
		s.runJobsAfter(step)
		reminderCounts = append(reminderCounts, len(listNotifications(s.traveller, api.NotificationTypeSelectionDeadline)))
	}

	assert.Equal(t, []int{0, 1, 1}, reminderCounts)
}

func TestSendSelectionReminders_SkipsARequestWhoseOffersHaveExpired(t *testing.T) {
	s := newScenario(t)
	s.agent.SubmitOffer(s.tripRequest)

	s.runJobsAfter(windowLength + selectionLength - day)

	assert.Empty(t, listNotifications(s.traveller, api.NotificationTypeSelectionDeadline))
}

func TestExpireTripRequests_MarksLiveOffersLostAtTheDeadline(t *testing.T) {
	s := newScenario(t)
	offer := s.agent.SubmitOffer(s.tripRequest)
	var statuses []api.OfferStatus

	for _, step := range []time.Duration{windowLength + selectionLength - time.Second, time.Second} {
		s.runJobsAfter(step)
		statuses = append(statuses, getAgencyOffer(s.agent, offer).Offer.Status)
	}

	assert.Equal(t, []api.OfferStatus{"active", "lost"}, statuses)
}

func TestSettlePoolOffers_SettlesByBookingAtTheDeadline(t *testing.T) {
	s := newPoolScenario(t)
	otherAgent := s.CreateVerifiedAgency()
	booked, unbooked := s.agent.SubmitOffer(s.tripRequest), otherAgent.SubmitOffer(s.tripRequest)
	selectOffer(s.traveller, booked)

	s.runJobsAfter(windowLength + selectionLength)

	assert.Equal(t, api.OfferStatusSelected, getAgencyOffer(s.agent, booked).Offer.Status)
	assert.Equal(t, api.OfferStatusLost, getAgencyOffer(otherAgent, unbooked).Offer.Status)
}
