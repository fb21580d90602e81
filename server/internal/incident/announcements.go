package incident

import (
	"cmp"
	"strings"

	"readback/api"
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
	if r.Address != "" {
		text += "\n" + r.Address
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
		texts = append(texts, "Note: "+strings.Join(c.addedNotes, "\nNote: "))
	}
	if !current.isActive() && current.Status != previous.Status {
		texts = append(texts, c.formatEnding())
	}
	return texts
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
