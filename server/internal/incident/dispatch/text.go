package dispatch

import (
	"slices"
	"strings"
	"time"
	"unicode"

	"readback/api"
	"readback/internal/geo"
	"readback/internal/integration/payload"
	"readback/internal/problem"
)

// singleLabels hold one value each. A repeat with another value is part of the narrative.
var singleLabels = []string{"ID", "CALL", "PRI", "ADDR", "APT", "CITY", "ST", "GPS", "DATE", "TIME"}

// notePrefixes spell out the labels whose values become notes.
var notePrefixes = map[string]string{"INFO": "", "PLACE": "Place: ", "X": "Cross streets: "}

var (
	dateLayouts = []string{"1/2/2006", "1/2/06", "1-2-2006", "1-2-06", "2006-1-2", "2006/1/2"}
	// Spaces are removed before parsing.
	clockLayouts = []string{"15:04:05", "15:04", "3:04:05PM", "3:04PM", "150405", "1504"}
)

// maxReportTimeLead is how far after its receipt a page's DATE and TIME are still believed.
const maxReportTimeLead = 12 * time.Hour

// page is labelled text being turned into an update.
type page struct {
	values map[string]string
	update Update
}

// ParseText decodes one "LABEL: value" per line. A value that cannot be read becomes a note, so
// that the crew is still alerted and sees what dispatch wrote.
func ParseText(text string, options Options) (Update, error) {
	page := page{values: map[string]string{}}
	text = strings.Map(replaceControlCharacter, text)
	for line := range strings.FieldsFuncSeq(text, func(character rune) bool { return character == '\n' || character == '\r' }) {
		page.readLine(line)
	}
	if page.values["CALL"] == "" && page.values["ID"] == "" {
		return Update{}, problem.Invalid("CALL", "is required: the text must have a line such as \"CALL: Structure fire\"")
	}
	page.update.ExternalID = page.values["ID"]
	page.update.Type = page.values["CALL"]
	page.update.Title = page.values["CALL"]
	page.update.Status = api.IncidentStatusActive
	page.update.KeepsEarlierReportTime = true
	page.readPriority(options)
	page.readAddress()
	page.readPosition()
	page.readReportTime(options)
	return page.update, page.update.checkLimits()
}

// replaceControlCharacter blanks the framing and padding bytes that pager gateways leave in a page.
func replaceControlCharacter(character rune) rune {
	if unicode.IsControl(character) && !unicode.IsSpace(character) {
		return ' '
	}
	return character
}

func (page *page) readLine(line string) {
	label, value, hasLabel := strings.Cut(line, ":")
	label, value = strings.ToUpper(strings.TrimSpace(label)), strings.TrimSpace(value)
	notePrefix, isNoteLabel := notePrefixes[label]
	switch {
	case !hasLabel:
		page.update.addNote(line, nil)
	case isNoteLabel:
		if value != "" {
			page.update.addNote(notePrefix+value, nil)
		}
	case label == "UNIT":
		page.readUnits(value)
	case !slices.Contains(singleLabels, label):
		page.update.addNote(line, nil)
	case page.values[label] == "":
		page.values[label] = value
	case value != "" && value != page.values[label]:
		page.update.addNote(line, nil)
	}
}

func (page *page) readUnits(value string) {
	for name := range strings.FieldsFuncSeq(value, func(character rune) bool { return character == ',' || character == ';' }) {
		if name = strings.TrimSpace(name); name != "" {
			page.update.addUnit(Unit{Name: name})
		}
	}
}

// keepAsNotes turns the lines of labels into notes.
func (page *page) keepAsNotes(labels ...string) {
	for _, label := range labels {
		if value := page.values[label]; value != "" {
			page.update.addNote(label+": "+value, nil)
		}
	}
}

func (page *page) readPriority(options Options) {
	code := page.values["PRI"]
	if code == "" {
		return
	}
	priority, isKnown := options.findPriority(code)
	if !isKnown {
		priority = api.IncidentPriorityUnknown
		page.keepAsNotes("PRI")
	}
	page.update.Priority = priority
}

func (page *page) readAddress() {
	if page.values["ADDR"] == "" {
		// A city or apartment alone must not replace a street address sent earlier.
		page.keepAsNotes("APT", "CITY", "ST")
		return
	}
	apartment := page.values["APT"]
	// "4B" needs the word; "Suite 200" has its own.
	if apartment != "" && !strings.Contains(apartment, " ") {
		apartment = "Apt " + apartment
	}
	parts := []string{page.values["ADDR"], apartment, page.values["CITY"], page.values["ST"]}
	page.update.Address = strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}

func (page *page) readPosition() {
	numbers := parseNumbers(page.values["GPS"])
	if len(numbers) != 2 || !geo.IsInRange(numbers[0], numbers[1]) {
		page.keepAsNotes("GPS")
		return
	}
	page.update.setPosition(numbers[0], numbers[1])
}

func (page *page) readReportTime(options Options) {
	reportedAt, isValid := parseReportTime(page.values["DATE"], page.values["TIME"], options)
	if !isValid {
		page.keepAsNotes("DATE", "TIME")
		return
	}
	page.update.ReportedAt = &reportedAt
}

func parseReportTime(dateText, clockText string, options Options) (reportedAt time.Time, isValid bool) {
	clock, isValid := payload.ParseWithLayouts(clockLayouts, strings.ToUpper(strings.ReplaceAll(clockText, " ", "")))
	if !isValid {
		return time.Time{}, false
	}
	combine := func(date time.Time) time.Time {
		wallTime := time.Date(date.Year(), date.Month(), date.Day(), clock.Hour(), clock.Minute(), clock.Second(), 0, time.UTC)
		return payload.ResolveLocalTime(wallTime, options.TimeZone, options.ReceivedAt)
	}
	latest := options.ReceivedAt.Add(maxReportTimeLead)
	if dateText == "" {
		today := options.ReceivedAt.In(options.TimeZone)
		if combine(today).After(latest) {
			// The call was taken before midnight and paged after it.
			return combine(today.AddDate(0, 0, -1)), true
		}
		return combine(today), true
	}
	date, isValid := payload.ParseWithLayouts(dateLayouts, dateText)
	return combine(date), isValid && date.Year() >= 1970 && !combine(date).After(latest)
}
