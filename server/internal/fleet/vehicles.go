package fleet

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/audit"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/problem"
)

// Vehicle is a vehicle with the name of the integration that reports it.
type Vehicle struct {
	api.Vehicle
	IntegrationName string `json:"integration"`
}

// UnitAssignment gives a vehicle its unit.
type UnitAssignment struct {
	ExternalID string
	// IntegrationName is needed only when several integrations report ExternalID.
	IntegrationName string
	// Unit is empty to remove the vehicle's unit.
	Unit string
}

// ListVehicles returns the latest position of each of the agency's vehicles, however old.
func (s *Service) ListVehicles(ctx context.Context, agencyID uuid.UUID) ([]Vehicle, error) {
	rows, err := s.Queries.ListVehicles(ctx, agencyID)
	if err != nil {
		return nil, fmt.Errorf("list vehicles: %w", err)
	}
	vehicles := make([]Vehicle, len(rows))
	for index, row := range rows {
		vehicles[index] = Vehicle{Vehicle: toVehicle(row.Vehicle), IntegrationName: row.IntegrationName}
	}
	return vehicles, nil
}

// AssignUnit sets a vehicle's unit and returns the vehicle.
func (s *Service) AssignUnit(ctx context.Context, actor audit.Actor, agencyID uuid.UUID, assignment UnitAssignment) (Vehicle, error) {
	vehicle, err := s.findVehicle(ctx, agencyID, assignment)
	if err != nil {
		return Vehicle{}, err
	}
	vehicle.Unit = assignment.Unit
	return vehicle, database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		if err := tx.UpdateVehicleUnit(ctx, store.UpdateVehicleUnitParams{AgencyID: agencyID, ID: vehicle.ID, Unit: vehicle.Unit}); err != nil {
			return fmt.Errorf("update vehicle unit: %w", err)
		}
		return audit.Record(ctx, tx.Queries, audit.Entry{
			AgencyID: agencyID, OccurredAt: s.Clock.Now(), Actor: actor, Action: "vehicle.unit_assigned", TargetID: vehicle.ID,
			Details: map[string]any{"externalId": vehicle.ExternalID, "unit": vehicle.Unit},
		})
	})
}

func (s *Service) findVehicle(ctx context.Context, agencyID uuid.UUID, assignment UnitAssignment) (Vehicle, error) {
	vehicles, err := s.ListVehicles(ctx, agencyID)
	if err != nil {
		return Vehicle{}, err
	}
	matches := slices.DeleteFunc(vehicles, func(vehicle Vehicle) bool {
		return vehicle.ExternalID != assignment.ExternalID ||
			(assignment.IntegrationName != "" && !strings.EqualFold(vehicle.IntegrationName, assignment.IntegrationName))
	})
	switch len(matches) {
	case 0:
		return Vehicle{}, problem.New(api.ProblemCodeNotFound, "vehicle %q was not found; its first position creates it", assignment.ExternalID)
	case 1:
		return matches[0], nil
	default:
		return Vehicle{}, problem.Invalid("integration", "is required: %d integrations report vehicle %q", len(matches), assignment.ExternalID)
	}
}

// NewVehiclePoller returns a poller of the agency's changed vehicles.
func (s *Service) NewVehiclePoller(agencyID uuid.UUID) core.Poller[api.Vehicle] {
	var previousSnapshot string
	return func(ctx context.Context) ([]api.Vehicle, error) {
		currentSnapshot, err := s.Queries.GetCurrentSnapshot(ctx)
		if err != nil {
			return nil, fmt.Errorf("get current snapshot: %w", err)
		}
		if previousSnapshot == "" {
			previousSnapshot = currentSnapshot
			return nil, nil
		}
		rows, err := s.Queries.ListChangedVehicles(ctx, store.ListChangedVehiclesParams{
			AgencyID: agencyID, PreviousSnapshot: previousSnapshot, CurrentSnapshot: currentSnapshot,
		})
		if err != nil {
			return nil, fmt.Errorf("list changed vehicles: %w", err)
		}
		previousSnapshot = currentSnapshot
		vehicles := make([]api.Vehicle, len(rows))
		for index, row := range rows {
			vehicles[index] = toVehicle(row)
		}
		return vehicles, nil
	}
}

func toVehicle(row store.Vehicle) api.Vehicle {
	return api.Vehicle{
		ID: row.ID, ExternalID: row.ExternalID, Unit: row.Unit, Lat: row.Lat, Lon: row.Lon,
		SpeedMps: row.SpeedMps, Heading: row.Heading, AccuracyM: row.AccuracyM, RecordedAt: row.RecordedAt,
	}
}
