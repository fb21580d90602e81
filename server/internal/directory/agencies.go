package directory

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/audit"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/problem"
)

// CreateAgency creates an agency from a parsed code and name.
func (s *Service) CreateAgency(ctx context.Context, actor audit.Actor, code, name string) (api.Agency, error) {
	agency := api.Agency{ID: uuid.New(), Code: code, Name: name}
	err := s.Events.Append(ctx, agency.ID, func(tx *eventlog.Tx) error {
		insertedCount, err := tx.InsertAgency(ctx, store.InsertAgencyParams{ID: agency.ID, Code: code, Name: name, CreatedAt: tx.Now})
		if err != nil {
			return fmt.Errorf("insert agency: %w", err)
		}
		if insertedCount == 0 {
			return fmt.Errorf("agency %s already exists", code)
		}
		return audit.Record(ctx, tx.Queries, audit.Entry{
			AgencyID: agency.ID, OccurredAt: tx.Now, Actor: actor, Action: "agency.created",
			Details: map[string]any{"code": code, "name": name},
		})
	})
	return agency, err
}

// FindAgency returns the agency with the given code, in any letter case.
func FindAgency(ctx context.Context, queries *store.Queries, code string) (api.Agency, error) {
	row, err := queries.GetAgencyByCode(ctx, strings.ToUpper(strings.TrimSpace(code)))
	if database.IsNotFound(err) {
		return api.Agency{}, problem.NotFound("agency", fmt.Sprintf("%q", code))
	}
	return toAgency(row), err
}

// ListAgencies returns every agency, by code.
func ListAgencies(ctx context.Context, queries *store.Queries) ([]api.Agency, error) {
	rows, err := queries.ListAgencies(ctx)
	agencies := make([]api.Agency, len(rows))
	for index, row := range rows {
		agencies[index] = toAgency(row)
	}
	return agencies, err
}

func toAgency(row store.Agency) api.Agency {
	return api.Agency{ID: row.ID, Code: row.Code, Name: row.Name}
}
