package market

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
	"safarsouq/server/internal/model"
)

// lockedTarget is a private request or a pool whose row the transaction has locked.
type lockedTarget struct {
	model.OfferTarget
	// undecidedRequests belong to the travellers who can still select one of the target's offers.
	undecidedRequests []model.TripRequest
}

// getTargetID returns whichever of requestID and poolID is set, or a 400 unless exactly one is.
func getTargetID(requestID, poolID *uuid.UUID) (uuid.UUID, error) {
	switch {
	case requestID != nil && poolID != nil:
		return uuid.Nil, apperror.NewInvalidField("poolId", api.FieldErrorCodeInvalid)
	case requestID != nil:
		return *requestID, nil
	case poolID != nil:
		return *poolID, nil
	default:
		return uuid.Nil, apperror.NewInvalidField("requestId", api.FieldErrorCodeRequired)
	}
}

func lockTarget(tx *gorm.DB, requestID, poolID *uuid.UUID) (lockedTarget, error) {
	targetID, err := getTargetID(requestID, poolID)
	if err != nil {
		return lockedTarget{}, err
	}
	if poolID != nil {
		return lockPoolTarget(tx, targetID)
	}
	tripRequest, err := lockTripRequest(tx.Where("pool_id IS NULL"), targetID)
	return lockedTarget{tripRequest.ToTarget(), []model.TripRequest{tripRequest}}, err
}

func lockPoolTarget(tx *gorm.DB, poolID uuid.UUID) (lockedTarget, error) {
	pool, err := lockPool(tx, poolID)
	if err != nil {
		return lockedTarget{}, err
	}
	members, err := findPoolMembers(tx, poolID)
	hasSelected := func(member model.TripRequest) bool { return member.Status == api.TripRequestStatusSelected }
	return lockedTarget{pool.ToTarget(), slices.DeleteFunc(members, hasSelected)}, err
}
