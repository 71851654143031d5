package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestUpdatePaymentInstructions_ShowsThemToTraveller(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.SendPaymentInstructions("Bank transfer\nAccount 1234")

	assert.Equal(t, new("Bank transfer\nAccount 1234"), booking.GetAs(booking.Traveller).PaymentInstructions)
}

func TestUpdatePaymentInstructions_FlagsChangeInTimeline(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	booking.SendPaymentInstructions("Account 1234")

	booking.SendPaymentInstructions("Account 5678")

	assert.Equal(t, []api.TimelineEntryType{"selected", "payment_instructions_added", "payment_instructions_changed"}, listTimelineTypes(booking))
}

func TestUpdatePaymentInstructions_RecordsNoChangeForRetry(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	booking.SendPaymentInstructions("Account 1234")

	booking.SendPaymentInstructions("Account 1234").RequireStatus(http.StatusOK)

	assert.NotContains(t, listTimelineTypes(booking), api.TimelineEntryTypePaymentInstructionsChanged)
}

func TestUpdatePaymentInstructions_RejectsBlankText(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.SendPaymentInstructions(" \n").RequireFieldError("paymentInstructions", api.FieldErrorCodeRequired)
}

func TestUpdatePaymentInstructions_RejectsPaidBooking(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	booking.ApplyStatuses(api.BookingStatusPaid)

	booking.SendPaymentInstructions("Account 5678").RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}
