package incident

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/incident/dispatch"
)

// maxSenderClockLead is how far in the future a message's time is still believed. Storing a time
// beyond it would make every later message look outdated.
const maxSenderClockLead = 24 * time.Hour

// record is an incident with the state that the API does not show.
type record struct {
	api.Incident
	integrationID uuid.UUID
	// isTombstone marks an incident that ended before any message described it.
	isTombstone bool
	// responderSetUnits holds the indexes of the units whose status a responder set.
	responderSetUnits map[int]bool
}

// change is the effect of one update on an incident.
type change struct {
	previous record
	current  record
	// dispatchedUnits are the names of the units to alert.
	dispatchedUnits []string
	// clearedUnits are the names of the units that dispatch has released.
	clearedUnits []string
	addedNotes   []string
	// isTimeout is set when the server, not dispatch, ends the incident.
	isTimeout bool
}

// newRecord returns the state that an incident has before its first update. Version 0 marks it unsaved.
func newRecord(update dispatch.Update, now time.Time) record {
	return record{
		Incident: api.Incident{
			ExternalID: update.ExternalID,
			Priority:   api.IncidentPriorityUnknown,
			Status:     api.IncidentStatusActive,
			Notes:      []api.IncidentNote{},
			Units:      []api.IncidentUnit{},
			ReportedAt: getMessageTime(update, now),
		},
		isTombstone: update.EndsIncident() && !update.IsFullRecord,
	}
}

func (r record) isActive() bool {
	return r.Status == api.IncidentStatusActive
}

func (r record) isSaved() bool {
	return r.Version > 0
}

// hasTimedOut reports whether the server closed the incident after dispatch's last message.
func (r record) hasTimedOut() bool {
	return r.Status == api.IncidentStatusClosed && r.ClosedAt.After(r.UpdatedAt)
}

// clone returns a copy that shares no list with r.
func (r record) clone() record {
	r.Notes = slices.Clone(r.Notes)
	r.Units = slices.Clone(r.Units)
	responderSetUnits := make(map[int]bool, len(r.responderSetUnits))
	maps.Copy(responderSetUnits, r.responderSetUnits)
	r.responderSetUnits = responderSetUnits
	return r
}

func getMessageTime(update dispatch.Update, now time.Time) time.Time {
	if update.UpdatedAt == nil || update.UpdatedAt.After(now.Add(maxSenderClockLead)) {
		return now
	}
	return *update.UpdatedAt
}

// isOutdated reports whether stored already reflects a later message than update.
func isOutdated(stored record, update dispatch.Update) bool {
	if !stored.isSaved() {
		return false
	}
	if update.UpdatedAt == nil {
		// Nothing shows that this message is newer than the one that ended an unknown incident.
		return stored.isTombstone
	}
	if update.UpdatedAt.Equal(stored.UpdatedAt) {
		// Of two messages with one time, the one that ended the incident is the later.
		return !stored.isActive() && !update.EndsIncident()
	}
	return update.UpdatedAt.Before(stored.UpdatedAt)
}

// mergeUpdate applies update, which must not be outdated, to a copy of stored.
func mergeUpdate(stored record, update dispatch.Update, now time.Time) change {
	result := change{previous: stored, current: stored.clone()}
	current := &result.current
	if stored.hasTimedOut() {
		// Dispatch has not closed the call, so a message without a status is about an active one.
		update.Status = cmp.Or(update.Status, api.IncidentStatusActive)
	}
	messageTime := getMessageTime(update, now)
	if messageTime.After(current.UpdatedAt) {
		current.UpdatedAt = messageTime
	}
	current.mergeFields(update)
	current.mergeStatus(update, getEarlierTime(messageTime, now), now)
	result.mergeReportTime(update)
	result.mergeNotes(update.Notes, messageTime)
	result.mergeUnits(update.Units, getEarlierTime(messageTime, now), now)
	return result
}

func (r *record) mergeFields(update dispatch.Update) {
	r.Title = cmp.Or(update.Title, r.Title)
	r.Type = cmp.Or(update.Type, r.Type)
	r.Priority = cmp.Or(update.Priority, r.Priority)
	r.Address = cmp.Or(update.Address, r.Address)
	if update.Position.IsPresent {
		r.Lat, r.Lon = nil, nil
		if position := update.Position.Value; position != nil {
			r.Lat, r.Lon = &position.Lat, &position.Lon
		}
	}
	if update.Area.IsPresent {
		r.Area = update.Area.Value
	}
	if update.ExpiresAt.IsPresent {
		r.ExpiresAt = update.ExpiresAt.Value
	}
	if update.IsExercise != nil {
		r.IsExercise = *update.IsExercise
	}
}

func (r *record) mergeStatus(update dispatch.Update, messageTime, now time.Time) {
	r.Status = cmp.Or(update.Status, r.Status)
	if !r.isActive() {
		r.ClosedAt = cmp.Or(r.ClosedAt, &messageTime)
		return
	}
	r.isTombstone = false
	r.ClosedAt = nil
	if r.ExpiresAt != nil && !r.ExpiresAt.After(now) {
		r.Status, r.ClosedAt = api.IncidentStatusClosed, r.ExpiresAt
	}
}

func (c *change) isReopening() bool {
	return !c.previous.isActive() && c.current.isActive()
}

func (c *change) mergeReportTime(update dispatch.Update) {
	if update.ReportedAt == nil {
		return
	}
	if update.KeepsEarlierReportTime && c.previous.isSaved() && !c.previous.isTombstone {
		c.current.ReportedAt = getEarlierTime(c.current.ReportedAt, *update.ReportedAt)
		return
	}
	c.current.ReportedAt = *update.ReportedAt
}

func (c *change) mergeNotes(notes []dispatch.Note, messageTime time.Time) {
	isKnown := make(map[string]bool, len(c.current.Notes))
	for _, note := range c.current.Notes {
		isKnown[collapseSpace(note.Text)] = true
	}
	for _, note := range notes {
		key := collapseSpace(note.Text)
		if isKnown[key] {
			continue
		}
		isKnown[key] = true
		c.current.Notes = append(c.current.Notes, api.IncidentNote{Text: note.Text, CreatedAt: *cmp.Or(note.CreatedAt, &messageTime)})
		c.addedNotes = append(c.addedNotes, note.Text)
	}
}

// collapseSpace makes texts equal that differ only in line wrapping.
func collapseSpace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

func getEarlierTime(first, second time.Time) time.Time {
	if second.Before(first) {
		return second
	}
	return first
}
