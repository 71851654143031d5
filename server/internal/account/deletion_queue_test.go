package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func listDeletionRequests(server *testserver.Server) []api.DeletionRequest {
	return testserver.Decode[api.DeletionRequestPage](server.CreateReviewer().Get("/deletion-requests")).Items
}

func completeDeletion(reviewer, client *testserver.Client) *testserver.Response {
	return reviewer.Post("/deletion-requests/"+client.User.ID.String()+"/complete", nil)
}

func TestListDeletionRequests_ListsEarliestDeadlineFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	second, first := server.CreateTraveller(), server.CreateVerifiedAgency()
	deleteAccount(first)
	server.Clock.Advance(time.Hour)
	deleteAccount(second)

	requests := listDeletionRequests(server)

	require.Len(t, requests, 2)
	assert.Equal(t, first.User.Email, requests[0].Email)
}

func TestListDeletionRequests_SetsDeadline30DaysAfterRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	deleteAccount(server.CreateTraveller())

	assert.Equal(t, testserver.StartTime.Add(deletionDeadline), listDeletionRequests(server)[0].DeadlineAt)
}

func TestCompleteDeletion_RemovesDataAtOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	traveller := server.CreateTraveller()
	deleteAccount(traveller)

	completeDeletion(server.CreateReviewer(), traveller).RequireStatus(http.StatusNoContent)

	assert.NotContains(t, server.DumpDatabase(), traveller.User.Email)
}

func TestCompleteDeletion_RecordsFirstReviewer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	traveller, reviewer := server.CreateTraveller(), server.CreateReviewer()
	deleteAccount(traveller)

	completeDeletion(reviewer, traveller)
	completeDeletion(server.CreateReviewer(), traveller).RequireStatus(http.StatusNoContent)

	var actual string
	require.NoError(t, server.DB.Raw("SELECT deletion_reviewer_id FROM users WHERE id = ?", traveller.User.ID).Find(&actual).Error)
	assert.Equal(t, reviewer.User.ID.String(), actual)
}

func TestCompleteDeletion_RefusesUserWhoDidNotRequestIt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	completeDeletion(server.CreateReviewer(), server.CreateTraveller()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}
