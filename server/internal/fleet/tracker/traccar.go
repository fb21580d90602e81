package tracker

import (
	"cmp"

	"readback/internal/integration/payload"
)

type traccarMessage struct {
	Device struct {
		UniqueID payload.Code `json:"uniqueId"`
	} `json:"device"`
	Position *struct {
		Valid      *bool    `json:"valid"`
		Latitude   *float64 `json:"latitude"`
		Longitude  *float64 `json:"longitude"`
		SpeedKnots *float64 `json:"speed"`
		Course     *float64 `json:"course"`
		Accuracy   *float64 `json:"accuracy"`
		FixTime    string   `json:"fixTime"`
	} `json:"position"`
}

// ParseTraccar decodes a position forwarded by a Traccar server. It returns no position when Traccar
// marks the fix invalid.
func ParseTraccar(body []byte, options Options) ([]Position, error) {
	var message traccarMessage
	if err := payload.DecodeJSON(body, &message); err != nil {
		return nil, err
	}
	report := message.Position
	if report == nil {
		return nil, payload.NewRequiredError("position")
	}
	if report.Valid != nil && !*report.Valid {
		return nil, nil
	}
	// Traccar writes 0 for a tracker that reports no accuracy.
	if report.Accuracy != nil && *report.Accuracy == 0 {
		report.Accuracy = nil
	}
	position := Position{ExternalID: string(message.Device.UniqueID)}
	position.setMeasurements(report.SpeedKnots, mpsPerKnot, report.Course, report.Accuracy)
	err := cmp.Or(
		payload.CheckIdentifier("device.uniqueId", position.ExternalID),
		position.setCoordinates("position.latitude", report.Latitude, "position.longitude", report.Longitude),
		position.setRecordedAt("position.fixTime", report.FixTime, options),
	)
	if err != nil {
		return nil, err
	}
	return []Position{position}, nil
}
