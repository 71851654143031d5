package booking_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func listMessages(booking testserver.BookingFixture, party *testserver.Client, query string) api.MessagePage {
	return testserver.Decode[api.MessagePage](party.Get(booking.Path + "/messages?" + query))
}

func listTexts(page api.MessagePage) []string {
	return model.MapSlice(page.Items, func(message api.Message) string { return message.Text })
}

func createBookingWithAgentMessages(t *testing.T, texts ...string) testserver.BookingFixture {
	t.Helper()
	booking := testserver.New(t).CreateBooking()
	for _, text := range texts {
		booking.SendMessage(booking.Agent, text).RequireStatus(http.StatusCreated)
	}
	return booking
}

func markReadAsTraveller(booking testserver.BookingFixture, sequence int) {
	booking.Traveller.Post(booking.Path+"/messages/read", api.MessagesReadInput{Sequence: sequence}).RequireStatus(http.StatusNoContent)
}

func TestSendMessage_KeepsSpecialCharactersAsText(t *testing.T) {
	t.Parallel()
	const text = "<b>{{name}}</b> $t(key) 100% O'Neil @ID ?\nرحلة EK 2"

	booking := createBookingWithAgentMessages(t, text)

	assert.Equal(t, []string{text}, listTexts(listMessages(booking, booking.Traveller, "")))
}

func TestSendMessage_RejectsInvalidText(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	textByCode := map[api.FieldErrorCode]string{
		api.FieldErrorCodeRequired: " \n",
		api.FieldErrorCodeInvalid:  "nul\x00",
		api.FieldErrorCodeTooLong:  strings.Repeat("م", 4001),
	}
	for code, text := range textByCode {
		booking.SendMessage(booking.Traveller, text).RequireFieldError("text", code)
	}
}

func TestSendMessage_PublishesToBookingRoom(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	socket := booking.Agent.OpenSocket(model.BookingRoom(booking.ID))

	booking.SendMessage(booking.Traveller, "Hello")

	assert.Equal(t, model.NewEvents(api.RealtimeEventTypeChatMessage, booking.ID, model.BookingRoom(booking.ID)), socket.ReadEvents())
}

func TestSendMessage_ReturnsSameMessageToRetry(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	sendMessage := func() *testserver.Response {
		return booking.SendMessage(booking.Traveller.WithIdempotencyKey("message-1"), "Hello")
	}

	responses := testserver.RunConcurrently(sendMessage, sendMessage)

	assert.Equal(t, testserver.Decode[api.Message](responses[0]), testserver.Decode[api.Message](responses[1]))
	assert.Len(t, listMessages(booking, booking.Agent, "").Items, 1)
}

func TestSendMessage_NumbersConcurrentMessagesWithoutGaps(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()
	sendAsTraveller := func() *testserver.Response { return booking.SendMessage(booking.Traveller, "Question") }
	sendAsAgent := func() *testserver.Response { return booking.SendMessage(booking.Agent, "Answer") }

	testserver.RunConcurrently(sendAsTraveller, sendAsAgent, sendAsTraveller, sendAsAgent)

	actual := model.MapSlice(listMessages(booking, booking.Agent, "").Items, func(message api.Message) int { return message.Sequence })
	assert.Equal(t, []int{4, 3, 2, 1}, actual)
}

func TestListMessages_ShowsIdempotencyKeyOnlyToSender(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.SendMessage(booking.Traveller.WithIdempotencyKey("message-1"), "Hello")

	assert.Equal(t, new("message-1"), listMessages(booking, booking.Traveller, "").Items[0].IdempotencyKey)
	assert.Nil(t, listMessages(booking, booking.Agent, "").Items[0].IdempotencyKey)
}

func TestListMessages_ContinuesFromCursorDespiteNewMessage(t *testing.T) {
	t.Parallel()
	booking := createBookingWithAgentMessages(t, "one", "two", "three", "four")
	firstPage := listMessages(booking, booking.Traveller, "limit=2")
	booking.SendMessage(booking.Agent, "five")

	lastPage := listMessages(booking, booking.Traveller, "limit=2&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"two", "one"}, listTexts(lastPage))
}

func TestListMessages_OmitsCursorOnLastPage(t *testing.T) {
	t.Parallel()
	booking := createBookingWithAgentMessages(t, "one", "two")

	assert.Nil(t, listMessages(booking, booking.Traveller, "limit=2").NextCursor)
}

func TestListMessages_RejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	booking := testserver.New(t).CreateBooking()

	booking.Traveller.Get(booking.Path+"/messages?cursor=99999999999").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
}

func TestUnreadMessageCount_ExcludesOwnMessages(t *testing.T) {
	t.Parallel()
	booking := createBookingWithAgentMessages(t, "one", "two")

	assert.Equal(t, 2, listBookings(booking.Traveller)[0].UnreadMessageCount)
	assert.Zero(t, listBookings(booking.Agent)[0].UnreadMessageCount)
}

func TestMarkMessagesRead_IgnoresLowerSequence(t *testing.T) {
	t.Parallel()
	booking := createBookingWithAgentMessages(t, "one", "two", "three")

	markReadAsTraveller(booking, 2)
	markReadAsTraveller(booking, 1)

	assert.Equal(t, 1, booking.GetAs(booking.Traveller).UnreadMessageCount)
}

func TestMarkMessagesRead_LeavesLaterMessagesUnread(t *testing.T) {
	t.Parallel()
	booking := createBookingWithAgentMessages(t, "one")
	markReadAsTraveller(booking, 100)

	booking.SendMessage(booking.Agent, "two")

	assert.Equal(t, 1, booking.GetAs(booking.Traveller).UnreadMessageCount)
}

func TestMarkMessagesRead_MarksTheirNotificationsRead(t *testing.T) {
	t.Parallel()
	booking := createBookingWithAgentMessages(t, "one")

	markReadAsTraveller(booking, 1)

	assert.NotNil(t, booking.Traveller.ListNotifications()[0].ReadAt)
}
