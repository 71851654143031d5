package main_test

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// bookingWriter takes trips from request to ticket, and reports the id of each acknowledged write.
type bookingWriter struct {
	traveller        *testserver.Client
	agent            *testserver.Client
	acknowledgements chan<- uuid.UUID
}

func (w bookingWriter) writeUntilDisconnected() {
	for {
		if err := w.writeBooking(); err != nil {
			return
		}
	}
}

// writeBooking returns the first connection error. A response other than 2xx fails the test.
func (w bookingWriter) writeBooking() error {
	response, err := w.traveller.TrySendJSON(http.MethodPost, "/requests", newFutureTripRequestInput())
	if err != nil {
		return err
	}
	tripRequest := testserver.Decode[api.TripRequest](response)
	w.acknowledgements <- tripRequest.ID

	offerInput := testserver.NewOfferInput(tripRequest, testserver.WithOneWayFlight(tripRequest.DepartDate))
	response, err = w.agent.TrySendJSON(http.MethodPost, "/offers", offerInput)
	if err != nil {
		return err
	}
	offer := testserver.Decode[api.Offer](response)
	w.acknowledgements <- offer.ID

	response, err = w.traveller.TrySendJSON(http.MethodPost, "/offers/"+offer.ID.String()+"/select", testserver.NewSelectionInput(offer))
	if err != nil {
		return err
	}
	bookingID := testserver.Decode[api.Booking](response).ID
	w.acknowledgements <- bookingID

	bookingPath := "/bookings/" + bookingID.String()
	response, err = w.traveller.TrySendJSON(http.MethodPost, bookingPath+"/messages", api.MessageInput{Text: "Hello"})
	if err != nil {
		return err
	}
	w.acknowledgements <- testserver.Decode[api.Message](response).ID

	response, err = w.agent.TryUpload(bookingPath+"/attachments", "ticket.pdf", testserver.PDFContent)
	if err != nil {
		return err
	}
	w.acknowledgements <- testserver.Decode[api.Attachment](response).ID
	return nil
}

// newFutureTripRequestInput is one way and departs next month, because the release binary reads the real clock.
func newFutureTripRequestInput() api.TripRequestInput {
	return testserver.NewTripRequestInput(func(input *api.TripRequestInput) {
		input.DepartDate, input.ReturnDate = testserver.NewDate(time.Now().AddDate(0, 1, 0).Date()), nil
	})
}
