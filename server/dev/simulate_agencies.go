package main

import (
	"context"
	"log/slog"

	"safarsouq/server/dev/simulation"
)

// startSimulatedAgencies simulates every verified agency but the first, which is left to the developer.
func (s *devServer) startSimulatedAgencies(ctx context.Context) error {
	actors, err := s.loadDevActors(ctx)
	if err != nil || len(actors.VerifiedAgencies) < 2 {
		return err
	}
	agencies, err := simulation.NewAgencies(ctx, s.Market, s.Booking, actors.VerifiedAgencies[1:])
	if err != nil {
		return err
	}
	go agencies.Run(ctx, slog.Default())
	return nil
}
