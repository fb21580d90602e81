package incident

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/problem"
)

// details is the part of an incident that is stored encrypted.
type details struct {
	Type    string             `json:"type"`
	Title   string             `json:"title"`
	Address string             `json:"address"`
	Lat     *float64           `json:"lat"`
	Lon     *float64           `json:"lon"`
	Area    *api.IncidentArea  `json:"area"`
	Notes   []api.IncidentNote `json:"notes"`
}

// loadRecord returns an incident that users can see.
func (s *Service) loadRecord(ctx context.Context, queries *store.Queries, agencyID, id uuid.UUID) (record, error) {
	records, err := s.loadRecords(ctx, queries, agencyID, []uuid.UUID{id})
	if err != nil {
		return record{}, err
	}
	if len(records) == 0 || records[0].isTombstone {
		return record{}, problem.NotFound("incident", id)
	}
	return records[0], nil
}

// loadRecords returns the agency's incidents in the order of ids, tombstones included.
func (s *Service) loadRecords(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]record, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	rows, err := queries.ListIncidentsByID(ctx, store.ListIncidentsByIDParams{AgencyID: agencyID, Ids: ids})
	if err != nil {
		return nil, fmt.Errorf("list incidents by id: %w", err)
	}
	return s.decodeRows(ctx, queries, rows)
}

// decodeRows decrypts rows and adds their units.
func (s *Service) decodeRows(ctx context.Context, queries *store.Queries, rows []store.Incident) ([]record, error) {
	records := make([]record, len(rows))
	ids := make([]uuid.UUID, len(rows))
	recordsByID := make(map[uuid.UUID]*record, len(rows))
	for index, row := range rows {
		var err error
		if records[index], err = s.decodeRow(row); err != nil {
			return nil, err
		}
		ids[index], recordsByID[row.ID] = row.ID, &records[index]
	}
	units, err := queries.ListIncidentUnits(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list incident units: %w", err)
	}
	for _, unit := range units {
		owner := recordsByID[unit.IncidentID]
		owner.responderSetUnits[len(owner.Units)] = unit.IsSetByResponder
		owner.Units = append(owner.Units, api.IncidentUnit{Name: unit.Name, Status: api.UnitStatus(unit.Status), ChangedAt: unit.ChangedAt})
	}
	return records, nil
}

func (s *Service) decodeRow(row store.Incident) (record, error) {
	plaintext, err := s.Keyring.Decrypt(row.ID, row.DetailsCiphertext)
	if err != nil {
		return record{}, err
	}
	var stored details
	if err := json.Unmarshal(plaintext, &stored); err != nil {
		return record{}, fmt.Errorf("decode incident %s: %w", row.ID, err)
	}
	return record{
		Incident: api.Incident{
			ID: row.ID, ExternalID: row.ExternalID, Type: stored.Type, Title: stored.Title,
			Priority: api.IncidentPriority(row.Priority), Status: api.IncidentStatus(row.Status),
			Address: stored.Address, Lat: stored.Lat, Lon: stored.Lon, Area: stored.Area, Notes: stored.Notes,
			Units: []api.IncidentUnit{}, IsExercise: row.IsExercise, ExpiresAt: row.ExpiresAt, ReportedAt: row.ReportedAt,
			UpdatedAt: row.UpdatedAt, ClosedAt: row.ClosedAt, ConversationID: row.ConversationID, Version: row.Version,
		},
		integrationID: row.IntegrationID, isTombstone: row.IsTombstone, responderSetUnits: map[int]bool{},
	}, nil
}

// saveChange stores the change as the incident's next version and announces it to the agency.
func (s *Service) saveChange(ctx context.Context, tx *eventlog.Tx, change *change) error {
	current := &change.current
	current.Version++
	plaintext, err := json.Marshal(details{
		Type: current.Type, Title: current.Title, Address: current.Address,
		Lat: current.Lat, Lon: current.Lon, Area: current.Area, Notes: current.Notes,
	})
	if err != nil {
		return fmt.Errorf("encode incident %s: %w", current.ID, err)
	}
	ciphertext, err := s.Keyring.Encrypt(current.ID, plaintext)
	if err != nil {
		return err
	}
	err = tx.UpsertIncident(ctx, store.UpsertIncidentParams{
		ID: current.ID, AgencyID: tx.AgencyID, IntegrationID: current.integrationID, ExternalID: current.ExternalID,
		IsTombstone: current.isTombstone, Status: string(current.Status), Priority: string(current.Priority),
		IsExercise: current.IsExercise, DetailsCiphertext: ciphertext, ExpiresAt: current.ExpiresAt,
		ReportedAt: current.ReportedAt, UpdatedAt: current.UpdatedAt, LastActivityAt: tx.Now, ClosedAt: current.ClosedAt,
		ConversationID: current.ConversationID, Version: current.Version,
	})
	if err != nil {
		return fmt.Errorf("store incident: %w", err)
	}
	if !current.isTombstone {
		tx.Emit(eventlog.IncidentUpdated, current.ID, eventlog.Audience{Agency: true})
	}
	return saveChangedUnits(ctx, tx, *change)
}

func saveChangedUnits(ctx context.Context, tx *eventlog.Tx, change change) error {
	for index, unit := range change.current.Units {
		isSetByResponder := change.current.responderSetUnits[index]
		if index < len(change.previous.Units) && unit == change.previous.Units[index] && isSetByResponder == change.previous.responderSetUnits[index] {
			continue
		}
		err := tx.UpsertIncidentUnit(ctx, store.UpsertIncidentUnitParams{
			IncidentID: change.current.ID, UnitIndex: int32(index), Name: unit.Name, Status: string(unit.Status),
			ChangedAt: unit.ChangedAt, IsSetByResponder: isSetByResponder,
		})
		if err != nil {
			return fmt.Errorf("store incident unit: %w", err)
		}
	}
	return nil
}

func toIncidents(records []record) []api.Incident {
	incidents := make([]api.Incident, len(records))
	for index, stored := range records {
		incidents[index] = stored.Incident
	}
	return incidents
}
