package market

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/database"
)

// These conditions hold literals, because a cached plan cannot match a parameter to a partial index.
const (
	isLiveOfferSQL = "offers.status IN ('active', 'revised')"
	isUndecidedSQL = "trip_requests.status IN ('open', 'closed')"
	isMemberSQL    = "trip_requests.status <> 'cancelled'"
	// isOpenAtSQL takes the current time. The subquery hides it from the planner, which would treat
	// the two conditions as independent, expect 1% of the open rows, and never cache the plan.
	isOpenAtSQL = "status = 'open' AND window_ends_at > (SELECT ?::timestamptz)"
)

// takeByID returns the row of query with id, or a 404 that names resourceName.
func takeByID[Row any](query *gorm.DB, resourceName string, id uuid.UUID) (Row, error) {
	return database.TakeRow[Row](query.Where("id = ?", id), resourceName, id)
}

// findOptional returns the first row of query, or nil if it has none.
func findOptional[Row any](query *gorm.DB) (*Row, error) {
	var rows []Row
	if err := query.Limit(1).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find %T: %w", rows, err)
	}
	if len(rows) == 0 {
		return nil, nil
	}
	return &rows[0], nil
}

// filterByColumn restricts query to the rows whose column equals value, unless value is nil.
func filterByColumn[Value any](query *gorm.DB, column string, value *Value) *gorm.DB {
	if value == nil {
		return query
	}
	return query.Where(column+" = ?", *value)
}

// selectOffers reads offers with their AgencyName.
func selectOffers(db *gorm.DB) *gorm.DB {
	return db.Select("offers.*, (SELECT legal_name FROM agencies WHERE agencies.id = offers.agency_id) AS agency_name")
}

// findGroups returns the rows of query whose column is one of ids, grouped by getID.
func findGroups[Row any](query *gorm.DB, column string, ids []uuid.UUID, getID func(Row) uuid.UUID) (map[uuid.UUID][]Row, error) {
	groups := make(map[uuid.UUID][]Row, len(ids))
	if len(ids) == 0 {
		return groups, nil
	}
	var rows []Row
	if err := query.Where(column+" IN ?", ids).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("find %T by %s: %w", rows, column, err)
	}
	for _, row := range rows {
		groups[getID(row)] = append(groups[getID(row)], row)
	}
	return groups, nil
}

// updateColumn sets one column of rows, which must not be empty.
func updateColumn[Row any](tx *gorm.DB, rows []Row, column string, value any) error {
	if err := tx.Model(&rows).Update(column, value).Error; err != nil {
		return fmt.Errorf("update %s of %T: %w", column, rows, err)
	}
	return nil
}
