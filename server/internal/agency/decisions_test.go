package agency_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestApprove_OpensMarket(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.RegisterAgency()

	server.ApplyDecisions(agent, api.AgencyStatusVerified)

	agent.Get("/market").RequireStatus(http.StatusOK)
}

func TestReject_ShowsReasonToAgent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.RegisterAgency()

	server.CreateReviewer().Patch(agent.GetAgencyPath()+"/status", api.AgencyStatusInput{Status: api.AgencyStatusRejected, Reason: new("Blurred scan")})

	assert.Equal(t, new("Blurred scan"), getOwnAgency(agent).RejectReason)
}

func TestReject_RequiresReason(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := api.AgencyStatusInput{Status: api.AgencyStatusRejected, Reason: new(" ")}

	response := server.CreateReviewer().Patch(server.RegisterAgency().GetAgencyPath()+"/status", input)

	response.RequireFieldError("reason", api.FieldErrorCodeRequired)
}

func TestUpdateAgencyStatus_AllowsOnlyReviewTransitions(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	reviewer := server.CreateReviewer()
	statuses := []api.AgencyStatus{api.AgencyStatusPending, api.AgencyStatusVerified, api.AgencyStatusRejected, api.AgencyStatusSuspended}

	var accepted []string
	for _, from := range statuses {
		for _, to := range statuses {
			if reviewer.SendDecision(server.CreateAgency(from), to).Status == http.StatusOK {
				accepted = append(accepted, fmt.Sprintf("%s to %s", from, to))
			}
		}
	}

	assert.Equal(t, []string{"pending to verified", "pending to rejected", "verified to suspended", "suspended to verified"}, accepted)
}

func TestUpdateAgencyStatus_PublishesToAgent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.RegisterAgency()
	socket := agent.OpenSocket(model.UserRoom(agent.User.ID))

	server.ApplyDecisions(agent, api.AgencyStatusVerified)

	assert.Equal(t, *agent.User.AgencyID, socket.WaitForEvent(api.RealtimeEventTypeAgencyStatus).ResourceID)
}

func TestUpdateAgencyStatus_NotifiesAgent(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.RegisterAgency()

	server.ApplyDecisions(agent, api.AgencyStatusVerified, api.AgencyStatusSuspended)

	expected := []api.NotificationType{api.NotificationTypeAgencySuspended, api.NotificationTypeAgencyVerified}
	assert.Equal(t, expected, agent.ListNotificationTypes())
}
