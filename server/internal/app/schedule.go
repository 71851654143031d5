package app

import (
	"time"

	"safarsouq/server/internal/jobs"
)

// listJobs returns the schedule. A job comes after those that create its work, so that one
// Scheduler.RunOnce completes everything that is due.
func (a *App) listJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "close_expired_windows", Interval: 5 * time.Second, Run: a.Market.CloseExpiredWindows},
		{Name: "send_selection_reminders", Interval: time.Minute, Run: a.Market.SendSelectionReminders},
		{Name: "expire_trip_requests", Interval: time.Minute, Run: a.Market.ExpireTripRequests},
		{Name: "settle_pool_offers", Interval: time.Minute, Run: a.Market.SettlePoolOffers},
		{Name: "delete_expired_sessions", Interval: time.Hour, Run: a.Auth.DeleteExpiredSessions},
		{Name: "remove_expired_passports", Interval: time.Minute, Run: a.Booking.RemoveExpiredPassports},
		{Name: "reencrypt_passports", Interval: time.Hour, Run: a.Booking.ReencryptPassports},
		{Name: "complete_due_deletions", Interval: time.Hour, Run: a.Deletion.CompleteDueDeletions},
		{Name: "remove_retained_tickets", Interval: time.Hour, Run: a.Deletion.RemoveRetainedTickets},
		{Name: "sweep_orphan_files", Interval: 6 * time.Hour, Run: a.Files.SweepOrphans},
		{Name: "queue_notification_emails", Interval: time.Minute, Run: a.Notification.QueueEmails},
		{Name: "send_queued_emails", Interval: time.Second, Run: a.Mail.SendQueuedEmails},
	}
}
