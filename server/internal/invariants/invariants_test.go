// Package invariants_test drives random concurrent operations through the API, and checks the rules
// that must hold after any interleaving.
package invariants_test

import (
	"flag"
	"math/rand/v2"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"safarsouq/server/internal/config"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

var (
	operationCount = flag.Int("operations", 2000, "number of random operations")
	seed           = flag.Uint64("seed", 1, "seed of the workers' random choices")
)

const (
	workerCount = 8
	// The invariants are checked after each round, before later operations can hide a violation.
	operationsPerRound = 200
)

func TestRandomConcurrentOperations_KeepInvariants(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(settings *config.Config) { settings.Database.MaxConnections = workerCount })
	state := newSharedState(server)
	workers := make([]*worker, workerCount)
	for index := range workers {
		workers[index] = newWorker(t, state, rand.New(rand.NewPCG(*seed, uint64(index))))
	}

	for completedCount := 0; completedCount < *operationCount; completedCount += operationsPerRound {
		var group sync.WaitGroup
		for _, worker := range workers {
			group.Go(func() { worker.runOperations(operationsPerRound / workerCount) })
		}
		group.Wait()
		assertNoViolations(t, server.DB)
		require.False(t, t.Failed(), "seed %d failed in the round after operation %d", *seed, completedCount)
	}

	assertSnapshotsAreConfirmedOffers(t, server.DB, workers)
	assertEveryOperationSucceeded(t, workers)
}

func assertNoViolations(t *testing.T, db *gorm.DB) {
	t.Helper()
	for invariant, query := range violationQueries {
		var violatingIDs []string
		require.NoError(t, db.Raw(query).Find(&violatingIDs).Error, invariant)
		assert.Empty(t, violatingIDs, invariant)
	}
}

func assertSnapshotsAreConfirmedOffers(t *testing.T, db *gorm.DB, workers []*worker) {
	t.Helper()
	for _, worker := range workers {
		for bookingID, expected := range worker.confirmedOfferByBookingID {
			var booking model.Booking
			require.NoError(t, db.Take(&booking, "id = ?", bookingID).Error)
			assert.Equal(t, expected, getOfferVersion(booking.OfferSnapshot), "booking %s", bookingID)
		}
	}
}

// assertEveryOperationSucceeded fails a run in which the invariants hold only because calls were refused.
func assertEveryOperationSucceeded(t *testing.T, workers []*worker) {
	t.Helper()
	for _, operation := range operations {
		successCount := 0
		for _, worker := range workers {
			successCount += worker.successCountByOperation[operation.name]
		}
		t.Logf("%s: %d succeeded", operation.name, successCount)
		assert.Positive(t, successCount, operation.name)
	}
}
