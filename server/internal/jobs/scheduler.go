// Package jobs runs background work at fixed intervals.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/go-co-op/gocron/v2"
	"github.com/google/uuid"

	"safarsouq/server/internal/metrics"
)

// Job is recurring work. Every server instance runs it, so Run must be idempotent and claim its
// rows with database.SkipLocked.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

type scheduledJob struct {
	Job
	runMutex sync.Mutex
}

// Scheduler runs jobs. Two runs of one job never overlap within a process.
type Scheduler struct {
	jobs    []*scheduledJob
	logger  *slog.Logger
	metrics *metrics.Metrics
}

// NewScheduler returns a scheduler that has not started.
func NewScheduler(schedule []Job, logger *slog.Logger, serverMetrics *metrics.Metrics) *Scheduler {
	scheduler := &Scheduler{logger: logger, metrics: serverMetrics}
	for _, job := range schedule {
		scheduler.jobs = append(scheduler.jobs, &scheduledJob{Job: job})
	}
	return scheduler
}

// Run runs each job at once and then at its interval, until ctx is done. A failed run is logged.
func (s *Scheduler) Run(ctx context.Context) (err error) {
	cron, err := gocron.NewScheduler(gocron.WithGlobalJobOptions(
		gocron.WithStartAt(gocron.WithStartImmediately()),
		gocron.WithSingletonMode(gocron.LimitModeReschedule),
		// gocron recovers a job's panic only if this listener is set.
		gocron.WithEventListeners(gocron.AfterJobRunsWithPanic(s.logPanic)),
	))
	if err != nil {
		return fmt.Errorf("create scheduler: %w", err)
	}
	defer func() { err = errors.Join(err, cron.Shutdown()) }()

	for _, job := range s.jobs {
		task := gocron.NewTask(func() {
			if err := s.runJob(ctx, job); err != nil && ctx.Err() == nil {
				s.logger.Error("job failed", "error", err)
			}
		})
		if _, err := cron.NewJob(gocron.DurationJob(job.Interval), task, gocron.WithName(job.Name)); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	cron.Start()
	<-ctx.Done()
	return nil
}

// RunOnce runs every job once, in the order of the schedule.
func (s *Scheduler) RunOnce(ctx context.Context) error {
	var runErrors []error
	for _, job := range s.jobs {
		runErrors = append(runErrors, s.runJob(ctx, job))
	}
	return errors.Join(runErrors...)
}

func (s *Scheduler) runJob(ctx context.Context, job *scheduledJob) error {
	job.runMutex.Lock()
	defer job.runMutex.Unlock()

	startedAt := time.Now()
	err := job.Run(ctx)
	s.metrics.ObserveJob(job.Name, err != nil, time.Since(startedAt))
	if err != nil {
		return fmt.Errorf("job %s: %w", job.Name, err)
	}
	return nil
}

func (s *Scheduler) logPanic(_ uuid.UUID, jobName string, recovered any) {
	s.logger.Error("job panicked", "job", jobName, "panic", recovered)
}
