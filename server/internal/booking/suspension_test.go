package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

// createSuspendedBooking suspends the agency after the booking has instructions and has gone through statuses.
func createSuspendedBooking(server *testserver.Server, statuses ...api.BookingStatus) testserver.BookingFixture {
	booking := server.CreateBooking()
	booking.SendPaymentInstructions("Account 1234").RequireStatus(http.StatusOK)
	booking.ApplyStatuses(statuses...)
	server.ApplyDecisions(booking.Agent, api.AgencyStatusSuspended)
	return booking
}

func TestSuspension_PublishesAgencyStatusToBookingRoom(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	socket := booking.Traveller.OpenSocket(model.BookingRoom(booking.ID))

	server.ApplyDecisions(booking.Agent, api.AgencyStatusSuspended)

	socket.WaitForEvent(api.RealtimeEventTypeBookingStatus)
	assert.Equal(t, api.AgencyStatusSuspended, booking.GetAs(booking.Traveller).AgencyStatus)
}

func TestSuspension_HidesPaymentInstructionsOfUnpaidBooking(t *testing.T) {
	t.Parallel()
	booking := createSuspendedBooking(testserver.New(t))

	assert.Nil(t, booking.GetAs(booking.Traveller).PaymentInstructions)
}

func TestSuspension_DeniesAgencyPassportsOfUnpaidBooking(t *testing.T) {
	t.Parallel()
	booking := createSuspendedBooking(testserver.New(t))

	booking.Agent.Get(booking.Path+"/passport").RequireProblem(http.StatusForbidden, api.ProblemCodeAgencyUnverified)
}

func TestSuspension_StillDeniesPassportsAfterAgencyCancels(t *testing.T) {
	t.Parallel()
	booking := createSuspendedBooking(testserver.New(t))

	booking.ApplyStatuses(api.BookingStatusCancelled)

	booking.Agent.Get(booking.Path+"/passport").RequireProblem(http.StatusForbidden, api.ProblemCodeAgencyUnverified)
}

func TestSuspension_DeniesMarkingPaid(t *testing.T) {
	t.Parallel()
	booking := createSuspendedBooking(testserver.New(t))

	booking.SendStatus(booking.Agent, api.BookingStatusPaid).RequireProblem(http.StatusForbidden, api.ProblemCodeAgencyUnverified)
}

func TestSuspension_KeepsPassportsReadableByTraveller(t *testing.T) {
	t.Parallel()
	booking := createSuspendedBooking(testserver.New(t))

	booking.Traveller.Get(booking.Path + "/passport").RequireStatus(http.StatusOK)
}

func TestSuspension_KeepsChatOpen(t *testing.T) {
	t.Parallel()
	booking := createSuspendedBooking(testserver.New(t))

	booking.SendMessage(booking.Agent, "We are renewing our licence").RequireStatus(http.StatusCreated)
}

func TestSuspension_AllowsAgencyToReadPassportsOfPaidBooking(t *testing.T) {
	t.Parallel()
	booking := createSuspendedBooking(testserver.New(t), api.BookingStatusPaid)

	booking.Agent.Get(booking.Path + "/passport").RequireStatus(http.StatusOK)
}

func TestSuspension_AllowsAgencyToTicketPaidBooking(t *testing.T) {
	t.Parallel()
	booking := createSuspendedBooking(testserver.New(t), api.BookingStatusPaid)

	booking.SendStatus(booking.Agent, api.BookingStatusTicketed).RequireStatus(http.StatusOK)
}

func TestReinstatement_ShowsPaymentInstructionsAgain(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := createSuspendedBooking(server)

	server.ApplyDecisions(booking.Agent, api.AgencyStatusVerified)

	assert.Equal(t, new("Account 1234"), booking.GetAs(booking.Traveller).PaymentInstructions)
}
