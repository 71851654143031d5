package booking_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func listTimelineTypes(booking testserver.BookingFixture) []api.TimelineEntryType {
	return model.MapSlice(booking.GetAs(booking.Traveller).Timeline, func(entry api.TimelineEntry) api.TimelineEntryType { return entry.Type })
}

func TestUpdateBookingStatus_AllowsOnlyListedTransitions(t *testing.T) {
	t.Parallel()
	cases := map[api.BookingStatus]struct {
		setup    []api.BookingStatus
		expected []string
	}{
		"awaiting_payment": {nil, []string{"paid by agent", "cancelled by agent", "cancelled by traveller"}},
		"paid":             {[]api.BookingStatus{"paid"}, []string{"ticketed by agent", "cancelled by agent", "cancelled by traveller"}},
		"ticketed":         {[]api.BookingStatus{"paid", "ticketed"}, []string{"cancelled by agent"}},
		"cancelled":        {[]api.BookingStatus{"cancelled"}, nil},
	}
	for from, testCase := range cases {
		t.Run(string(from), func(t *testing.T) {
			t.Parallel()
			server := testserver.New(t)
			traveller, agent := server.CreateTraveller(), server.CreateVerifiedAgency()

			var accepted []string
			for to := range cases {
				for _, party := range []*testserver.Client{traveller, agent} {
					booking := testserver.CreateBookingBetween(traveller, agent)
					booking.ApplyStatuses(testCase.setup...)
					if booking.SendStatus(party, to).Status == http.StatusOK {
						accepted = append(accepted, fmt.Sprintf("%s by %s", to, party.User.Role))
					}
				}
			}

			assert.ElementsMatch(t, testCase.expected, accepted)
		})
	}
}

func TestMarkPaid_IsForbiddenToTraveller(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.SendStatus(booking.Traveller, api.BookingStatusPaid).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestMarkTicketed_ConflictsWithUnpaidBooking(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.SendStatus(booking.Agent, api.BookingStatusTicketed).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestCancelBooking_RequiresReason(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	response := booking.Traveller.Patch(booking.Path+"/status", api.BookingStatusInput{Status: api.BookingStatusCancelled})

	response.RequireFieldError("reason", api.FieldErrorCodeRequired)
}

func TestCancelBooking_RecordsActorReasonAndTime(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	server.Clock.Advance(time.Hour)

	booking.Traveller.Patch(booking.Path+"/status", api.BookingStatusInput{Status: api.BookingStatusCancelled, Reason: new("Visa refused")})

	entry := booking.GetAs(booking.Agent).Timeline[1]
	assert.Equal(t, api.RoleTraveller, entry.ActorRole)
	assert.Equal(t, new("Visa refused"), entry.Reason)
	assert.Equal(t, server.Clock.Now(), entry.CreatedAt)
}

func TestCancelBooking_DoesNotReopenSelection(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	booking.ApplyStatuses(api.BookingStatusCancelled)

	booking.Traveller.SendSelection(booking.Offer).RequireProblem(http.StatusConflict, api.ProblemCodeAlreadySelected)
}

func TestUpdateBookingStatus_PublishesToBookingRoomAndBothParties(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	sockets := []*testserver.Socket{
		booking.Traveller.OpenSocket(model.BookingRoom(booking.ID)),
		booking.Traveller.OpenSocket(model.UserRoom(booking.Traveller.User.ID)),
		booking.Agent.OpenSocket(model.UserRoom(booking.Agent.User.ID)),
	}

	booking.ApplyStatuses(api.BookingStatusPaid)

	for _, socket := range sockets {
		assert.Equal(t, booking.ID, socket.WaitForEvent(api.RealtimeEventTypeBookingStatus).ResourceID)
	}
}

func TestUpdateBookingStatus_NotifiesOnlyOtherParty(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.ApplyStatuses(api.BookingStatusPaid)

	assert.Contains(t, booking.Traveller.ListNotificationTypes(), api.NotificationTypeBookingPaid)
	assert.NotContains(t, booking.Agent.ListNotificationTypes(), api.NotificationTypeBookingPaid)
}

func TestGetBooking_ListsActionsOfCaller(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	assert.Equal(t,
		[]api.BookingAction{"cancel", "read_passports", "correct_passports", "send_message", "upload_attachment"},
		booking.GetAs(booking.Traveller).AllowedActions)
	assert.Equal(t,
		[]api.BookingAction{"edit_payment_instructions", "mark_paid", "cancel", "read_passports", "send_message", "upload_attachment"},
		booking.GetAs(booking.Agent).AllowedActions)
}

func TestGetBooking_NamesNextStepOfEachStage(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	responses := []*testserver.Response{
		booking.Agent.Get(booking.Path),
		booking.SendPaymentInstructions("Pay at our office"),
		booking.SendStatus(booking.Agent, api.BookingStatusPaid),
		booking.SendStatus(booking.Agent, api.BookingStatusTicketed),
		booking.SendStatus(booking.Agent, api.BookingStatusCancelled),
	}

	actual := model.MapSlice(responses, func(response *testserver.Response) api.BookingNextStep {
		return testserver.Decode[api.Booking](response).NextStep
	})

	assert.Equal(t, []api.BookingNextStep{"send_payment_instructions", "pay", "issue_tickets", "travel", "none"}, actual)
}
