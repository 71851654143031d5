package main

import (
	"context"

	"safarsouq/server/internal/model"
)

// seedEmptyDatabase loads the sample data, through the real services, unless a user exists.
func (s *devServer) seedEmptyDatabase(ctx context.Context) error {
	var userCount int64
	if err := s.DB.WithContext(ctx).Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	seedSteps := []func(context.Context) error{
		s.seedAccounts,
		s.seedBookings,
		s.seedMarket,
	}
	for _, runStep := range seedSteps {
		if err := runStep(ctx); err != nil {
			return err
		}
	}
	return nil
}
