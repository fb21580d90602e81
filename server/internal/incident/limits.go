package incident

import (
	"unicode/utf8"

	"readback/internal/problem"
)

// Limits of what updates can add up to. Each change sends the whole incident to every phone.
const (
	maxTotalUnitCount  = 1000
	maxTotalNoteCount  = 5000
	maxTotalNoteLength = 1_000_000
)

// checkLimits refuses an incident that has grown too large.
func (r record) checkLimits() error {
	noteLength := 0
	for _, note := range r.Notes {
		noteLength += utf8.RuneCountInString(note.Text)
	}
	switch {
	case len(r.Units) > maxTotalUnitCount:
		return problem.Invalid("units", "must total at most %d per incident; got %d", maxTotalUnitCount, len(r.Units))
	case len(r.Notes) > maxTotalNoteCount:
		return problem.Invalid("notes", "must total at most %d per incident; got %d", maxTotalNoteCount, len(r.Notes))
	case noteLength > maxTotalNoteLength:
		return problem.Invalid("notes", "must total at most %d characters per incident; got %d", maxTotalNoteLength, noteLength)
	default:
		return nil
	}
}
