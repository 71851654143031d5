package invariants_test

import (
	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// newTripInput returns a one-way trip in the month after next, so it stays valid as the clock advances.
func (w *worker) newTripInput() api.TripRequestInput {
	year, month, _ := w.server.Clock.Now().Date()
	input := testserver.NewTripRequestInput()
	input.DepartDate, input.ReturnDate = testserver.NewDate(year, month+2, 12), nil
	input.Adults = 1 + w.random.IntN(3)
	input.Cabin = pickOne(w.random, api.CabinEconomy, api.CabinPremiumEconomy, api.CabinBusiness, api.CabinFirst)
	input.Privacy = new(pickOne(w.random, api.PrivacyPrivate, api.PrivacyPrivate, api.PrivacyPool))
	return input
}

func (w *worker) postTripRequest() bool {
	return w.createTripRequest("/requests")
}

func (w *worker) joinPool() bool {
	return w.createTripRequest("/pools/" + w.poolIDs.pickItem(w.random).String() + "/join")
}

func (w *worker) createTripRequest(path string) bool {
	traveller := w.travellers.pickItem(w.random)
	response := traveller.Post(path, w.newTripInput())
	if !w.checkAccepted(response) {
		return false
	}
	tripRequest := testserver.Decode[api.TripRequest](response)
	w.requests.addItem(postedRequest{tripRequest, traveller})
	if tripRequest.PoolID != nil {
		w.poolIDs.addItem(*tripRequest.PoolID)
	}
	return true
}

func (w *worker) cancelTripRequest() bool {
	posted := w.requests.pickItem(w.random)
	return w.checkAccepted(posted.traveller.SendCancellation(posted.TripRequest))
}

func (w *worker) selectOffer() bool {
	posted := w.requests.pickItem(w.random)
	listResponse := posted.traveller.Get("/requests/" + posted.ID.String() + "/offers")
	if !w.checkAccepted(listResponse) {
		return false
	}
	offers := testserver.Decode[api.OfferPage](listResponse).Items
	if len(offers) == 0 {
		return false
	}
	offer := pickOne(w.random, offers...)
	input := api.SelectOfferInput{ExpectedVersion: offer.Version, Passports: testserver.NewPassports(posted.Adults)}
	response := posted.traveller.Post("/offers/"+offer.ID.String()+"/select", input)
	if !w.checkAccepted(response) {
		return false
	}
	booking := testserver.Decode[api.Booking](response)
	w.confirmedOfferByBookingID[booking.ID] = getOfferVersion(offer)
	w.bookings.addItem(booking)
	return true
}

func (w *worker) deleteTraveller() bool {
	oldestTraveller := w.travellers.addItem(w.createTraveller())
	return w.checkAccepted(oldestTraveller.Delete("/me"))
}
