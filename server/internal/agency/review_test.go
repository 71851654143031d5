package agency_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func withLegalName(name string) func(*api.AgencyInput) {
	return func(input *api.AgencyInput) { input.LegalName = name }
}

func withLicenceNumber(number string) func(*api.AgencyInput) {
	return func(input *api.AgencyInput) { input.LicenceNumber = number }
}

func listLegalNames(server *testserver.Server, query string) []string {
	page := testserver.Decode[api.AgencyPage](server.CreateReviewer().Get("/agencies?" + query))
	return model.MapSlice(page.Items, func(agency api.Agency) string { return agency.LegalName })
}

func getReview(server *testserver.Server, agent *testserver.Client) api.AgencyReview {
	return testserver.Decode[api.AgencyReview](server.CreateReviewer().Get(agent.GetAgencyPath()))
}

func TestListAgencies_ListsPendingOldestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.RegisterAgency(withLegalName("First"))
	server.CreateVerifiedAgency()
	server.RegisterAgency(withLegalName("Second"))

	assert.Equal(t, []string{"First", "Second"}, listLegalNames(server, "status=pending"))
}

func TestListAgencies_SearchesNameAndLicenceNumberAsLiteralText(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.RegisterAgency(withLegalName("Al Noor Travel"), withLicenceNumber("DXB-784512"))
	server.RegisterAgency(withLegalName("100% Sun'n'Sea"))
	server.RegisterAgency(withLegalName("وكالة النجم"))
	server.RegisterAgency(withLegalName(`Air_Sea\Land`))
	expectedBySearch := map[string]string{
		"NOOR":    "Al Noor Travel",
		"dxb-784": "Al Noor Travel",
		"%":       "100% Sun'n'Sea",
		"_":       `Air_Sea\Land`,
		`\`:       `Air_Sea\Land`,
		"'":       "100% Sun'n'Sea",
		"النجم":   "وكالة النجم",
	}
	for search, expected := range expectedBySearch {
		assert.Equal(t, []string{expected}, listLegalNames(server, "search="+url.QueryEscape(search)), search)
	}
}

func TestListAgencies_SearchesEmailOfAgent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.RegisterAgency(withLegalName("Other"))
	agent := server.RegisterAgency(withLegalName("Expected"))

	assert.Equal(t, []string{"Expected"}, listLegalNames(server, "search="+url.QueryEscape(agent.User.Email)))
}

func TestGetAgencyReview_ListsAgenciesWithSameLicenceNumber(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	duplicate := server.RegisterAgency(withLicenceNumber("dtcm ١٢٣٤"))
	server.RegisterAgency(withLicenceNumber("DTCM-12345"))

	review := getReview(server, server.RegisterAgency(withLicenceNumber("DTCM-1234")))

	assert.Equal(t, []api.Agency{*duplicate.User.Agency}, review.Duplicates)
}

func TestGetAgencyReview_ListsDecisionsNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent, reviewer := server.RegisterAgency(), server.CreateReviewer()
	server.ApplyDecisions(agent, api.AgencyStatusVerified)
	reviewer.SendDecision(agent, api.AgencyStatusSuspended)

	decisions := getReview(server, agent).Decisions

	require.Len(t, decisions, 2)
	assert.Equal(t, api.AgencyStatusVerified, decisions[0].PreviousStatus)
	assert.Equal(t, api.AgencyStatusSuspended, decisions[0].Status)
	assert.Equal(t, reviewer.User.Name, decisions[0].ReviewerName)
}

func TestGetAgencyReview_CountsOffersThatSuspensionWithdraws(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()
	testserver.CreateBookingBetween(fixture.Traveller, fixture.Agent)

	assert.Equal(t, 1, getReview(server, fixture.Agent).LiveOfferCount)
}

func TestGetAgencyReview_AllowsApprovingAndRejectingPendingAgency(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	review := getReview(server, server.RegisterAgency())

	assert.Equal(t, []api.AgencyAction{api.AgencyActionApprove, api.AgencyActionReject}, review.AllowedActions)
}

func TestGetAgencyProfile_CountsOnlyTicketedBookings(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	testserver.CreateBookingBetween(booking.Traveller, booking.Agent).ApplyStatuses(api.BookingStatusPaid, api.BookingStatusTicketed)

	profile := testserver.Decode[api.AgencyProfile](booking.Traveller.Get(booking.Agent.GetAgencyPath() + "/profile"))

	assert.Equal(t, 1, profile.TicketedBookingCount)
}

func TestGetAgencyProfile_HidesAgencyThatWasNeverVerified(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.CreateTraveller().Get(server.RegisterAgency().GetAgencyPath() + "/profile")

	response.RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}
