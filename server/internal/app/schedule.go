package app

import (
	"time"

	"safarsouq/server/internal/jobs"
)

// listJobs returns the schedule. A job comes after those that create its work, so that one
// Scheduler.RunOnce completes everything that is due.
func (a *App) listJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "delete_expired_sessions", Interval: time.Hour, Run: a.Auth.DeleteExpiredSessions},
		{Name: "send_queued_emails", Interval: time.Second, Run: a.Mail.SendQueuedEmails},
	}
}
