package httpapi_test

import (
	"slices"
	"strings"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

var uploadRoutes = []string{"POST /licence-files", "POST /bookings/{booking}/attachments"}

// buildBody returns a body that passes the route's schema, so that the call reaches its authorization.
func (f authorizationFixture) buildBody(route string) any {
	traveller := f.clients[ownerTraveller]
	return map[string]any{
		"POST /auth/signup":              api.SignUpInput{Email: "new@example.com", Password: testserver.Password, Role: "traveller"},
		"POST /auth/login":               api.SignInInput{Email: traveller.User.Email, Password: testserver.Password},
		"POST /auth/google":              api.GoogleSignInInput{},
		"POST /auth/google/link-code":    api.GoogleCredential{},
		"POST /auth/refresh":             api.RefreshTokenInput{RefreshToken: traveller.RefreshToken},
		"POST /auth/logout":              api.RefreshTokenInput{RefreshToken: traveller.RefreshToken},
		"POST /auth/password-reset-code": api.EmailInput{Email: traveller.User.Email},
		"POST /auth/reset-password":      api.ResetPasswordInput{Email: traveller.User.Email, Code: "000000", Password: testserver.Password},
		"POST /auth/verify-email":        api.VerifyEmailInput{Code: "000000"},
		"PUT /me/profile":                api.ProfileInput{Name: "Sam Lee", GivenName: "Sam", Country: "GB"},
		"PATCH /me/settings":             api.SettingsInput{Locale: new(api.LocaleAr)},
		"PUT /me/password":               api.ChangePasswordInput{CurrentPassword: new(testserver.Password), NewPassword: "a new password"},
		"POST /notifications/read":       api.NotificationsReadInput{},

		"POST /agencies":                  f.agencyInput,
		"PUT /agencies/{rejectedAgency}":  f.agencyInput,
		"PATCH /agencies/{agency}/status": api.AgencyStatusInput{Status: api.AgencyStatusSuspended},

		"POST /requests":                         testserver.NewTripRequestInput(),
		"POST /requests/{request}/offers-viewed": api.OffersViewedInput{ViewedAt: testserver.StartTime},
		"POST /pools":                            testserver.NewTripRequestInput(),
		"POST /pools/{pool}/join":                testserver.NewTripRequestInput(),
		"POST /offers":                           testserver.NewOfferInput(f.tripRequest),
		"POST /offers/preview":                   testserver.NewOfferInput(f.tripRequest),
		"PUT /offers/{offer}":                    testserver.NewRevisionInput(f.offer),
		"POST /offers/{offer}/select":            testserver.NewSelectionInput(f.offer),

		"PATCH /bookings/{booking}/status":             api.BookingStatusInput{Status: api.BookingStatusCancelled, Reason: new("Ill")},
		"PUT /bookings/{booking}/payment-instructions": api.PaymentInstructionsInput{PaymentInstructions: "Pay at our office"},
		"POST /bookings/{booking}/passport":            api.PassportsInput{Passports: testserver.NewPassports(2)},
		"POST /bookings/{booking}/messages":            api.MessageInput{Text: "Hello"},
		"POST /bookings/{booking}/messages/read":       api.MessagesReadInput{},
	}[route]
}

func (f authorizationFixture) callRoute(route string, name caller) *testserver.Response {
	method, path, _ := strings.Cut(f.insertIDs(route), " ")
	if slices.Contains(uploadRoutes, route) {
		return f.clients[name].Upload(path, "file.pdf", testserver.PDFContent)
	}
	return f.clients[name].SendJSON(method, path, f.buildBody(route))
}
