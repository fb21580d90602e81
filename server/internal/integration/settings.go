package integration

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"
	_ "time/tzdata" // A container image or Windows host may lack the time zone database.

	"readback/api"
	"readback/internal/problem"
)

// SpeedUnit is the unit of the speed parameter that an integration's OsmAnd trackers send.
type SpeedUnit string

// The speed units.
const (
	SpeedUnitKnots             SpeedUnit = "knots"
	SpeedUnitKilometersPerHour SpeedUnit = "kmh"
	SpeedUnitMilesPerHour      SpeedUnit = "mph"
	SpeedUnitMetersPerSecond   SpeedUnit = "mps"
)

var mpsBySpeedUnit = map[SpeedUnit]float64{
	SpeedUnitKnots:             1852.0 / 3600,
	SpeedUnitKilometersPerHour: 1000.0 / 3600,
	SpeedUnitMilesPerHour:      1609.344 / 3600,
	SpeedUnitMetersPerSecond:   1,
}

// ToMps returns how many meters per second one unit is.
func (unit SpeedUnit) ToMps() float64 {
	return mpsBySpeedUnit[unit]
}

const (
	minAutoCloseDelay = time.Minute
	maxAutoCloseDelay = 365 * 24 * time.Hour
)

// Settings say how to read an integration's messages.
type Settings struct {
	// TimeZone is the IANA name of the zone for times without an offset.
	TimeZone      string        `json:"timeZone"`
	PriorityTable PriorityTable `json:"priorityTable"`
	SpeedUnit     SpeedUnit     `json:"speedUnit"`
	// AutoCloseSeconds is how long an incident without an expiry stays active after its last update.
	AutoCloseSeconds int64 `json:"autoCloseSeconds"`
}

// NewDefaultSettings returns the settings of a new integration.
func NewDefaultSettings() Settings {
	return Settings{
		TimeZone: "UTC",
		PriorityTable: PriorityTable{
			"1": api.IncidentPriorityCritical, "2": api.IncidentPriorityHigh, "3": api.IncidentPriorityMedium, "4": api.IncidentPriorityLow,
		},
		SpeedUnit:        SpeedUnitKnots,
		AutoCloseSeconds: 12 * 60 * 60,
	}
}

// LoadTimeZone returns the zone that TimeZone names.
func (settings Settings) LoadTimeZone() (*time.Location, error) {
	zone, err := time.LoadLocation(settings.TimeZone)
	// "" and "Local" load, but would mean another zone on another host.
	if err != nil || settings.TimeZone == "" || settings.TimeZone == "Local" {
		return nil, problem.Invalid("time-zone", "must be an IANA name such as America/Chicago; got %q", settings.TimeZone)
	}
	return zone, nil
}

// GetAutoCloseDelay returns AutoCloseSeconds as a duration.
func (settings Settings) GetAutoCloseDelay() time.Duration {
	return time.Duration(settings.AutoCloseSeconds) * time.Second
}

func (settings Settings) validate() error {
	if settings.SpeedUnit.ToMps() == 0 {
		return problem.Invalid("speed-unit", "must be one of knots, kmh, mph, mps; got %q", settings.SpeedUnit)
	}
	if delay := settings.GetAutoCloseDelay(); delay < minAutoCloseDelay || delay > maxAutoCloseDelay {
		return problem.Invalid("auto-close", "must be between %s and %s; got %s", minAutoCloseDelay, maxAutoCloseDelay, delay)
	}
	_, err := settings.LoadTimeZone()
	return err
}

// PriorityTable maps a sender's uppercase priority codes to priorities.
type PriorityTable map[string]api.IncidentPriority

// ParsePriorityTable reads pairs such as "E=critical,D=high".
func ParsePriorityTable(text string) (PriorityTable, error) {
	table := PriorityTable{}
	for pair := range strings.SplitSeq(text, ",") {
		code, name, _ := strings.Cut(pair, "=")
		code = strings.ToUpper(strings.TrimSpace(code))
		priority := api.IncidentPriority(strings.ToLower(strings.TrimSpace(name)))
		if code == "" || !priority.Valid() {
			return nil, fmt.Errorf("must be CODE=PRIORITY pairs, with PRIORITY one of critical, high, medium, low, unknown; got %q", pair)
		}
		if _, isRepeated := table[code]; isRepeated {
			return nil, fmt.Errorf("lists the code %q twice", code)
		}
		table[code] = priority
	}
	return table, nil
}

// String returns the form that ParsePriorityTable reads.
func (table PriorityTable) String() string {
	var pairs []string
	for _, code := range slices.Sorted(maps.Keys(table)) {
		pairs = append(pairs, code+"="+string(table[code]))
	}
	return strings.Join(pairs, ",")
}
