// Package ratelimit counts attempts per key in this process's memory.
package ratelimit

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/sethvargo/go-limiter"
	"github.com/sethvargo/go-limiter/memorystore"

	"safarsouq/server/api"
	"safarsouq/server/internal/apperror"
)

// Limiter allows each key maxAttempts attempts per interval.
type Limiter struct {
	store       limiter.Store
	maxAttempts uint32
	interval    time.Duration
}

// New returns a limiter, which the caller must close.
func New(maxAttempts uint32, interval time.Duration) (*Limiter, error) {
	store, err := memorystore.New(&memorystore.Config{
		Tokens:        uint64(maxAttempts),
		Interval:      interval,
		SweepInterval: interval,
		SweepMinTTL:   interval,
	})
	if err != nil {
		return nil, fmt.Errorf("create rate limiter: %w", err)
	}
	return &Limiter{store: store, maxAttempts: maxAttempts, interval: interval}, nil
}

// CountAttempt records an attempt for key, and returns a 429 if it exceeds the limit.
func (l *Limiter) CountAttempt(ctx context.Context, key string) error {
	_, _, resetUnixNano, isAllowed, err := l.store.Take(ctx, key)
	if err != nil || isAllowed {
		return err
	}
	refusal := apperror.New(http.StatusTooManyRequests, api.ProblemCodeRateLimited,
		"more than %d attempts in %s", l.maxAttempts, l.interval)
	refusal.RetryAfter = max(time.Until(time.Unix(0, int64(resetUnixNano))), time.Second) //nolint:gosec // Fits until 2262.
	return refusal.WithLimit(int(l.maxAttempts))
}

// ResetAttempts clears the count of key.
func (l *Limiter) ResetAttempts(ctx context.Context, key string) error {
	return l.store.Set(ctx, key, uint64(l.maxAttempts), l.interval)
}

// Close stops the goroutine that removes idle keys.
func (l *Limiter) Close() {
	_ = l.store.Close(context.Background()) // The memory store returns no error.
}
