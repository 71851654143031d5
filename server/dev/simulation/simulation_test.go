package simulation_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/dev/simulation"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func createTwoAgencies(t *testing.T, server *testserver.Server) *simulation.Agencies {
	t.Helper()
	var agents []model.Actor
	for range 2 {
		agent, _, err := server.Auth.Authenticate(t.Context(), server.CreateVerifiedAgency().AccessToken)
		require.NoError(t, err)
		agents = append(agents, agent)
	}
	agencies, err := simulation.NewAgencies(t.Context(), server.Market, server.Booking, agents)
	require.NoError(t, err)
	return agencies
}

func runTurns(t *testing.T, agencies *simulation.Agencies, turnCount int) {
	t.Helper()
	for range turnCount {
		require.NoError(t, agencies.RunTurn(t.Context()))
	}
}

func TestAgencies_EachAnswerNewRequestAndOneRevises(t *testing.T) {
	server := testserver.New(t)
	agencies, traveller := createTwoAgencies(t, server), server.CreateTraveller()
	tripRequest := traveller.PostTripRequest()

	runTurns(t, agencies, 6)

	assert.ElementsMatch(t, []int{1, 2}, model.MapSlice(traveller.ListOffers(tripRequest), func(offer api.Offer) int { return offer.Version }))
}

func TestAgencies_IgnoreRequestThatPredatesThem(t *testing.T) {
	server := testserver.New(t)
	traveller := server.CreateTraveller()
	tripRequest := traveller.PostTripRequest()

	runTurns(t, createTwoAgencies(t, server), 2)

	assert.Empty(t, traveller.ListOffers(tripRequest))
}

func TestAgencies_AnswerOlderPoolThatReachesTwoMembers(t *testing.T) {
	server := testserver.New(t)
	traveller := server.CreateTraveller()
	tripRequest := traveller.PostTripRequest(testserver.InPool)
	agencies := createTwoAgencies(t, server)
	server.CreateTraveller().PostTripRequest(testserver.InPool)

	runTurns(t, agencies, 2)

	assert.Len(t, traveller.ListOffers(tripRequest), 2)
}

func TestNewOffer_IsValidForSameDayHotelTripOnUnusualRoutes(t *testing.T) {
	server := testserver.New(t)
	traveller, agent := server.CreateTraveller(), server.CreateVerifiedAgency()
	for index, route := range [][2]string{{"AKL", "PPT"}, {"DXB", "SHJ"}, {"LHR", "SYD"}, {"SCL", "NRT"}, {"RUH", "JED"}} {
		tripRequest := traveller.PostTripRequest(func(input *api.TripRequestInput) {
			input.Origin, input.Destination, input.ReturnDate, input.Currency = route[0], route[1], &input.DepartDate, new("NZD")
			input.TripType, input.HotelStars, input.Rooms = api.TripTypeFlightsHotel, new(1), new(1)
		})
		detail := testserver.Decode[api.MarketItemDetail](agent.Get("/market/" + tripRequest.ID.String()))

		agent.Post("/offers", simulation.NewOffer(detail, index)).RequireStatus(http.StatusCreated)
	}
}
