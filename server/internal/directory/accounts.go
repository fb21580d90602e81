package directory

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database/store"
	"readback/internal/problem"
)

// Account is a user with the e-mail address, which only administrators see.
type Account struct {
	api.User
	Email string `json:"email"`
}

// ListAccounts returns the agency's users by name, deactivated ones included.
func ListAccounts(ctx context.Context, queries *store.Queries, agencyID uuid.UUID) ([]Account, error) {
	return listAccounts(ctx, queries, store.ListUserAccountsParams{AgencyID: agencyID})
}

// ListUsers returns the agency's users with the given ids, or all of them when ids is nil.
func ListUsers(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]api.User, error) {
	accounts, err := listAccounts(ctx, queries, store.ListUserAccountsParams{AgencyID: agencyID, Ids: ids})
	if err != nil {
		return nil, err
	}
	users := make([]api.User, len(accounts))
	for index, account := range accounts {
		users[index] = account.User
	}
	return users, nil
}

func listAccounts(ctx context.Context, queries *store.Queries, filter store.ListUserAccountsParams) ([]Account, error) {
	rows, err := queries.ListUserAccounts(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list users: %w", err)
	}
	accounts := make([]Account, len(rows))
	for index, row := range rows {
		accounts[index] = Account{
			Email: row.User.Email,
			User: api.User{
				ID:          row.User.ID,
				AgencyID:    row.User.AgencyID,
				DisplayName: row.User.DisplayName,
				Role:        api.Role(row.User.Role),
				Unit:        row.User.Unit,
				TeamIds:     row.TeamIds,
				IsActive:    row.User.IsActive,
			},
		}
	}
	return accounts, nil
}

// ListTeams returns the agency's teams with the given ids, or all of them when ids is nil.
func ListTeams(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]api.Team, error) {
	rows, err := queries.ListTeamsWithMembers(ctx, store.ListTeamsWithMembersParams{AgencyID: agencyID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("list teams: %w", err)
	}
	teams := make([]api.Team, len(rows))
	for index, row := range rows {
		teams[index] = api.Team{ID: row.ID, Name: row.Name, MemberIds: row.MemberIds, ConversationID: row.ConversationID}
	}
	return teams, nil
}

// GetUser returns one of the agency's users.
func GetUser(ctx context.Context, queries *store.Queries, agencyID, userID uuid.UUID) (api.User, error) {
	users, err := ListUsers(ctx, queries, agencyID, []uuid.UUID{userID})
	if err != nil {
		return api.User{}, err
	}
	if len(users) == 0 {
		return api.User{}, problem.NotFound("user", userID)
	}
	return users[0], nil
}

// GetAccount returns the agency's user with the given parsed address.
func GetAccount(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, email string) (Account, error) {
	accounts, err := listAccounts(ctx, queries, store.ListUserAccountsParams{AgencyID: agencyID, Emails: []string{email}})
	if err != nil {
		return Account{}, err
	}
	if len(accounts) == 0 {
		return Account{}, problem.NotFound("user", email)
	}
	return accounts[0], nil
}
