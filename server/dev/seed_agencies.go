package main

import (
	"context"
	"time"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

// verifiedAgencyAge puts a verification before the agency's sample offers.
const verifiedAgencyAge = 200 * 24 * time.Hour

// seedAgency registers the account's agency and, unless it is to stay pending, decides about it. The
// reviewer must precede it in accounts.json.
func (s *devServer) seedAgency(ctx context.Context, agent model.Actor, account devAccount) error {
	if account.AgencyStatus == api.AgencyStatusVerified {
		s.clock.Advance(-verifiedAgencyAge)
		defer s.clock.Advance(verifiedAgencyAge)
	}
	form, err := newSampleUpload("licence.png")
	if err != nil {
		return err
	}
	licenceFile, err := s.Agency.UploadLicenceFile(ctx, agent, form)
	if err != nil {
		return err
	}
	account.Agency.LicenceFileID = licenceFile.ID
	agency, err := s.Agency.RegisterAgency(ctx, agent, account.Agency, nil)
	if err != nil || account.AgencyStatus == api.AgencyStatusPending {
		return err
	}
	actors, err := s.loadDevActors(ctx)
	if err != nil {
		return err
	}
	_, err = s.Agency.UpdateAgencyStatus(ctx, actors.Reviewer, agency.ID, api.AgencyStatusInput{Status: account.AgencyStatus})
	return err
}
