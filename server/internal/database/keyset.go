package database

import (
	"encoding/base64"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

const defaultPageSize = 20

// Cursor is the position of one row in a Keyset order.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// Keyset is the order of a paginated list: by TimeColumn, then by IDColumn. The column names are
// written into the SQL, so they must be constants.
type Keyset[Row any] struct {
	TimeColumn string
	IDColumn   string
	Descending bool
	GetCursor  func(Row) Cursor
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor *string
}

// FindPage runs query for the page that a list's limit and cursor parameters select.
func (k Keyset[Row]) FindPage(query *gorm.DB, limit *int, encodedCursor *string) (Page[Row], error) {
	pageSize := GetPageSize(limit)
	direction, operator := "ASC", ">"
	if k.Descending {
		direction, operator = "DESC", "<"
	}
	if encodedCursor != nil {
		cursor, err := decodeCursor(*encodedCursor)
		if err != nil {
			return Page[Row]{}, apperror.NewInvalidField("cursor", api.FieldErrorCodeInvalid)
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", k.TimeColumn, k.IDColumn, operator), cursor.Time, cursor.ID)
	}

	// The extra row shows whether another page exists.
	rows := make([]Row, 0, pageSize+1)
	order := fmt.Sprintf("%s %s, %s %s", k.TimeColumn, direction, k.IDColumn, direction)
	if err := query.Order(order).Clauses(literalLimit(pageSize + 1)).Find(&rows).Error; err != nil {
		return Page[Row]{}, fmt.Errorf("find page ordered by %s: %w", order, err)
	}
	if len(rows) <= pageSize {
		return Page[Row]{Rows: rows}, nil
	}
	nextCursor := encodeCursor(k.GetCursor(rows[pageSize-1]))
	return Page[Row]{Rows: rows[:pageSize], NextCursor: &nextCursor}, nil
}

// GetPageSize returns a list's limit parameter, or its default.
func GetPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}

// literalLimit is a LIMIT without a parameter. With GORM's own, PostgreSQL cannot estimate a generic
// plan, and so plans the query again for every call.
type literalLimit int

func (literalLimit) Name() string { return "LIMIT" }

func (l literalLimit) Build(builder clause.Builder) { _, _ = builder.WriteString(strconv.Itoa(int(l))) }

func (l literalLimit) MergeClause(merged *clause.Clause) { merged.Expression = l }

func encodeCursor(cursor Cursor) string {
	text := cursor.Time.Format(time.RFC3339Nano) + " " + cursor.ID.String()
	return base64.RawURLEncoding.EncodeToString([]byte(text))
}

func decodeCursor(encoded string) (Cursor, error) {
	text, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil {
		return Cursor{}, err
	}
	timeText, idText, _ := strings.Cut(string(text), " ")
	rowTime, err := time.Parse(time.RFC3339Nano, timeText)
	if err != nil {
		return Cursor{}, err
	}
	rowID, err := uuid.Parse(idText)
	return Cursor{Time: rowTime, ID: rowID}, err
}
