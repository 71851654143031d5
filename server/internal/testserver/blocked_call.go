package testserver

import (
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
)

const blockedConnectionsSQL = "FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"

// BlockedCall is a write that waits inside its transaction for a row lock which the test holds.
type BlockedCall struct {
	lockHolder *gorm.DB
	response   chan *Response
}

// StartBlockedCall sends a write as user, and returns once the write is waiting for the lock.
func (s *Server) StartBlockedCall(user *Client) BlockedCall {
	s.t.Helper()
	call := BlockedCall{lockHolder: s.DB.Begin(), response: make(chan *Response, 1)}
	s.t.Cleanup(call.ReleaseLock)
	_, err := database.LockActiveUser(call.lockHolder, user.User.ID)
	require.NoError(s.t, err)

	go func() {
		defer close(call.response)
		call.response <- user.Patch("/me/settings", api.SettingsInput{})
	}()
	WaitUntil(s.t, func() bool { return s.DB.Exec("SELECT "+blockedConnectionsSQL).RowsAffected > 0 })
	return call
}

// DropBlockedConnections terminates the connections to this test's database that wait for a lock.
func (s *Server) DropBlockedConnections() {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec("SELECT pg_terminate_backend(pid) "+blockedConnectionsSQL).Error)
}

// ReleaseLock lets the write continue.
func (c BlockedCall) ReleaseLock() {
	c.lockHolder.Rollback()
}

// WaitForResponse returns the write's response.
func (c BlockedCall) WaitForResponse() *Response {
	return <-c.response
}
