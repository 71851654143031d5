package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

const deletionDeadline = 30 * 24 * time.Hour

// personalText is the free text in the bookings of createUsedBooking. Either party can write about
// the other, so either deletion must remove it.
const personalText = "about-both-parties"

// createUsedBooking returns a ticketed booking whose two parties have used every feature.
func createUsedBooking(server *testserver.Server) testserver.BookingFixture {
	traveller, agent := server.CreateTraveller(), server.RegisterAgency()
	server.ApplyDecisions(agent, api.AgencyStatusRejected)
	agent.Put(agent.GetAgencyPath(), agent.PrepareAgencyInput()).RequireStatus(http.StatusOK)
	server.ApplyDecisions(agent, api.AgencyStatusVerified)

	server.CreateTraveller().PostTripRequest(testserver.InPool)
	agent.SubmitOffer(traveller.PostTripRequest(testserver.InPool, func(input *api.TripRequestInput) { input.Note = &traveller.User.Name }))
	cancellation := api.BookingStatusInput{Status: api.BookingStatusCancelled, Reason: new(personalText)}
	traveller.Patch(testserver.CreateBookingBetween(traveller, agent).Path+"/status", cancellation).RequireStatus(http.StatusOK)

	booking := testserver.CreateBookingBetween(traveller, agent)
	booking.SendPaymentInstructions(personalText).RequireStatus(http.StatusOK)
	booking.ApplyStatuses(api.BookingStatusPaid, api.BookingStatusTicketed)
	for phone, party := range map[string]*testserver.Client{"+447400123456": traveller, "+971501234567": agent} {
		profile := api.ProfileInput{Name: party.User.Name, GivenName: party.User.GivenName, Country: "GB", Phone: &phone}
		party.User = testserver.Decode[api.User](party.Put("/me/profile", profile))
		party.Post("/auth/password-reset-code", api.EmailInput{Email: party.User.Email}).RequireStatus(http.StatusNoContent)
		booking.SendMessage(party, personalText).RequireStatus(http.StatusCreated)
		party.Upload(booking.Path+"/attachments", string(party.User.Role)+"-upload.pdf", testserver.PDFContent).RequireStatus(http.StatusCreated)
	}
	return booking
}

func deleteAndAdvanceToDeadline(server *testserver.Server, client *testserver.Client) {
	deleteAccount(client)
	server.Clock.Advance(deletionDeadline)
}

// assertDeletionErases checks that the database holds the user's profile and otherValues before the
// deletion, and none of them after it.
func assertDeletionErases(t *testing.T, server *testserver.Server, client *testserver.Client, otherValues ...string) {
	t.Helper()
	const linkGoogleSQL = "INSERT INTO google_identities (issuer, subject, user_id, created_at) VALUES ('google', ?, ?, now())"
	require.NoError(t, server.DB.Exec(linkGoogleSQL, personalText, client.User.ID).Error)
	dumpBefore := server.DumpDatabase()
	deleteAndAdvanceToDeadline(server, client)
	server.RunJobs()
	dumpAfter := server.DumpDatabase()

	user := client.User
	for _, value := range append(otherValues, personalText, user.Email, user.Name, user.GivenName, *user.Phone) {
		assert.Contains(t, dumpBefore, value)
		assert.NotContains(t, dumpAfter, value)
	}
}

func TestCompleteDueDeletions_LeavesNoDataOfTravellerInAnyTable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := createUsedBooking(server)

	assertDeletionErases(t, server, booking.Traveller, "passport_records", "traveller-upload.pdf", "agent-upload.pdf")
}

func TestCompleteDueDeletions_LeavesNoDataOfAgentInAnyTable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := createUsedBooking(server).Agent
	agency := agent.User.Agency

	assertDeletionErases(t, server, agent, agency.LegalName, agency.LicenceNumber, testserver.DecisionReason, "licence.pdf")
}

func TestCompleteDueDeletions_LeavesNoFileOnDisk(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := createUsedBooking(server)
	deleteAccount(booking.Traveller)
	deleteAndAdvanceToDeadline(server, booking.Agent)
	require.Len(t, server.ListStoredFiles(), 4)

	server.RunJobs()

	assert.Empty(t, server.ListStoredFiles())
}

func TestCompleteDueDeletions_KeepsAnonymisedBookingForAgent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := createUsedBooking(server)
	deleteAndAdvanceToDeadline(server, booking.Traveller)

	server.RunJobs()

	actual := booking.GetAs(booking.Agent)
	assert.Empty(t, actual.TravellerName)
	assert.Equal(t, booking.Offer.Segments, actual.OfferSnapshot.Segments)
}

func TestCompleteDueDeletions_KeepsAnonymisedBookingForTraveller(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := createUsedBooking(server)
	deleteAndAdvanceToDeadline(server, booking.Agent)

	server.RunJobs()

	actual := booking.GetAs(booking.Traveller)
	assert.Empty(t, actual.AgencyName)
	assert.Equal(t, booking.Offer.Segments, actual.OfferSnapshot.Segments)
}

func TestCompleteDueDeletions_LeavesOtherBookingsUnchanged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	other := createUsedBooking(server)
	deletedTraveller := testserver.CreateBookingBetween(server.CreateTraveller(), other.Agent).Traveller
	expected := other.GetAs(other.Agent)
	deleteAccount(deletedTraveller)
	server.Clock.Advance(deletionDeadline - time.Hour)

	server.RunJobs()

	require.Empty(t, listDeletionRequests(server))
	assert.Equal(t, expected, other.GetAs(other.Agent))
}

func TestCompleteDueDeletions_ChangesNothingWhenRepeated(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	deleteAndAdvanceToDeadline(server, createUsedBooking(server).Traveller)
	server.RunJobs()
	expected := server.DumpDatabase()
	server.Clock.Advance(time.Minute)

	require.NoError(t, server.Deletion.CompleteDueDeletions(t.Context()))

	assert.Equal(t, expected, server.DumpDatabase())
}

func TestCompleteDueDeletions_CompletesAfterInterruption(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.RegisterAgency()
	deleteAndAdvanceToDeadline(server, agent)
	restoreWrites := server.FailWrites("stored_files")
	require.Error(t, server.Deletion.CompleteDueDeletions(t.Context()))
	restoreWrites()

	server.RunJobs()

	assert.NotContains(t, server.DumpDatabase(), agent.User.Email)
	assert.Empty(t, server.ListStoredFiles())
}
