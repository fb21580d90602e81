package roster

import (
	"fmt"
	"strings"
	"unicode"
)

type column string

const (
	ignoredColumn column = ""
	emailColumn   column = "email"
	nameColumn    column = "name"
	roleColumn    column = "role"
	unitColumn    column = "unit"
	teamsColumn   column = "teams"
)

// columnsByTitle is keyed by a title's lowercase letters and digits.
var columnsByTitle = map[string]column{
	"email":        emailColumn,
	"emailaddress": emailColumn,
	"name":         nameColumn,
	"fullname":     nameColumn,
	"displayname":  nameColumn,
	"role":         roleColumn,
	"unit":         unitColumn,
	"team":         teamsColumn,
	"teams":        teamsColumn,
}

func findColumn(title string) column {
	key := strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return unicode.ToLower(r)
		}
		return -1
	}, title)
	return columnsByTitle[key]
}

type header struct {
	titles []string
	// indexes holds the first position of each known column.
	indexes map[column]int
}

func newHeader(titles []string) header {
	indexes := map[column]int{}
	for index, title := range titles {
		column := findColumn(title)
		if _, isRepeated := indexes[column]; column != ignoredColumn && !isRepeated {
			indexes[column] = index
		}
	}
	return header{titles: titles, indexes: indexes}
}

func (h header) hasColumn(column column) bool {
	_, isPresent := h.indexes[column]
	return isPresent
}

func (h header) hasRequiredColumns() bool {
	return h.hasColumn(emailColumn) && h.hasColumn(nameColumn)
}

func (h header) checkRepeatedColumns(line int) error {
	for index, title := range h.titles {
		if column := findColumn(title); column != ignoredColumn && h.indexes[column] != index {
			err := fmt.Errorf("column %d is already the %s column; rename or remove one", h.indexes[column]+1, column)
			return CellErrors{h.newCellError(line, index, err)}
		}
	}
	return nil
}

func (h header) listIgnoredColumns() []string {
	titles := []string{}
	for _, title := range h.titles {
		if findColumn(title) == ignoredColumn && !isBlank(title) {
			titles = append(titles, strings.TrimSpace(title))
		}
	}
	return titles
}

func (h header) newCellError(line, index int, err error) CellError {
	cellError := CellError{Line: line, Column: index + 1, Err: err}
	if index < len(h.titles) {
		cellError.ColumnName = string(findColumn(h.titles[index]))
	}
	return cellError
}
