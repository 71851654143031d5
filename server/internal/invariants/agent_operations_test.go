package invariants_test

import (
	"strconv"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func (w *worker) newOfferInput(tripRequest api.TripRequest) api.SubmitOfferInput {
	input := testserver.NewOfferInput(tripRequest)
	input.Segments = input.Segments[:1]
	input.Segments[0].DepartAt = tripRequest.DepartDate.String() + "T08:00"
	input.Segments[0].ArriveAt = tripRequest.DepartDate.String() + "T19:00"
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
	return w.checkAccepted(offer.agent.Post("/offers/"+offer.ID.String()+"/withdraw", nil))
}

func (w *worker) deleteAgent() bool {
	oldestAgent := w.agents.addItem(w.createAgent())
	return w.checkAccepted(oldestAgent.Delete("/me"))
}
