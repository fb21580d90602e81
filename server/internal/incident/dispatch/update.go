// Package dispatch decodes the formats in which dispatch systems send incidents. It has no state.
package dispatch

import (
	"cmp"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"readback/api"
	"readback/internal/integration/payload"
	"readback/internal/problem"
)

// Limits of one update. Lengths are in characters.
const (
	maxTitleLength   = 1000
	maxAddressLength = 20000
	maxNoteLength    = 50000
	maxNoteCount     = 1000
	maxUnitCount     = 200
	maxAliasCount    = 1000
)

// Options are the integration's settings and the receipt time.
type Options struct {
	TimeZone *time.Location
	// PriorityTable maps uppercase codes to priorities.
	PriorityTable map[string]api.IncidentPriority
	ReceivedAt    time.Time
}

// Update is one decoded message about an incident. An empty string or a nil pointer means that the
// message leaves the field as it is.
type Update struct {
	// ExternalID is empty for labelled text without an ID line.
	ExternalID string
	// Aliases are the CAP identifiers that the message references, earliest first, then its own.
	Aliases []string

	Type       string
	Title      string
	Priority   api.IncidentPriority
	Status     api.IncidentStatus
	Address    string
	Position   Nullable[api.Coordinate]
	Area       Nullable[api.IncidentArea]
	Notes      []Note
	Units      []Unit
	IsExercise *bool
	ExpiresAt  Nullable[time.Time]
	ReportedAt *time.Time
	UpdatedAt  *time.Time

	// KeepsEarlierReportTime is set by formats whose later messages carry a later ReportedAt.
	KeepsEarlierReportTime bool
	// IsFullRecord is set when the message describes the whole incident even though it ends it.
	IsFullRecord bool
	// IsTestMessage is set when the message itself is a test, which must not change a real incident.
	IsTestMessage bool
}

// Nullable is a field that an update can leave, set or clear.
type Nullable[T any] struct {
	IsPresent bool
	// Value is nil to clear the field.
	Value *T
}

// NewNullable returns a field that sets value, or clears the field when value is nil.
func NewNullable[T any](value *T) Nullable[T] {
	return Nullable[T]{IsPresent: true, Value: value}
}

// Note is a remark from dispatch. CreatedAt is nil when the note has no time of its own.
type Note struct {
	Text      string
	CreatedAt *time.Time
}

// Unit is an assigned unit. Status is empty when the message only names the unit.
type Unit struct {
	Name      string
	Status    api.UnitStatus
	ChangedAt *time.Time
}

// EndsIncident reports whether the update closes or cancels its incident.
func (update Update) EndsIncident() bool {
	return update.Status == api.IncidentStatusClosed || update.Status == api.IncidentStatusCancelled
}

// checkLimits refuses an update that is too large to store.
func (update Update) checkLimits() error {
	if len(update.Notes) > maxNoteCount {
		return problem.Invalid("notes", "must have at most %d items; got %d", maxNoteCount, len(update.Notes))
	}
	if len(update.Units) > maxUnitCount {
		return problem.Invalid("units", "must have at most %d items; got %d", maxUnitCount, len(update.Units))
	}
	if len(update.Aliases) > maxAliasCount {
		return problem.Invalid("references", "must name fewer than %d messages; got %d", maxAliasCount, len(update.Aliases)-1)
	}
	results := []error{
		problem.ValidateText("externalId", update.ExternalID, payload.MaxIdentifierLength),
		problem.ValidateText("title", update.Title, maxTitleLength),
		problem.ValidateText("type", update.Type, maxTitleLength),
		problem.ValidateText("address", update.Address, maxAddressLength),
	}
	for _, alias := range update.Aliases {
		results = append(results, payload.CheckIdentifier("identifier", alias))
	}
	for _, note := range update.Notes {
		results = append(results, problem.ValidateText("notes", note.Text, maxNoteLength))
	}
	for _, unit := range update.Units {
		results = append(results, problem.ValidateText("units", unit.Name, payload.MaxUnitNameLength))
	}
	return cmp.Or(results...)
}

// setPosition clears the position for (0, 0), which dispatch systems send for an address that they
// could not locate.
func (update *Update) setPosition(lat, lon float64) {
	update.Position = NewNullable[api.Coordinate](nil)
	if lat != 0 || lon != 0 {
		update.Position.Value = &api.Coordinate{Lat: lat, Lon: lon}
	}
}

// addNote appends a note unless text is blank.
func (update *Update) addNote(text string, createdAt *time.Time) {
	if text = strings.TrimSpace(text); text != "" {
		update.Notes = append(update.Notes, Note{Text: text, CreatedAt: createdAt})
	}
}

// addUnit appends unit with its name in the form that the roster stores.
func (update *Update) addUnit(unit Unit) {
	unit.Name = norm.NFC.String(strings.Join(strings.Fields(unit.Name), " "))
	update.Units = append(update.Units, unit)
}

// parseTime reads the time of a past event.
func (options Options) parseTime(field, value string) (time.Time, error) {
	return payload.ParseTime(field, value, options.TimeZone, options.ReceivedAt)
}

// findPriority reads code from the priority table, else as the name of a priority.
func (options Options) findPriority(code string) (api.IncidentPriority, bool) {
	if priority, isListed := options.PriorityTable[strings.ToUpper(code)]; isListed {
		return priority, true
	}
	priority := api.IncidentPriority(strings.ToLower(code))
	return priority, priority.Valid()
}
