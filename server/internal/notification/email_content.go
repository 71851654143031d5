package notification

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"github.com/bojanz/currency"

	"safarsouq/server/api"
	"safarsouq/server/internal/mail"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/reference"
)

const maxEmailItems = 10

// buildEmail describes notifications, which share one topic and are sorted oldest first.
func (s *Service) buildEmail(notifications []model.Notification, locale api.Locale) mail.Message {
	texts := emailTextsByLocale[locale]
	target := getLinkTarget(notifications)
	heading := fillPlaceholders(texts.topics[target].heading, notifications[0], locale)
	link := fmt.Sprintf("%s/open/%s/%s", s.publicURL, target, notifications[0].TopicID)
	return mail.Message{
		Subject:  heading,
		Heading:  heading,
		Items:    listItems(notifications, locale),
		Button:   &mail.Button{Label: texts.topics[target].buttonLabel, URL: link},
		Footnote: texts.footnote,
	}
}

// listItems describes notifications newest first, without repeats or an offer's superseded prices.
func listItems(notifications []model.Notification, locale api.Locale) []string {
	texts := emailTextsByLocale[locale]
	var items []string
	isOfferListed := map[api.UUID]bool{}
	for _, notification := range slices.Backward(notifications) {
		if offerID := notification.OfferID; offerID != nil {
			if isOfferListed[*offerID] {
				continue
			}
			isOfferListed[*offerID] = true
		}
		if item := fillPlaceholders(texts.items[notification.Type], notification, locale); !slices.Contains(items, item) {
			items = append(items, item)
		}
	}
	if len(items) > maxEmailItems {
		return append(items[:maxEmailItems], texts.moreItems)
	}
	return items
}

func getLinkTarget(notifications []model.Notification) api.LinkTarget {
	isNotMessage := func(notification model.Notification) bool { return notification.Type != api.NotificationTypeMessage }
	switch first := notifications[0]; {
	case !slices.ContainsFunc(notifications, isNotMessage):
		return api.LinkTargetChats
	case first.BookingID != nil:
		return api.LinkTargetBookings
	case first.RequestID != nil:
		return api.LinkTargetRequests
	case first.OfferID != nil:
		return api.LinkTargetOffers
	default:
		return api.LinkTargetAgencies
	}
}

// fillPlaceholders replaces in one pass, so a placeholder inside an agency's name stays text.
func fillPlaceholders(text string, notification model.Notification, locale api.Locale) string {
	agencyName := cmp.Or(notification.AgencyName, new(emailTextsByLocale[locale].unnamedAgency))
	replacements := []string{"{agency}", *agencyName}
	if notification.Price != nil {
		replacements = append(replacements, "{price}", formatPrice(*notification.Price, locale))
	}
	if notification.Origin != nil && notification.Destination != nil {
		replacements = append(replacements,
			"{origin}", getCityName(*notification.Origin, locale),
			"{destination}", getCityName(*notification.Destination, locale),
		)
	}
	return strings.NewReplacer(replacements...).Replace(text)
}

func formatPrice(price api.Money, locale api.Locale) string {
	amount, err := currency.NewAmount(price.Amount, price.Currency)
	if err != nil {
		return price.Currency + " " + price.Amount
	}
	return currency.NewFormatter(currency.NewLocale(emailTextsByLocale[locale].numberLocale)).Format(amount)
}

func getCityName(airportCode string, locale api.Locale) string {
	airport, _ := reference.FindAirport(airportCode)
	if locale == api.LocaleAr && airport.CityAr != "" {
		return airport.CityAr
	}
	return cmp.Or(airport.City, airportCode)
}
