// Package clocktest provides a clock that moves only when it is told to.
package clocktest

import (
	"sync/atomic"
	"time"
)

// Clock implements clock.Clock and is safe for concurrent use.
type Clock struct {
	unixMicro atomic.Int64
}

// New returns a clock that is stopped at now.
func New(now time.Time) *Clock {
	c := &Clock{}
	c.Set(now)
	return c
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	return time.UnixMicro(c.unixMicro.Load()).UTC()
}

// Set moves the clock to now, in either direction.
func (c *Clock) Set(now time.Time) {
	c.unixMicro.Store(now.UnixMicro())
}

// Advance moves the clock by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMicro.Add(duration.Microseconds())
}
