package invariants_test

import (
	"strconv"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func (w *worker) newOfferInput(tripRequest api.TripRequest) api.SubmitOfferInput {
	input := testserver.NewOfferInput(tripRequest, testserver.WithOneWayFlight(tripRequest.DepartDate))
	price := new(strconv.Itoa(300 + w.random.IntN(900)))
	if tripRequest.PoolID != nil {
		input.PerPersonPrice = price
	} else {
		input.TotalPrice = price
	}
	return input
}

func (w *worker) submitOffer() bool {
	agent, tripRequest := w.agents.pickItem(w.random), w.requests.pickItem(w.random).TripRequest
	return w.recordOffer(agent.Post("/offers", w.newOfferInput(tripRequest)), agent, tripRequest)
}

func (w *worker) reviseOffer() bool {
	offer := w.offers.pickItem(w.random)
	input := testserver.RevisionInput{SubmitOfferInput: w.newOfferInput(offer.tripRequest), ExpectedVersion: offer.Version}
	return w.recordOffer(offer.agent.Put("/offers/"+offer.ID.String(), input), offer.agent, offer.tripRequest)
}

func (w *worker) recordOffer(response *testserver.Response, agent *testserver.Client, tripRequest api.TripRequest) bool {
	if !w.checkAccepted(response) {
		return false
	}
	w.offers.addItem(submittedOffer{testserver.Decode[api.Offer](response), agent, tripRequest})
	return true
}

func (w *worker) withdrawOffer() bool {
	offer := w.offers.pickItem(w.random)
	return w.checkAccepted(offer.agent.SendWithdrawal(offer.Offer))
}

func (w *worker) deleteAgent() bool {
	oldestAgent := w.agents.addItem(w.createAgent())
	return w.checkAccepted(oldestAgent.Delete("/me"))
}
