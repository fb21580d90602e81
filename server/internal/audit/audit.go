// Package audit records who changed an agency's users, teams, license, integrations and tracking.
package audit

import (
	"context"
	"encoding/json"
	"fmt"
	"os"
	"os/user"
	"time"

	"github.com/google/uuid"

	"readback/internal/database/store"
)

// Actor identifies who made a change.
type Actor string

// CommandLineActor identifies the operating system user who runs the process.
func CommandLineActor() Actor {
	current, err := user.Current()
	if err != nil {
		// A container can run under a user id that has no account.
		return Actor(fmt.Sprintf("cli:uid=%d", os.Getuid()))
	}
	return Actor("cli:" + current.Username)
}

// UserActor identifies a signed-in user.
func UserActor(userID uuid.UUID) Actor {
	return Actor("user:" + userID.String())
}

// Entry is one change. Details is stored unencrypted: it must hold no secret, message text or position.
type Entry struct {
	AgencyID   uuid.UUID `json:"agencyId"`
	OccurredAt time.Time `json:"occurredAt"`
	Actor      Actor     `json:"actor"`
	// Action has the form "user.deactivated".
	Action string `json:"action"`
	// TargetID is uuid.Nil when the action has no single target.
	TargetID uuid.UUID      `json:"targetId,omitzero"`
	Details  map[string]any `json:"details"`
}

// Record stores entries. Pass the queries of the transaction that makes the change.
func Record(ctx context.Context, queries *store.Queries, entries ...Entry) error {
	rows := make([]store.InsertAuditEntriesParams, len(entries))
	for index, entry := range entries {
		if entry.Details == nil {
			entry.Details = map[string]any{}
		}
		details, err := json.Marshal(entry.Details)
		if err != nil {
			return fmt.Errorf("encode audit details of %s: %w", entry.Action, err)
		}
		rows[index] = store.InsertAuditEntriesParams{
			AgencyID:   entry.AgencyID,
			OccurredAt: entry.OccurredAt,
			Actor:      string(entry.Actor),
			Action:     entry.Action,
			Details:    details,
		}
		if entry.TargetID != uuid.Nil {
			rows[index].TargetID = &entry.TargetID
		}
	}
	if _, err := queries.InsertAuditEntries(ctx, rows); err != nil {
		return fmt.Errorf("insert audit entries: %w", err)
	}
	return nil
}

// ListEntries returns an agency's newest entries, newest first.
func ListEntries(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, limit int) ([]Entry, error) {
	rows, err := queries.ListAuditEntries(ctx, store.ListAuditEntriesParams{AgencyID: agencyID, RowLimit: int64(limit)})
	if err != nil {
		return nil, fmt.Errorf("list audit entries: %w", err)
	}
	entries := make([]Entry, len(rows))
	for index, row := range rows {
		entry := Entry{AgencyID: row.AgencyID, OccurredAt: row.OccurredAt, Actor: Actor(row.Actor), Action: row.Action}
		if row.TargetID != nil {
			entry.TargetID = *row.TargetID
		}
		if err := json.Unmarshal(row.Details, &entry.Details); err != nil {
			return nil, fmt.Errorf("decode details of audit entry %d: %w", row.ID, err)
		}
		entries[index] = entry
	}
	return entries, nil
}
