package passport

import (
	"slices"
	"time"

	"safarsouq/server/api"
)

type ageGroup int

const (
	ageGroupAdult ageGroup = iota
	ageGroupChild
	ageGroupInfant
)

// The ages from which airlines charge child and adult fares.
const (
	minChildAge = 2
	minAdultAge = 12
)

// listAgeGroups returns one age group per traveller of trip, sorted as on the passport form.
func listAgeGroups(trip api.Trip) []ageGroup {
	return slices.Concat(
		slices.Repeat([]ageGroup{ageGroupAdult}, trip.Adults),
		slices.Repeat([]ageGroup{ageGroupChild}, trip.Children),
		slices.Repeat([]ageGroup{ageGroupInfant}, trip.Infants),
	)
}

func getAgeGroup(birthDate, date time.Time) ageGroup {
	switch {
	case date.Before(birthDate.AddDate(minChildAge, 0, 0)):
		return ageGroupInfant
	case date.Before(birthDate.AddDate(minAdultAge, 0, 0)):
		return ageGroupChild
	default:
		return ageGroupAdult
	}
}

// findAgeMismatches reports no mismatch if the passports hold the expected age groups in any order.
// Otherwise it reports each passport whose age group differs from the one expected at its index.
func findAgeMismatches(passports []api.PassportInput, expected []ageGroup, date time.Time) []bool {
	actual := make([]ageGroup, len(passports))
	for index, passport := range passports {
		actual[index] = getAgeGroup(passport.BirthDate.Time, date)
	}
	isMismatched := make([]bool, len(passports))
	if slices.Equal(slices.Sorted(slices.Values(actual)), expected) {
		return isMismatched
	}
	for index := range passports {
		isMismatched[index] = actual[index] != expected[index]
	}
	return isMismatched
}
