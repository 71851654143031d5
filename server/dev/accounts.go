package main

import (
	"context"
	"encoding/json"
	"fmt"
	"os"

	"safarsouq/server/api"
	"safarsouq/server/internal/model"
)

// devAccount is one entry of accounts.json.
type devAccount struct {
	api.ProfileInput
	Email        string           `json:"email"`
	Password     string           `json:"password"`
	Role         api.Role         `json:"role"`
	AgencyStatus api.AgencyStatus `json:"agencyStatus"`
	Agency       api.AgencyInput  `json:"agency"`
}

// devActors are the accounts of accounts.json, in the file's order.
type devActors struct {
	Travellers       []model.Actor
	VerifiedAgencies []model.Actor
	Reviewer         model.Actor
}

func readAccounts() ([]devAccount, error) {
	content, err := os.ReadFile(*accountsPath)
	if err != nil {
		return nil, err
	}
	var accounts []devAccount
	if err := json.Unmarshal(content, &accounts); err != nil {
		return nil, fmt.Errorf("parse %s: %w", *accountsPath, err)
	}
	return accounts, nil
}

// loadDevActors omits the accounts that have been deleted or suspended since they were seeded.
func (s *devServer) loadDevActors(ctx context.Context) (devActors, error) {
	accounts, err := readAccounts()
	if err != nil {
		return devActors{}, err
	}
	emails := make([]string, len(accounts))
	for index, account := range accounts {
		emails[index] = account.Email
	}
	var users []model.User
	err = s.DB.WithContext(ctx).Joins("Agency").Order("users.id").
		Find(&users, "email IN ? AND deletion_requested_at IS NULL", emails).Error
	if err != nil {
		return devActors{}, fmt.Errorf("find dev accounts: %w", err)
	}

	var actors devActors
	for _, user := range users {
		switch actor := model.NewActor(user); {
		case actor.Role == api.RoleTraveller:
			actors.Travellers = append(actors.Travellers, actor)
		case actor.Role == api.RoleReviewer:
			actors.Reviewer = actor
		case actor.AgencyStatus == api.AgencyStatusVerified:
			actors.VerifiedAgencies = append(actors.VerifiedAgencies, actor)
		}
	}
	return actors, nil
}
