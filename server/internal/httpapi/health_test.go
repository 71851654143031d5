package httpapi_test

import (
	"net/http"
	"testing"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

func TestRouter_Answers503WhileDatabaseIsUnreachable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()

	server.InterruptDatabase()

	// The first calls use dropped connections from the pool, and the later ones fail to connect.
	for range 2 * server.Config.Database.MaxConnections {
		user.Get("/me").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
	}
}

func TestRouter_Answers503WhenConnectionDropsDuringTransaction(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	blockedCall := server.StartBlockedCall(server.CreateTraveller())

	server.DropBlockedConnections()

	blockedCall.WaitForResponse().RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
}

func TestRouter_RecoversWhenDatabaseReturns(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateTraveller()
	restoreDatabase := server.InterruptDatabase()
	user.Get("/me").RequireStatus(http.StatusServiceUnavailable)

	restoreDatabase()

	testserver.WaitUntil(t, func() bool { return user.Get("/me").Status == http.StatusOK })
}

func TestGetReadiness_FollowsDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.NewAnonymousClient()
	client.Get("/readyz").RequireStatus(http.StatusOK)

	server.InterruptDatabase()

	client.Get("/readyz").RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeUnavailable)
}

func TestGetHealth_IgnoresDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	server.InterruptDatabase()

	server.NewAnonymousClient().Get("/healthz").RequireStatus(http.StatusOK)
}
