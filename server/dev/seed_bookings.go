package main

import (
	"context"
	"fmt"
	"time"

	"safarsouq/server/api"
	"safarsouq/server/dev/simulation"
	"safarsouq/server/internal/model"
)

// sampleBooking is a trip with one offer, which is selected. The traveller writes the first of
// messages, and the two parties then alternate.
type sampleBooking struct {
	trip       sampleTrip
	isTicketed bool
	messages   []string
}

// sampleBookings are oldest first.
var sampleBookings = []sampleBooking{
	{sampleTrip{190, 0, "LHR", "AMM", 2, 6, coupleEconomy, []int{0}}, true, []string{
		"مرحبًا، حوّلت المبلغ صباح اليوم.",
		"وصلنا المبلغ، شكرًا لك. أرفقنا التذاكر في ملف e-ticket.pdf",
		"Perfect, thank you!",
	}},
	{sampleTrip{28, 0, "LHR", "DOH", 20, 5, coupleEconomy, []int{0}}, false, []string{
		"Hello! Could you seat us together, by a window if possible?",
		"Of course. I’ll request 24A and 24B as soon as your payment arrives.",
	}},
}

var samplePassports = []api.PassportInput{
	newSamplePassport("Layla", api.SexF, "900000001"),
	newSamplePassport("Sami", api.SexM, "900000002"),
}

func newSamplePassport(givenName string, sex api.Sex, number string) api.PassportInput {
	return api.PassportInput{
		GivenName:      givenName,
		FamilyName:     "Haddad",
		Sex:            sex,
		Number:         number,
		Nationality:    "GB",
		IssuingCountry: "GB",
		BirthDate:      api.CalendarDate{Time: time.Date(1990, time.April, 17, 0, 0, 0, 0, time.UTC)},
		Expiry:         api.CalendarDate{Time: time.Now().AddDate(6, 0, 0)},
	}
}

func (s *devServer) seedBookings(ctx context.Context) error {
	actors, err := s.loadDevActors(ctx)
	if err != nil {
		return err
	}
	for _, sample := range sampleBookings {
		if err := s.seedBooking(ctx, actors, sample); err != nil {
			return fmt.Errorf("booking to %s: %w", sample.trip.destination, err)
		}
	}
	return nil
}

func (s *devServer) seedBooking(ctx context.Context, actors devActors, sample sampleBooking) error {
	year, month, _ := s.clock.Now().Date()
	if err := s.seedTrip(ctx, actors, sample.trip, time.Date(year, month+3, sample.trip.dayOfMonth, 0, 0, 0, 0, time.UTC)); err != nil {
		return err
	}
	age := time.Duration(sample.trip.hoursAgo-1) * time.Hour
	s.clock.Advance(-age)
	defer s.clock.Advance(age)

	traveller, agent := actors.Travellers[sample.trip.travellerIndex], actors.VerifiedAgencies[sample.trip.agencyIndexes[0]]
	booking, err := s.selectNewestOffer(ctx, traveller, agent)
	if err != nil {
		return err
	}
	if err := simulation.SendPaymentInstructions(ctx, s.Booking, agent); err != nil {
		return err
	}
	senders := []model.Actor{traveller, agent}
	for index, text := range sample.messages {
		if _, err := s.Booking.SendMessage(ctx, senders[index%len(senders)], booking.ID, api.MessageInput{Text: text}, nil); err != nil {
			return err
		}
	}
	if !sample.isTicketed {
		return nil
	}
	return s.issueTickets(ctx, agent, booking)
}

func (s *devServer) selectNewestOffer(ctx context.Context, traveller, agent model.Actor) (api.Booking, error) {
	page, err := s.Market.ListAgencyOffers(ctx, agent, api.ListAgencyOffersParams{})
	if err != nil {
		return api.Booking{}, err
	}
	offer := page.Items[0].Offer
	return s.Booking.SelectOffer(ctx, traveller, offer.ID, api.SelectOfferInput{ExpectedVersion: offer.Version, Passports: samplePassports}, nil)
}

func (s *devServer) issueTickets(ctx context.Context, agent model.Actor, booking api.Booking) error {
	for _, status := range []api.BookingStatus{api.BookingStatusPaid, api.BookingStatusTicketed} {
		if _, err := s.Booking.UpdateBookingStatus(ctx, agent, booking.ID, api.BookingStatusInput{Status: status}); err != nil {
			return err
		}
	}
	form, err := newSampleUpload("e-ticket.pdf")
	if err != nil {
		return err
	}
	_, err = s.Booking.UploadAttachment(ctx, agent, booking.ID, form, nil)
	return err
}
