// Package auth signs users in with e-mailed codes, and issues and checks their tokens.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"

	"readback/internal/core"
	"readback/internal/eventlog"
)

// CleanupScanName is the name of the scan that deletes expired codes and attempts.
const CleanupScanName = "sign-in-cleanup"

const cleanupInterval = 10 * time.Minute

// SessionEndHook runs in the transaction in which a user signs out or has every session ended.
type SessionEndHook func(ctx context.Context, tx *eventlog.Tx, userID uuid.UUID) error

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	secret       []byte
	onSessionEnd SessionEndHook
	onSignOut    SessionEndHook
}

// NewService returns the service. secret signs tokens and keys the stored form of codes.
// onSessionEnd runs however a session ends, and onSignOut only when its user ends it.
func NewService(dependencies core.Dependencies, secret string, onSessionEnd, onSignOut SessionEndHook) *Service {
	s := &Service{Dependencies: dependencies, secret: []byte(secret), onSessionEnd: onSessionEnd, onSignOut: onSignOut}
	s.Jobs.RegisterScan(CleanupScanName, cleanupInterval, s.deleteExpiredRows)
	return s
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	now := s.Clock.Now()
	return errors.Join(
		s.Queries.DeleteExpiredSignInCodes(ctx, now),
		s.Queries.DeleteOldSignInAttempts(ctx, now.Add(-longestAttemptWindow)),
	)
}

// computeHMAC ends each part with a zero byte, which no part and no token contains.
func (s *Service) computeHMAC(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	for _, part := range parts {
		mac.Write(append([]byte(part), 0))
	}
	return mac.Sum(nil)
}
