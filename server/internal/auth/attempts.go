package auth

import (
	"context"
	"fmt"
	"time"

	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/problem"
)

const (
	attemptCodeRequest = "code_request"
	attemptWrongCode   = "wrong_code"

	longestAttemptWindow = 24 * time.Hour
)

type attemptLimit struct {
	count  int
	window time.Duration
}

var attemptLimits = map[string][]attemptLimit{
	attemptCodeRequest: {{count: 10, window: 10 * time.Minute}},
	attemptWrongCode:   {{count: 20, window: longestAttemptWindow}, {count: 5, window: 10 * time.Minute}},
}

// checkAttemptLimits locks the account until tx ends, so that concurrent attempts are counted one by one.
func checkAttemptLimits(ctx context.Context, tx *database.Tx, account account, kind string, now time.Time) error {
	if err := tx.LockSignInAccount(ctx, account.hmac); err != nil {
		return fmt.Errorf("lock account: %w", err)
	}
	newestFirst, err := tx.ListSignInAttemptTimes(ctx, store.ListSignInAttemptTimesParams{AccountHmac: account.hmac, Kind: kind})
	if err != nil {
		return fmt.Errorf("list sign-in attempts: %w", err)
	}
	var refusal error
	var longestDelay time.Duration
	for _, limit := range attemptLimits[kind] {
		if len(newestFirst) < limit.count {
			continue
		}
		if delay := newestFirst[limit.count-1].Add(limit.window).Sub(now); delay > longestDelay {
			longestDelay = delay
			refusal = problem.RateLimited(delay, "the account has reached %d attempts of kind %s in %s", limit.count, kind, limit.window)
		}
	}
	return refusal
}

func recordAttempt(ctx context.Context, tx *database.Tx, account account, kind string, now time.Time) error {
	return tx.InsertSignInAttempt(ctx, store.InsertSignInAttemptParams{AccountHmac: account.hmac, Kind: kind, AttemptedAt: now})
}
