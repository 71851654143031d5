package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/notification"
)

// The booking's lock serializes this statement, so sequence order is commit order.
const insertMessageSQL = `
INSERT INTO messages (id, booking_id, sender_id, text, idempotency_key, created_at, sequence)
VALUES (@ID, @BookingID, @SenderID, @Text, @IdempotencyKey, @CreatedAt,
	(SELECT coalesce(max(sequence), 0) + 1 FROM messages WHERE booking_id = @BookingID))
RETURNING *`

// SendMessage appends a message to a booking's chat.
func (s *Service) SendMessage(
	ctx context.Context, actor model.Actor, bookingID uuid.UUID, input api.MessageInput, idempotencyKey *string,
) (api.Message, error) {
	var fieldErrors apperror.FieldErrors
	text := fieldErrors.RequireText("text", input.Text)
	if err := fieldErrors.Err(); err != nil {
		return api.Message{}, err
	}
	var message model.Message
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		booking, err := lockBooking(tx, actor, bookingID)
		if err != nil {
			return nil, err
		}
		retry := tx.Find(&message, "booking_id = ? AND sender_id = ? AND idempotency_key = ?", bookingID, actor.UserID, idempotencyKey)
		if retry.Error != nil || retry.RowsAffected > 0 {
			return nil, retry.Error
		}
		if err := booking.RequireAction(actor.Role, api.BookingActionSendMessage); err != nil {
			return nil, err
		}

		unsaved := model.Message{
			ID:             model.NewID(),
			BookingID:      bookingID,
			SenderID:       actor.UserID,
			Text:           text,
			IdempotencyKey: idempotencyKey,
			CreatedAt:      tx.NowFunc(),
		}
		if err := tx.Raw(insertMessageSQL, unsaved).Find(&message).Error; err != nil {
			return nil, fmt.Errorf("insert message for booking %s: %w", bookingID, err)
		}
		events, err := notifyOtherParty(tx, booking, actor, api.NotificationTypeMessage)
		return append(booking.NewEvents(api.RealtimeEventTypeChatMessage), events...), err
	})
	return message.ToResponse(actor.UserID), err
}

// MarkMessagesRead advances the actor's read position. It never moves back, or past the last message.
func (s *Service) MarkMessagesRead(ctx context.Context, actor model.Actor, bookingID uuid.UUID, input api.MessagesReadInput) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := lockBooking(tx, actor, bookingID); err != nil {
			return err
		}
		column := getPartyColumns(actor.Role).readSequence
		sequence := gorm.Expr(
			"greatest("+column+", (SELECT max(sequence) FROM messages WHERE booking_id = ? AND sequence <= ?))",
			bookingID, input.Sequence,
		)
		if err := updateBookings(tx, map[string]any{column: sequence}, bookingID); err != nil {
			return err
		}
		booking, err := takeBooking(selectBookingsWithUnreadCount(tx, actor.UserID), actor, bookingID)
		if err != nil || booking.UnreadMessageCount > 0 {
			return err
		}
		return notification.MarkMessagesRead(tx, actor.UserID, bookingID)
	})
}
