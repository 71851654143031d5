package model

import (
	"reflect"
	"slices"

	"safarsouq/server/api"
)

// OfferRevision records how a version of an offer differs from the one before it.
type OfferRevision struct {
	Changes []api.OfferChange `json:"changes"`
	// PreviousPrice is nil unless the price changed.
	PreviousPrice *Price `json:"previousPrice,omitempty"`
}

// Revise replaces the offer's terms and starts a new version.
func (o *Offer) Revise(terms OfferTerms) {
	revision := OfferRevision{Changes: listChanges(o.OfferTerms, terms)}
	if slices.Contains(revision.Changes, api.OfferChangePrice) {
		revision.PreviousPrice = new(o.Price)
	}
	o.OfferTerms = terms
	o.LastRevision = &revision
	o.Status = api.OfferStatusRevised
	o.Version++
}

func listChanges(before, after OfferTerms) []api.OfferChange {
	changes := []api.OfferChange{}
	addUnless := func(isUnchanged bool, change api.OfferChange) {
		if !isUnchanged {
			changes = append(changes, change)
		}
	}
	addUnless(isSamePrice(before.Price, after.Price), api.OfferChangePrice)
	addUnless(reflect.DeepEqual(before.Segments, after.Segments), api.OfferChangeFlights)
	addUnless(before.CabinBag == after.CabinBag && before.CheckedBagKg == after.CheckedBagKg, api.OfferChangeBaggage)
	addUnless(reflect.DeepEqual(before.Hotel, after.Hotel), api.OfferChangeHotel)
	addUnless(slices.Equal(before.Inclusions, after.Inclusions), api.OfferChangeInclusions)
	addUnless(slices.Equal(before.Exclusions, after.Exclusions), api.OfferChangeExclusions)
	addUnless(hasSameConditions(before, after), api.OfferChangeConditions)
	addUnless(before.ValidUntil.Equal(after.ValidUntil), api.OfferChangeValidity)
	return changes
}

// isSamePrice ignores the total of a pool offer, which follows the pool's seat count.
func isSamePrice(before, after Price) bool {
	if before.InfantPrice != nil {
		before.TotalPrice = after.TotalPrice
	}
	return reflect.DeepEqual(before, after)
}

func hasSameConditions(before, after OfferTerms) bool {
	return before.Refundable == after.Refundable &&
		before.ChangeTerms == after.ChangeTerms &&
		before.CancellationTerms == after.CancellationTerms
}
