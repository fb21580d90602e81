package fleet

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/fleet/tracker"
	"readback/internal/geo"
	"readback/internal/integration"
	"readback/internal/integration/payload"
	"readback/internal/problem"
)

// Format is a wire format for vehicle positions.
type Format int

// The formats.
const (
	FormatBatch Format = iota
	FormatOsmAnd
	FormatTraccar
)

// ReceivePositions stores the positions in message. It rejects implausible ones one by one.
func (s *Service) ReceivePositions(
	ctx context.Context, caller core.IntegrationCaller, format Format, message payload.Message,
) (api.VehicleBatchResult, error) {
	sender, err := integration.Get(ctx, s.Queries, caller.AgencyID, caller.IntegrationID)
	if err != nil {
		return api.VehicleBatchResult{}, err
	}
	zone, err := sender.LoadTimeZone()
	if err != nil {
		return api.VehicleBatchResult{}, err
	}
	now := s.Clock.Now()
	positions, err := parsePositions(format, message, tracker.Options{TimeZone: zone, MpsPerSpeedUnit: sender.SpeedUnit.ToMps(), ReceivedAt: now})
	if err != nil {
		return api.VehicleBatchResult{}, err
	}
	result := api.VehicleBatchResult{RejectedPositions: []api.Rejection{}}
	var acceptedPositions []tracker.Position
	for index, position := range positions {
		if code, isRejected := geo.CheckPosition(position.Lat, position.Lon, position.RecordedAt, now); isRejected {
			result.RejectedPositions = append(result.RejectedPositions, api.Rejection{Index: index, Code: code})
		} else {
			acceptedPositions = append(acceptedPositions, position)
		}
	}
	result.AcceptedCount = len(acceptedPositions)
	if len(result.RejectedPositions) > 0 {
		// A tracker does not show the response, so this is where an operator learns of the rejection.
		first := result.RejectedPositions[0]
		refusal := problem.Invalid("position", "of vehicle %q was rejected: %s", positions[first.Index].ExternalID, first.Code)
		s.integrations.RecordError(ctx, caller.IntegrationID, refusal)
	}
	return result, s.storePositions(ctx, caller, acceptedPositions)
}

func parsePositions(format Format, message payload.Message, options tracker.Options) ([]tracker.Position, error) {
	text, err := message.DecodeText()
	if err != nil {
		return nil, err
	}
	switch {
	case format == FormatBatch:
		return tracker.ParseBatch(text, options)
	case format == FormatTraccar:
		return tracker.ParseTraccar(text, options)
	case message.HasSyntax("json") && len(text) > 0:
		return tracker.ParseOsmAndJSON(text, options)
	default:
		return tracker.ParseOsmAndParameters(message.Query, string(text), options)
	}
}

func (s *Service) storePositions(ctx context.Context, caller core.IntegrationCaller, positions []tracker.Position) error {
	// Locking vehicles in one order keeps concurrent batches from deadlocking.
	slices.SortStableFunc(positions, func(first, second tracker.Position) int { return cmp.Compare(first.ExternalID, second.ExternalID) })
	rows := make([]store.StoreVehiclePositionParams, len(positions))
	for index, position := range positions {
		rows[index] = store.StoreVehiclePositionParams{
			// A derived id lets one statement write the vehicle and its history without a lookup.
			ID:       uuid.NewSHA1(caller.IntegrationID, []byte(position.ExternalID)),
			AgencyID: caller.AgencyID, IntegrationID: caller.IntegrationID, ExternalID: position.ExternalID, Unit: position.Unit,
			Lat: position.Lat, Lon: position.Lon, SpeedMps: position.SpeedMps, Heading: position.Heading,
			AccuracyM: position.AccuracyM, RecordedAt: position.RecordedAt,
		}
	}
	// pgx runs a batch as one transaction.
	var firstError error
	s.Queries.StoreVehiclePosition(ctx, rows).Exec(func(_ int, err error) { firstError = cmp.Or(firstError, err) })
	if firstError != nil {
		return fmt.Errorf("store vehicle positions: %w", firstError)
	}
	return nil
}
