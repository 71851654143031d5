package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/testserver"
)

func newProfileInput() api.ProfileInput {
	return api.ProfileInput{Name: "عبد الله الحربي", GivenName: "عبد الله", Country: "AE"}
}

func TestUpdateProfile_SetsNextSetupStepByRole(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for role, expected := range map[api.Role]api.SetupStep{
		api.RoleTraveller: api.SetupStepComplete,
		api.RoleAgent:     api.SetupStepAgency,
	} {
		user := server.CreateUser(role, func(user *model.User) { user.Name = "" })
		assert.Equal(t, expected, testserver.Decode[api.User](user.Put("/me/profile", newProfileInput())).SetupStep)
	}
}

func TestUpdateProfile_StoresNameAsText(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()
	input := newProfileInput()
	input.Name = "<b>{{name}} $t(key) 100% O'Neil\nعبد الله"

	user.Put("/me/profile", input).RequireStatus(http.StatusOK)

	assert.Equal(t, input.Name, testserver.Decode[api.User](user.Get("/me")).Name)
}

func TestUpdateProfile_RejectsBlankName(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()
	input := newProfileInput()
	input.Name = " \n"

	user.Put("/me/profile", input).RequireFieldError("name", api.FieldErrorCodeRequired)
}

func TestUpdateProfile_RejectsUnknownCountry(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()
	input := newProfileInput()
	input.Country = "ZZ"

	user.Put("/me/profile", input).RequireFieldError("country", api.FieldErrorCodeUnknownCountry)
}

func TestUpdateProfile_NormalizesPhone(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()

	for _, phone := range []string{"+971 50 123 4567", "050-123-4567", "00971501234567", "٠٥٠١٢٣٤٥٦٧"} {
		input := newProfileInput()
		input.Phone = &phone
		assert.Equal(t, new("+971501234567"), testserver.Decode[api.User](user.Put("/me/profile", input)).Phone)
	}
}

func TestUpdateProfile_RejectsInvalidPhone(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()

	for _, phone := range []string{"12", "no phone", "+999 123456789"} {
		input := newProfileInput()
		input.Phone = &phone
		user.Put("/me/profile", input).RequireFieldError("phone", api.FieldErrorCodeInvalidPhone)
	}
}

func TestUpdateProfile_RemovesOmittedPhone(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser(api.RoleTraveller, func(user *model.User) { user.Phone = new("+971501234567") })

	updatedUser := testserver.Decode[api.User](user.Put("/me/profile", newProfileInput()))

	assert.Nil(t, updatedUser.Phone)
}

func TestUpdateSettings_StoresSwitchedOffNotifications(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateTraveller()
	expected := api.NotificationSettings{Offers: false, Bookings: true, Messages: false, Email: false}

	user.Patch("/me/settings", api.SettingsInput{NotificationSettings: &expected}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, testserver.Decode[api.User](user.Get("/me")).NotificationSettings)
}

func TestUpdateSettings_ChangesOnlyNamedSettings(t *testing.T) {
	t.Parallel()
	agent := testserver.New(t).CreateVerifiedAgency()
	expected := agent.User
	expected.Locale = api.LocaleAr

	actual := testserver.Decode[api.User](agent.Patch("/me/settings", api.SettingsInput{Locale: new(api.LocaleAr)}))

	assert.Equal(t, expected, actual)
}
