package incident

import (
	"cmp"
	"strings"
	"unicode/utf8"

	"readback/api"
	"readback/internal/messaging"
)

// Lengths in characters, which keep a message and its labels within messaging.MaxBodyLength.
const (
	maxCallLength        = 300
	maxAddressLength     = 1000
	maxNotesLength       = messaging.MaxBodyLength - 100
	minNoteExcerptLength = 100
)

var priorityLabels = map[api.IncidentPriority]string{
	api.IncidentPriorityCritical: "Priority 1",
	api.IncidentPriorityHigh:     "Priority 2",
	api.IncidentPriorityMedium:   "Priority 3",
	api.IncidentPriorityLow:      "Priority 4",
}

// formatDispatch returns the message that alerts a unit. It leads with the call and the address,
// which is as much as a watch shows.
func (r record) formatDispatch(unitName string) string {
	text := r.Title
	if !strings.Contains(strings.ToLower(r.Title), strings.ToLower(r.Type)) {
		text = r.Type + ": " + r.Title
	}
	text = truncateText(text, maxCallLength)
	if r.Address != "" {
		text += "\n" + truncateText(r.Address, maxAddressLength)
	}
	text += "\n" + unitName + " dispatched"
	if label, hasLabel := priorityLabels[r.Priority]; hasLabel {
		text += " · " + label
	}
	return text
}

// formatAnnouncements returns the plain messages that tell a channel what has changed.
func (c *change) formatAnnouncements() []string {
	previous, current := c.previous, c.current
	var texts []string
	if c.isReopening() {
		texts = append(texts, "Incident reopened.")
	}
	if current.Address != previous.Address {
		texts = append(texts, "Address changed to "+current.Address)
	}
	if current.Priority != previous.Priority {
		texts = append(texts, "Priority changed to "+cmp.Or(priorityLabels[current.Priority], "unknown")+".")
	}
	if len(c.addedNotes) > 0 {
		texts = append(texts, formatNotes(c.addedNotes))
	}
	if len(c.clearedUnits) > 0 && current.isActive() {
		texts = append(texts, strings.Join(c.clearedUnits, ", ")+" cleared by dispatch.")
	}
	if !current.isActive() && current.Status != previous.Status {
		texts = append(texts, c.formatEnding())
	}
	return texts
}

// formatNotes returns one message. Notes that do not fit share it equally, so that a long note does
// not displace those after it.
func formatNotes(notes []string) string {
	lines := make([]string, len(notes))
	for index, note := range notes {
		lines[index] = "Note: " + note
	}
	if text := strings.Join(lines, "\n"); utf8.RuneCountInString(text) <= maxNotesLength {
		return text
	}
	excerptLength := max(maxNotesLength/len(lines)-1, minNoteExcerptLength)
	for index, line := range lines {
		lines[index] = truncateText(line, excerptLength)
	}
	return truncateText(strings.Join(lines, "\n"), maxNotesLength) + "\nOpen the incident to read the notes in full."
}

// truncateText returns at most maxLength characters, ending in an ellipsis if text is longer.
func truncateText(text string, maxLength int) string {
	characters := []rune(text)
	if len(characters) <= maxLength {
		return text
	}
	return string(characters[:maxLength-1]) + "…"
}

func (c *change) formatEnding() string {
	switch {
	case c.current.Status == api.IncidentStatusCancelled:
		return "Incident cancelled."
	case !c.isTimeout:
		return "Incident closed."
	case c.current.ExpiresAt != nil:
		return "Incident closed: it has expired."
	default:
		return "Incident closed automatically: no further updates from dispatch."
	}
}

func (r record) labelExercise(text string) string {
	if r.IsExercise {
		return "EXERCISE: " + text
	}
	return text
}
