package testserver

import (
	"fmt"
	"time"

	"safarsouq/server/api"
)

// NewPassports returns the passports of adultCount adults.
func NewPassports(adultCount int) []api.PassportInput {
	passports := make([]api.PassportInput, adultCount)
	for index := range passports {
		passports[index] = api.PassportInput{
			GivenName:      "Zahra",
			FamilyName:     "Quraishi",
			BirthDate:      NewDate(1988, time.June, 23),
			Sex:            api.SexF,
			Nationality:    "GB",
			IssuingCountry: "GB",
			Number:         fmt.Sprintf("ZX770045%d", index),
			Expiry:         NewDate(2099, time.May, 1),
		}
	}
	return passports
}

// NewSelectionInput returns a selection of offer for 2 adults. The overrides change the first passport.
func NewSelectionInput(offer api.Offer, overrides ...func(*api.PassportInput)) api.SelectOfferInput {
	passports := NewPassports(2)
	passports[0] = applyOverrides(passports[0], overrides)
	return api.SelectOfferInput{ExpectedVersion: offer.Version, Passports: passports}
}

// SendSelection posts NewSelectionInput.
func (c *Client) SendSelection(offer api.Offer, overrides ...func(*api.PassportInput)) *Response {
	c.t.Helper()
	return c.Post("/offers/"+offer.ID.String()+"/select", NewSelectionInput(offer, overrides...))
}

// OfferFixture is a private request with one live offer.
type OfferFixture struct {
	Traveller   *Client
	Agent       *Client
	TripRequest api.TripRequest
	Offer       api.Offer
}

// CreateOfferFixture returns an offer between a new traveller and a new verified agency.
func (s *Server) CreateOfferFixture() OfferFixture {
	s.t.Helper()
	return newOfferFixture(s.CreateTraveller(), s.CreateVerifiedAgency())
}

func newOfferFixture(traveller, agent *Client) OfferFixture {
	traveller.t.Helper()
	tripRequest := traveller.PostTripRequest()
	return OfferFixture{Traveller: traveller, Agent: agent, TripRequest: tripRequest, Offer: agent.SubmitOffer(tripRequest)}
}

// BookingFixture is a booking and its two parties.
type BookingFixture struct {
	OfferFixture
	ID api.UUID
	// Path is /bookings/<ID>.
	Path string
}

// CreateBooking returns a booking that awaits payment, between a new traveller and a new verified agency.
func (s *Server) CreateBooking() BookingFixture {
	s.t.Helper()
	return CreateBookingBetween(s.CreateTraveller(), s.CreateVerifiedAgency())
}

// CreateBookingBetween returns a booking that awaits payment.
func CreateBookingBetween(traveller, agent *Client) BookingFixture {
	traveller.t.Helper()
	fixture := newOfferFixture(traveller, agent)
	booking := Decode[api.Booking](traveller.SendSelection(fixture.Offer))
	return BookingFixture{OfferFixture: fixture, ID: booking.ID, Path: "/bookings/" + booking.ID.String()}
}

// GetAs returns the booking as party sees it now.
func (b BookingFixture) GetAs(party *Client) api.Booking {
	party.t.Helper()
	return Decode[api.Booking](party.Get(b.Path))
}

// SendStatus asks, with a reason, for the booking to have status.
func (b BookingFixture) SendStatus(party *Client, status api.BookingStatus) *Response {
	party.t.Helper()
	return party.Patch(b.Path+"/status", api.BookingStatusInput{Status: status, Reason: new("Plans changed")})
}

// ApplyStatuses moves the booking through statuses as its agent, and requires success.
func (b BookingFixture) ApplyStatuses(statuses ...api.BookingStatus) {
	b.Agent.t.Helper()
	for _, status := range statuses {
		Decode[api.Booking](b.SendStatus(b.Agent, status))
	}
}

// SendPaymentInstructions writes instructions as the agent.
func (b BookingFixture) SendPaymentInstructions(instructions string) *Response {
	b.Agent.t.Helper()
	return b.Agent.Put(b.Path+"/payment-instructions", api.PaymentInstructionsInput{PaymentInstructions: instructions})
}

// SendMessage posts text to the chat.
func (b BookingFixture) SendMessage(sender *Client, text string) *Response {
	sender.t.Helper()
	return sender.Post(b.Path+"/messages", api.MessageInput{Text: text})
}

// UploadPDF attaches PDFContent as ticket.pdf.
func (b BookingFixture) UploadPDF(uploader *Client) *Response {
	uploader.t.Helper()
	return uploader.Upload(b.Path+"/attachments", "ticket.pdf", PDFContent)
}

// UploadTicket runs UploadPDF as the agent, requires success and returns /attachments/<id>.
func (b BookingFixture) UploadTicket() (attachmentPath string) {
	b.Agent.t.Helper()
	return "/attachments/" + Decode[api.Attachment](b.UploadPDF(b.Agent)).ID.String()
}
