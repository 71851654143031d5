package agency

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/market"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/notification"
)

var unfinishedBookingStatuses = []api.BookingStatus{api.BookingStatusAwaitingPayment, api.BookingStatusPaid}

// UpdateAgencyStatus applies and records a reviewer's decision.
func (s *Service) UpdateAgencyStatus(
	ctx context.Context, actor model.Actor, agencyID uuid.UUID, input api.AgencyStatusInput,
) (api.Agency, error) {
	if err := actor.RequireRole(api.RoleReviewer); err != nil {
		return api.Agency{}, err
	}
	decision := model.AgencyDecision{
		ID:         model.NewID(),
		AgencyID:   agencyID,
		ReviewerID: actor.UserID,
		Status:     input.Status,
		Reason:     model.TrimOptionalText(input.Reason),
	}
	if decision.Status == api.AgencyStatusRejected && decision.Reason == nil {
		return api.Agency{}, apperror.NewInvalidField("reason", api.FieldErrorCodeRequired)
	}

	var agent model.User
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) (events []model.Event, err error) {
		if agent, err = lockAgency(tx, agencyID); err != nil {
			return nil, err
		}
		if err := recordDecision(tx, agent.Agency, decision); err != nil {
			return nil, err
		}
		return propagateStatus(tx, *agent.Agency, agent.ID)
	})
	if err != nil {
		return api.Agency{}, err
	}
	if decision.Status == api.AgencyStatusSuspended {
		s.publisher.DisconnectUser(agent.ID)
	}
	return agent.Agency.ToResponse(), nil
}

func recordDecision(tx *gorm.DB, agency *model.Agency, decision model.AgencyDecision) error {
	if !isTransitionAllowed(agency.Status, decision.Status) {
		return newTransitionError(*agency, decision.Status)
	}
	decision.PreviousStatus = agency.Status
	if err := tx.Create(&decision).Error; err != nil {
		return fmt.Errorf("insert decision for agency %s: %w", agency.ID, err)
	}

	agency.Status = decision.Status
	agency.RejectReason = decision.Reason
	if agency.Status == api.AgencyStatusVerified {
		agency.RejectReason = nil
		agency.VerifiedAt = cmp.Or(agency.VerifiedAt, &decision.CreatedAt)
	}
	return updateAgency(tx, *agency)
}

// propagateStatus applies the agency's new status to its offers, and tells everyone it affects.
func propagateStatus(tx *gorm.DB, agency model.Agency, agentID uuid.UUID) (events []model.Event, err error) {
	if agency.Status == api.AgencyStatusSuspended {
		if events, err = market.WithdrawAgencyOffers(tx, agency.ID); err != nil {
			return nil, err
		}
	}

	var bookings []model.Booking
	err = tx.Select("id", "traveller_id", "agent_id").
		Find(&bookings, "agency_id = ? AND status IN ?", agency.ID, unfinishedBookingStatuses).Error
	if err != nil {
		return nil, fmt.Errorf("find bookings of agency %s: %w", agency.ID, err)
	}
	events = append(events, model.NewBookingStatusEvents(bookings...)...)

	notificationEvents, err := notification.Create(tx, notification.Draft{
		Type:        notificationTypeByStatus[agency.Status],
		RecipientID: agentID,
		AgencyID:    &agency.ID,
	})
	return slices.Concat(newStatusEvents(agency.ID, agentID), events, notificationEvents), err
}

func newStatusEvents(agencyID, agentID uuid.UUID) []model.Event {
	return model.NewEvents(api.RealtimeEventTypeAgencyStatus, agencyID, model.UserRoom(agentID))
}
