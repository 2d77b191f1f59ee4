package apitest

import (
	"sync"
	"time"
)

// FakeClock moves only when a test advances it.
type FakeClock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewFakeClock returns a clock that shows 2027-01-22 09:00 UTC.
func NewFakeClock() *FakeClock {
	return &FakeClock{now: time.Date(2027, time.January, 22, 9, 0, 0, 0, time.UTC)}
}

// Now replaces time.Now.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// AdvanceTime moves the clock forward by duration.
func (c *FakeClock) AdvanceTime(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
