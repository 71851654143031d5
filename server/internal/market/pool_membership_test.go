package market_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// differentPoolKeys has one override for each part of a pool's key, under the filter that finds it.
var differentPoolKeys = map[string]func(*api.TripRequestInput){
	"origin=MAN":             func(input *api.TripRequestInput) { input.Origin = "MAN" },
	"destination=JED":        withDestination("JED"),
	"month=2027-02":          func(input *api.TripRequestInput) { input.DepartDate = testserver.NewDate(2027, time.February, 28) },
	"cabin=business":         func(input *api.TripRequestInput) { input.Cabin = api.CabinBusiness },
	"tripType=flights_hotel": withHotel,
}

func listPools(traveller *testserver.Client) []api.Pool {
	return testserver.Decode[api.PoolPage](traveller.Get("/pools")).Items
}

func TestCreatePool_JoinsMatchingOpenPool(t *testing.T) {
	s := newScenario(t, testserver.InPool)

	actual := testserver.Decode[api.TripRequest](s.CreateTraveller().Post("/pools", testserver.NewTripRequestInput()))

	assert.Equal(t, s.tripRequest.PoolID, actual.PoolID)
}

func TestCreatePool_StartsOnePoolPerKey(t *testing.T) {
	s := newScenario(t, testserver.InPool)
	for query, override := range differentPoolKeys {
		poolID := *s.traveller.PostTripRequest(testserver.InPool, override).PoolID

		assert.Equal(t, []uuid.UUID{poolID}, listIDs(s.traveller, "/pools?"+query), query)
	}
}

func TestCreatePool_UsesCurrencyOfOriginCountry(t *testing.T) {
	s := newScenario(t, testserver.InPool, func(input *api.TripRequestInput) { input.Origin, input.Currency = "RUH", new("USD") })

	assert.Equal(t, "SAR", s.tripRequest.Pool.Currency)
	assert.Equal(t, "SAR", s.tripRequest.Currency)
}

func TestCreatePool_ReplacesPoolWhoseWindowHasPassed(t *testing.T) {
	s := newPoolScenario(t)
	s.Clock.Advance(windowDuration)

	actual := s.traveller.PostTripRequest(testserver.InPool)

	assert.NotEqual(t, s.poolID, *actual.PoolID)
	assert.Equal(t, s.Clock.Now().Add(windowDuration), actual.WindowEndsAt)
}

func TestCreatePool_StartsOnePoolForConcurrentPosts(t *testing.T) {
	server := startServer(t)
	var posts []func() *testserver.Response
	for range 12 {
		traveller := server.CreateTraveller()
		posts = append(posts, func() *testserver.Response { return traveller.Post("/pools", testserver.NewTripRequestInput()) })
	}

	testserver.RunConcurrently(posts...)

	pools := listPools(server.CreateTraveller())
	require.Len(t, pools, 1)
	assert.Equal(t, 12, pools[0].MemberCount)
}

func TestJoinPool_CountsSeatsWithoutInfants(t *testing.T) {
	s := newPoolScenario(t)

	joinPool(s.CreateTraveller(), s.poolID)

	assert.Equal(t, 2+2+3, s.getPool().SeatCount)
}

func TestJoinPool_InheritsPoolWindow(t *testing.T) {
	s := newPoolScenario(t)
	s.Clock.Advance(day)

	actual := testserver.Decode[api.TripRequest](joinPool(s.CreateTraveller(), s.poolID))

	assert.Equal(t, testserver.StartTime.Add(windowDuration), actual.WindowEndsAt)
}

func TestJoinPool_RejectsSecondMembership(t *testing.T) {
	s := newPoolScenario(t)

	joinPool(s.traveller, s.poolID).RequireProblem(http.StatusConflict, api.ProblemCodeAlreadyMember)
}

func TestJoinPool_AnswersRetryWithSameMembership(t *testing.T) {
	s := newPoolScenario(t)
	traveller := s.CreateTraveller().WithIdempotencyKey("key")

	first := testserver.Decode[api.TripRequest](joinPool(traveller, s.poolID))

	assert.Equal(t, first, testserver.Decode[api.TripRequest](joinPool(traveller, s.poolID)))
}

func TestJoinPool_RejectsDateInAnotherMonth(t *testing.T) {
	s := newPoolScenario(t)
	input := api.JoinPoolInput{DepartDate: testserver.NewDate(2027, time.April, 1), Adults: 1}

	response := s.CreateTraveller().Post("/pools/"+s.poolID.String()+"/join", input)

	response.RequireFieldError("departDate", api.FieldErrorCodeOutsidePoolMonth)
}

func TestJoinPool_RejectsClosedWindow(t *testing.T) {
	s := newPoolScenario(t)
	s.Clock.Advance(windowDuration)

	joinPool(s.CreateTraveller(), s.poolID).RequireProblem(http.StatusConflict, api.ProblemCodeWindowClosed)
}

func TestLeavePool_CancelsPoolWithItsLastMember(t *testing.T) {
	s := newPoolScenario(t)

	s.traveller.SendCancellation(s.tripRequest)
	s.otherMember.SendCancellation(s.otherRequest)

	assert.Equal(t, api.PoolStatusCancelled, s.getPool().Status)
}

func TestPoolCounts_MatchMembersAfterConcurrentJoinsAndLeaves(t *testing.T) {
	s := newPoolScenario(t)
	var calls []func() *testserver.Response
	for range 8 {
		leaving, joining := s.CreateTraveller(), s.CreateTraveller()
		membership := leaving.PostTripRequest(testserver.InPool)
		leave := func() *testserver.Response { return leaving.SendCancellation(membership) }
		calls = append(calls, leave, leave, func() *testserver.Response { return joinPool(joining, s.poolID) })
	}

	testserver.RunConcurrently(calls...)

	actual := getMarketItem(s.agent, s.poolID)
	assert.Len(t, actual.Members, 2+8)
	assert.Equal(t, 2+8, actual.Item.Pool.MemberCount)
	assert.Equal(t, 2*2+8*3, actual.Item.Pool.SeatCount)
}

func TestListPools_NamesRequestOfMemberOnly(t *testing.T) {
	s := newPoolScenario(t)

	s.otherMember.SendCancellation(s.otherRequest)

	assert.Equal(t, &s.tripRequest.ID, listPools(s.traveller)[0].OwnRequestID)
	assert.Nil(t, listPools(s.otherMember)[0].OwnRequestID)
}

func TestListPools_OmitsPassedWindowsBeforeAnyJobRuns(t *testing.T) {
	s := newPoolScenario(t)

	s.Clock.Advance(windowDuration)

	assert.Empty(t, listPools(s.traveller))
}
