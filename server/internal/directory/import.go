package directory

import (
	"context"

	"github.com/google/uuid"

	"readback/internal/audit"
	"readback/internal/database"
	"readback/internal/database/store"
)

// ImportResult says what an import changes.
type ImportResult struct {
	CreatedUserCount   int `json:"createdUserCount"`
	UpdatedUserCount   int `json:"updatedUserCount"`
	UnchangedUserCount int `json:"unchangedUserCount"`
	CreatedTeamCount   int `json:"createdTeamCount"`
	// DeactivatedEmails lists the imported users who are deactivated, which an import does not undo.
	DeactivatedEmails []string       `json:"deactivatedEmails"`
	Changes           []ImportChange `json:"changes"`
}

// ImportChange is one changed user or team, as the audit log describes it.
type ImportChange struct {
	Action  string         `json:"action"`
	Details map[string]any `json:"details"`
}

// ImportUsers creates or updates users by address and creates missing teams, all or nothing. Users
// that inputs does not list are left alone. Addresses must be distinct, and DisplayName must be set.
func (s *Service) ImportUsers(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, inputs []UserInput) (ImportResult, error) {
	return editDirectory(ctx, s, actor, agencyID, func(d *draft) (*ImportResult, error) { return d.importUsers(inputs) })
}

// PreviewImport returns what ImportUsers would return, and changes nothing.
func (s *Service) PreviewImport(ctx context.Context, agencyID uuid.UUID, inputs []UserInput) (ImportResult, error) {
	var d *draft
	err := database.ReadConsistently(ctx, s.Pool, func(queries *store.Queries) (err error) {
		d, err = loadDraft(ctx, queries, agencyID)
		return err
	})
	if err != nil {
		return ImportResult{}, err
	}
	result, err := d.importUsers(inputs)
	if err != nil {
		return ImportResult{}, err
	}
	return *result, nil
}

func (d *draft) importUsers(inputs []UserInput) (*ImportResult, error) {
	result := ImportResult{DeactivatedEmails: []string{}, Changes: []ImportChange{}}
	for _, input := range inputs {
		for _, name := range input.TeamNames {
			d.getOrCreateTeam(name)
		}
		account := d.getOrCreateAccount(input.Email)
		if err := d.applyInput(account, input); err != nil {
			return nil, err
		}
		if !account.IsActive {
			result.DeactivatedEmails = append(result.DeactivatedEmails, account.Email)
		}
	}
	changes := d.computeDifference()
	result.CreatedUserCount = len(d.accountsByEmail) - len(d.storedAccounts)
	result.UpdatedUserCount = len(changes.accounts) - result.CreatedUserCount
	result.UnchangedUserCount = len(inputs) - len(changes.accounts)
	result.CreatedTeamCount = len(d.teamsByName) - len(d.storedTeams)
	for _, entry := range d.describeDifference(changes) {
		result.Changes = append(result.Changes, ImportChange{Action: entry.Action, Details: entry.Details})
	}
	return &result, nil
}
