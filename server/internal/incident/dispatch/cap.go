package dispatch

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"readback/api"
	"readback/internal/integration/payload"
	"readback/internal/problem"
)

// maxAlertCount bounds how long one envelope holds the agency's event log lock.
const maxAlertCount = 100

var prioritiesBySeverity = map[string]api.IncidentPriority{
	"extreme":  api.IncidentPriorityCritical,
	"severe":   api.IncidentPriorityHigh,
	"moderate": api.IncidentPriorityMedium,
	"minor":    api.IncidentPriorityLow,
}

// capReference names an earlier message.
type capReference struct {
	identifier string
	sentAt     time.Time
}

// ParseCAP decodes the CAP 1.1 and 1.2 alerts in body, and leaves out those that are not about an
// incident. It does not validate against the schema, which real feeds break.
func ParseCAP(body []byte, options Options) ([]Update, error) {
	alerts, err := decodeAlerts(body)
	if err != nil {
		return nil, err
	}
	if len(alerts) == 0 {
		return nil, problem.Invalid("alert", "is required: the XML has no CAP alert element")
	}
	if len(alerts) > maxAlertCount {
		return nil, problem.Invalid("body", "must have at most %d alert elements; got %d", maxAlertCount, len(alerts))
	}
	var updates []Update
	for _, alert := range alerts {
		if alert.isIgnored() {
			continue
		}
		update, err := alert.toUpdate(options)
		if err != nil {
			return nil, err
		}
		updates = append(updates, update)
	}
	return updates, nil
}

func (alert capAlert) isIgnored() bool {
	status, messageType := alert.Status.toLower(), alert.MessageType.toLower()
	return status == "system" || status == "draft" || messageType == "ack" || messageType == "error"
}

func (alert capAlert) toUpdate(options Options) (Update, error) {
	if alert.Identifier == "" {
		return Update{}, payload.NewRequiredError("identifier")
	}
	sentAt, err := options.parseTime("sent", string(alert.Sent))
	if err != nil {
		return Update{}, err
	}
	thread := append(parseReferences(string(alert.References), options), capReference{string(alert.Identifier), sentAt})
	status := alert.Status.toLower()
	update := Update{ExternalID: thread[0].identifier, UpdatedAt: &sentAt, IsTestMessage: status == "test" || status == "exercise"}
	if incidents := strings.Fields(string(alert.Incidents)); len(incidents) > 0 {
		update.ExternalID = incidents[0]
	}
	for _, reference := range thread {
		update.Aliases = append(update.Aliases, reference.identifier)
	}
	if alert.MessageType.toLower() == "cancel" {
		update.Status = api.IncidentStatusCancelled
		return update, update.checkLimits()
	}

	update.ReportedAt = &thread[0].sentAt
	update.KeepsEarlierReportTime = true
	update.IsFullRecord = true
	update.IsExercise = new(update.IsTestMessage)
	infos := selectInfos(alert.Infos)
	if len(infos) == 0 {
		return Update{}, problem.Invalid("info", "is required unless msgType is Cancel")
	}
	infos[0].readInto(&update, options.TimeZone)
	if update.Title == "" {
		return Update{}, problem.Invalid("event", "or headline is required")
	}
	readAreas(&update, infos)
	return update, update.checkLimits()
}

// parseReferences reads "sender,identifier,sent" triples, earliest first. Triples are found by their
// time, because feeds join them with commas as well as spaces and put spaces in the sender.
func parseReferences(text string, options Options) []capReference {
	var references []capReference
	tokens := splitOnCommaOrSpace(text)
	for index := 1; index < len(tokens); index++ {
		if sentAt, err := options.parseTime("references", tokens[index]); err == nil {
			references = append(references, capReference{tokens[index-1], sentAt})
		}
	}
	slices.SortStableFunc(references, func(first, second capReference) int { return first.sentAt.Compare(second.sentAt) })
	return references
}

// selectInfos returns the English blocks, else the blocks in the first block's language.
func selectInfos(infos []capInfo) []capInfo {
	if len(infos) == 0 {
		return nil
	}
	language := infos[0].getLanguage()
	if slices.ContainsFunc(infos, func(info capInfo) bool { return info.getLanguage() == "en" }) {
		language = "en"
	}
	return slices.DeleteFunc(slices.Clone(infos), func(info capInfo) bool { return info.getLanguage() != language })
}

// getLanguage returns the primary subtag of the block's language, which defaults to English.
func (info capInfo) getLanguage() string {
	language, _, _ := strings.Cut(info.Language.toLower(), "-")
	return cmp.Or(language, "en")
}

func (info capInfo) readInto(update *Update, zone *time.Location) {
	update.Type = string(info.Event)
	update.Title = string(cmp.Or(info.Headline, info.Event))
	update.Priority = cmp.Or(prioritiesBySeverity[info.Severity.toLower()], api.IncidentPriorityUnknown)
	update.addNote(string(info.Description), nil)
	update.addNote(string(info.Instruction), nil)

	update.Status = api.IncidentStatusActive
	if slices.ContainsFunc(info.ResponseTypes, func(response capText) bool { return response.toLower() == "allclear" }) {
		update.Status = api.IncidentStatusClosed
	}
	// Without a readable expiry, the auto-close time ends the incident.
	update.ExpiresAt.IsPresent = true
	if expiresAt, err := payload.ParseExpiry("expires", string(info.Expires), zone); err == nil {
		update.ExpiresAt.Value = &expiresAt
		if !expiresAt.After(*update.UpdatedAt) {
			update.Status = api.IncidentStatusClosed
		}
	}
}

// readAreas merges the areas of infos. It skips repeated, empty and unreadable shapes.
func readAreas(update *Update, infos []capInfo) {
	var descriptions, polygonTexts, circleTexts []string
	for _, info := range infos {
		for _, area := range info.Areas {
			descriptions = append(descriptions, string(area.Description))
			polygonTexts = append(polygonTexts, area.Polygons...)
			circleTexts = append(circleTexts, area.Circles...)
		}
	}
	update.Address = strings.Join(getDistinctTexts(descriptions), "; ")
	if area := newArea(parseShapes(polygonTexts, parsePolygon), parseShapes(circleTexts, parseCircle)); area != nil {
		update.Area = NewNullable(area)
		update.Position = NewNullable(new(getAreaCenter(*area)))
	}
}

func parseShapes[Shape any](texts []string, parse func(string) (Shape, bool)) []Shape {
	var shapes []Shape
	for _, text := range getDistinctTexts(texts) {
		if shape, isValid := parse(text); isValid {
			shapes = append(shapes, shape)
		}
	}
	return shapes
}

// getDistinctTexts returns the first occurrence of each text that is not empty.
func getDistinctTexts(texts []string) []string {
	var distinctTexts []string
	isSeen := map[string]bool{"": true}
	for _, text := range texts {
		if !isSeen[text] {
			isSeen[text] = true
			distinctTexts = append(distinctTexts, text)
		}
	}
	return distinctTexts
}
