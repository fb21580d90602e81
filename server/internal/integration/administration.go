package integration

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/audit"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/problem"
)

// Input describes a new integration.
type Input struct {
	Name     string
	Kind     core.IntegrationKind
	Settings Settings
}

// Credential is an integration's key, which is shown once and stored only as a hash.
type Credential struct {
	ID   uuid.UUID `json:"id"`
	Name string    `json:"name"`
	Key  string    `json:"key"`
}

// Create stores an integration and returns its key.
func (s *Service) Create(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, input Input) (Credential, error) {
	if input.Kind != core.IntegrationKindDispatch && input.Kind != core.IntegrationKindFleet {
		return Credential{}, problem.Invalid("kind", "must be dispatch or fleet; got %q", input.Kind)
	}
	priorityTable, err := encodeSettings(input.Settings)
	if err != nil {
		return Credential{}, err
	}
	credential := Credential{ID: uuid.New(), Name: input.Name, Key: generateKey()}
	err = database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		insertedCount, err := tx.InsertIntegration(ctx, store.InsertIntegrationParams{
			ID: credential.ID, AgencyID: agencyID, Name: input.Name, Kind: string(input.Kind), KeyHash: hashKey(credential.Key),
			TimeZone: input.Settings.TimeZone, PriorityTable: priorityTable, SpeedUnit: string(input.Settings.SpeedUnit),
			AutoCloseSeconds: int32(input.Settings.AutoCloseSeconds), CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("insert integration: %w", err)
		}
		if insertedCount == 0 {
			return problem.New(api.ProblemCodeIDConflict, "integration %q already exists; rotate its key to get a new one", input.Name)
		}
		return audit.Record(ctx, tx.Queries, audit.Entry{
			AgencyID: agencyID, OccurredAt: s.Clock.Now(), Actor: actor, Action: "integration.created", TargetID: credential.ID,
			Details: map[string]any{"name": input.Name, "kind": input.Kind, "settings": input.Settings},
		})
	})
	return credential, err
}

// List returns the agency's integrations by name.
func (s *Service) List(ctx context.Context, agencyID uuid.UUID) ([]Status, error) {
	rows, err := s.Queries.ListIntegrations(ctx, agencyID)
	if err != nil {
		return nil, fmt.Errorf("list integrations: %w", err)
	}
	statuses := make([]Status, len(rows))
	for index, row := range rows {
		if statuses[index], err = s.toStatus(row); err != nil {
			return nil, err
		}
	}
	return statuses, nil
}

// UpdateSettings stores the settings as edit leaves them.
func (s *Service) UpdateSettings(
	ctx context.Context, actor audit.Actor, agencyID uuid.UUID, name string, edit func(settings *Settings) error,
) (Integration, error) {
	return s.changeIntegration(ctx, actor, agencyID, name, "integration.updated", func(tx *database.Tx, target *Integration) error {
		if err := edit(&target.Settings); err != nil {
			return err
		}
		priorityTable, err := encodeSettings(target.Settings)
		if err != nil {
			return err
		}
		return tx.UpdateIntegrationSettings(ctx, store.UpdateIntegrationSettingsParams{
			ID: target.ID, TimeZone: target.TimeZone, PriorityTable: priorityTable,
			SpeedUnit: string(target.SpeedUnit), AutoCloseSeconds: int32(target.AutoCloseSeconds),
		})
	})
}

// RotateKey replaces the integration's key, and restores a revoked integration.
func (s *Service) RotateKey(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, name string) (Credential, error) {
	key := generateKey()
	rotated, err := s.changeIntegration(ctx, actor, agencyID, name, "integration.key_rotated", func(tx *database.Tx, target *Integration) error {
		return tx.UpdateIntegrationKey(ctx, store.UpdateIntegrationKeyParams{ID: target.ID, KeyHash: hashKey(key)})
	})
	return Credential{ID: rotated.ID, Name: rotated.Name, Key: key}, err
}

// Revoke makes the integration's key stop working. Its incidents and vehicles stay.
func (s *Service) Revoke(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, name string) (Integration, error) {
	return s.changeIntegration(ctx, actor, agencyID, name, "integration.revoked", func(tx *database.Tx, target *Integration) error {
		return tx.RevokeIntegration(ctx, store.RevokeIntegrationParams{ID: target.ID, Now: s.Clock.Now()})
	})
}

// changeIntegration runs change on the named integration, locked, and records action in the audit log.
func (s *Service) changeIntegration(
	ctx context.Context, actor audit.Actor, agencyID uuid.UUID, name, action string, change func(tx *database.Tx, target *Integration) error,
) (target Integration, err error) {
	err = database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		row, err := tx.LockIntegrationByName(ctx, store.LockIntegrationByNameParams{AgencyID: agencyID, Name: name})
		if database.IsNotFound(err) {
			return problem.NotFound("integration", name)
		}
		if err != nil {
			return fmt.Errorf("lock integration: %w", err)
		}
		if target, err = toIntegration(row); err != nil {
			return err
		}
		previousSettings := target.Settings
		if err := change(tx, &target); err != nil {
			return err
		}
		details := map[string]any{"name": target.Name}
		if !reflect.DeepEqual(target.Settings, previousSettings) {
			details["settings"] = target.Settings
		}
		return audit.Record(ctx, tx.Queries, audit.Entry{
			AgencyID: agencyID, OccurredAt: s.Clock.Now(), Actor: actor, Action: action, TargetID: target.ID, Details: details,
		})
	})
	return target, err
}

// encodeSettings validates settings and returns their priority table as stored.
func encodeSettings(settings Settings) (priorityTable []byte, err error) {
	if err := settings.validate(); err != nil {
		return nil, err
	}
	return json.Marshal(settings.PriorityTable)
}
