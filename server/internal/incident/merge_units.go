package incident

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"readback/api"
	"readback/internal/incident/dispatch"
)

// tapClockTolerance is how far a phone's clock may lag when a responder answers a dispatch.
const tapClockTolerance = 30 * time.Second

// unitStatusOrder is the order in which a unit normally passes through the statuses.
var unitStatusOrder = []api.UnitStatus{
	api.UnitStatusDispatched, api.UnitStatusEnRoute, api.UnitStatusOnScene, api.UnitStatusCleared,
}

func isSameUnit(first, second string) bool {
	return strings.EqualFold(strings.TrimSpace(first), strings.TrimSpace(second))
}

// findUnit returns the index of the unit called name, or -1.
func (r record) findUnit(name string) int {
	return slices.IndexFunc(r.Units, func(unit api.IncidentUnit) bool { return isSameUnit(unit.Name, name) })
}

// mergeUnits adds units and applies their statuses. A unit that the message omits stays assigned,
// because many senders list only the units that they add.
func (c *change) mergeUnits(units []dispatch.Unit, messageTime, now time.Time) {
	for _, unit := range units {
		changedAt := getEarlierTime(*cmp.Or(unit.ChangedAt, &messageTime), now)
		assignedUnit := api.IncidentUnit{Name: unit.Name, Status: cmp.Or(unit.Status, api.UnitStatusDispatched), ChangedAt: changedAt}
		index := c.current.findUnit(unit.Name)
		switch {
		case index < 0:
			c.current.Units = append(c.current.Units, assignedUnit)
		case c.isReopening() || c.current.acceptsDispatchStatus(index, unit, changedAt):
			c.current.setUnitStatus(index, assignedUnit.Status, changedAt, false)
		case unit.Status == api.UnitStatusCleared && c.current.Units[index].Status == api.UnitStatusCleared:
			// Dispatch knows that the unit has cleared, so its next "dispatched" is a new assignment.
			c.current.responderSetUnits[index] = false
		}
	}
	for index, unit := range c.current.Units {
		isListed := slices.ContainsFunc(units, func(listed dispatch.Unit) bool { return isSameUnit(listed.Name, unit.Name) })
		if c.needsAlert(index, isListed) {
			c.dispatchedUnits = append(c.dispatchedUnits, unit.Name)
		}
		wasAssigned := index < len(c.previous.Units) && c.previous.Units[index].Status != api.UnitStatusCleared
		if wasAssigned && unit.Status == api.UnitStatusCleared {
			c.clearedUnits = append(c.clearedUnits, unit.Name)
		}
	}
}

// needsAlert reports whether the update newly assigns the unit at index to a live call.
func (c *change) needsAlert(index int, isListed bool) bool {
	if !c.current.isActive() || c.current.Units[index].Status == api.UnitStatusCleared {
		return false
	}
	if c.isReopening() {
		return isListed
	}
	isAdded := index >= len(c.previous.Units)
	// The units of an exercise were told silently.
	hasBecomeReal := c.previous.IsExercise && !c.current.IsExercise
	return isAdded || hasBecomeReal ||
		(c.previous.Units[index].Status == api.UnitStatusCleared && c.current.Units[index].Status == api.UnitStatusDispatched)
}

// acceptsDispatchStatus reports whether dispatch's status replaces that of the unit at index.
func (r record) acceptsDispatchStatus(index int, unit dispatch.Unit, changedAt time.Time) bool {
	stored := r.Units[index]
	if unit.Status == "" || unit.Status == stored.Status {
		return false
	}
	isForward := slices.Index(unitStatusOrder, unit.Status) > slices.Index(unitStatusOrder, stored.Status)
	switch {
	case isForward:
		return !r.responderSetUnits[index] || !changedAt.Before(stored.ChangedAt)
	case r.responderSetUnits[index]:
		// Dispatch repeats the last status that it knows with every update, so the message's own
		// time does not show that the status is newer than the responder's.
		return unit.ChangedAt != nil && changedAt.After(stored.ChangedAt)
	default:
		return unit.ChangedAt == nil || !changedAt.Before(stored.ChangedAt)
	}
}

// acceptsResponderStatus reports whether a tap at tappedAt changes the status of the unit at index.
func (r record) acceptsResponderStatus(index int, status api.UnitStatus, tappedAt time.Time) bool {
	stored := r.Units[index]
	if status == stored.Status {
		return false
	}
	if stored.Status == api.UnitStatusDispatched && !r.responderSetUnits[index] {
		tappedAt = tappedAt.Add(tapClockTolerance)
	}
	return !tappedAt.Before(stored.ChangedAt)
}

func (r *record) setUnitStatus(index int, status api.UnitStatus, changedAt time.Time, isSetByResponder bool) {
	r.Units[index].Status, r.Units[index].ChangedAt = status, changedAt
	r.responderSetUnits[index] = isSetByResponder
}
