// Package roster parses the user list that an administrator saves from a spreadsheet.
package roster

import (
	"errors"
	"fmt"
	"reflect"
	"slices"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"readback/internal/directory"
)

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// formulaErrors are the values that a spreadsheet saves for a formula that failed, such as a lookup without a match.
var formulaErrors = []string{"#N/A", "#REF!", "#VALUE!", "#NAME?", "#DIV/0!", "#NUM!", "#NULL!", "#SPILL!", "#ERROR!"}

// Roster is the content of a roster file.
type Roster struct {
	Users []directory.UserInput
	// IgnoredColumns holds the titles of the columns that are not imported.
	IgnoredColumns []string
}

// Parse reads a roster. A byte order mark overrides textEncoding. When cells are invalid, the error
// is a CellErrors that lists all of them.
func Parse(content []byte, textEncoding encoding.Encoding) (Roster, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(textEncoding.NewDecoder()), content)
	if err != nil {
		return Roster{}, fmt.Errorf("decode roster: %w", err)
	}
	table, err := readTable(lineEndingReplacer.Replace(string(decoded)))
	if err != nil {
		return Roster{}, err
	}
	users, cellErrors := parseUsers(table)
	if len(cellErrors) > 0 {
		return Roster{}, cellErrors
	}
	if len(users) == 0 {
		return Roster{}, errors.New("the roster has a header but no users")
	}
	return Roster{Users: users, IgnoredColumns: table.header.listIgnoredColumns()}, nil
}

func parseUsers(table table) ([]directory.UserInput, CellErrors) {
	type firstOccurrence struct {
		line int
		user directory.UserInput
	}
	var users []directory.UserInput
	var cellErrors CellErrors
	occurrences := map[string]firstOccurrence{}
	for _, row := range table.rows {
		user, rowErrors := parseUser(table.header, row)
		first, isRepeated := occurrences[user.Email]
		switch {
		case len(rowErrors) > 0:
			cellErrors = append(cellErrors, rowErrors...)
		case !isRepeated:
			occurrences[user.Email] = firstOccurrence{line: row.line, user: user}
			users = append(users, user)
		case !reflect.DeepEqual(first.user, user):
			err := fmt.Errorf("%s is also on line %d with other values; keep one row", user.Email, first.line)
			cellErrors = append(cellErrors, table.header.newCellError(row.line, table.header.indexes[emailColumn], err))
		}
	}
	return users, cellErrors
}

func parseUser(header header, row row) (directory.UserInput, CellErrors) {
	var user directory.UserInput
	var cellErrors CellErrors
	for index, title := range header.titles {
		if err := setField(&user, findColumn(title), row.getCell(index)); err != nil {
			cellErrors = append(cellErrors, header.newCellError(row.line, index, err))
		}
	}
	for index := len(header.titles); index < len(row.cells); index++ {
		if !isBlank(row.cells[index]) {
			err := fmt.Errorf("%q is beyond the header's %d columns; put a cell that contains the delimiter in double quotes",
				row.cells[index], len(header.titles))
			return user, append(cellErrors, header.newCellError(row.line, index, err))
		}
	}
	return user, cellErrors
}

func setField(user *directory.UserInput, column column, cell string) (err error) {
	if column != ignoredColumn && slices.Contains(formulaErrors, strings.TrimSpace(cell)) {
		return fmt.Errorf("%s is a formula's error; correct or clear the cell", strings.TrimSpace(cell))
	}
	switch column {
	case emailColumn:
		user.Email, err = directory.ParseEmail(cell)
	case nameColumn:
		user.DisplayName, err = toPointer(directory.ParseName(cell))
	case roleColumn:
		if !isBlank(cell) {
			user.Role, err = toPointer(directory.ParseRole(cell))
		}
	case unitColumn:
		user.Unit, err = toPointer(directory.ParseUnit(cell))
	case teamsColumn:
		user.TeamNames, err = directory.ParseTeamNames(cell)
	}
	return err
}

func toPointer[T any](value T, err error) (*T, error) {
	return &value, err
}

func isBlank(cell string) bool {
	return strings.TrimSpace(cell) == ""
}
