package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"safarsouq/server/api"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/testserver"
)

func getRemovalTime(booking testserver.BookingFixture) time.Time {
	return booking.GetAs(booking.Traveller).PassportAccess.RemovesAt
}

func createBookingDueForRemoval(server *testserver.Server) testserver.BookingFixture {
	booking := server.CreateBooking()
	server.Clock.Advance(server.Clock.Until(getRemovalTime(booking)))
	return booking
}

func TestPassportRetention_Ends30DaysAfterLastFlightOfUnfinishedBooking(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.ApplyStatuses(api.BookingStatusPaid)

	assert.Equal(t, booking.TripRequest.ReturnDate.Add(30*day), getRemovalTime(booking))
}

func TestPassportRetention_Ends30DaysAfterCancellation(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.ApplyStatuses(api.BookingStatusCancelled)

	assert.Equal(t, testserver.StartTime.Add(30*day), getRemovalTime(booking))
}

func TestPassportRetention_CountsFromTicketingDespiteLaterCancellation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	booking.ApplyStatuses(api.BookingStatusPaid, api.BookingStatusTicketed)
	server.Clock.Advance(10 * day)

	booking.ApplyStatuses(api.BookingStatusCancelled)

	assert.Equal(t, testserver.StartTime.Add(30*day), getRemovalTime(booking))
}

func TestRemoveExpiredPassports_KeepsThemUntilDue(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	server.Clock.Advance(server.Clock.Until(getRemovalTime(booking)) - time.Second)

	server.RunJobs()

	assert.Len(t, readPassports(booking, booking.Agent), 2)
}

func TestGetPassports_RefusesExpiredPassportsBeforeJobRuns(t *testing.T) {
	t.Parallel()
	booking := createBookingDueForRemoval(testserver.New(t))

	booking.Agent.Get(booking.Path+"/passport").RequireProblem(http.StatusConflict, api.ProblemCodePassportsRemoved)
}

func TestRemoveExpiredPassports_DeletesRecords(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createBookingDueForRemoval(server)

	server.RunJobs()

	assert.NotContains(t, server.DumpDatabase(), "passport_records")
}

func TestRemoveExpiredPassports_ReportsTimeOfRemoval(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := createBookingDueForRemoval(server)

	server.RunJobs()

	assert.Equal(t, new(server.Clock.Now()), booking.GetAs(booking.Traveller).PassportAccess.RemovedAt)
}

func TestRemoveExpiredPassports_ChangesNothingWhenRepeated(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createBookingDueForRemoval(server)
	server.RunJobs()
	expected := server.DumpDatabase()
	server.Clock.Advance(time.Minute)

	server.RunJobs()

	assert.Equal(t, expected, server.DumpDatabase())
}

func TestRemoveExpiredPassports_CompletesAfterInterruption(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createBookingDueForRemoval(server)
	restoreWrites := server.FailWrites("passport_records")
	require.Error(t, server.Booking.RemoveExpiredPassports(t.Context()))
	restoreWrites()

	server.RunJobs()

	assert.NotContains(t, server.DumpDatabase(), "passport_records")
}

func addNewPassportKey(settings *config.Config) {
	settings.Passport.Keys["new"], settings.Passport.KeyID = config.EncryptionKey{2}, "new"
}

func keepOnlyNewPassportKey(settings *config.Config) {
	settings.Passport.Keys = map[string]config.EncryptionKey{}
	addNewPassportKey(settings)
}

func TestKeyRotation_ReadsRecordsOfRetiredKey(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()

	rotated := server.StartInstance(addNewPassportKey)

	assert.Equal(t, testserver.NewPassports(2), readPassports(booking, booking.Agent.WithServerURL(rotated.URL)))
}

func TestReencryptPassports_MakesRetiredKeyUnnecessary(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()

	server.StartInstance(addNewPassportKey).RunJobs()

	withoutRetiredKey := server.StartInstance(keepOnlyNewPassportKey)
	assert.Equal(t, testserver.NewPassports(2), readPassports(booking, booking.Agent.WithServerURL(withoutRetiredKey.URL)))
}
