package dispatch

import (
	"cmp"
	"encoding/json"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"time"

	"readback/api"
	"readback/internal/geo"
	"readback/internal/integration/payload"
	"readback/internal/problem"
)

type jsonIncident struct {
	ExternalID payload.Code               `json:"externalId"`
	Type       string                     `json:"type"`
	Title      string                     `json:"title"`
	Priority   payload.Code               `json:"priority"`
	Status     api.IncidentStatus         `json:"status"`
	Address    string                     `json:"address"`
	Lat        Nullable[payload.Code]     `json:"lat"`
	Lon        Nullable[payload.Code]     `json:"lon"`
	Area       Nullable[api.IncidentArea] `json:"area"`
	Notes      []jsonNote                 `json:"notes"`
	Units      []jsonUnit                 `json:"units"`
	IsExercise *bool                      `json:"isExercise"`
	ExpiresAt  Nullable[string]           `json:"expiresAt"`
	ReportedAt string                     `json:"reportedAt"`
	UpdatedAt  string                     `json:"updatedAt"`
}

type jsonNote struct {
	Text      string `json:"text"`
	CreatedAt string `json:"createdAt"`
}

type jsonUnit struct {
	Name      payload.Code   `json:"name"`
	Status    api.UnitStatus `json:"status"`
	ChangedAt string         `json:"changedAt"`
}

// UnmarshalJSON tells null from an absent field.
func (field *Nullable[T]) UnmarshalJSON(data []byte) error {
	field.IsPresent = true
	return json.Unmarshal(data, &field.Value)
}

// UnmarshalJSON accepts an object, or the text alone.
func (note *jsonNote) UnmarshalJSON(data []byte) error {
	if data[0] != '{' {
		return json.Unmarshal(data, &note.Text)
	}
	type object jsonNote
	return json.Unmarshal(data, (*object)(note))
}

// UnmarshalJSON accepts an object, or the name alone.
func (unit *jsonUnit) UnmarshalJSON(data []byte) error {
	if data[0] != '{' {
		return json.Unmarshal(data, &unit.Name)
	}
	type object jsonUnit
	return json.Unmarshal(data, (*object)(unit))
}

// ParseJSON decodes an incident that uses the API's field names.
func ParseJSON(body []byte, options Options) (Update, error) {
	var document jsonIncident
	if err := payload.DecodeJSON(body, &document); err != nil {
		return Update{}, err
	}
	update := Update{
		ExternalID: string(document.ExternalID),
		Type:       strings.TrimSpace(document.Type),
		Title:      strings.TrimSpace(document.Title),
		Status:     document.Status,
		Address:    strings.TrimSpace(document.Address),
		IsExercise: document.IsExercise,
	}
	err := cmp.Or(
		checkRequiredFields(update),
		document.readPriority(&update, options),
		document.readPosition(&update),
		document.readArea(&update),
		document.readTimes(&update, options),
		document.readNotes(&update, options),
		document.readUnits(&update, options),
	)
	if err != nil {
		return Update{}, err
	}
	return update, update.checkLimits()
}

func checkRequiredFields(update Update) error {
	switch {
	case update.ExternalID == "":
		return payload.NewRequiredError("externalId")
	case update.Title == "":
		return payload.NewRequiredError("title")
	case update.Status != "" && !update.Status.Valid():
		return problem.Invalid("status", "must be one of active, closed, cancelled; got %.40q", update.Status)
	default:
		return nil
	}
}

func (document jsonIncident) readPriority(update *Update, options Options) error {
	if document.Priority == "" {
		return nil
	}
	priority, isKnown := options.findPriority(string(document.Priority))
	if !isKnown {
		return problem.Invalid("priority", "must be one of critical, high, medium, low, unknown, or a code in the integration's priority table; got %.40q",
			document.Priority)
	}
	update.Priority = priority
	return nil
}

func (document jsonIncident) readPosition(update *Update) error {
	lat, latErr := parseDegrees("lat", document.Lat.Value, 90)
	lon, lonErr := parseDegrees("lon", document.Lon.Value, 180)
	switch {
	case latErr != nil || lonErr != nil:
		return cmp.Or(latErr, lonErr)
	case lat == nil && lon == nil:
		// Null clears the position. Absent and empty values leave it.
		update.Position.IsPresent = document.Lat.IsPresent && document.Lat.Value == nil
	case lat == nil:
		return problem.Invalid("lat", "is required when lon is given")
	case lon == nil:
		return problem.Invalid("lon", "is required when lat is given")
	default:
		update.setPosition(*lat, *lon)
	}
	return nil
}

// parseDegrees also reads a number in quotes, which is how message templates write every value.
func parseDegrees(field string, text *payload.Code, limit float64) (*float64, error) {
	if text == nil || *text == "" {
		return nil, nil
	}
	degrees, err := strconv.ParseFloat(string(*text), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > limit {
		return nil, problem.Invalid(field, "must be a number between -%v and %[1]v; got %.40q", limit, *text)
	}
	return &degrees, nil
}

func (document jsonIncident) readArea(update *Update) error {
	update.Area = document.Area
	area := document.Area.Value
	if area == nil {
		return nil
	}
	for index, polygon := range area.Polygons {
		isOutOfRange := func(vertex api.Coordinate) bool { return !geo.IsInRange(vertex.Lat, vertex.Lon) }
		if len(polygon) < minVertexCount || slices.ContainsFunc(polygon, isOutOfRange) {
			field := fmt.Sprintf("area.polygons[%d]", index)
			return problem.Invalid(field, "must have at least %d vertices, with lat within ±90 and lon within ±180", minVertexCount)
		}
	}
	for index, circle := range area.Circles {
		if !geo.IsInRange(circle.Lat, circle.Lon) || circle.RadiusM < 0 {
			field := fmt.Sprintf("area.circles[%d]", index)
			return problem.Invalid(field, "must have lat within ±90, lon within ±180 and radiusM of at least 0")
		}
	}
	update.Area.Value = newArea(area.Polygons, area.Circles)
	return nil
}

func (document jsonIncident) readTimes(update *Update, options Options) (err error) {
	if update.ReportedAt, err = parseOptionalTime("reportedAt", document.ReportedAt, options); err != nil {
		return err
	}
	if update.UpdatedAt, err = parseOptionalTime("updatedAt", document.UpdatedAt, options); err != nil {
		return err
	}
	text := document.ExpiresAt.Value
	if text == nil || *text == "" {
		// Null clears the expiry. Absent and empty values leave it.
		update.ExpiresAt.IsPresent = document.ExpiresAt.IsPresent && text == nil
		return nil
	}
	expiresAt, err := payload.ParseExpiry("expiresAt", *text, options.TimeZone)
	update.ExpiresAt = NewNullable(&expiresAt)
	return err
}

func (document jsonIncident) readNotes(update *Update, options Options) error {
	for index, note := range document.Notes {
		createdAt, err := parseOptionalTime(fmt.Sprintf("notes[%d].createdAt", index), note.CreatedAt, options)
		if err != nil {
			return err
		}
		update.addNote(note.Text, createdAt)
	}
	return nil
}

func (document jsonIncident) readUnits(update *Update, options Options) error {
	for index, unit := range document.Units {
		field := fmt.Sprintf("units[%d]", index)
		if unit.Name == "" {
			return payload.NewRequiredError(field + ".name")
		}
		if unit.Status != "" && !unit.Status.Valid() {
			return problem.Invalid(field+".status", "must be one of dispatched, enRoute, onScene, cleared; got %.40q", unit.Status)
		}
		changedAt, err := parseOptionalTime(field+".changedAt", unit.ChangedAt, options)
		if err != nil {
			return err
		}
		update.addUnit(Unit{Name: string(unit.Name), Status: unit.Status, ChangedAt: changedAt})
	}
	return nil
}

func parseOptionalTime(field, value string, options Options) (*time.Time, error) {
	if value == "" {
		return nil, nil
	}
	parsed, err := options.parseTime(field, value)
	if err != nil {
		return nil, err
	}
	return &parsed, nil
}
