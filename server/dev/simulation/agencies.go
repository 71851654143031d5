package simulation

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"

	"safarsouq/server/api"
	"safarsouq/server/internal/booking"
	"safarsouq/server/internal/market"
	"safarsouq/server/internal/model"
)

const (
	turnInterval = 2 * time.Second
	pageSize     = 100
)

// Agencies answers new Market items on behalf of verified agencies, one agency per turn.
type Agencies struct {
	market    *market.Service
	booking   *booking.Service
	agents    []model.Actor
	turnCount int
	// ignoredItemIDs already took offers at the start, so the sample data keeps its states.
	ignoredItemIDs []uuid.UUID
	// offersToDiscount are revised on the first agency's next turn.
	offersToDiscount []api.Offer
}

// NewAgencies returns a simulation of the agencies of agents, which must not be empty.
func NewAgencies(ctx context.Context, marketService *market.Service, bookingService *booking.Service, agents []model.Actor) (*Agencies, error) {
	page, err := marketService.ListMarketItems(ctx, agents[0], api.ListMarketItemsParams{Limit: new(pageSize)})
	if err != nil {
		return nil, err
	}
	agencies := &Agencies{market: marketService, booking: bookingService, agents: agents}
	for _, item := range page.Items {
		if len(item.AllowedActions) > 0 {
			agencies.ignoredItemIDs = append(agencies.ignoredItemIDs, item.ID)
		}
	}
	return agencies, nil
}

// Run calls RunTurn every two seconds until ctx is cancelled.
func (a *Agencies) Run(ctx context.Context, logger *slog.Logger) {
	ticks := time.Tick(turnInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := a.RunTurn(ctx); err != nil && ctx.Err() == nil {
				logger.WarnContext(ctx, "simulated agency's call failed", "error", err)
			}
		}
	}
}

// RunTurn lets the next agency answer each item on which it has no live offer, and each new booking.
func (a *Agencies) RunTurn(ctx context.Context) error {
	agencyIndex := a.turnCount % len(a.agents)
	a.turnCount++
	err := SendPaymentInstructions(ctx, a.booking, a.agents[agencyIndex])
	if agencyIndex == 0 {
		err = errors.Join(err, a.discountOffers(ctx))
	}
	return errors.Join(err, a.answerItems(ctx, agencyIndex))
}

func (a *Agencies) answerItems(ctx context.Context, agencyIndex int) error {
	agent := a.agents[agencyIndex]
	page, err := a.market.ListMarketItems(ctx, agent, api.ListMarketItemsParams{View: new(api.MarketViewNoOffer), Limit: new(pageSize)})
	for _, item := range page.Items {
		if len(item.AllowedActions) == 0 || slices.Contains(a.ignoredItemIDs, item.ID) {
			continue
		}
		offer, submitErr := SubmitOffer(ctx, a.market, agent, item.ID, agencyIndex)
		if submitErr == nil && agencyIndex == 0 {
			a.offersToDiscount = append(a.offersToDiscount, offer)
		}
		err = errors.Join(err, submitErr)
	}
	return err
}

func (a *Agencies) discountOffers(ctx context.Context) (err error) {
	for _, offer := range a.offersToDiscount {
		_, reviseErr := a.market.ReviseOffer(ctx, a.agents[0], offer.ID, NewDiscount(offer))
		err = errors.Join(err, reviseErr)
	}
	a.offersToDiscount = nil
	return err
}

// SubmitOffer submits the result of NewOffer as agent.
func SubmitOffer(ctx context.Context, marketService *market.Service, agent model.Actor, itemID uuid.UUID, agencyIndex int) (api.Offer, error) {
	detail, err := marketService.GetMarketItem(ctx, agent, itemID)
	if err != nil {
		return api.Offer{}, err
	}
	if len(detail.Item.AllowedActions) == 0 {
		return api.Offer{}, model.ErrWindowClosed
	}
	return marketService.SubmitOffer(ctx, agent, NewOffer(detail, agencyIndex), nil)
}
