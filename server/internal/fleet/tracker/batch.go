package tracker

import (
	"cmp"
	"fmt"
	"strings"

	"readback/internal/integration/payload"
	"readback/internal/problem"
)

const maxBatchSize = 500

type batchPosition struct {
	ExternalID payload.Code `json:"externalId"`
	Unit       string       `json:"unit"`
	Lat        *float64     `json:"lat"`
	Lon        *float64     `json:"lon"`
	SpeedMps   *float64     `json:"speedMps"`
	Heading    *float64     `json:"heading"`
	AccuracyM  *float64     `json:"accuracyM"`
	RecordedAt string       `json:"recordedAt"`
}

// ParseBatch decodes {"positions": [...]}, which uses the API's field names.
func ParseBatch(body []byte, options Options) ([]Position, error) {
	var document struct {
		Positions []batchPosition `json:"positions"`
	}
	if err := payload.DecodeJSON(body, &document); err != nil {
		return nil, err
	}
	if document.Positions == nil {
		return nil, payload.NewRequiredError("positions")
	}
	if len(document.Positions) > maxBatchSize {
		return nil, problem.Invalid("positions", "must have at most %d items; got %d", maxBatchSize, len(document.Positions))
	}
	positions := make([]Position, len(document.Positions))
	for index, item := range document.Positions {
		prefix := fmt.Sprintf("positions[%d].", index)
		position := Position{ExternalID: string(item.ExternalID), Unit: strings.TrimSpace(item.Unit)}
		position.setMeasurements(item.SpeedMps, 1, item.Heading, item.AccuracyM)
		err := cmp.Or(
			payload.CheckIdentifier(prefix+"externalId", position.ExternalID),
			problem.ValidateText(prefix+"unit", position.Unit, payload.MaxUnitNameLength),
			position.setCoordinates(prefix+"lat", item.Lat, prefix+"lon", item.Lon),
			position.setRecordedAt(prefix+"recordedAt", item.RecordedAt, options),
		)
		if err != nil {
			return nil, err
		}
		positions[index] = position
	}
	return positions, nil
}
