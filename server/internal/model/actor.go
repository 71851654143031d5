package model

import (
	"github.com/google/uuid"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

// Actor is the authenticated caller, as read from the database at the start of the call. A write
// that must not race a suspension or a deletion checks again under a row lock.
type Actor struct {
	UserID    uuid.UUID
	Role      api.Role
	SetupStep api.SetupStep
	// AgencyID is uuid.Nil, and AgencyStatus is empty, unless the caller has registered an agency.
	AgencyID     uuid.UUID
	AgencyStatus api.AgencyStatus
}

// NewActor returns the actor for user, whose Agency must be loaded.
func NewActor(user User) Actor {
	actor := Actor{UserID: user.ID, Role: user.Role, SetupStep: user.SetupStep()}
	if user.Agency != nil {
		actor.AgencyID = user.Agency.ID
		actor.AgencyStatus = user.Agency.Status
	}
	return actor
}

// RequireRole returns a 403 unless the actor has role.
func (a Actor) RequireRole(role api.Role) error {
	if a.Role != role {
		return apperror.NewForbidden(api.ProblemCodeForbidden, "expected role %s, found %s", role, a.Role)
	}
	return nil
}

// RequireProfile returns a 403 unless the actor has role, a verified email address and a profile.
func (a Actor) RequireProfile(role api.Role) error {
	if err := a.RequireRole(role); err != nil {
		return err
	}
	switch a.SetupStep {
	case api.SetupStepVerifyEmail:
		return apperror.NewForbidden(api.ProblemCodeEmailUnverified, "email address is not verified")
	case api.SetupStepProfile:
		return apperror.NewForbidden(api.ProblemCodeProfileIncomplete, "profile is not set up")
	default:
		return nil
	}
}

// RequireVerifiedAgency returns a 403 unless the actor is the agent of a verified agency.
func (a Actor) RequireVerifiedAgency() error {
	if err := a.RequireRole(api.RoleAgent); err != nil {
		return err
	}
	if a.AgencyStatus != api.AgencyStatusVerified {
		return apperror.NewForbidden(api.ProblemCodeAgencyUnverified, "agency is not verified")
	}
	return nil
}
