package testserver

import (
	"sync/atomic"
	"time"
)

// StartTime is the time at which every test begins: noon UTC on Monday, 1 March 2027.
var StartTime = time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC)

// Clock is a clock that moves only when a test moves it.
type Clock struct {
	unixMicroseconds atomic.Int64
}

// NewClock returns a Clock at StartTime.
func NewClock() *Clock {
	clock := &Clock{}
	clock.Set(StartTime)
	return clock
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Load()).UTC()
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.unixMicroseconds.Store(now.UnixMicro())
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMicroseconds.Add(duration.Microseconds())
}
