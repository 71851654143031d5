package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// adjustableClock is the real clock plus an offset. Its timers run in real time.
type adjustableClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func newAdjustableClock() *adjustableClock {
	return &adjustableClock{Clock: clockwork.NewRealClock()}
}

// Advance moves the clock by duration, which may be negative.
func (c *adjustableClock) Advance(duration time.Duration) { c.offset.Add(int64(duration)) }

func (c *adjustableClock) Now() time.Time { return c.Clock.Now().Add(time.Duration(c.offset.Load())) }

func (c *adjustableClock) Since(instant time.Time) time.Duration { return c.Now().Sub(instant) }

func (c *adjustableClock) Until(instant time.Time) time.Duration { return instant.Sub(c.Now()) }
