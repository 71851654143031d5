package jobs_test

import (
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"safarsouq/server/internal/jobs"
	"safarsouq/server/internal/metrics"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

func newScheduler(schedule ...jobs.Job) *jobs.Scheduler {
	return jobs.NewScheduler(schedule, slog.New(slog.DiscardHandler), metrics.New(&sql.DB{}, func() int { return 0 }))
}

// countRuns runs a job whose first run is firstRun, until its second run starts.
func countRuns(t *testing.T, firstRun func() error) int32 {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	var runCount atomic.Int32
	job := jobs.Job{Name: "job", Interval: time.Millisecond, Run: func(context.Context) error {
		if runCount.Add(1) == 1 {
			return firstRun()
		}
		cancel()
		return nil
	}}
	require.NoError(t, newScheduler(job).Run(ctx))
	return runCount.Load()
}

func TestRun_RepeatsJobAfterError(t *testing.T) {
	t.Parallel()
	runCount := countRuns(t, func() error { return assert.AnError })

	assert.Greater(t, runCount, int32(1))
}

func TestRun_RepeatsJobAfterPanic(t *testing.T) {
	t.Parallel()
	runCount := countRuns(t, func() error { panic("job panicked") })

	assert.Greater(t, runCount, int32(1))
}

func TestRunOnce_ContinuesAfterFailedJob(t *testing.T) {
	t.Parallel()
	failJob := func(context.Context) error { return errors.New("failed") }
	scheduler := newScheduler(jobs.Job{Name: "first", Run: failJob}, jobs.Job{Name: "second", Run: failJob})

	err := scheduler.RunOnce(t.Context())

	assert.EqualError(t, err, "job first: failed\njob second: failed")
}
