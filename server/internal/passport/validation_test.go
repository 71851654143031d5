package passport_test

import (
	"errors"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
	"safarsouq/server/internal/passport"
	"safarsouq/server/internal/testserver"
)

var lastFlightDate = testserver.NewDate(2027, time.March, 19).Time

// listErrors returns each field error as "<field>: <code>".
func listErrors(trip api.Trip, passports []api.PassportInput) []string {
	err := passport.Validate(model.MapSlice(passports, passport.Normalize), trip, lastFlightDate, testserver.StartTime)
	appError, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		return nil
	}
	return model.MapSlice(appError.Fields, func(fieldError api.FieldError) string {
		return fmt.Sprintf("%s: %s", fieldError.Field, fieldError.Code)
	})
}

func listAdultErrors(applyOverride func(*api.PassportInput)) []string {
	passports := testserver.NewPassports(1)
	applyOverride(&passports[0])
	return listErrors(api.Trip{Adults: 1}, passports)
}

func TestNormalize_UppercasesNumberAndDropsSeparators(t *testing.T) {
	t.Parallel()
	for _, number := range []string{"ab 123456", " AB-123456 ", "ab\u00a0123 456"} {
		assert.Equal(t, "AB123456", passport.Normalize(api.PassportInput{Number: number}).Number)
	}
}

func TestNormalize_ReplacesTypographicApostrophe(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "O'Neil", passport.Normalize(api.PassportInput{FamilyName: " O’Neil "}).FamilyName)
}

func TestValidate_AcceptsLatinNames(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"O'Neil", "O’Neil", "Al-Harbi", "van der Berg", "Müller", "Mu\u0308ller", "King Jr."} {
		assert.Empty(t, listAdultErrors(func(input *api.PassportInput) { input.FamilyName = name }), name)
	}
}

func TestValidate_AcceptsSingleNameInEitherField(t *testing.T) {
	t.Parallel()
	assert.Empty(t, listAdultErrors(func(input *api.PassportInput) { input.GivenName = "" }))
	assert.Empty(t, listAdultErrors(func(input *api.PassportInput) { input.FamilyName = "" }))
}

func TestValidate_RequiresOneName(t *testing.T) {
	t.Parallel()
	actual := listAdultErrors(func(input *api.PassportInput) { input.GivenName, input.FamilyName = " ", "" })

	assert.Equal(t, []string{"passports.0.givenName: required"}, actual)
}

func TestValidate_RequiresLatinSpelling(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"عبد الله", "Иван", "Sara2", "-"} {
		actual := listAdultErrors(func(input *api.PassportInput) { input.GivenName = name })

		assert.Equal(t, []string{"passports.0.givenName: latin_letters_required"}, actual, name)
	}
}

func TestValidate_RejectsMalformedNumber(t *testing.T) {
	t.Parallel()
	for _, number := range []string{"", "A123", "AB#123456", strings.Repeat("1", 21)} {
		actual := listAdultErrors(func(input *api.PassportInput) { input.Number = number })

		assert.Equal(t, []string{"passports.0.number: invalid_passport_number"}, actual, number)
	}
}

func TestValidate_RejectsUnknownCountries(t *testing.T) {
	t.Parallel()
	actual := listAdultErrors(func(input *api.PassportInput) { input.Nationality, input.IssuingCountry = "ZZ", "ZZ" })

	assert.Equal(t, []string{"passports.0.nationality: unknown_country", "passports.0.issuingCountry: unknown_country"}, actual)
}

func TestValidate_RejectsExpiryBeforeLastFlight(t *testing.T) {
	t.Parallel()
	actual := listAdultErrors(func(input *api.PassportInput) { input.Expiry.Time = lastFlightDate.AddDate(0, 0, -1) })

	assert.Equal(t, []string{"passports.0.expiry: passport_expires_before_trip"}, actual)
}

func TestValidate_AcceptsExpiryOnDateOfLastFlight(t *testing.T) {
	t.Parallel()
	assert.Empty(t, listAdultErrors(func(input *api.PassportInput) { input.Expiry.Time = lastFlightDate }))
}

func TestValidate_RejectsFutureBirthDate(t *testing.T) {
	t.Parallel()
	actual := listAdultErrors(func(input *api.PassportInput) { input.BirthDate = testserver.NewDate(2027, time.January, 10) })

	assert.Equal(t, []string{"passports.0.birthDate: birth_date_in_future"}, actual)
}

func TestValidate_RejectsDuplicatePassport(t *testing.T) {
	t.Parallel()
	passports := testserver.NewPassports(2)
	passports[1].Number = strings.ToLower(passports[0].Number)

	assert.Equal(t, []string{"passports.1.number: duplicate_passport"}, listErrors(api.Trip{Adults: 2}, passports))
}

func TestValidate_RequiresOnePassportPerTraveller(t *testing.T) {
	t.Parallel()
	actual := listErrors(api.Trip{Adults: 2, Infants: 1}, testserver.NewPassports(2))

	assert.Equal(t, []string{"passports: passport_count_mismatch"}, actual)
}

func TestValidate_ChecksAgesOnDateOfLastFlight(t *testing.T) {
	t.Parallel()
	mismatch := []string{"passports.1.birthDate: ages_mismatch"}
	cases := map[string]struct {
		trip      api.Trip
		birthDate api.CalendarDate
		expected  []string
	}{
		"infant turns 2 a day later": {api.Trip{Adults: 1, Infants: 1}, testserver.NewDate(2025, time.March, 20), nil},
		"infant turns 2 that day":    {api.Trip{Adults: 1, Infants: 1}, testserver.NewDate(2025, time.March, 19), mismatch},
		"child turns 12 a day later": {api.Trip{Adults: 1, Children: 1}, testserver.NewDate(2015, time.March, 20), nil},
		"child turns 12 that day":    {api.Trip{Adults: 1, Children: 1}, testserver.NewDate(2015, time.March, 19), mismatch},
	}
	for name, testCase := range cases {
		passports := testserver.NewPassports(2)
		passports[1].BirthDate = testCase.birthDate

		assert.Equal(t, testCase.expected, listErrors(testCase.trip, passports), name)
	}
}

func TestValidate_AcceptsAgeGroupsInAnyOrder(t *testing.T) {
	t.Parallel()
	passports := testserver.NewPassports(2)
	passports[0].BirthDate = testserver.NewDate(2020, time.May, 1)

	assert.Empty(t, listErrors(api.Trip{Adults: 1, Children: 1}, passports))
}
