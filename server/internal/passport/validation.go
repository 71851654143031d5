package passport

import (
	"fmt"
	"regexp"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/reference"
)

var (
	latinNamePattern = regexp.MustCompile(`^'?\p{Latin}[\p{Latin} '.,-]*$`)
	numberPattern    = regexp.MustCompile(`^[A-Z0-9]{5,20}$`)
	// Phone keyboards substitute typographic apostrophes and hyphens.
	punctuationReplacer = strings.NewReplacer("’", "'", "‘", "'", "ʼ", "'", "‐", "-", "–", "-")
)

// Normalize returns passport in the form in which it is validated and stored.
func Normalize(passport api.PassportInput) api.PassportInput {
	passport.GivenName = normalizeName(passport.GivenName)
	passport.FamilyName = normalizeName(passport.FamilyName)
	passport.Number = normalizeNumber(passport.Number)
	return passport
}

func normalizeName(name string) string {
	return strings.Join(strings.Fields(punctuationReplacer.Replace(norm.NFC.String(name))), " ")
}

func normalizeNumber(number string) string {
	groups := strings.Fields(strings.ReplaceAll(number, "-", " "))
	return strings.ToUpper(strings.Join(groups, ""))
}

// Validate returns a 400 unless the normalized passports fit the party of trip on lastFlightDate.
func Validate(passports []api.PassportInput, trip api.Trip, lastFlightDate, now time.Time) error {
	var fieldErrors apperror.FieldErrors
	expectedAgeGroups := listAgeGroups(trip)
	if len(passports) != len(expectedAgeGroups) {
		fieldErrors.AddLimit("passports", api.FieldErrorCodePassportCountMismatch, len(expectedAgeGroups))
		return fieldErrors.Err()
	}

	isAgeMismatched := findAgeMismatches(passports, expectedAgeGroups, lastFlightDate)
	for index, passport := range passports {
		addError := func(field string, code api.FieldErrorCode) {
			fieldErrors.Add(fmt.Sprintf("passports.%d.%s", index, field), code)
		}
		validateNames(passport, addError)
		validateCountries(passport, addError)
		validateNumber(passport, passports[:index], addError)
		if passport.BirthDate.After(now) {
			addError("birthDate", api.FieldErrorCodeBirthDateInFuture)
		} else if isAgeMismatched[index] {
			addError("birthDate", api.FieldErrorCodeAgesMismatch)
		}
		if passport.Expiry.Before(lastFlightDate) {
			addError("expiry", api.FieldErrorCodePassportExpiresBeforeTrip)
		}
	}
	return fieldErrors.Err()
}

type addErrorFunc func(field string, code api.FieldErrorCode)

func validateNames(passport api.PassportInput, addError addErrorFunc) {
	if passport.GivenName == "" && passport.FamilyName == "" {
		addError("givenName", api.FieldErrorCodeRequired)
	}
	if passport.GivenName != "" && !latinNamePattern.MatchString(passport.GivenName) {
		addError("givenName", api.FieldErrorCodeLatinLettersRequired)
	}
	if passport.FamilyName != "" && !latinNamePattern.MatchString(passport.FamilyName) {
		addError("familyName", api.FieldErrorCodeLatinLettersRequired)
	}
}

func validateCountries(passport api.PassportInput, addError addErrorFunc) {
	if !reference.IsCountry(passport.Nationality) {
		addError("nationality", api.FieldErrorCodeUnknownCountry)
	}
	if !reference.IsCountry(passport.IssuingCountry) {
		addError("issuingCountry", api.FieldErrorCodeUnknownCountry)
	}
}

func validateNumber(passport api.PassportInput, earlierPassports []api.PassportInput, addError addErrorFunc) {
	if !numberPattern.MatchString(passport.Number) {
		addError("number", api.FieldErrorCodeInvalidPassportNumber)
		return
	}
	for _, earlier := range earlierPassports {
		if earlier.Number == passport.Number && earlier.IssuingCountry == passport.IssuingCountry {
			addError("number", api.FieldErrorCodeDuplicatePassport)
			return
		}
	}
}
