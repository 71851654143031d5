package notification

import "safarsouq/server/api"

// category names the account setting that switches a type of notification on and off.
type category string

const (
	categoryOffers   category = "offers"
	categoryBookings category = "bookings"
	categoryMessages category = "messages"
	// categoryReview has no setting: an agent is always told of a reviewer's decision.
	categoryReview category = "review"
)

var categoryByType = map[api.NotificationType]category{
	api.NotificationTypeOfferCreated:        categoryOffers,
	api.NotificationTypeOfferRevised:        categoryOffers,
	api.NotificationTypeWindowClosed:        categoryOffers,
	api.NotificationTypeSelectionDeadline:   categoryOffers,
	api.NotificationTypeOfferSelected:       categoryOffers,
	api.NotificationTypeOfferLost:           categoryOffers,
	api.NotificationTypePaymentInstructions: categoryBookings,
	api.NotificationTypePassportsCorrected:  categoryBookings,
	api.NotificationTypeAttachmentAdded:     categoryBookings,
	api.NotificationTypeBookingPaid:         categoryBookings,
	api.NotificationTypeBookingTicketed:     categoryBookings,
	api.NotificationTypeBookingCancelled:    categoryBookings,
	api.NotificationTypeMessage:             categoryMessages,
	api.NotificationTypeAgencyVerified:      categoryReview,
	api.NotificationTypeAgencyRejected:      categoryReview,
	api.NotificationTypeAgencySuspended:     categoryReview,
}

// isCategoryEnabledSQL is true if the row of users has the row's category switched on.
const isCategoryEnabledSQL = `CASE category
	WHEN 'offers' THEN users.notify_offers
	WHEN 'bookings' THEN users.notify_bookings
	WHEN 'messages' THEN users.notify_messages
	ELSE true
END`
