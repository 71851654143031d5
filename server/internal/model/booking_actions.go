package model

import (
	"slices"

	"github.com/google/uuid"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

// bookingRule lists, for each party, the statuses in which it may take action.
type bookingRule struct {
	action    api.BookingAction
	traveller []api.BookingStatus
	agent     []api.BookingStatus
}

var (
	whenAwaitingPayment = []api.BookingStatus{api.BookingStatusAwaitingPayment}
	whenPaid            = []api.BookingStatus{api.BookingStatusPaid}
	whenTicketed        = []api.BookingStatus{api.BookingStatusTicketed}
	whenCancelled       = []api.BookingStatus{api.BookingStatusCancelled}
	untilTicketed       = slices.Concat(whenAwaitingPayment, whenPaid)
	untilCancelled      = slices.Concat(untilTicketed, whenTicketed)
	inAnyStatus         = slices.Concat(untilCancelled, whenCancelled)
)

var bookingRules = []bookingRule{
	{action: api.BookingActionEditPaymentInstructions, agent: whenAwaitingPayment},
	{action: api.BookingActionMarkPaid, agent: whenAwaitingPayment},
	{action: api.BookingActionMarkTicketed, agent: whenPaid},
	{action: api.BookingActionCancel, traveller: untilTicketed, agent: untilCancelled},
	{action: api.BookingActionReadPassports, traveller: inAnyStatus, agent: inAnyStatus},
	{action: api.BookingActionCorrectPassports, traveller: untilTicketed},
	{action: api.BookingActionSendMessage, traveller: inAnyStatus, agent: inAnyStatus},
	{action: api.BookingActionUploadAttachment, traveller: untilCancelled, agent: untilCancelled},
	{action: api.BookingActionPostAgain, traveller: whenCancelled},
}

var (
	actionsNeedingPassports   = []api.BookingAction{api.BookingActionReadPassports, api.BookingActionCorrectPassports}
	actionsNeedingBothParties = []api.BookingAction{
		api.BookingActionSendMessage, api.BookingActionUploadAttachment, api.BookingActionCorrectPassports,
	}
	// MarkPaid is listed because it would lift the restriction and expose the passports.
	actionsRestrictedBySuspension = []api.BookingAction{
		api.BookingActionEditPaymentInstructions, api.BookingActionMarkPaid, api.BookingActionReadPassports,
	}
)

// RequireParty returns an error unless userID is the booking's traveller or agent.
func (b Booking) RequireParty(userID uuid.UUID) error {
	if userID != b.TravellerID && userID != b.AgentID {
		return apperror.NewForbidden(api.ProblemCodeForbidden, "user %s is not a party to booking %s", userID, b.ID)
	}
	if userID == b.TravellerID && b.IsTravellerDeleted || userID == b.AgentID && b.IsAgentDeleted {
		return apperror.NewUnauthorized(api.ProblemCodeUnauthenticated, "user %s is deleted", userID)
	}
	return nil
}

// GetAllowedActions returns the actions that RequireAction accepts from the party with role.
func (b Booking) GetAllowedActions(role api.Role) []api.BookingAction {
	actions := []api.BookingAction{}
	for _, rule := range bookingRules {
		if b.RequireAction(role, rule.action) == nil {
			actions = append(actions, rule.action)
		}
	}
	return actions
}

// RequireAction returns a 403 if the party with role may not take action, or a 409 if the booking's
// state excludes it.
func (b Booking) RequireAction(role api.Role, action api.BookingAction) error {
	statuses := getPermittedBookingStatuses(role, action)
	switch {
	case len(statuses) == 0:
		return apperror.NewForbidden(api.ProblemCodeForbidden, "role %s cannot %s", role, action)
	case !slices.Contains(statuses, b.Status):
		return apperror.NewConflict(api.ProblemCodeInvalidTransition, "role %s cannot %s in status %s", role, action, b.Status)
	case role == api.RoleAgent && b.isRestrictedBySuspension() && slices.Contains(actionsRestrictedBySuspension, action):
		return apperror.NewForbidden(api.ProblemCodeAgencyUnverified, "suspended agency cannot %s in status %s", action, b.Status)
	case b.PassportsRemovedAt != nil && slices.Contains(actionsNeedingPassports, action):
		return apperror.NewConflict(api.ProblemCodePassportsRemoved, "passports of booking %s are removed", b.ID)
	case (b.IsTravellerDeleted || b.IsAgentDeleted) && slices.Contains(actionsNeedingBothParties, action):
		return apperror.NewConflict(api.ProblemCodeInvalidTransition, "cannot %s after the other party's deletion", action)
	default:
		return nil
	}
}

func getPermittedBookingStatuses(role api.Role, action api.BookingAction) []api.BookingStatus {
	for _, rule := range bookingRules {
		if rule.action == action && role == api.RoleTraveller {
			return rule.traveller
		}
		if rule.action == action && role == api.RoleAgent {
			return rule.agent
		}
	}
	return nil
}

// isRestrictedBySuspension reports whether the agency is suspended and owes the traveller no tickets.
func (b Booking) isRestrictedBySuspension() bool {
	isPaid := b.Status == api.BookingStatusPaid || b.Status == api.BookingStatusTicketed
	return b.AgencyStatus == api.AgencyStatusSuspended && !isPaid
}

func (b Booking) getNextStep() api.BookingNextStep {
	switch {
	case b.Status == api.BookingStatusCancelled || b.isRestrictedBySuspension():
		return api.BookingNextStepNone
	case b.Status == api.BookingStatusTicketed:
		return api.BookingNextStepTravel
	case b.Status == api.BookingStatusPaid:
		return api.BookingNextStepIssueTickets
	case b.PaymentInstructions == nil:
		return api.BookingNextStepSendPaymentInstructions
	default:
		return api.BookingNextStepPay
	}
}
