package storage_test

import (
	"errors"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func waitForFileCount(t *testing.T, server *testserver.Server, expected int) {
	t.Helper()
	testserver.WaitUntil(t, func() bool { return len(server.ListStoredFiles()) == expected })
}

func setFileAge(t *testing.T, server *testserver.Server, fileID uuid.UUID, age time.Duration) {
	t.Helper()
	require.NoError(t, os.Chtimes(filepath.Join(server.Config.UploadDirectory, fileID.String()), time.Time{}, time.Now().Add(-age)))
}

func writeOrphanFile(t *testing.T, server *testserver.Server) uuid.UUID {
	t.Helper()
	fileID := model.NewID()
	require.NoError(t, os.WriteFile(filepath.Join(server.Config.UploadDirectory, fileID.String()), testserver.PDFContent, 0o600))
	return fileID
}

func TestUpload_LeavesNothingAfterDroppedConnection(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	pendingContent, pipeWriter := io.Pipe()
	body := io.MultiReader(strings.NewReader(filePartStart+strings.Repeat("x", 100_000)), pendingContent)
	uploadError := make(chan error, 1)
	go func() {
		_, err := booking.Agent.TrySendBody(http.MethodPost, booking.Path+"/attachments", formContentType, body)
		uploadError <- err
	}()
	waitForFileCount(t, server, 1)

	pipeWriter.CloseWithError(errors.New("connection lost"))

	require.Error(t, <-uploadError)
	waitForFileCount(t, server, 0)
	assert.Empty(t, booking.GetAs(booking.Agent).Attachments)
}

func TestUpload_LeavesNoRowWhenFileCannotBeCreated(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	require.NoError(t, os.Remove(server.Config.UploadDirectory))

	booking.UploadPDF(booking.Agent).RequireProblem(http.StatusInternalServerError, api.ProblemCodeInternal)

	assert.NotContains(t, server.DumpDatabase(), "ticket.pdf")
}

func TestUpload_LeavesNoFileAfterFailedInsert(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	server.FailWrites("attachments")

	booking.UploadPDF(booking.Agent).RequireProblem(http.StatusInternalServerError, api.ProblemCodeInternal)

	assert.Empty(t, server.ListStoredFiles())
}

func TestSweepOrphans_RemovesOldFileWithoutRow(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	setFileAge(t, server, writeOrphanFile(t, server), 2*time.Hour)

	server.RunJobs()

	assert.Empty(t, server.ListStoredFiles())
}

func TestSweepOrphans_KeepsUploadInProgress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	writeOrphanFile(t, server)

	server.RunJobs()

	assert.Len(t, server.ListStoredFiles(), 1)
}

func TestSweepOrphans_KeepsOldFileWithRow(t *testing.T) {
	t.Parallel()
	server, agent := startWithAgent(t)
	setFileAge(t, server, agent.PrepareAgencyInput().LicenceFileID, 2*time.Hour)

	server.RunJobs()

	assert.Len(t, server.ListStoredFiles(), 1)
}
