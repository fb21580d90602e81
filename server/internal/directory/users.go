package directory

import (
	"context"

	"github.com/google/uuid"

	"readback/internal/audit"
	"readback/internal/eventlog"
)

// AddUser creates a user in existing teams. input.DisplayName must be set.
func (s *Service) AddUser(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, input UserInput) (Account, error) {
	return editDirectory(ctx, s, actor, agencyID, func(d *draft) (*Account, error) {
		if err := d.checkEmailUnused(input.Email); err != nil {
			return nil, err
		}
		account := d.getOrCreateAccount(input.Email)
		return account, d.applyInput(account, input)
	})
}

// UpdateUser changes the user who has the address email. input.Email is the address afterwards.
func (s *Service) UpdateUser(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, email string, input UserInput) (Account, error) {
	return editDirectory(ctx, s, actor, agencyID, func(d *draft) (*Account, error) {
		account, err := d.findAccount(email)
		if err != nil {
			return nil, err
		}
		delete(d.accountsByEmail, email)
		if err := d.checkEmailUnused(input.Email); err != nil {
			return nil, err
		}
		account.Email, d.accountsByEmail[input.Email] = input.Email, account
		return account, d.applyInput(account, input)
	})
}

// SetUserActive deactivates or reactivates a user. Deactivation ends the user's sessions and takes
// them out of their channels; reactivation returns them to their teams.
func (s *Service) SetUserActive(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, email string, isActive bool) (Account, error) {
	return editDirectory(ctx, s, actor, agencyID, func(d *draft) (*Account, error) {
		account, err := d.findAccount(email)
		if err == nil {
			account.IsActive = isActive
		}
		return account, err
	})
}

// RevokeTokens ends the user's sessions and makes their phones erase their data. The user can sign in again.
func (s *Service) RevokeTokens(ctx context.Context, actor audit.Actor, account Account) error {
	return s.Events.Append(ctx, account.AgencyID, func(tx *eventlog.Tx) error {
		sessionCount, err := s.sessions.RevokeUserSessions(ctx, tx, account.ID)
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx.Queries, audit.Entry{
			AgencyID: account.AgencyID, OccurredAt: tx.Now, Actor: actor, Action: "user.tokens_revoked", TargetID: account.ID,
			Details: map[string]any{"email": account.Email, "activeSessionCount": sessionCount},
		})
	})
}
