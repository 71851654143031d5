package invariants_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// operations are picked in proportion to their weight. run reports whether the server accepted the call.
var operations = []struct {
	name   string
	weight int
	run    func(*worker) bool
}{
	{"post", 10, (*worker).postTripRequest},
	{"join", 4, (*worker).joinPool},
	{"cancel or leave", 4, (*worker).cancelTripRequest},
	{"submit", 28, (*worker).submitOffer},
	{"revise", 12, (*worker).reviseOffer},
	{"withdraw", 5, (*worker).withdrawOffer},
	{"select", 14, (*worker).selectOffer},
	{"change booking status", 13, (*worker).changeBookingStatus},
	{"suspend", 1, (*worker).suspendAgency},
	{"reinstate", 5, (*worker).reinstateAgency},
	{"delete traveller", 1, (*worker).deleteTraveller},
	{"delete agent", 1, (*worker).deleteAgent},
	{"advance clock", 1, (*worker).advanceClock},
	{"run jobs", 1, (*worker).runJobs},
}

type offerVersion struct {
	id         api.UUID
	version    int
	totalPrice api.Amount
}

func getOfferVersion(offer api.Offer) offerVersion {
	return offerVersion{id: offer.ID, version: offer.Version, totalPrice: offer.TotalPrice}
}

type worker struct {
	*sharedState
	t                         *testing.T
	random                    *rand.Rand
	successCountByOperation   map[string]int
	confirmedOfferByBookingID map[api.UUID]offerVersion
}

func newWorker(t *testing.T, state *sharedState, random *rand.Rand) *worker {
	return &worker{
		sharedState:               state,
		t:                         t,
		random:                    random,
		successCountByOperation:   map[string]int{},
		confirmedOfferByBookingID: map[api.UUID]offerVersion{},
	}
}

func (w *worker) runOperations(count int) {
	var weightedIndexes []int
	for index, operation := range operations {
		weightedIndexes = append(weightedIndexes, slices.Repeat([]int{index}, operation.weight)...)
	}
	for range count {
		if operation := operations[pickOne(w.random, weightedIndexes...)]; operation.run(w) {
			w.successCountByOperation[operation.name]++
		}
	}
}

// checkAccepted reports whether response is a success. It fails the test on a 5xx, which includes a
// call that hung, because the server ends that with a 503.
func (w *worker) checkAccepted(response *testserver.Response) bool {
	w.t.Helper()
	assert.Less(w.t, response.Status, http.StatusInternalServerError, "body: %s", response.Body)
	return response.Status < http.StatusBadRequest
}
