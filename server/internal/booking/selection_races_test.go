package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

const raceRoundCount = 10

// conflictingWrite makes a later selection of the fixture's offer fail with selectionCode.
type conflictingWrite struct {
	send          func(fixture testserver.OfferFixture, reviewer *testserver.Client) *testserver.Response
	selectionCode api.ProblemCode
	// statusAfterSelection is the write's own status when the selection comes first.
	statusAfterSelection int
}

var conflictingWrites = map[string]conflictingWrite{
	"revision": {
		send: func(fixture testserver.OfferFixture, _ *testserver.Client) *testserver.Response {
			revision := testserver.NewRevisionInput(fixture.Offer, testserver.WithTotalPrice("GBP", "1500"))
			return fixture.Agent.Put("/offers/"+fixture.Offer.ID.String(), revision)
		},
		selectionCode:        api.ProblemCodeOfferChanged,
		statusAfterSelection: http.StatusConflict,
	},
	"withdrawal": {
		send: func(fixture testserver.OfferFixture, _ *testserver.Client) *testserver.Response {
			return fixture.Agent.SendWithdrawal(fixture.Offer)
		},
		selectionCode:        api.ProblemCodeOfferWithdrawn,
		statusAfterSelection: http.StatusConflict,
	},
	"cancellation": {
		send: func(fixture testserver.OfferFixture, _ *testserver.Client) *testserver.Response {
			return fixture.Traveller.SendCancellation(fixture.TripRequest)
		},
		selectionCode:        api.ProblemCodeRequestCancelled,
		statusAfterSelection: http.StatusConflict,
	},
	"suspension": {
		send: func(fixture testserver.OfferFixture, reviewer *testserver.Client) *testserver.Response {
			return reviewer.SendDecision(fixture.Agent, api.AgencyStatusSuspended)
		},
		selectionCode:        api.ProblemCodeOfferWithdrawn,
		statusAfterSelection: http.StatusOK,
	},
}

func TestSelectOffer_RejectsSelectionAfterConflictingWrite(t *testing.T) {
	t.Parallel()
	for name, write := range conflictingWrites {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.New(t)
			fixture := server.CreateOfferFixture()
			write.send(fixture, server.CreateReviewer()).RequireStatus(http.StatusOK)

			fixture.Traveller.SendSelection(fixture.Offer).RequireProblem(http.StatusConflict, write.selectionCode)
		})
	}
}

func TestSelectOffer_MatchesSerialOrderWhenRacingWrite(t *testing.T) {
	t.Parallel()
	for name, write := range conflictingWrites {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.New(t)
			reviewer := server.CreateReviewer()
			for range raceRoundCount {
				fixture := server.CreateOfferFixture()

				responses := testserver.RunConcurrently(
					func() *testserver.Response { return write.send(fixture, reviewer) },
					func() *testserver.Response { return fixture.Traveller.SendSelection(fixture.Offer) },
				)

				writeResponse, selectionResponse := responses[0], responses[1]
				if selectionResponse.Status == http.StatusCreated {
					writeResponse.RequireStatus(write.statusAfterSelection)
					assert.Equal(t, api.OfferStatusSelected, fixture.Traveller.ListOffers(fixture.TripRequest)[0].Status)
				} else {
					writeResponse.RequireStatus(http.StatusOK)
					selectionResponse.RequireProblem(http.StatusConflict, write.selectionCode)
					assert.Empty(t, listBookings(fixture.Traveller))
				}
			}
		})
	}
}

func TestSelectOffer_GivesOneBookingToConcurrentSelections(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherAgent := server.CreateVerifiedAgency()
	for range raceRoundCount {
		fixture := server.CreateOfferFixture()
		otherOffer := otherAgent.SubmitOffer(fixture.TripRequest)

		responses := testserver.RunConcurrently(
			func() *testserver.Response { return fixture.Traveller.SendSelection(fixture.Offer) },
			func() *testserver.Response { return fixture.Traveller.SendSelection(otherOffer) },
		)

		assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, testserver.ListStatuses(responses))
		assert.Len(t, listBookings(fixture.Traveller), 1)
	}
}
