package directory

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/audit"
	"readback/internal/database/store"
)

// FindTeam returns the agency's team with the given name, in any letter case.
func FindTeam(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, name string) (api.Team, error) {
	d, err := loadDraft(ctx, queries, agencyID)
	if err != nil {
		return api.Team{}, err
	}
	team, err := d.findTeam(name)
	if err != nil {
		return api.Team{}, err
	}
	return *team, nil
}

// CreateTeam creates a team and its channel.
func (s *Service) CreateTeam(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, name string) (api.Team, error) {
	return editDirectory(ctx, s, actor, agencyID, func(d *draft) (*api.Team, error) {
		if err := d.checkTeamNameUnused(name); err != nil {
			return nil, err
		}
		return d.getOrCreateTeam(name), nil
	})
}

// RenameTeam renames a team and its channel.
func (s *Service) RenameTeam(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, name, newName string) (api.Team, error) {
	return editDirectory(ctx, s, actor, agencyID, func(d *draft) (*api.Team, error) {
		team, err := d.findTeam(name)
		if err != nil {
			return nil, err
		}
		delete(d.teamsByName, getTeamKey(name))
		if err := d.checkTeamNameUnused(newName); err != nil {
			return nil, err
		}
		team.Name, d.teamsByName[getTeamKey(newName)] = newName, team
		return team, nil
	})
}

// Membership says whether the user with the address Email belongs to the team TeamName.
type Membership struct {
	TeamName string
	Email    string
	IsMember bool
}

// SetMembership adds a user to a team and its channel, or removes them.
func (s *Service) SetMembership(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, membership Membership) (api.Team, error) {
	return editDirectory(ctx, s, actor, agencyID, func(d *draft) (*api.Team, error) {
		team, err := d.findTeam(membership.TeamName)
		if err != nil {
			return nil, err
		}
		account, err := d.findAccount(membership.Email)
		if err != nil {
			return nil, err
		}
		setMembership(account, team.ID, membership.IsMember)
		return team, nil
	})
}
