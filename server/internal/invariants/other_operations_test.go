package invariants_test

import (
	"context"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func (w *worker) changeBookingStatus() bool {
	booking := w.bookings.pickItem(w.random)
	party := w.getClient(pickOne(w.random, booking.TravellerID, booking.AgencyID, booking.AgencyID))
	status := pickOne(w.random, api.BookingStatusPaid, api.BookingStatusPaid, api.BookingStatusTicketed, api.BookingStatusCancelled)
	input := api.BookingStatusInput{Status: status, Reason: new("Plans changed")}
	return w.checkAccepted(party.Patch("/bookings/"+booking.ID.String()+"/status", input))
}

func (w *worker) suspendAgency() bool {
	return w.checkAccepted(w.reviewer.SendDecision(w.agents.pickItem(w.random), api.AgencyStatusSuspended))
}

func (w *worker) reinstateAgency() bool {
	return w.checkAccepted(w.reviewer.SendDecision(w.agents.pickItem(w.random), api.AgencyStatusVerified))
}

// advanceClock takes steps that divide 48 hours, so the clock often stops exactly on a windowEndsAt.
func (w *worker) advanceClock() bool {
	w.server.Clock.Advance(pickOne(w.random, 6*time.Hour, 12*time.Hour, 48*time.Hour))
	return true
}

func (w *worker) runJobs() bool {
	ctx, cancel := context.WithTimeout(w.t.Context(), testserver.WaitTimeout)
	defer cancel()
	return assert.NoError(w.t, w.server.Jobs.RunOnce(ctx))
}
