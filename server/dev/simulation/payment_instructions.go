package simulation

import (
	"context"
	"fmt"

	"safarsouq/server/api"
	"safarsouq/server/internal/booking"
	"safarsouq/server/internal/model"
)

// The IBAN's check digits are invalid, so no bank accepts it.
const paymentInstructionsFormat = "Bank transfer to %s\nIBAN GB00 TEST 0000 0000 0000 00\nReference %s"

// SendPaymentInstructions writes instructions for each of the agent's recent bookings that has none.
func SendPaymentInstructions(ctx context.Context, bookingService *booking.Service, agent model.Actor) error {
	page, err := bookingService.ListBookings(ctx, agent, api.ListBookingsParams{})
	if err != nil {
		return err
	}
	for _, summary := range page.Items {
		if summary.NextStep != api.BookingNextStepSendPaymentInstructions {
			continue
		}
		input := api.PaymentInstructionsInput{PaymentInstructions: fmt.Sprintf(paymentInstructionsFormat, summary.AgencyName, summary.Reference)}
		if _, err := bookingService.UpdatePaymentInstructions(ctx, agent, summary.ID, input); err != nil {
			return err
		}
	}
	return nil
}
