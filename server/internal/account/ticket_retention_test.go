package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// ticketRetentionEnd is 7 days after the last arrival of testserver.NewOfferInput.
var ticketRetentionEnd = time.Date(2027, time.March, 26, 11, 40, 0, 0, time.UTC)

// createTicketOfDeletedAgent completes the agent's deletion after the booking has a ticket and has
// gone through statuses.
func createTicketOfDeletedAgent(
	server *testserver.Server, statuses ...api.BookingStatus,
) (traveller *testserver.Client, ticketPath string) {
	booking := server.CreateBooking()
	ticketPath = booking.UploadTicket()
	booking.ApplyStatuses(statuses...)
	deleteAccount(booking.Agent)
	completeDeletion(server.CreateReviewer(), booking.Agent).RequireStatus(http.StatusNoContent)
	return booking.Traveller, ticketPath
}

func TestCompleteDeletion_KeepsAgentsTicketForComingFlight(t *testing.T) {
	t.Parallel()
	traveller, ticketPath := createTicketOfDeletedAgent(testserver.New(t), api.BookingStatusPaid, api.BookingStatusTicketed)

	assert.Equal(t, testserver.PDFContent, traveller.Get(ticketPath).Body)
}

func TestCompleteDeletion_RemovesAgentsTicketOfCancelledBooking(t *testing.T) {
	t.Parallel()
	traveller, ticketPath := createTicketOfDeletedAgent(testserver.New(t), api.BookingStatusPaid, api.BookingStatusCancelled)

	traveller.Get(ticketPath).RequireStatus(http.StatusNotFound)
}

func TestRemoveRetainedTickets_KeepsTicketUntilRetentionEnds(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	traveller, ticketPath := createTicketOfDeletedAgent(server, api.BookingStatusPaid)
	server.Clock.Advance(server.Clock.Until(ticketRetentionEnd) - time.Second)

	server.RunJobs()

	traveller.Get(ticketPath).RequireStatus(http.StatusOK)
}

func TestRemoveRetainedTickets_LeavesNoRowOrFileAfterRetention(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createTicketOfDeletedAgent(server, api.BookingStatusPaid, api.BookingStatusTicketed)
	server.Clock.Advance(server.Clock.Until(ticketRetentionEnd))

	server.RunJobs()

	assert.NotContains(t, server.DumpDatabase(), "ticket.pdf")
	assert.Empty(t, server.ListStoredFiles())
}

func TestRemoveRetainedTickets_KeepsTicketOfActiveAgent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	ticketPath := booking.UploadTicket()
	server.Clock.Advance(server.Clock.Until(ticketRetentionEnd))

	server.RunJobs()

	booking.Traveller.Get(ticketPath).RequireStatus(http.StatusOK)
}
