package directory

import (
	"context"
	"fmt"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database/store"
	"readback/internal/problem"
)

// draft is an agency's directory in memory. A command edits it, and only the difference from the
// stored directory is written, so repeating a command changes nothing.
type draft struct {
	agencyID        uuid.UUID
	storedAccounts  map[uuid.UUID]Account
	storedTeams     map[uuid.UUID]api.Team
	accountsByEmail map[string]*Account
	teamsByName     map[string]*api.Team
}

func loadDraft(ctx context.Context, queries *store.Queries, agencyID uuid.UUID) (*draft, error) {
	accounts, err := ListAccounts(ctx, queries, agencyID)
	if err != nil {
		return nil, err
	}
	teams, err := ListTeams(ctx, queries, agencyID, nil)
	if err != nil {
		return nil, err
	}
	d := &draft{
		agencyID:        agencyID,
		storedAccounts:  map[uuid.UUID]Account{},
		storedTeams:     map[uuid.UUID]api.Team{},
		accountsByEmail: map[string]*Account{},
		teamsByName:     map[string]*api.Team{},
	}
	for _, account := range accounts {
		d.storedAccounts[account.ID], d.accountsByEmail[account.Email] = account, &account
	}
	for _, team := range teams {
		d.storedTeams[team.ID], d.teamsByName[getTeamKey(team.Name)] = team, &team
	}
	return d, nil
}

// getTeamKey makes team names compare without regard to letter case.
func getTeamKey(name string) string {
	return strings.ToLower(name)
}

func (d *draft) findAccount(email string) (*Account, error) {
	if account := d.accountsByEmail[email]; account != nil {
		return account, nil
	}
	return nil, problem.NotFound("user", email)
}

func (d *draft) findTeam(name string) (*api.Team, error) {
	if team := d.teamsByName[getTeamKey(name)]; team != nil {
		return team, nil
	}
	return nil, problem.NotFound("team", fmt.Sprintf("%q", name))
}

func (d *draft) checkEmailUnused(email string) error {
	account := d.accountsByEmail[email]
	switch {
	case account == nil:
		return nil
	case account.IsActive:
		return fmt.Errorf("user %s already exists", email)
	default:
		return fmt.Errorf("user %s already exists and is deactivated", email)
	}
}

func (d *draft) checkTeamNameUnused(name string) error {
	if team := d.teamsByName[getTeamKey(name)]; team != nil {
		return fmt.Errorf("team %q already exists", team.Name)
	}
	return nil
}

func (d *draft) getOrCreateTeam(name string) *api.Team {
	key := getTeamKey(name)
	if d.teamsByName[key] == nil {
		d.teamsByName[key] = &api.Team{ID: uuid.New(), Name: name, ConversationID: uuid.New(), MemberIds: []uuid.UUID{}}
	}
	return d.teamsByName[key]
}

func (d *draft) getOrCreateAccount(email string) *Account {
	if d.accountsByEmail[email] == nil {
		user := api.User{ID: uuid.New(), AgencyID: d.agencyID, Role: api.RoleResponder, TeamIds: []uuid.UUID{}, IsActive: true}
		d.accountsByEmail[email] = &Account{User: user, Email: email}
	}
	return d.accountsByEmail[email]
}

// applyInput sets the fields that input holds. Every team that it names must exist.
func (d *draft) applyInput(account *Account, input UserInput) error {
	if input.DisplayName != nil {
		account.DisplayName = *input.DisplayName
	}
	if input.Role != nil {
		account.Role = *input.Role
	}
	if input.Unit != nil {
		account.Unit = *input.Unit
	}
	if input.TeamNames == nil {
		return nil
	}
	account.TeamIds = []uuid.UUID{}
	for _, name := range input.TeamNames {
		team, err := d.findTeam(name)
		if err != nil {
			return err
		}
		setMembership(account, team.ID, true)
	}
	return nil
}

// setMembership keeps TeamIds in the stored order, and leaves the slice that storedAccounts shares unchanged.
func setMembership(account *Account, teamID uuid.UUID, isMember bool) {
	teamIDs := slices.DeleteFunc(slices.Clone(account.TeamIds), func(id uuid.UUID) bool { return id == teamID })
	if isMember {
		teamIDs = append(teamIDs, teamID)
		slices.SortFunc(teamIDs, compareIDs)
	}
	account.TeamIds = teamIDs
}

func compareIDs(first, second uuid.UUID) int {
	return slices.Compare(first[:], second[:])
}

// difference lists what a draft changes: accounts by address and teams by name.
type difference struct {
	accounts []Account
	teams    []api.Team
}

func (d *draft) computeDifference() difference {
	var changes difference
	memberIDsByTeamID := map[uuid.UUID][]uuid.UUID{}
	for _, account := range d.accountsByEmail {
		if !reflect.DeepEqual(*account, d.storedAccounts[account.ID]) {
			changes.accounts = append(changes.accounts, *account)
		}
		if account.IsActive {
			for _, teamID := range account.TeamIds {
				memberIDsByTeamID[teamID] = append(memberIDsByTeamID[teamID], account.ID)
			}
		}
	}
	for _, team := range d.teamsByName {
		team.MemberIds = append([]uuid.UUID{}, memberIDsByTeamID[team.ID]...)
		slices.SortFunc(team.MemberIds, compareIDs)
		if stored := d.storedTeams[team.ID]; team.Name != stored.Name || !slices.Equal(team.MemberIds, stored.MemberIds) {
			changes.teams = append(changes.teams, *team)
		}
	}
	slices.SortFunc(changes.accounts, func(first, second Account) int { return strings.Compare(first.Email, second.Email) })
	slices.SortFunc(changes.teams, func(first, second api.Team) int { return strings.Compare(first.Name, second.Name) })
	return changes
}
