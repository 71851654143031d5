package market_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

const (
	day = 24 * time.Hour
	// windowDuration and selectionDuration repeat the specification, so that a changed constant fails a test.
	windowDuration    = 48 * time.Hour
	selectionDuration = 7 * day
)

// scenario is a traveller's open request and a verified agency that has made no offer.
type scenario struct {
	*testserver.Server
	traveller   *testserver.Client
	agent       *testserver.Client
	tripRequest api.TripRequest
}

// poolScenario is a scenario whose request is in a pool with one other member.
type poolScenario struct {
	scenario
	otherMember  *testserver.Client
	otherRequest api.TripRequest
	poolID       uuid.UUID
}

func startServer(t *testing.T) *testserver.Server {
	t.Helper()
	t.Parallel()
	return testserver.New(t)
}

func newScenario(t *testing.T, overrides ...func(*api.TripRequestInput)) scenario {
	t.Helper()
	server := startServer(t)
	traveller := server.CreateTraveller()
	return scenario{server, traveller, server.CreateVerifiedAgency(), traveller.PostTripRequest(overrides...)}
}

func newPoolScenario(t *testing.T) poolScenario {
	t.Helper()
	base := newScenario(t, testserver.InPool)
	otherMember := base.CreateTraveller()
	return poolScenario{base, otherMember, otherMember.PostTripRequest(testserver.InPool), *base.tripRequest.PoolID}
}

func withHotel(input *api.TripRequestInput) {
	input.TripType, input.HotelStars, input.Rooms = api.TripTypeFlightsHotel, new(4), new(1)
}

func withDestination(code string) func(*api.TripRequestInput) {
	return func(input *api.TripRequestInput) { input.Destination = code }
}

func (s scenario) sendOffer(overrides ...func(*api.SubmitOfferInput)) *testserver.Response {
	return s.agent.Post("/offers", testserver.NewOfferInput(s.tripRequest, overrides...))
}

func (s scenario) sendRevision(offer api.Offer) *testserver.Response {
	return s.agent.Put("/offers/"+offer.ID.String(), testserver.NewRevisionInput(offer))
}

func (s scenario) getRequest() api.TripRequest {
	return s.traveller.GetTripRequest(s.tripRequest)
}

func (s scenario) listOffers() []api.Offer {
	return s.traveller.ListOffers(s.tripRequest)
}

func (s poolScenario) getPool() api.Pool {
	return testserver.Decode[api.Pool](s.traveller.Get("/pools/" + s.poolID.String()))
}

func selectOffer(traveller *testserver.Client, offer api.Offer) api.Booking {
	return testserver.Decode[api.Booking](traveller.SendSelection(offer))
}

func joinPool(traveller *testserver.Client, poolID uuid.UUID) *testserver.Response {
	input := api.JoinPoolInput{DepartDate: testserver.NewDate(2027, time.March, 20), Adults: 2, Children: 1, Infants: 1}
	return traveller.Post("/pools/"+poolID.String()+"/join", input)
}

func getAgencyOffer(agent *testserver.Client, offer api.Offer) api.AgencyOffer {
	return testserver.Decode[api.AgencyOffer](agent.Get("/offers/" + offer.ID.String()))
}

func getMarketItem(agent *testserver.Client, targetID uuid.UUID) api.MarketItemDetail {
	return testserver.Decode[api.MarketItemDetail](agent.Get("/market/" + targetID.String()))
}

type identifiedItem struct {
	ID uuid.UUID `json:"id"`
}

// listIDs returns the ids on one page of any list whose items have one.
func listIDs(client *testserver.Client, path string) []uuid.UUID {
	page := testserver.Decode[struct{ Items []identifiedItem }](client.Get(path))
	return model.MapSlice(page.Items, func(item identifiedItem) uuid.UUID { return item.ID })
}

func listNotifications(client *testserver.Client, notificationType api.NotificationType) (matches []api.Notification) {
	for _, notification := range client.ListNotifications() {
		if notification.Type == notificationType {
			matches = append(matches, notification)
		}
	}
	return matches
}

func getOfferIDs(offers ...api.Offer) []uuid.UUID {
	return model.MapSlice(offers, func(offer api.Offer) uuid.UUID { return offer.ID })
}

func getStatusesByID(offers []api.Offer) map[uuid.UUID]api.OfferStatus {
	statuses := map[uuid.UUID]api.OfferStatus{}
	for _, offer := range offers {
		statuses[offer.ID] = offer.Status
	}
	return statuses
}
