package testserver

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// WaitTimeout ends a wait that would otherwise hang. No passing test waits for it.
const WaitTimeout = 30 * time.Second

// WaitUntil polls condition, and fails the test if it is still false after WaitTimeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, WaitTimeout, 10*time.Millisecond)
}
