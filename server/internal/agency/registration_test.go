package agency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func getOwnAgency(agent *testserver.Client) *api.Agency {
	return testserver.Decode[api.User](agent.Get("/me")).Agency
}

func TestRegisterAgency_GivesAgentPendingAgency(t *testing.T) {
	t.Parallel()
	agent := testserver.New(t).CreateUser(api.RoleAgent)

	agency := testserver.Decode[api.Agency](agent.Post("/agencies", agent.PrepareAgencyInput()))

	assert.Equal(t, api.AgencyStatusPending, agency.Status)
	assert.Equal(t, &agency, getOwnAgency(agent))
}

func TestRegisterAgency_RequiresVerifiedEmail(t *testing.T) {
	t.Parallel()
	agent := testserver.New(t).CreateUser(api.RoleAgent, func(user *model.User) { user.EmailVerifiedAt = nil })

	agent.Post("/agencies", api.AgencyInput{}).RequireProblem(http.StatusForbidden, api.ProblemCodeEmailUnverified)
}

func TestRegisterAgency_RejectsBlankLegalName(t *testing.T) {
	t.Parallel()
	agent := testserver.New(t).CreateUser(api.RoleAgent)
	input := agent.PrepareAgencyInput(func(input *api.AgencyInput) { input.LegalName = "  " })

	agent.Post("/agencies", input).RequireFieldError("legalName", api.FieldErrorCodeRequired)
}

func TestRegisterAgency_RejectsLicenceFileOfAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	input := server.CreateUser(api.RoleAgent).PrepareAgencyInput()

	server.CreateUser(api.RoleAgent).Post("/agencies", input).RequireFieldError("licenceFileId", api.FieldErrorCodeInvalid)
}

func TestRegisterAgency_RejectsSecondAgency(t *testing.T) {
	t.Parallel()
	agent := testserver.New(t).RegisterAgency()

	agent.Post("/agencies", api.AgencyInput{}).RequireProblem(http.StatusConflict, api.ProblemCodeAgencyExists)
}

func TestRegisterAgency_ReturnsSameAgencyToRetry(t *testing.T) {
	t.Parallel()
	agent := testserver.New(t).CreateUser(api.RoleAgent).WithIdempotencyKey("registration-1")
	input := agent.PrepareAgencyInput()
	expected := testserver.Decode[api.Agency](agent.Post("/agencies", input))

	actual := testserver.Decode[api.Agency](agent.Post("/agencies", input))

	assert.Equal(t, expected, actual)
}

func TestResubmitAgency_ReplacesRejectedSubmission(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.RegisterAgency()
	server.ApplyDecisions(agent, api.AgencyStatusRejected)
	input := agent.PrepareAgencyInput()

	agent.Put(agent.GetAgencyPath(), input).RequireStatus(http.StatusOK)

	agency := getOwnAgency(agent)
	assert.Equal(t, api.AgencyStatusPending, agency.Status)
	assert.Equal(t, input.LicenceFileID, agency.LicenceFileID)
	assert.Nil(t, agency.RejectReason)
}

func TestResubmitAgency_RequiresRejectedAgency(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, status := range []api.AgencyStatus{api.AgencyStatusPending, api.AgencyStatusVerified, api.AgencyStatusSuspended} {
		agent := server.CreateAgency(status)

		agent.Put(agent.GetAgencyPath(), api.AgencyInput{}).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
	}
}

func TestUploadLicenceFile_KeepsSubmittedFileAndNewestFiveOthers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	agent := server.RegisterAgency()
	server.ApplyDecisions(agent, api.AgencyStatusRejected)

	var fileIDs []string
	for range 7 {
		fileIDs = append(fileIDs, agent.PrepareAgencyInput().LicenceFileID.String())
	}

	assert.ElementsMatch(t, append(fileIDs[2:], agent.User.Agency.LicenceFileID.String()), server.ListStoredFiles())
}

func TestDownloadLicenceFile_DoesNotServeAttachmentToReviewer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	booking.UploadPDF(booking.Agent).RequireStatus(http.StatusCreated)

	response := server.CreateReviewer().Get("/licence-files/" + server.ListStoredFiles()[0])

	response.RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}
