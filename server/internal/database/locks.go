package database

import "gorm.io/gorm/clause"

// Row locks, for use as tx.Clauses(database.ForNoKeyUpdate). A transaction locks its rows in the
// order user, agency, pool, trip request, offer, booking. FOR UPDATE is absent on purpose: it also
// blocks foreign-key checks, so inserting a child row can deadlock with a write to its parent.
var (
	// ForNoKeyUpdate excludes other writers.
	ForNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	// ForShare excludes writers but not other holders of ForShare.
	ForShare = clause.Locking{Strength: clause.LockingStrengthShare}
	// SkipLocked claims rows for a job, and omits the rows that another transaction holds.
	SkipLocked = clause.Locking{Strength: ForNoKeyUpdate.Strength, Options: clause.LockingOptionsSkipLocked}
)
