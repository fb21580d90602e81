package license

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/audit"
	"readback/internal/clock"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/eventlog"
)

// Service changes licenses and sends their expiry notices.
type Service struct {
	core.Dependencies
}

// NewService returns the service and registers its event loader and its notice scan.
func NewService(dependencies core.Dependencies) *Service {
	service := &Service{Dependencies: dependencies}
	dependencies.Events.RegisterLoader(service.loadEventData, eventlog.LicenseUpdated)
	dependencies.Jobs.RegisterScan(NoticeScanName, noticeScanInterval, service.sendDueNotices)
	return service
}

func (s *Service) loadEventData(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, _ []eventlog.Key) (map[eventlog.Key]any, error) {
	license, err := Get(ctx, queries, agencyID, s.Clock.Now())
	if license == nil {
		return nil, err
	}
	return map[eventlog.Key]any{{ID: agencyID}: license}, nil
}

// Update holds the parsed fields to change. A zero field keeps its stored value; a first license needs
// Type and ExpiresAt, and is active unless Status says otherwise.
type Update struct {
	Type      api.LicenseType
	Status    api.LicenseStatus
	ExpiresAt time.Time
}

// Set applies update and returns the license as of now. An update that changes nothing is not recorded.
func (s *Service) Set(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, update Update) (*api.License, error) {
	var license *api.License
	err := s.Events.Append(ctx, agencyID, func(tx *eventlog.Tx) error {
		stored, err := tx.GetLicense(ctx, agencyID)
		if err != nil && !database.IsNotFound(err) {
			return fmt.Errorf("get license: %w", err)
		}
		updated, err := applyUpdate(stored, update)
		if err != nil {
			return err
		}
		if updated.Type != stored.Type || updated.Status != stored.Status || !updated.ExpiresAt.Equal(stored.ExpiresAt) {
			if err := saveLicense(ctx, tx, actor, updated); err != nil {
				return err
			}
		}
		license, err = Get(ctx, tx.Queries, agencyID, tx.Now)
		return err
	})
	return license, err
}

func applyUpdate(license store.License, update Update) (store.License, error) {
	license.Type = cmp.Or(string(update.Type), license.Type)
	license.Status = cmp.Or(string(update.Status), license.Status, string(api.LicenseStatusActive))
	if !update.ExpiresAt.IsZero() {
		license.ExpiresAt = clock.Normalize(update.ExpiresAt)
	}
	if license.Type == "" || license.ExpiresAt.IsZero() {
		return license, errors.New("an agency's first license needs a type and an expiry time")
	}
	return license, nil
}

func saveLicense(ctx context.Context, tx *eventlog.Tx, actor audit.Actor, license store.License) error {
	err := tx.UpsertLicense(ctx, store.UpsertLicenseParams{
		AgencyID: tx.AgencyID, Type: license.Type, Status: license.Status, ExpiresAt: license.ExpiresAt, UpdatedAt: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("store license: %w", err)
	}
	err = tx.InsertLicenseChange(ctx, store.InsertLicenseChangeParams{
		AgencyID: tx.AgencyID, Type: license.Type, Status: license.Status, ExpiresAt: license.ExpiresAt,
		ChangedAt: tx.Now, ChangedBy: string(actor),
	})
	if err != nil {
		return fmt.Errorf("store license history: %w", err)
	}
	if err := resetExpiredNotices(ctx, tx, license); err != nil {
		return err
	}
	tx.Emit(eventlog.LicenseUpdated, tx.AgencyID, eventlog.Audience{Agency: true})
	return audit.Record(ctx, tx.Queries, audit.Entry{
		AgencyID: tx.AgencyID, OccurredAt: tx.Now, Actor: actor, Action: "license.changed",
		Details: map[string]any{"type": license.Type, "status": license.Status, "expiresAt": license.ExpiresAt},
	})
}

// Change is an entry of the license history. Status is the value that was set.
type Change struct {
	Type      string    `json:"type"`
	Status    string    `json:"status"`
	ExpiresAt time.Time `json:"expiresAt"`
	ChangedAt time.Time `json:"changedAt"`
	ChangedBy string    `json:"changedBy"`
}

// ListHistory returns every change of the agency's license, newest first.
func (s *Service) ListHistory(ctx context.Context, agencyID uuid.UUID) ([]Change, error) {
	rows, err := s.Queries.ListLicenseChanges(ctx, agencyID)
	changes := make([]Change, len(rows))
	for index, row := range rows {
		changes[index] = Change{Type: row.Type, Status: row.Status, ExpiresAt: row.ExpiresAt, ChangedAt: row.ChangedAt, ChangedBy: row.ChangedBy}
	}
	return changes, err
}
