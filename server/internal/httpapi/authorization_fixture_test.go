package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"safarsouq/server/api"
	"safarsouq/server/internal/testserver"
)

type caller string

const (
	anonymous caller = "anonymous"
	// ownerTraveller and ownerAgent own the resources of authorizationFixture.
	ownerTraveller    caller = "owner traveller"
	ownerAgent        caller = "owner agent"
	otherTraveller    caller = "other traveller"
	otherAgent        caller = "other verified agent"
	unregisteredAgent caller = "agent without agency"
	pendingAgent      caller = "pending agent"
	rejectedAgent     caller = "rejected agent"
	suspendedAgent    caller = "suspended agent"
	anyReviewer       caller = "reviewer"
)

var (
	travellers     = []caller{ownerTraveller, otherTraveller}
	verifiedAgents = []caller{ownerAgent, otherAgent}
	agents         = slices.Concat(verifiedAgents, []caller{unregisteredAgent, pendingAgent, rejectedAgent, suspendedAgent})
	reviewers      = []caller{anyReviewer}
	bookingParties = []caller{ownerTraveller, ownerAgent}
	signedInUsers  = slices.Concat(travellers, agents, reviewers)
	allCallers     = slices.Concat([]caller{anonymous}, signedInUsers)
)

// authorizationFixture holds one client per caller, and one resource of each kind.
type authorizationFixture struct {
	server         *testserver.Server
	clients        map[caller]*testserver.Client
	tripRequest    api.TripRequest
	offer          api.Offer
	agencyInput    api.AgencyInput
	poolID         api.UUID
	bookingID      api.UUID
	attachmentID   api.UUID
	notificationID api.UUID
	deletedUserID  api.UUID
}

func createAuthorizationFixture(t *testing.T) authorizationFixture {
	t.Helper()
	server := testserver.New(t)
	booking, deletedUser := server.CreateBooking(), server.CreateTraveller()
	deletedUser.Delete("/me").RequireStatus(http.StatusAccepted)
	clients := map[caller]*testserver.Client{
		anonymous:         server.NewAnonymousClient(),
		ownerTraveller:    booking.Traveller,
		ownerAgent:        booking.Agent,
		otherTraveller:    server.CreateTraveller(),
		otherAgent:        server.CreateVerifiedAgency(),
		unregisteredAgent: server.CreateUser(api.RoleAgent),
		pendingAgent:      server.CreateAgency(api.AgencyStatusPending),
		rejectedAgent:     server.CreateAgency(api.AgencyStatusRejected),
		suspendedAgent:    server.CreateAgency(api.AgencyStatusSuspended),
		anyReviewer:       server.CreateReviewer(),
	}
	tripRequest := booking.Traveller.PostTripRequest()
	return authorizationFixture{
		server:         server,
		clients:        clients,
		tripRequest:    tripRequest,
		offer:          booking.Agent.SubmitOffer(tripRequest),
		agencyInput:    clients[rejectedAgent].PrepareAgencyInput(),
		poolID:         *booking.Traveller.PostTripRequest(testserver.InPool).PoolID,
		bookingID:      booking.ID,
		attachmentID:   testserver.Decode[api.Attachment](booking.UploadPDF(booking.Agent)).ID,
		notificationID: booking.Traveller.ListNotifications()[0].ID,
		deletedUserID:  deletedUser.User.ID,
	}
}

// insertIDs replaces the placeholder in a path or a room name with the id of the fixture's resource.
func (f authorizationFixture) insertIDs(template string) string {
	return strings.NewReplacer(
		"{request}", f.tripRequest.ID.String(),
		"{pool}", f.poolID.String(),
		"{offer}", f.offer.ID.String(),
		"{booking}", f.bookingID.String(),
		"{attachment}", f.attachmentID.String(),
		"{notification}", f.notificationID.String(),
		"{deletedUser}", f.deletedUserID.String(),
		"{traveller}", f.clients[ownerTraveller].User.ID.String(),
		"{agency}", f.clients[ownerAgent].User.AgencyID.String(),
		"{rejectedAgency}", f.clients[rejectedAgent].User.AgencyID.String(),
		"{rejectedAgencyLicence}", f.agencyInput.LicenceFileID.String(),
	).Replace(template)
}
