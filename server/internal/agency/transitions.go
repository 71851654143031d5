package agency

import (
	"slices"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

type transition struct {
	action   api.AgencyAction
	from, to api.AgencyStatus
}

var reviewerTransitions = []transition{
	{action: api.AgencyActionApprove, from: api.AgencyStatusPending, to: api.AgencyStatusVerified},
	{action: api.AgencyActionReject, from: api.AgencyStatusPending, to: api.AgencyStatusRejected},
	{action: api.AgencyActionSuspend, from: api.AgencyStatusVerified, to: api.AgencyStatusSuspended},
	{action: api.AgencyActionReinstate, from: api.AgencyStatusSuspended, to: api.AgencyStatusVerified},
}

var notificationTypeByStatus = map[api.AgencyStatus]api.NotificationType{
	api.AgencyStatusVerified:  api.NotificationTypeAgencyVerified,
	api.AgencyStatusRejected:  api.NotificationTypeAgencyRejected,
	api.AgencyStatusSuspended: api.NotificationTypeAgencySuspended,
}

func isTransitionAllowed(from, to api.AgencyStatus) bool {
	return slices.ContainsFunc(reviewerTransitions, func(t transition) bool { return t.from == from && t.to == to })
}

func listReviewerActions(status api.AgencyStatus) []api.AgencyAction {
	actions := []api.AgencyAction{}
	for _, transition := range reviewerTransitions {
		if transition.from == status {
			actions = append(actions, transition.action)
		}
	}
	return actions
}

func newTransitionError(agency model.Agency, to api.AgencyStatus) error {
	return apperror.NewConflict(api.ProblemCodeInvalidTransition, "agency %s cannot go from %s to %s", agency.ID, agency.Status, to)
}
