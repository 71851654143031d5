package notification

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

// Draft describes a notification to create. At least one of its four resource ids must be set. The
// JSON names are the columns of jsonb_to_recordset in insertDraftsSQL.
type Draft struct {
	Type        api.NotificationType `json:"type"`
	RecipientID uuid.UUID            `json:"recipient_id"`
	RequestID   *uuid.UUID           `json:"request_id"`
	OfferID     *uuid.UUID           `json:"offer_id"`
	BookingID   *uuid.UUID           `json:"booking_id"`
	// AgencyID is the agency whose name the notification shows.
	AgencyID    *uuid.UUID `json:"agency_id"`
	Origin      string     `json:"origin,omitempty"`
	Destination string     `json:"destination,omitempty"`
	Price       *api.Money `json:"price"`
}

type draftRecord struct {
	Draft
	ID       uuid.UUID `json:"id"`
	Category category  `json:"category"`
}

// One statement applies the recipients' settings and inserts, because every offer and message pays
// for each round trip made here. The planner expects 100 drafts; LIMIT keeps it from scanning users.
const insertDraftsSQL = `
INSERT INTO notifications (id, user_id, type, category, request_id, offer_id, booking_id, agency_id,
	origin, destination, price, is_email_pending, created_at)
SELECT drafts.id, users.id, type, category, request_id, offer_id, booking_id, drafts.agency_id,
	origin, destination, price, users.notify_email, ?
FROM jsonb_to_recordset(?) AS drafts (id uuid, recipient_id uuid, type text, category text, request_id uuid,
	offer_id uuid, booking_id uuid, agency_id uuid, origin text, destination text, price jsonb)
CROSS JOIN LATERAL (SELECT * FROM users WHERE users.id = recipient_id LIMIT 1) AS users
WHERE users.deletion_requested_at IS NULL AND ` + isCategoryEnabledSQL + `
RETURNING id, user_id`

// Create stores drafts in tx and returns their notification.created events. It omits a draft whose
// recipient is deleted or has switched its category off.
func Create(tx *gorm.DB, drafts ...Draft) ([]model.Event, error) {
	if len(drafts) == 0 {
		return nil, nil
	}
	records := make([]draftRecord, len(drafts))
	for index, draft := range drafts {
		records[index] = draftRecord{Draft: draft, ID: model.NewID(), Category: categoryByType[draft.Type]}
	}
	recordsJSON, err := json.Marshal(records)
	if err != nil {
		return nil, fmt.Errorf("encode %d notification drafts: %w", len(drafts), err)
	}

	created := make([]model.Notification, 0, len(drafts))
	if err := tx.Raw(insertDraftsSQL, tx.NowFunc(), string(recordsJSON)).Find(&created).Error; err != nil {
		return nil, fmt.Errorf("insert %d notification drafts: %w", len(drafts), err)
	}
	var events []model.Event
	for _, notification := range created {
		room := model.UserRoom(notification.UserID)
		events = append(events, model.NewEvents(api.RealtimeEventTypeNotificationCreated, notification.ID, room)...)
	}
	return events, nil
}
