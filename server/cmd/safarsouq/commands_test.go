package main_test

import (
	"io"
	"net/http"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/database"
	"safarsouq/server/internal/testserver"
)

func dropSchema(t *testing.T, server *testserver.Server) {
	t.Helper()
	require.NoError(t, server.DB.Exec("DROP SCHEMA public CASCADE").Error)
	require.NoError(t, server.DB.Exec("CREATE SCHEMA public").Error)
}

func TestServe_RefusesToStartWithoutTokenSecret(t *testing.T) {
	t.Parallel()
	command := newCommand(testserver.New(t), "serve")
	command.Env = append(command.Env, "TOKEN_SECRET=")

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "TOKEN_SECRET")
}

func TestServe_RefusesToStartWithPendingMigrations(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	dropSchema(t, server)

	output, err := newCommand(server, "serve").CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "run `safarsouq migrate`")
}

func TestServe_RunsJobs(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.NewAnonymousClient().WithServerURL(startProcess(t, server).url)
	input := api.SignUpInput{Email: "name@example.com", Password: testserver.Password, Role: api.SignUpRoleTraveller}

	client.Post("/auth/signup", input).RequireStatus(http.StatusCreated)

	testserver.WaitUntil(t, func() bool { return len(server.Inbox.ListEmails(input.Email)) == 1 })
}

func TestServe_FinishesRequestInProgressAfterSIGTERM(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	instance := startProcess(t, server)
	user := server.CreateTraveller().WithServerURL(instance.url)
	blockedCall := server.StartBlockedCall(user)

	require.NoError(t, instance.command.Process.Signal(syscall.SIGTERM))
	testserver.WaitUntil(t, func() bool {
		_, err := user.TrySendJSON(http.MethodGet, "/healthz", nil)
		return err != nil
	})
	blockedCall.ReleaseLock()

	blockedCall.WaitForResponse().RequireStatus(http.StatusOK)
	assert.NoError(t, instance.command.Wait())
}

func TestServe_ExportsRequestMetrics(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	instance := startProcess(t, server)
	server.NewAnonymousClient().WithServerURL(instance.url).Get("/healthz")

	response, err := http.Get(instance.metricsURL)

	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	assert.Contains(t, string(body), `safarsouq_http_request_duration_seconds_count{operation="getHealth",status="200"} 1`)
}

func TestServe_HasNoMetricsOrDevRoutesOnAPIListener(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.NewAnonymousClient().WithServerURL(startProcess(t, server).url)

	for _, path := range []string{"/metrics", "/dev/emails", "/dev/oidc/keys"} {
		client.Get(path).RequireStatus(http.StatusNotFound)
	}
}

func TestMigrate_PreparesEmptyDatabase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	dropSchema(t, server)

	require.NoError(t, newCommand(server, "migrate").Run())

	assert.NoError(t, database.RequireMigrated(t.Context(), server.DB))
}

func TestCreateReviewer_CreatesReviewerWhoCanListAgencies(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	command := newCommand(server, "create-reviewer", "huda@example.com", "Huda Karim")
	command.Stdin = strings.NewReader(testserver.Password + "\n")

	require.NoError(t, command.Run())

	server.SignIn("huda@example.com").Get("/agencies").RequireStatus(http.StatusOK)
}
