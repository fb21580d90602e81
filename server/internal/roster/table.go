package roster

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode/utf8"
)

// maxHeaderLine bounds the search for the header below a title.
const maxHeaderLine = 100

var delimiters = []rune{',', ';', '\t'}

type row struct {
	line  int
	cells []string
}

// getCell returns "" beyond the row's end, because spreadsheets can omit trailing empty cells.
func (r row) getCell(index int) string {
	if index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

type table struct {
	header header
	rows   []row
}

// section is the text from the header's line to the end of the file.
type section struct {
	text       string
	lineOffset int
	delimiter  rune
	header     header
}

func readTable(text string) (table, error) {
	section, err := findHeader(text)
	if err != nil {
		return table{}, err
	}
	if err := section.header.checkRepeatedColumns(section.lineOffset + 1); err != nil {
		return table{}, err
	}
	if err := section.checkQuotes(); err != nil {
		return table{}, err
	}
	rows, err := section.readRows()
	return table{header: section.header, rows: rows}, err
}

// findHeader returns the section that starts at the first line with an email and a name column.
// That line also determines the delimiter.
func findHeader(text string) (section, error) {
	remainingText := text
	for lineOffset := 0; lineOffset < maxHeaderLine && remainingText != ""; lineOffset++ {
		for _, delimiter := range delimiters {
			candidate := section{text: remainingText, lineOffset: lineOffset, delimiter: delimiter}
			titles, err := candidate.newReader().Read()
			candidate.header = newHeader(titles)
			// The reader skips empty lines, which would misplace the header's line number.
			if err == nil && remainingText[0] != '\n' && candidate.header.hasRequiredColumns() {
				return candidate, nil
			}
		}
		_, remainingText, _ = strings.Cut(remainingText, "\n")
	}
	if isUndecodable(text) {
		return section{}, errUndecodableText
	}
	return section{}, fmt.Errorf(`no header in the first %d lines: one line must name the columns "email" and "name", `+
		`and optionally "role", "unit" and "teams", separated by commas, semicolons or tabs`, maxHeaderLine)
}

func (s section) newReader() *csv.Reader {
	reader := csv.NewReader(strings.NewReader(s.text))
	reader.Comma = s.delimiter
	reader.FieldsPerRecord = -1
	// Some spreadsheets leave a cell such as Robert "Bob" Hale unquoted.
	reader.LazyQuotes = true
	// With a tab delimiter, trimming would drop empty cells.
	reader.TrimLeadingSpace = s.delimiter != '\t'
	return reader
}

// checkQuotes refuses an unterminated quoted cell, into which LazyQuotes would merge the following rows.
func (s section) checkQuotes() error {
	reader := s.newReader()
	reader.LazyQuotes = false
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		var parseError *csv.ParseError
		if errors.As(err, &parseError) && errors.Is(err, csv.ErrQuote) {
			err := errors.New(`a cell that starts with " must end with one, and a " inside it must be doubled`)
			return CellErrors{s.header.newCellError(s.lineOffset+parseError.StartLine, len(cells), err)}
		}
	}
}

// readRows returns the rows without empty ones and without the header, which printed reports repeat.
func (s section) readRows() ([]row, error) {
	var rows []row
	reader := s.newReader()
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, fmt.Errorf("read roster: %w", err)
		}
		sectionLine, _ := reader.FieldPos(0)
		line := s.lineOffset + sectionLine
		if index := slices.IndexFunc(cells, isUndecodable); index >= 0 {
			return nil, CellErrors{s.header.newCellError(line, index, errUndecodableText)}
		}
		if !isBlank(strings.Join(cells, "")) && !slices.Equal(cells, s.header.titles) {
			rows = append(rows, row{line: line, cells: cells})
		}
	}
}

// isUndecodable reports a replacement character, which the decoder writes for invalid bytes, or a NUL.
func isUndecodable(text string) bool {
	return strings.ContainsRune(text, utf8.RuneError) || strings.ContainsRune(text, 0)
}
