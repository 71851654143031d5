package httpapi_test

import (
	"slices"
)

// allowedCallersByRoute lists who may call each route. Everyone else gets a 403, or a 401 if anonymous.
var allowedCallersByRoute = map[string][]caller{
	"GET /healthz":                   allCallers,
	"GET /readyz":                    allCallers,
	"GET /open/bookings/{booking}":   allCallers,
	"POST /auth/signup":              allCallers,
	"POST /auth/login":               allCallers,
	"POST /auth/google":              allCallers,
	"POST /auth/google/link-code":    allCallers,
	"POST /auth/refresh":             allCallers,
	"POST /auth/logout":              allCallers,
	"POST /auth/password-reset-code": allCallers,
	"POST /auth/reset-password":      allCallers,

	"POST /auth/verification-code": signedInUsers,
	"POST /auth/verify-email":      signedInUsers,
	"GET /me":                      signedInUsers,
	"DELETE /me":                   signedInUsers,
	"PUT /me/profile":              signedInUsers,
	"PATCH /me/settings":           signedInUsers,
	"PUT /me/password":             signedInUsers,
	"GET /me/deletion-summary":     signedInUsers,

	"GET /notifications":                signedInUsers,
	"GET /notifications/unread-counts":  signedInUsers,
	"POST /notifications/read":          signedInUsers,
	"GET /notifications/{notification}": {ownerTraveller},

	"POST /licence-files":                        agents,
	"GET /licence-files/{rejectedAgencyLicence}": {rejectedAgent, anyReviewer},
	"POST /agencies":                             agents,
	"PUT /agencies/{rejectedAgency}":             {rejectedAgent},
	"GET /agencies/{agency}/profile":             signedInUsers,

	"GET /agencies":                                  reviewers,
	"GET /agencies/{agency}":                         reviewers,
	"PATCH /agencies/{agency}/status":                reviewers,
	"GET /deletion-requests":                         reviewers,
	"POST /deletion-requests/{deletedUser}/complete": reviewers,

	"GET /requests":                          travellers,
	"POST /requests":                         travellers,
	"GET /requests/{request}":                {ownerTraveller},
	"POST /requests/{request}/cancel":        {ownerTraveller},
	"GET /requests/{request}/offers":         {ownerTraveller},
	"POST /requests/{request}/offers-viewed": {ownerTraveller},
	"GET /pools":                             travellers,
	"POST /pools":                            travellers,
	"GET /pools/{pool}":                      travellers,
	"POST /pools/{pool}/join":                travellers,

	"GET /market":                   verifiedAgents,
	"GET /market/{request}":         verifiedAgents,
	"GET /offers":                   agents,
	"POST /offers":                  verifiedAgents,
	"POST /offers/preview":          verifiedAgents,
	"GET /offers/{offer}":           {ownerAgent},
	"PUT /offers/{offer}":           {ownerAgent},
	"POST /offers/{offer}/withdraw": {ownerAgent},
	"POST /offers/{offer}/select":   {ownerTraveller},

	"GET /bookings":                                slices.Concat(travellers, agents),
	"GET /bookings/{booking}":                      bookingParties,
	"PATCH /bookings/{booking}/status":             bookingParties,
	"PUT /bookings/{booking}/payment-instructions": {ownerAgent},
	"GET /bookings/{booking}/passport":             bookingParties,
	"POST /bookings/{booking}/passport":            {ownerTraveller},
	"GET /bookings/{booking}/messages":             bookingParties,
	"POST /bookings/{booking}/messages":            bookingParties,
	"POST /bookings/{booking}/messages/read":       bookingParties,
	"POST /bookings/{booking}/attachments":         bookingParties,
	"GET /attachments/{attachment}":                bookingParties,
	"DELETE /attachments/{attachment}":             {ownerAgent},
}

var allowedCallersByRoom = map[string][]caller{
	"request:{request}": {ownerTraveller},
	"pool:{pool}":       {ownerTraveller},
	"booking:{booking}": bookingParties,
	"user:{traveller}":  {ownerTraveller},
	"market":            verifiedAgents,
}
