package tracker

import (
	"cmp"
	"math"
	"net/url"
	"strconv"
	"strings"
	"time"

	"readback/internal/integration/payload"
	"readback/internal/problem"
)

// An epoch timestamp above maxEpochSeconds is in milliseconds.
const maxEpochSeconds = 1e11

type osmAndMessage struct {
	DeviceID payload.Code `json:"device_id"`
	Location struct {
		Timestamp string `json:"timestamp"`
		Coords    *struct {
			Latitude  *float64 `json:"latitude"`
			Longitude *float64 `json:"longitude"`
			SpeedMps  *float64 `json:"speed"`
			Heading   *float64 `json:"heading"`
			Accuracy  *float64 `json:"accuracy"`
		} `json:"coords"`
	} `json:"location"`
}

// ParseOsmAndJSON decodes the JSON form of the OsmAnd protocol. It returns no position for a
// message without coordinates.
func ParseOsmAndJSON(body []byte, options Options) ([]Position, error) {
	var message osmAndMessage
	if err := payload.DecodeJSON(body, &message); err != nil {
		return nil, err
	}
	coords := message.Location.Coords
	if coords == nil {
		return nil, nil
	}
	position := Position{ExternalID: string(message.DeviceID)}
	position.setMeasurements(coords.SpeedMps, 1, coords.Heading, coords.Accuracy)
	err := cmp.Or(
		payload.CheckIdentifier("device_id", position.ExternalID),
		position.setCoordinates("location.coords.latitude", coords.Latitude, "location.coords.longitude", coords.Longitude),
		position.setRecordedAt("location.timestamp", message.Location.Timestamp, options),
	)
	if err != nil {
		return nil, err
	}
	return []Position{position}, nil
}

// ParseOsmAndParameters decodes the OsmAnd protocol from a URL's query and a form body, either of
// which may be empty. It returns no position when the tracker marks the fix invalid.
func ParseOsmAndParameters(query, form string, options Options) ([]Position, error) {
	values, err := url.ParseQuery(query + "&" + strings.TrimSpace(form))
	if err != nil {
		return nil, problem.Invalid("query", "and form parameters must be URL-encoded: %v", err)
	}
	parameters := osmAndParameters{values: values}
	if valid := strings.ToLower(parameters.getText("valid")); valid == "false" || valid == "0" {
		return nil, nil
	}
	if lat, lon, hasComma := strings.Cut(parameters.getText("location"), ","); hasComma {
		values.Add("lat", lat)
		values.Add("lon", lon)
	}
	position := Position{ExternalID: parameters.getText("id", "deviceid")}
	lat, lon := parameters.getNumber("lat"), parameters.getNumber("lon")
	position.setMeasurements(
		parameters.getNumber("speed"), options.MpsPerSpeedUnit,
		parameters.getNumber("bearing", "heading"), parameters.getNumber("accuracy"),
	)
	err = cmp.Or(
		payload.CheckIdentifier("id", position.ExternalID),
		parameters.firstError,
		position.setCoordinates("lat", lat, "lon", lon),
		position.setOsmAndTimestamp(parameters.getText("timestamp"), options),
	)
	if err != nil {
		return nil, err
	}
	return []Position{position}, nil
}

type osmAndParameters struct {
	values url.Values
	// firstError is the first failure of getNumber.
	firstError error
}

// getText returns the first value of any of names that is not blank.
func (parameters *osmAndParameters) getText(names ...string) string {
	for _, name := range names {
		for _, value := range parameters.values[name] {
			if value = strings.TrimSpace(value); value != "" {
				return value
			}
		}
	}
	return ""
}

// getNumber returns nil when none of names has a value.
func (parameters *osmAndParameters) getNumber(names ...string) *float64 {
	text := parameters.getText(names...)
	if text == "" {
		return nil
	}
	number, err := strconv.ParseFloat(text, 64)
	if err != nil || math.IsNaN(number) || math.IsInf(number, 0) {
		parameters.firstError = cmp.Or[error](parameters.firstError,
			problem.Invalid(names[0], "must be a number with a decimal point; got %.40q", text))
		return nil
	}
	return &number
}

func (position *Position) setOsmAndTimestamp(text string, options Options) (err error) {
	if text == "" {
		position.RecordedAt = options.ReceivedAt
		return nil
	}
	epoch, parseErr := strconv.ParseFloat(text, 64)
	if parseErr != nil {
		// URL decoding turns the unescaped plus sign of an offset into a space.
		if strings.Contains(text, "T") {
			text = strings.Replace(text, " ", "+", 1)
		}
		return position.setRecordedAt("timestamp", text, options)
	}
	if !(epoch >= 0 && epoch <= maxEpochSeconds*1000) {
		return problem.Invalid("timestamp", "must be in epoch seconds or milliseconds; got %.40q", text)
	}
	if epoch <= maxEpochSeconds {
		epoch *= 1000
	}
	position.RecordedAt = time.UnixMilli(int64(math.Round(epoch))).UTC()
	return nil
}
