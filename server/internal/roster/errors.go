package roster

import (
	"errors"
	"fmt"
	"strings"
)

const maxReportedErrorCount = 50

var errUndecodableText = errors.New(`the text cannot be decoded; save the sheet as "CSV UTF-8", ` +
	`or pass --encoding windows-1252 (Windows) or macintosh (Mac) and check the names with --dry-run`)

// CellError locates an invalid cell. Line and Column count from 1.
type CellError struct {
	Line   int
	Column int
	// ColumnName is empty for a column that is not imported.
	ColumnName string
	Err        error
}

func (e CellError) Error() string {
	if e.ColumnName == "" {
		return fmt.Sprintf("line %d, column %d: %v", e.Line, e.Column, e.Err)
	}
	return fmt.Sprintf("line %d, column %d (%s): %v", e.Line, e.Column, e.ColumnName, e.Err)
}

// CellErrors lists invalid cells in file order.
type CellErrors []CellError

func (e CellErrors) Error() string {
	var lines []string
	for _, cellError := range e[:min(len(e), maxReportedErrorCount)] {
		lines = append(lines, cellError.Error())
	}
	if omittedCount := len(e) - maxReportedErrorCount; omittedCount > 0 {
		lines = append(lines, fmt.Sprintf("and %d more errors", omittedCount))
	}
	return strings.Join(lines, "\n")
}
