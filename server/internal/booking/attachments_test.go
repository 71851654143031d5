package booking_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestUploadAttachment_ListsFileForOtherParty(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	attachment := testserver.Decode[api.Attachment](booking.UploadPDF(booking.Agent))

	assert.Equal(t, []api.Attachment{attachment}, booking.GetAs(booking.Traveller).Attachments)
}

func TestUploadAttachment_PublishesToBookingRoom(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	socket := booking.Traveller.OpenSocket(model.BookingRoom(booking.ID))

	booking.UploadTicket()

	assert.Equal(t, model.NewEvents(api.RealtimeEventTypeBookingStatus, booking.ID, model.BookingRoom(booking.ID)), socket.ReadEvents())
}

func TestUploadAttachment_StoresOneFileForRetry(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	uploadFile := func() *testserver.Response { return booking.UploadPDF(booking.Agent.WithIdempotencyKey("upload-1")) }

	responses := testserver.RunConcurrently(uploadFile, uploadFile)

	assert.Equal(t, testserver.Decode[api.Attachment](responses[0]), testserver.Decode[api.Attachment](responses[1]))
	assert.Len(t, server.ListStoredFiles(), 1)
}

func TestUploadAttachment_Rejects31stFile(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	for range 30 {
		booking.UploadTicket()
	}

	problem := booking.UploadPDF(booking.Traveller).RequireProblem(http.StatusConflict, api.ProblemCodeAttachmentLimit)

	assert.Equal(t, new(30), problem.Limit)
}

func TestUploadAttachment_RejectsCancelledBooking(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	booking.ApplyStatuses(api.BookingStatusCancelled)

	booking.UploadPDF(booking.Agent).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestDownloadAttachment_ReturnsContentToOtherParty(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	response := booking.Traveller.Get(booking.UploadTicket())

	assert.Equal(t, testserver.PDFContent, response.Body)
}

func TestDeleteAttachment_RemovesRowAndFile(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()

	booking.Agent.Delete(booking.UploadTicket()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, booking.GetAs(booking.Traveller).Attachments)
	assert.Empty(t, server.ListStoredFiles())
}
