package directory

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/audit"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/messaging"
)

// saveDraft is the only writer of users, teams and memberships. It emits users, then teams, then
// channels, so that a phone knows each entity before an event refers to it.
func (s *Service) saveDraft(ctx context.Context, tx *eventlog.Tx, actor audit.Actor, d *draft) error {
	changes := d.computeDifference()
	if err := saveAccounts(ctx, tx, changes.accounts); err != nil {
		return fmt.Errorf("store users: %w", err)
	}
	if err := saveTeams(ctx, tx, changes.teams); err != nil {
		return fmt.Errorf("store teams: %w", err)
	}
	if err := saveMemberships(ctx, tx, changes.accounts); err != nil {
		return fmt.Errorf("store team memberships: %w", err)
	}
	for _, team := range changes.teams {
		if err := s.updateChannel(ctx, tx, d.storedTeams[team.ID], team); err != nil {
			return fmt.Errorf("update channel of team %q: %w", team.Name, err)
		}
	}
	if err := s.propagateAccountChanges(ctx, tx, d, changes.accounts); err != nil {
		return err
	}
	entries := d.describeDifference(changes)
	for index := range entries {
		entries[index].AgencyID, entries[index].OccurredAt, entries[index].Actor = tx.AgencyID, tx.Now, actor
	}
	return audit.Record(ctx, tx.Queries, entries...)
}

func saveAccounts(ctx context.Context, tx *eventlog.Tx, accounts []Account) error {
	rows := store.UpsertUsersParams{AgencyID: tx.AgencyID, CreatedAt: tx.Now}
	for _, account := range accounts {
		rows.Ids = append(rows.Ids, account.ID)
		rows.Emails = append(rows.Emails, account.Email)
		rows.DisplayNames = append(rows.DisplayNames, account.DisplayName)
		rows.Roles = append(rows.Roles, string(account.Role))
		rows.Units = append(rows.Units, account.Unit)
		rows.ActiveFlags = append(rows.ActiveFlags, account.IsActive)
		tx.Emit(eventlog.UserUpdated, account.ID, eventlog.Audience{Agency: true})
	}
	return tx.UpsertUsers(ctx, rows)
}

func saveTeams(ctx context.Context, tx *eventlog.Tx, teams []api.Team) error {
	rows := store.UpsertTeamsParams{AgencyID: tx.AgencyID}
	for _, team := range teams {
		rows.Ids = append(rows.Ids, team.ID)
		rows.Names = append(rows.Names, team.Name)
		rows.ConversationIds = append(rows.ConversationIds, team.ConversationID)
		tx.Emit(eventlog.TeamUpdated, team.ID, eventlog.Audience{Agency: true})
	}
	return tx.UpsertTeams(ctx, rows)
}

func saveMemberships(ctx context.Context, tx *eventlog.Tx, accounts []Account) error {
	var userIDs []uuid.UUID
	var rows store.InsertTeamMembershipsParams
	for _, account := range accounts {
		userIDs = append(userIDs, account.ID)
		for _, teamID := range account.TeamIds {
			rows.TeamIds, rows.UserIds = append(rows.TeamIds, teamID), append(rows.UserIds, account.ID)
		}
	}
	if err := tx.DeleteTeamMemberships(ctx, userIDs); err != nil {
		return err
	}
	return tx.InsertTeamMemberships(ctx, rows)
}

// updateChannel takes a zero stored team for a new one.
func (s *Service) updateChannel(ctx context.Context, tx *eventlog.Tx, stored, team api.Team) error {
	if stored.ID == uuid.Nil {
		if err := s.messages.CreateTeamConversation(ctx, tx, team.ConversationID, team.ID); err != nil {
			return err
		}
	} else if stored.Name != team.Name {
		messaging.EmitConversationUpdated(tx, team.ConversationID)
	}
	return s.messages.SetMembers(ctx, tx, team.ConversationID, team.MemberIds)
}

// propagateAccountChanges ends the sessions of deactivated users and calls the UsersChangedHook.
func (s *Service) propagateAccountChanges(ctx context.Context, tx *eventlog.Tx, d *draft, accounts []Account) error {
	var hookUserIDs []uuid.UUID
	for _, account := range accounts {
		stored := d.storedAccounts[account.ID]
		if stored.IsActive && !account.IsActive {
			if _, err := s.sessions.EndUserSessions(ctx, tx, account.ID); err != nil {
				return err
			}
		}
		if stored.Unit != account.Unit || stored.Role != account.Role || stored.IsActive != account.IsActive {
			hookUserIDs = append(hookUserIDs, account.ID)
		}
	}
	if len(hookUserIDs) == 0 {
		return nil
	}
	return s.onUsersChanged(ctx, tx, hookUserIDs)
}
