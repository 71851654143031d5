package market

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/internal/database"
	"safarsouq/server/internal/model"
)

func lockPool(tx *gorm.DB, poolID uuid.UUID) (model.Pool, error) {
	return takeByID[model.Pool](tx.Clauses(database.ForNoKeyUpdate), "pool", poolID)
}

func lockTripRequest(tx *gorm.DB, requestID uuid.UUID) (model.TripRequest, error) {
	return takeByID[model.TripRequest](tx.Clauses(database.ForNoKeyUpdate), "trip request", requestID)
}

func lockOffer(tx *gorm.DB, offerID uuid.UUID) (model.Offer, error) {
	return takeByID[model.Offer](selectOffers(tx).Clauses(database.ForNoKeyUpdate), "offer", offerID)
}

// lockAgencyForShare excludes a suspension of the agency, but not its other offers.
func lockAgencyForShare(tx *gorm.DB, agencyID uuid.UUID) (model.Agency, error) {
	return takeByID[model.Agency](tx.Clauses(database.ForShare).Select("id, legal_name, status"), "agency", agencyID)
}

// lockVerifiedAgency checks the actor's agency again under its lock, in case a suspension has just committed.
func lockVerifiedAgency(tx *gorm.DB, actor model.Actor) (model.Agency, error) {
	agency, err := lockAgencyForShare(tx, actor.AgencyID)
	if err != nil {
		return agency, err
	}
	actor.AgencyStatus = agency.Status
	return agency, actor.RequireVerifiedAgency()
}

// lockTripRequestWithPool locks the request's pool, if any, and then reads the request again under its lock.
func lockTripRequestWithPool(tx *gorm.DB, tripRequest model.TripRequest) (model.TripRequest, error) {
	if tripRequest.PoolID != nil {
		if _, err := lockPool(tx, *tripRequest.PoolID); err != nil {
			return model.TripRequest{}, err
		}
	}
	return lockTripRequest(tx, tripRequest.ID)
}
