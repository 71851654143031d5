//go:build unix

package storage_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

// limitFileSize makes each write beyond maxBytes of a file fail, until the test ends. The limit
// applies to the whole process, so the test must not be parallel.
func limitFileSize(t *testing.T, maxBytes uint64) {
	t.Helper()
	var original syscall.Rlimit
	require.NoError(t, syscall.Getrlimit(syscall.RLIMIT_FSIZE, &original))
	require.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &syscall.Rlimit{Cur: maxBytes, Max: original.Max}))
	t.Cleanup(func() { require.NoError(t, syscall.Setrlimit(syscall.RLIMIT_FSIZE, &original)) })
}

func TestUpload_LeavesNothingAfterPartialDiskWrite(t *testing.T) {
	const writableBytes = 1 << 20
	server := testserver.New(t)
	booking := server.CreateBooking()
	limitFileSize(t, writableBytes)

	response := booking.Agent.Upload(booking.Path+"/attachments", "ticket.pdf", newPDF(writableBytes+1))

	response.RequireProblem(http.StatusInternalServerError, api.ProblemCodeInternal)
	assert.NotContains(t, server.DumpDatabase(), "ticket.pdf")
	assert.Empty(t, server.ListStoredFiles())
}
