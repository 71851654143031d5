package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func deleteAccount(client *testserver.Client) {
	client.Delete("/me").RequireStatus(http.StatusAccepted)
}

func getDeletionSummary(client *testserver.Client) api.DeletionSummary {
	return testserver.Decode[api.DeletionSummary](client.Get("/me/deletion-summary"))
}

func listPaidBookingIDs(client *testserver.Client) []api.UUID {
	return model.MapSlice(getDeletionSummary(client).PaidBookings, func(booking api.BookingSummary) api.UUID { return booking.ID })
}

func createTicketedBooking(server *testserver.Server) testserver.BookingFixture {
	booking := server.CreateBooking()
	booking.ApplyStatuses(api.BookingStatusPaid, api.BookingStatusTicketed)
	return booking
}

func TestGetDeletionSummary_CountsWhatDeletionEnds(t *testing.T) {
	t.Parallel()
	fixture := testserver.New(t).CreateOfferFixture()
	testserver.CreateBookingBetween(fixture.Traveller, fixture.Agent)
	expectedByClient := map[*testserver.Client]api.DeletionSummary{
		fixture.Traveller: {PaidBookings: []api.BookingSummary{}, UnpaidBookingCount: 1, OpenRequestCount: 1},
		fixture.Agent:     {PaidBookings: []api.BookingSummary{}, UnpaidBookingCount: 1, LiveOfferCount: 1},
	}
	for client, expected := range expectedByClient {
		assert.Equal(t, expected, getDeletionSummary(client))
	}
}

func TestGetDeletionSummary_ListsPaidBookings(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.ApplyStatuses(api.BookingStatusPaid)

	assert.Equal(t, []api.UUID{booking.ID}, listPaidBookingIDs(booking.Traveller))
}

func TestGetDeletionSummary_ListsTravellersOwnTicketedBookingWithComingFlight(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createTicketedBooking(server)

	booking := createTicketedBooking(server)

	assert.Equal(t, []api.UUID{booking.ID}, listPaidBookingIDs(booking.Traveller))
}

func TestGetDeletionSummary_OmitsTicketedBookingAfterTrip(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := createTicketedBooking(server)

	server.Clock.Advance(server.Clock.Until(ticketRetentionEnd))

	assert.Empty(t, listPaidBookingIDs(booking.Traveller))
}

func TestGetDeletionSummary_OmitsTicketedBookingForAgent(t *testing.T) {
	t.Parallel()
	booking := createTicketedBooking(testserver.New(t))

	assert.Empty(t, listPaidBookingIDs(booking.Agent))
}

func TestRequestDeletion_RevokesEveryCredential(t *testing.T) {
	t.Parallel()
	traveller := testserver.New(t).CreateTraveller()

	deleteAccount(traveller)

	traveller.Get("/me").RequireStatus(http.StatusUnauthorized)
	traveller.Post("/auth/refresh", api.RefreshTokenInput{RefreshToken: traveller.RefreshToken}).RequireStatus(http.StatusUnauthorized)
	traveller.Post("/auth/login", api.SignInInput{Email: traveller.User.Email, Password: testserver.Password}).RequireStatus(http.StatusUnauthorized)
}

func TestRequestDeletion_ClosesSockets(t *testing.T) {
	t.Parallel()
	traveller := testserver.New(t).CreateTraveller()
	socket := traveller.OpenSocket(model.UserRoom(traveller.User.ID))

	deleteAccount(traveller)

	socket.WaitForClose()
}

func TestRequestDeletion_RemovesOpenRequestsFromMarket(t *testing.T) {
	t.Parallel()
	fixture := testserver.New(t).CreateOfferFixture()

	deleteAccount(fixture.Traveller)

	assert.Empty(t, testserver.Decode[api.MarketItemPage](fixture.Agent.Get("/market")).Items)
}

func TestRequestDeletion_LeavesPools(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	deletedMember, remainingMember := server.CreateTraveller(), server.CreateTraveller()
	deletedMember.PostTripRequest(testserver.InPool)
	tripRequest := remainingMember.PostTripRequest(testserver.InPool)

	deleteAccount(deletedMember)

	assert.Equal(t, 1, remainingMember.GetTripRequest(tripRequest).Pool.MemberCount)
}

func TestRequestDeletion_WithdrawsLiveOffersOfAgent(t *testing.T) {
	t.Parallel()
	fixture := testserver.New(t).CreateOfferFixture()

	deleteAccount(fixture.Agent)

	assert.Equal(t, api.OfferStatusWithdrawn, fixture.Traveller.ListOffers(fixture.TripRequest)[0].Status)
}

func TestRequestDeletion_HidesAgencyFromReviewers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent, reviewer := server.CreateVerifiedAgency(), server.CreateReviewer()

	deleteAccount(agent)

	assert.Empty(t, testserver.Decode[api.AgencyPage](reviewer.Get("/agencies")).Items)
}

func TestRequestDeletion_PreventsReinstatementOfAgency(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent, reviewer := server.CreateVerifiedAgency(), server.CreateReviewer()

	deleteAccount(agent)

	reviewer.SendDecision(agent, api.AgencyStatusVerified).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestRequestDeletion_CancelsOnlyUnpaidBookings(t *testing.T) {
	t.Parallel()
	unpaid := testserver.New(t).CreateBooking()
	paid := testserver.CreateBookingBetween(unpaid.Traveller, unpaid.Agent)
	paid.ApplyStatuses(api.BookingStatusPaid)

	deleteAccount(unpaid.Agent)

	assert.Equal(t, api.BookingStatusCancelled, unpaid.GetAs(unpaid.Traveller).Status)
	assert.Equal(t, api.BookingStatusPaid, paid.GetAs(paid.Traveller).Status)
}

func TestRequestDeletion_KeepsPassportsOnlyWhereTicketsAreOwed(t *testing.T) {
	t.Parallel()
	unpaid := testserver.New(t).CreateBooking()
	paid := testserver.CreateBookingBetween(unpaid.Traveller, unpaid.Agent)
	paid.ApplyStatuses(api.BookingStatusPaid)

	deleteAccount(unpaid.Traveller)

	unpaid.Agent.Get(unpaid.Path+"/passport").RequireProblem(http.StatusConflict, api.ProblemCodePassportsRemoved)
	paid.Agent.Get(paid.Path + "/passport").RequireStatus(http.StatusOK)
}

func TestRequestDeletion_HidesNameFromOtherParty(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	deleteAccount(booking.Traveller)

	assert.Empty(t, booking.GetAs(booking.Agent).TravellerName)
}

func TestRequestDeletion_ClosesChat(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	deleteAccount(booking.Traveller)

	booking.SendMessage(booking.Agent, "Hello").RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestRequestDeletion_StopsNotificationEmails(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()

	deleteAccount(fixture.Traveller)

	server.Clock.Advance(time.Hour)
	server.RunJobs()
	assert.Empty(t, server.ReadEmails(fixture.Traveller.User.Email))
}
