package directory

import (
	"slices"

	"github.com/google/uuid"

	"readback/internal/audit"
)

// describeDifference returns one audit entry per changed user and per created or renamed team,
// without agency, time and actor. A membership change is part of the user's entry.
func (d *draft) describeDifference(changes difference) []audit.Entry {
	var entries []audit.Entry
	for _, team := range changes.teams {
		stored, isStored := d.storedTeams[team.ID]
		if !isStored {
			entries = append(entries, audit.Entry{Action: "team.created", TargetID: team.ID, Details: map[string]any{"name": team.Name}})
		} else if stored.Name != team.Name {
			details := map[string]any{"name": team.Name, "previousName": stored.Name}
			entries = append(entries, audit.Entry{Action: "team.renamed", TargetID: team.ID, Details: details})
		}
	}
	teamNamesByID := map[uuid.UUID]string{}
	for _, team := range d.teamsByName {
		teamNamesByID[team.ID] = team.Name
	}
	for _, account := range changes.accounts {
		entries = append(entries, describeAccountChange(d.storedAccounts[account.ID], account, teamNamesByID))
	}
	return entries
}

// describeAccountChange takes a zero stored account for a new user.
func describeAccountChange(stored, account Account, teamNamesByID map[uuid.UUID]string) audit.Entry {
	isNew := stored.ID == uuid.Nil
	details := map[string]any{"email": account.Email}
	for _, field := range []struct{ key, previousKey, value, previousValue string }{
		{"email", "previousEmail", account.Email, stored.Email},
		{"name", "previousName", account.DisplayName, stored.DisplayName},
		{"role", "previousRole", string(account.Role), string(stored.Role)},
		{"unit", "previousUnit", account.Unit, stored.Unit},
	} {
		if field.value != field.previousValue {
			details[field.key] = field.value
			if !isNew {
				details[field.previousKey] = field.previousValue
			}
		}
	}
	if names := listTeamNamesExcept(account.TeamIds, stored.TeamIds, teamNamesByID); len(names) > 0 {
		details["joinedTeams"] = names
	}
	if names := listTeamNamesExcept(stored.TeamIds, account.TeamIds, teamNamesByID); len(names) > 0 {
		details["leftTeams"] = names
	}

	entry := audit.Entry{Action: "user.updated", TargetID: account.ID, Details: details}
	switch {
	case isNew:
		entry.Action = "user.created"
	case stored.IsActive && !account.IsActive:
		entry.Action = "user.deactivated"
	case !stored.IsActive && account.IsActive:
		entry.Action = "user.reactivated"
	}
	return entry
}

func listTeamNamesExcept(teamIDs, excludedIDs []uuid.UUID, teamNamesByID map[uuid.UUID]string) []string {
	var names []string
	for _, id := range teamIDs {
		if !slices.Contains(excludedIDs, id) {
			names = append(names, teamNamesByID[id])
		}
	}
	slices.Sort(names)
	return names
}
