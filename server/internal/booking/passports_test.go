package booking_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func readPassports(booking testserver.BookingFixture, party *testserver.Client) []api.PassportInput {
	return testserver.Decode[struct{ Items []api.PassportInput }](party.Get(booking.Path + "/passport")).Items
}

func correctFirstNumber(booking testserver.BookingFixture, number string) *testserver.Response {
	passports := testserver.NewPassports(2)
	passports[0].Number = number
	return booking.Traveller.Post(booking.Path+"/passport", api.PassportsInput{Passports: passports})
}

func TestGetPassports_ReturnsSubmittedDetailsToSelectedAgency(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	assert.Equal(t, testserver.NewPassports(2), readPassports(booking, booking.Agent))
}

func TestGetPassports_DeniesAgencyWhoseOfferLost(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture, losingAgent := server.CreateOfferFixture(), server.CreateVerifiedAgency()
	losingAgent.SubmitOffer(fixture.TripRequest)
	booking := testserver.Decode[api.Booking](fixture.Traveller.SendSelection(fixture.Offer))

	losingAgent.Get("/bookings/"+booking.ID.String()+"/passport").RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
}

func TestGetPassports_RecordsWhenAgencyLastOpenedThem(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	readPassports(booking, booking.Agent)
	server.Clock.Advance(time.Hour)

	readPassports(booking, booking.Agent)

	assert.Equal(t, new(server.Clock.Now()), booking.GetAs(booking.Traveller).PassportAccess.LastOpenedAt)
}

func TestGetPassports_DoesNotRecordReadByTraveller(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	readPassports(booking, booking.Traveller)

	assert.Nil(t, booking.GetAs(booking.Traveller).PassportAccess.LastOpenedAt)
}

func TestCorrectPassports_StoresNormalizedDetails(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	correctFirstNumber(booking, "ab 123456")

	assert.Equal(t, "AB123456", readPassports(booking, booking.Agent)[0].Number)
}

func TestCorrectPassports_NotifiesAgentOnceDespiteRetry(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	correctFirstNumber(booking, "AB123456")
	correctFirstNumber(booking, "AB123456").RequireStatus(http.StatusOK)

	assert.Equal(t, []api.NotificationType{"passports_corrected", "offer_selected"}, booking.Agent.ListNotificationTypes())
}

func TestCorrectPassports_KeepsStoredDetailsAfterInvalidInput(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	correctFirstNumber(booking, "?").RequireFieldError("passports.0.number", api.FieldErrorCodeInvalidPassportNumber)

	assert.Equal(t, testserver.NewPassports(2), readPassports(booking, booking.Traveller))
}

func TestCorrectPassports_RejectsTicketedBooking(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	booking.ApplyStatuses(api.BookingStatusPaid, api.BookingStatusTicketed)

	correctFirstNumber(booking, "AB123456").RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestPassports_AppearOnlyInPassportResponse(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	traveller, agent := server.CreateTraveller(), server.CreateVerifiedAgency()
	socket := agent.OpenSocket(model.UserRoom(agent.User.ID))
	booking := testserver.CreateBookingBetween(traveller, agent)
	passport := readPassports(booking, agent)[0]
	schemaRefusal, ruleRefusal := correctFirstNumber(booking, passport.Number+"\x00"), correctFirstNumber(booking, passport.Number+"?")
	server.Clock.Advance(time.Hour)
	server.RunJobs()

	outputs := map[string]any{
		"database":       server.DumpDatabase(),
		"logs":           server.ReadLogs(),
		"events":         socket.ReadEvents(),
		"emails":         append(server.ReadEmails(agent.User.Email), server.ReadEmails(traveller.User.Email)...),
		"booking":        string(agent.Get(booking.Path).Body),
		"schema refusal": string(schemaRefusal.Body),
		"rule refusal":   string(ruleRefusal.Body),
	}

	for name, output := range outputs {
		require.NotEmpty(t, output, name)
		for _, value := range []string{passport.Number, passport.FamilyName, passport.BirthDate.String()} {
			assert.NotContains(t, fmt.Sprint(output), value, name)
		}
	}
}
