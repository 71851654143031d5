package main_test

import (
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/internal/testserver"
)

const (
	killCount   = 50
	writerCount = 4
	// writesPerBooking is the number of calls in writeBooking.
	writesPerBooking = 5
)

// partialWriteQueries select the rows whose transaction was applied only in part.
var partialWriteQueries = map[string]string{
	"offer without notification": `SELECT id FROM offers
		EXCEPT SELECT offer_id FROM notifications WHERE type = 'offer_created'`,
	"selected request without booking": `SELECT id FROM trip_requests WHERE status = 'selected'
		EXCEPT SELECT request_id FROM bookings`,
	"selected offer without booking": `SELECT id FROM offers WHERE status = 'selected'
		EXCEPT SELECT offer_id FROM bookings`,
	"booking without selected request": `SELECT request_id FROM bookings
		EXCEPT SELECT id FROM trip_requests WHERE status = 'selected'`,
	"booking without both passports": `SELECT id FROM bookings
		EXCEPT SELECT booking_id FROM passport_records GROUP BY booking_id HAVING count(*) = 2`,
	"booking without timeline": `SELECT id FROM bookings
		EXCEPT SELECT booking_id FROM timeline_entries`,
	"message without notification": `SELECT booking_id FROM messages
		EXCEPT SELECT booking_id FROM notifications WHERE type = 'message'`,
	"ticket without attachment": `SELECT id FROM stored_files WHERE file_name = 'ticket.pdf'
		EXCEPT SELECT file_id FROM attachments`,
}

func TestServe_KeepsAcknowledgedWritesCompleteAcrossSIGKILL(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	var acknowledgedIDs []uuid.UUID
	for killIndex := range killCount {
		// The count varies, so that the kill interrupts each kind of write.
		acknowledgedIDs = append(acknowledgedIDs, killDuringWrites(t, server, 1+killIndex%(writerCount*writesPerBooking))...)
	}

	t.Logf("%d acknowledged writes across %d kills", len(acknowledgedIDs), killCount)
	assert.Subset(t, queryIDs(t, server, `SELECT id FROM trip_requests UNION SELECT id FROM offers
		UNION SELECT id FROM bookings UNION SELECT id FROM messages UNION SELECT id FROM attachments`), acknowledgedIDs)
	assertNoPartialWrite(t, server)
}

// killDuringWrites starts a process and kills it after acknowledgementCount writes, while other
// writes are in progress. It returns the id of every acknowledged write.
func killDuringWrites(t *testing.T, server *testserver.Server, acknowledgementCount int) []uuid.UUID {
	t.Helper()
	instance := startProcess(t, server)
	acknowledgements := make(chan uuid.UUID)
	var writers sync.WaitGroup
	for range writerCount {
		writer := bookingWriter{
			traveller:        server.CreateTraveller().WithServerURL(instance.url),
			agent:            server.CreateVerifiedAgency().WithServerURL(instance.url),
			acknowledgements: acknowledgements,
		}
		writers.Go(writer.writeUntilDisconnected)
	}
	go func() {
		writers.Wait()
		close(acknowledgements)
	}()

	var acknowledgedIDs []uuid.UUID
	for id := range acknowledgements {
		acknowledgedIDs = append(acknowledgedIDs, id)
		if len(acknowledgedIDs) == acknowledgementCount {
			instance.sendSIGKILL()
		}
	}
	require.GreaterOrEqual(t, len(acknowledgedIDs), acknowledgementCount, "writers stopped before the kill")
	return acknowledgedIDs
}

func assertNoPartialWrite(t *testing.T, server *testserver.Server) {
	t.Helper()
	for name, query := range partialWriteQueries {
		assert.Empty(t, queryIDs(t, server, query), name)
	}
	fileIDs := queryIDs(t, server, "SELECT file_id FROM attachments")
	require.NotEmpty(t, fileIDs)
	for _, fileID := range fileIDs {
		content, err := os.ReadFile(filepath.Join(server.Config.UploadDirectory, fileID.String()))
		require.NoError(t, err)
		assert.Equal(t, testserver.PDFContent, content)
	}
}

func queryIDs(t *testing.T, server *testserver.Server, query string) []uuid.UUID {
	t.Helper()
	var ids []uuid.UUID
	require.NoError(t, server.DB.Raw(query).Scan(&ids).Error)
	return ids
}
