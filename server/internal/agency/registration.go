package agency

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

// RegisterAgency creates the actor's agency, pending review.
func (s *Service) RegisterAgency(
	ctx context.Context, actor model.Actor, input api.AgencyInput, idempotencyKey *string,
) (api.Agency, error) {
	if err := actor.RequireProfile(api.RoleAgent); err != nil {
		return api.Agency{}, err
	}
	agency := model.Agency{ID: model.NewID(), IdempotencyKey: idempotencyKey}
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		agent, err := database.LockActiveUser(tx, actor.UserID)
		if err != nil {
			return nil, err
		}
		if agent.AgencyID != nil {
			agency, err = findRetriedRegistration(tx, *agent.AgencyID, idempotencyKey)
			return nil, err
		}
		if err := applySubmission(tx, &agency, agent.ID, input); err != nil {
			return nil, err
		}
		if err := tx.Create(&agency).Error; err != nil {
			return nil, fmt.Errorf("insert agency %s: %w", agency.ID, err)
		}
		if err := tx.Model(&agent).Update("agency_id", agency.ID).Error; err != nil {
			return nil, fmt.Errorf("link user %s to agency %s: %w", agent.ID, agency.ID, err)
		}
		return newStatusEvents(agency.ID, agent.ID), nil
	})
	return agency.ToResponse(), err
}

// ResubmitAgency replaces the details of the actor's rejected agency and makes it pending again.
func (s *Service) ResubmitAgency(
	ctx context.Context, actor model.Actor, agencyID uuid.UUID, input api.AgencyInput,
) (api.Agency, error) {
	if actor.AgencyID != agencyID {
		return api.Agency{}, apperror.NewForbidden(api.ProblemCodeForbidden, "caller is not the agent of agency %s", agencyID)
	}
	var agency model.Agency
	err := database.RunTransaction(ctx, s.db, s.publisher, func(tx *gorm.DB) ([]model.Event, error) {
		// The user's lock keeps a concurrent upload from deleting the submitted file.
		if _, err := database.LockActiveUser(tx, actor.UserID); err != nil {
			return nil, err
		}
		agent, err := lockAgency(tx, agencyID)
		if err != nil {
			return nil, err
		}
		agency = *agent.Agency
		if agency.Status != api.AgencyStatusRejected {
			return nil, newTransitionError(agency, api.AgencyStatusPending)
		}
		if err := applySubmission(tx, &agency, agent.ID, input); err != nil {
			return nil, err
		}
		return newStatusEvents(agency.ID, agent.ID), updateAgency(tx, agency)
	})
	return agency.ToResponse(), err
}

// findRetriedRegistration returns the agency if idempotencyKey created it, and a 409 otherwise.
func findRetriedRegistration(tx *gorm.DB, agencyID uuid.UUID, idempotencyKey *string) (model.Agency, error) {
	var agency model.Agency
	result := tx.Find(&agency, "id = ? AND idempotency_key = ?", agencyID, idempotencyKey)
	if result.Error != nil {
		return model.Agency{}, fmt.Errorf("find agency %s: %w", agencyID, result.Error)
	}
	if result.RowsAffected == 0 {
		return model.Agency{}, apperror.NewConflict(api.ProblemCodeAgencyExists, "caller already has agency %s", agencyID)
	}
	return agency, nil
}

// applySubmission copies input to agency, makes it pending, and validates the result.
func applySubmission(tx *gorm.DB, agency *model.Agency, agentID uuid.UUID, input api.AgencyInput) error {
	var fieldErrors apperror.FieldErrors
	agency.LegalName = fieldErrors.RequireText("legalName", input.LegalName)
	agency.LicenceNumber = fieldErrors.RequireText("licenceNumber", input.LicenceNumber)
	agency.Authority = fieldErrors.RequireText("authority", input.Authority)
	agency.LicenceFileID = &input.LicenceFileID
	agency.Status = api.AgencyStatusPending
	agency.RejectReason = nil
	agency.SubmittedAt = tx.NowFunc()

	_, err := findLicenceFile(tx.Where("uploader_id = ?", agentID), input.LicenceFileID)
	if apperror.HasCode(err, api.ProblemCodeNotFound) {
		fieldErrors.Add("licenceFileId", api.FieldErrorCodeInvalid)
	} else if err != nil {
		return err
	}
	return fieldErrors.Err()
}
