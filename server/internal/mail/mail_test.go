package mail_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
	"golang.org/x/sync/errgroup"

	"safarsouq/server/api"
	"safarsouq/server/internal/config"
	"safarsouq/server/internal/mail"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

const (
	smtpTemporaryFailure = 451
	smtpUnknownMailbox   = 550
	maxRetryDelay        = 5 * time.Minute
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

func createRecipient(server *testserver.Server, locale api.Locale) model.User {
	user := server.CreateTraveller().User
	return model.User{ID: user.ID, Email: user.Email, Locale: locale}
}

// enqueueMessage queues message for a new user, and returns that user's address.
func enqueueMessage(t *testing.T, server *testserver.Server, locale api.Locale, message mail.Message) string {
	t.Helper()
	recipient := createRecipient(server, locale)
	require.NoError(t, mail.Enqueue(server.DB, recipient, message))
	return recipient.Email
}

func failDeliveries(t *testing.T, server *testserver.Server, smtpStatus, attemptCount int) {
	t.Helper()
	acceptRecipients := server.Inbox.RefuseRecipients(smtpStatus)
	defer acceptRecipients()
	for range attemptCount {
		require.Error(t, server.Mail.SendQueuedEmails(t.Context()))
		server.Clock.Advance(maxRetryDelay)
	}
}

func TestEnqueue_PutsEveryPartInBothBodies(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	address := enqueueMessage(t, server, api.LocaleEn, mail.Message{
		Heading:      "New offers",
		Introduction: "Two agencies answered.",
		Code:         "123456",
		Items:        []string{"First offer", "Second offer"},
		Button:       &mail.Button{Label: "View offers", URL: "https://api.safarsouq.test/open"},
		Footnote:     "Change this in Account.",
	})

	email := server.ReadEmails(address)[0]

	expected := `(?s)New offers.*Two agencies answered.*123456.*First offer.*Second offer.*/open.*Change this in Account`
	assert.Regexp(t, expected, email.Text)
	assert.Regexp(t, expected, email.HTML)
}

func TestEnqueue_KeepsMarkupAsText(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	address := enqueueMessage(t, server, api.LocaleEn, mail.Message{Heading: "<b>{{name}} $t(key) 100% O'Neil"})

	email := server.ReadEmails(address)[0]

	assert.Contains(t, email.Text, "<b>{{name}} $t(key) 100% O'Neil")
	assert.Contains(t, email.HTML, "&lt;b&gt;{{name}} $t(key) 100% O&#39;Neil")
}

func TestEnqueue_KeepsLineBreakInsideSubject(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	subject := "Offer\r\nBcc: other@example.com"

	address := enqueueMessage(t, server, api.LocaleEn, mail.Message{Subject: subject})

	assert.Equal(t, subject, server.ReadEmails(address)[0].Subject)
}

func TestEnqueue_LaysOutArabicRightToLeft(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	address := enqueueMessage(t, server, api.LocaleAr, mail.Message{Heading: "عرض جديد"})

	assert.Contains(t, server.ReadEmails(address)[0].HTML, `<html lang="ar" dir="rtl">`)
}

func TestEnqueue_SendsNothingAfterRollback(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	recipient := createRecipient(server, api.LocaleEn)
	tx := server.DB.Begin()
	require.NoError(t, mail.Enqueue(tx, recipient, mail.Message{}))

	require.NoError(t, tx.Rollback().Error)

	assert.Empty(t, server.ReadEmails(recipient.Email))
}

func TestSendQueuedEmails_DeliversAfterLongOutage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	address := enqueueMessage(t, server, api.LocaleEn, mail.Message{})

	failDeliveries(t, server, smtpTemporaryFailure, 25)

	assert.Len(t, server.ReadEmails(address), 1)
}

func TestSendQueuedEmails_DeletesEmailAfter20Rejections(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	address := enqueueMessage(t, server, api.LocaleEn, mail.Message{})

	failDeliveries(t, server, smtpUnknownMailbox, 20)

	assert.Empty(t, server.ReadEmails(address))
}

func TestSendQueuedEmails_PostponesOnlyFailedEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	failedAddress := enqueueMessage(t, server, api.LocaleEn, mail.Message{})
	nextAddress := enqueueMessage(t, server, api.LocaleEn, mail.Message{})
	acceptRecipients := server.Inbox.RefuseRecipients(smtpUnknownMailbox)
	require.Error(t, server.Mail.SendQueuedEmails(t.Context()))

	acceptRecipients()

	assert.Empty(t, server.ReadEmails(failedAddress))
	assert.Len(t, server.ReadEmails(nextAddress), 1)
}

func TestSendQueuedEmails_RefusesServerWithoutSTARTTLS(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(settings *config.Config) { settings.SMTP.Security = "starttls" })
	enqueueMessage(t, server, api.LocaleEn, mail.Message{})

	assert.ErrorContains(t, server.Mail.SendQueuedEmails(t.Context()), "STARTTLS")
}

func TestSendQueuedEmails_SendsEachEmailOnceFromTwoInstances(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 20 {
		enqueueMessage(t, server, api.LocaleEn, mail.Message{})
	}

	var senders errgroup.Group
	for _, instance := range []*testserver.Server{server, server.StartInstance()} {
		senders.Go(func() error { return instance.Mail.SendQueuedEmails(t.Context()) })
	}

	require.NoError(t, senders.Wait())
	assert.Len(t, server.Inbox.ListEmails(""), 20)
}
