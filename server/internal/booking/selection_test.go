package booking_test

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

const day = 24 * time.Hour

func listBookings(party *testserver.Client) []api.BookingSummary {
	return testserver.Decode[api.BookingSummaryPage](party.Get("/bookings")).Items
}

func TestSelectOffer_CreatesBookingAwaitingPayment(t *testing.T) {
	t.Parallel()
	fixture := testserver.New(t).CreateOfferFixture()

	booking := testserver.Decode[api.Booking](fixture.Traveller.SendSelection(fixture.Offer))

	assert.Equal(t, api.BookingStatusAwaitingPayment, booking.Status)
}

func TestSelectOffer_CopiesOfferPriceToBooking(t *testing.T) {
	t.Parallel()
	fixture := testserver.New(t).CreateOfferFixture()

	booking := testserver.Decode[api.Booking](fixture.Traveller.SendSelection(fixture.Offer))

	assert.Equal(t, api.Money{Amount: "1200.00", Currency: "GBP"}, booking.TotalPrice)
}

func TestSelectOffer_MarksRequestSelected(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	tripRequest := booking.Traveller.GetTripRequest(booking.TripRequest)

	assert.Equal(t, api.TripRequestStatusSelected, tripRequest.Status)
	assert.Equal(t, &booking.ID, tripRequest.BookingID)
}

func TestSelectOffer_MarksOtherOffersLost(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()
	server.CreateVerifiedAgency().SubmitOffer(fixture.TripRequest)

	fixture.Traveller.SendSelection(fixture.Offer)

	actual := model.MapSlice(fixture.Traveller.ListOffers(fixture.TripRequest), func(offer api.Offer) api.OfferStatus { return offer.Status })
	assert.Equal(t, []api.OfferStatus{api.OfferStatusSelected, api.OfferStatusLost}, actual)
}

func TestSelectOffer_NotifiesAgent(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	notifications := booking.Agent.ListNotifications()

	require.Len(t, notifications, 1)
	assert.Equal(t, api.NotificationTypeOfferSelected, notifications[0].Type)
	assert.Equal(t, &booking.ID, notifications[0].BookingID)
}

func TestSelectOffer_TakesTripDatesFromFlights(t *testing.T) {
	t.Parallel()
	fixture := testserver.New(t).CreateOfferFixture()
	offer := fixture.Agent.ReviseOffer(fixture.Offer, func(input *api.SubmitOfferInput) {
		input.Segments[1].DepartAt, input.Segments[1].ArriveAt = "2027-03-20T07:45", "2027-03-20T11:40"
	})

	booking := testserver.Decode[api.Booking](fixture.Traveller.SendSelection(offer))

	assert.Equal(t, new(testserver.NewDate(2027, time.March, 20)), booking.Trip.ReturnDate)
}

func TestSelectOffer_FreezesSnapshotOfPoolOffer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member, agent := server.CreateTraveller(), server.CreateVerifiedAgency()
	server.CreateTraveller().PostTripRequest(testserver.InPool)
	offer := agent.SubmitOffer(member.PostTripRequest(testserver.InPool))
	booking := testserver.Decode[api.Booking](member.SendSelection(offer))

	agent.ReviseOffer(offer, func(input *api.SubmitOfferInput) { input.PerPersonPrice = new("650") })

	actual := testserver.Decode[api.Booking](member.Get("/bookings/" + booking.ID.String())).OfferSnapshot
	assert.Equal(t, booking.OfferSnapshot, actual)
}

func TestSelectOffer_BooksPoolMembersOwnTotal(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	member := server.CreateTraveller()
	server.CreateTraveller().PostTripRequest(testserver.InPool)
	offer := server.CreateVerifiedAgency().SubmitOffer(member.PostTripRequest(testserver.InPool))

	booking := testserver.Decode[api.Booking](member.SendSelection(offer))

	assert.Equal(t, "1000.00", booking.TotalPrice.Amount)
}

// sendSelectionAfterWindow selects an offer that is still valid, delay after its window has ended.
func sendSelectionAfterWindow(server *testserver.Server, delay time.Duration) *testserver.Response {
	traveller := server.CreateTraveller()
	tripRequest := traveller.PostTripRequest()
	offer := server.CreateVerifiedAgency().SubmitOffer(tripRequest, func(input *api.SubmitOfferInput) {
		input.ValidUntil = tripRequest.WindowEndsAt.Add(delay + day)
	})
	server.Clock.Advance(server.Clock.Until(tripRequest.WindowEndsAt) + delay)
	return traveller.SendSelection(offer)
}

func TestSelectOffer_AcceptsSelectionWithin7DaysAfterWindow(t *testing.T) {
	t.Parallel()

	sendSelectionAfterWindow(testserver.New(t), 7*day-time.Second).RequireStatus(http.StatusCreated)
}

func TestSelectOffer_RejectsSelection7DaysAfterWindow(t *testing.T) {
	t.Parallel()

	sendSelectionAfterWindow(testserver.New(t), 7*day).RequireProblem(http.StatusConflict, api.ProblemCodeSelectionClosed)
}

func TestSelectOffer_RejectsExpiredOffer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()
	server.Clock.Advance(server.Clock.Until(fixture.Offer.ValidUntil) + time.Second)

	fixture.Traveller.SendSelection(fixture.Offer).RequireProblem(http.StatusConflict, api.ProblemCodeOfferExpired)
}

func TestSelectOffer_ChangesNothingWhenPassportIsInvalid(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()
	expected := server.DumpDatabase()

	response := fixture.Traveller.SendSelection(fixture.Offer, func(input *api.PassportInput) { input.GivenName = "زهراء" })

	response.RequireFieldError("passports.0.givenName", api.FieldErrorCodeLatinLettersRequired)
	assert.Equal(t, expected, server.DumpDatabase())
}

func TestSelectOffer_ReturnsSameBookingToRetry(t *testing.T) {
	t.Parallel()
	fixture := testserver.New(t).CreateOfferFixture()
	selectOffer := func() *testserver.Response {
		return fixture.Traveller.WithIdempotencyKey("select-1").SendSelection(fixture.Offer)
	}

	responses := testserver.RunConcurrently(selectOffer, selectOffer)

	assert.Equal(t, testserver.Decode[api.Booking](responses[0]), testserver.Decode[api.Booking](responses[1]))
	assert.Len(t, listBookings(fixture.Traveller), 1)
}

func TestListBookings_ListsOwnBookingsNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	first := server.CreateBooking()
	server.CreateBooking()
	second := testserver.CreateBookingBetween(first.Traveller, first.Agent)

	for _, party := range []*testserver.Client{first.Traveller, first.Agent} {
		actual := model.MapSlice(listBookings(party), func(summary api.BookingSummary) api.UUID { return summary.ID })

		assert.Equal(t, []api.UUID{second.ID, first.ID}, actual)
	}
}
