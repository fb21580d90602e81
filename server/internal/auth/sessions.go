package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/eventlog"
)

const tokenLifetime = 30 * 24 * time.Hour

// Grant is a new token and its owner.
type Grant struct {
	Token    string
	AgencyID uuid.UUID
	UserID   uuid.UUID
}

// StartSession stores a session for a user whose identity is already proven.
func (s *Service) StartSession(ctx context.Context, queries *store.Queries, agencyID, userID uuid.UUID) (Grant, error) {
	now := s.Clock.Now()
	session := store.InsertSessionParams{ID: uuid.New(), UserID: userID, CreatedAt: now, ExpiresAt: now.Add(tokenLifetime)}
	if err := queries.InsertSession(ctx, session); err != nil {
		return Grant{}, fmt.Errorf("store session: %w", err)
	}
	token, err := s.signToken(session.ID, userID, session.ExpiresAt)
	return Grant{Token: token, AgencyID: agencyID, UserID: userID}, err
}

// RefreshToken returns another token for the caller's session. Earlier tokens stay valid until they expire.
func (s *Service) RefreshToken(ctx context.Context, caller core.Caller) (Grant, error) {
	expiresAt := s.Clock.Now().Add(tokenLifetime)
	if err := s.Queries.ExtendSession(ctx, store.ExtendSessionParams{ID: caller.SessionID, ExpiresAt: expiresAt}); err != nil {
		return Grant{}, fmt.Errorf("extend session: %w", err)
	}
	token, err := s.signToken(caller.SessionID, caller.UserID, expiresAt)
	return Grant{Token: token, AgencyID: caller.AgencyID, UserID: caller.UserID}, err
}

// SignOut ends the caller's session, with all its tokens and sockets.
func (s *Service) SignOut(ctx context.Context, caller core.Caller) error {
	return s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) error {
		if err := tx.EndSession(ctx, store.EndSessionParams{ID: caller.SessionID, Now: tx.Now}); err != nil {
			return fmt.Errorf("end session: %w", err)
		}
		tx.Emit(eventlog.SessionEnded, caller.SessionID, eventlog.Audience{})
		if err := s.onSignOut(ctx, tx, caller.UserID); err != nil {
			return err
		}
		return s.onSessionEnd(ctx, tx, caller.UserID)
	})
}

// EndUserSessions ends every session and pending code of a user, and returns how many sessions were
// active. The user's phones keep their data.
func (s *Service) EndUserSessions(ctx context.Context, tx *eventlog.Tx, userID uuid.UUID) (int, error) {
	// This comes first because it waits for a sign-in that has consumed the codes, whose session must end too.
	if _, err := tx.DeleteUserSignInCodes(ctx, userID); err != nil {
		return 0, fmt.Errorf("delete codes: %w", err)
	}
	sessionIDs, err := tx.EndUserSessions(ctx, store.EndUserSessionsParams{UserID: userID, Now: tx.Now})
	if err != nil {
		return 0, fmt.Errorf("end sessions: %w", err)
	}
	for _, sessionID := range sessionIDs {
		tx.Emit(eventlog.SessionEnded, sessionID, eventlog.Audience{})
	}
	return len(sessionIDs), s.onSessionEnd(ctx, tx, userID)
}

// RevokeUserSessions is like EndUserSessions, but the user's phones get token_revoked and erase their data.
func (s *Service) RevokeUserSessions(ctx context.Context, tx *eventlog.Tx, userID uuid.UUID) (int, error) {
	activeCount, err := s.EndUserSessions(ctx, tx, userID)
	if err != nil {
		return 0, err
	}
	return activeCount, tx.RevokeUserSessions(ctx, store.RevokeUserSessionsParams{UserID: userID, Now: tx.Now})
}
