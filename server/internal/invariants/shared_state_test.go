package invariants_test

import (
	"math/rand/v2"
	"sync"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// recentItems keeps the last capacity items. A small capacity makes workers collide on the same rows.
type recentItems[Item any] struct {
	capacity int
	mutex    sync.Mutex
	items    []Item
}

// addItem returns the item that it evicts, or the zero value.
func (r *recentItems[Item]) addItem(item Item) (evicted Item) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.items = append(r.items, item)
	if len(r.items) > r.capacity {
		evicted, r.items = r.items[0], r.items[1:]
	}
	return evicted
}

func (r *recentItems[Item]) pickItem(random *rand.Rand) Item {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return pickOne(random, r.items...)
}

func pickOne[Item any](random *rand.Rand, items ...Item) Item {
	return items[random.IntN(len(items))]
}

type postedRequest struct {
	api.TripRequest
	traveller *testserver.Client
}

type submittedOffer struct {
	api.Offer
	agent       *testserver.Client
	tripRequest api.TripRequest
}

// sharedState holds the users and rows on which the workers operate. Its items can be stale.
type sharedState struct {
	server     *testserver.Server
	reviewer   *testserver.Client
	travellers recentItems[*testserver.Client]
	agents     recentItems[*testserver.Client]
	requests   recentItems[postedRequest]
	poolIDs    recentItems[api.UUID]
	offers     recentItems[submittedOffer]
	bookings   recentItems[api.Booking]
	// clientByID maps a user's id, and an agency's id, to a *testserver.Client.
	clientByID sync.Map
}

// newSharedState returns a state in which no list is empty.
func newSharedState(server *testserver.Server) *sharedState {
	state := &sharedState{
		server:     server,
		reviewer:   server.CreateReviewer(),
		travellers: recentItems[*testserver.Client]{capacity: 16},
		agents:     recentItems[*testserver.Client]{capacity: 5},
		requests:   recentItems[postedRequest]{capacity: 8},
		poolIDs:    recentItems[api.UUID]{capacity: 3},
		offers:     recentItems[submittedOffer]{capacity: 8},
		bookings:   recentItems[api.Booking]{capacity: 4},
	}
	for range state.travellers.capacity {
		state.travellers.addItem(state.createTraveller())
	}
	for range state.agents.capacity {
		state.agents.addItem(state.createAgent())
	}
	booking := testserver.CreateBookingBetween(state.travellers.items[0], state.agents.items[0])
	state.requests.addItem(postedRequest{booking.TripRequest, booking.Traveller})
	state.poolIDs.addItem(*booking.Traveller.PostTripRequest(testserver.InPool).PoolID)
	state.offers.addItem(submittedOffer{booking.Offer, booking.Agent, booking.TripRequest})
	state.bookings.addItem(booking.GetAs(booking.Traveller))
	return state
}

func (s *sharedState) createTraveller() *testserver.Client {
	traveller := s.server.CreateTraveller()
	s.clientByID.Store(traveller.User.ID, traveller)
	return traveller
}

func (s *sharedState) createAgent() *testserver.Client {
	agent := s.server.CreateVerifiedAgency()
	s.clientByID.Store(*agent.User.AgencyID, agent)
	return agent
}

func (s *sharedState) getClient(userOrAgencyID api.UUID) *testserver.Client {
	client, _ := s.clientByID.Load(userOrAgencyID)
	return client.(*testserver.Client)
}
