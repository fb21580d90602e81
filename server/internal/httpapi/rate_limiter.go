package httpapi

import (
	"sync"
	"time"

	"golang.org/x/time/rate"

	"readback/internal/clock"
	"readback/internal/problem"
)

const (
	burstSeconds  = 10
	evictInterval = time.Minute
)

// rateLimiter keeps a token bucket for each key.
type rateLimiter struct {
	perSecond int
	clock     clock.Clock

	mutex         sync.Mutex
	buckets       map[string]*rate.Limiter
	lastEvictedAt time.Time
}

func newRateLimiter(perSecond int, clock clock.Clock) *rateLimiter {
	return &rateLimiter{perSecond: perSecond, clock: clock, buckets: map[string]*rate.Limiter{}}
}

// admit takes one token from the key's bucket, or returns a rate_limited problem.
func (l *rateLimiter) admit(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.clock.Now()
	l.evictFullBuckets(now)

	bucket := l.buckets[key]
	if bucket == nil {
		bucket = rate.NewLimiter(rate.Limit(l.perSecond), l.perSecond*burstSeconds)
		l.buckets[key] = bucket
	}
	if !bucket.AllowN(now, 1) {
		return problem.RateLimited(time.Second, "the request rate must be at most %d per second", l.perSecond)
	}
	return nil
}

// evictFullBuckets bounds memory: a full bucket is the same as none.
func (l *rateLimiter) evictFullBuckets(now time.Time) {
	if now.Sub(l.lastEvictedAt) < evictInterval {
		return
	}
	l.lastEvictedAt = now
	for key, bucket := range l.buckets {
		if bucket.TokensAt(now) >= float64(bucket.Burst()) {
			delete(l.buckets, key)
		}
	}
}
