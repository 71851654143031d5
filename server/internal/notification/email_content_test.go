package notification_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func TestEmail_UsesLanguageOfRecipient(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()
	updateSettings(fixture.Traveller, api.SettingsInput{Locale: new(api.LocaleAr)})

	email := readEmailsAfter(server, fixture.Traveller, emailDelay)[0]

	assert.Equal(t, "رحلتك من لندن إلى دبي", email.Subject)
	assert.Contains(t, email.Text, "١٬٢٠٠٫٠٠")
}

func TestEmail_KeepsAgencyNameAsText(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	traveller := server.CreateTraveller()
	agent := server.RegisterAgency(func(input *api.AgencyInput) { input.LegalName = "<b>{{name}} {price} $t(key) 100%s" })
	server.ApplyDecisions(agent, api.AgencyStatusVerified)
	agent.SubmitOffer(traveller.PostTripRequest())

	email := readEmailsAfter(server, traveller, emailDelay)[0]

	assert.Contains(t, email.Text, "<b>{{name}} {price} $t(key) 100%s")
	assert.Contains(t, email.HTML, "&lt;b&gt;{{name}} {price} $t(key) 100%s")
}

func TestEmail_OmitsPaymentInstructionsAndMessageText(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	booking := server.CreateBooking()
	markRead(booking.Traveller, nil)
	booking.SendPaymentInstructions("Account GB-55501234")
	booking.SendMessage(booking.Agent, "Please pay into GB-55501234")

	email := readEmailsAfter(server, booking.Traveller, emailDelay)[0]

	assert.Contains(t, email.Text, "new payment instructions")
	assert.NotContains(t, email.Text+email.HTML, "GB-55501234")
}

func TestEmail_ShowsOnlyLatestPriceOfOffer(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()
	fixture.Agent.ReviseOffer(fixture.Offer, testserver.WithTotalPrice("GBP", "1100"))

	email := readEmailsAfter(server, fixture.Traveller, emailDelay)[0]

	assert.Contains(t, email.Text, "£1,100.00")
	assert.NotContains(t, email.Text, "£1,200.00")
}

func TestEmail_ListsAtMostTenNotifications(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fixture := server.CreateOfferFixture()
	for range 10 {
		server.CreateVerifiedAgency().SubmitOffer(fixture.TripRequest)
	}

	email := readEmailsAfter(server, fixture.Traveller, emailDelay)[0]

	assert.Equal(t, 10, strings.Count(email.Text, "New offer from"))
	assert.Contains(t, email.Text, "more updates in the app")
}

func TestEmail_LinksToScreenOfItsTopic(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	cancelled, booking, approvedAgent := server.CreateOfferFixture(), server.CreateBooking(), server.RegisterAgency()
	cancelled.Traveller.SendCancellation(cancelled.TripRequest)
	markRead(booking.Traveller, nil)
	booking.SendMessage(booking.Agent, "Hello")
	server.ApplyDecisions(approvedAgent, api.AgencyStatusVerified)
	expectedPathByRecipient := map[*testserver.Client]string{
		cancelled.Traveller: "/open/requests/" + cancelled.TripRequest.ID.String(),
		cancelled.Agent:     "/open/offers/" + cancelled.Offer.ID.String(),
		booking.Agent:       "/open/bookings/" + booking.ID.String(),
		booking.Traveller:   "/open/chats/" + booking.ID.String(),
		approvedAgent:       "/open/agencies/" + approvedAgent.User.AgencyID.String(),
	}
	for recipient, expectedPath := range expectedPathByRecipient {
		assert.Contains(t, readEmailsAfter(server, recipient, emailDelay)[0].Text, server.Config.PublicURL+expectedPath)
	}
}

func TestOpenAppLink_RedirectsToAppScheme(t *testing.T) {
	t.Parallel()
	bookingID := model.NewID().String()

	response := testserver.New(t).NewAnonymousClient().Get("/open/bookings/" + bookingID)

	response.RequireStatus(http.StatusFound)
	assert.Equal(t, "safarsouq://bookings/"+bookingID, response.Header.Get("Location"))
}
