package export

import (
	"bytes"
	"encoding/csv"
	"encoding/json"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"
)

// Format is a file format, and the extension of its files.
type Format string

// The formats of an export.
const (
	FormatJSONLines Format = "jsonl"
	FormatCSV       Format = "csv"
)

// ParseFormat returns the format that text names.
func ParseFormat(text string) (Format, error) {
	format := Format(text)
	if format != FormatJSONLines && format != FormatCSV {
		return "", fmt.Errorf("must be jsonl or csv; got %q", text)
	}
	return format, nil
}

type recordWriter interface {
	writeRecord(values []any) error
	flush() error
}

func newRecordWriter(format Format, destination io.Writer, fieldNames []string) (recordWriter, error) {
	if format == FormatJSONLines {
		return newJSONLinesWriter(destination, fieldNames), nil
	}
	// Without a byte order mark, Excel reads the file in the system's code page.
	if _, err := io.WriteString(destination, "\uFEFF"); err != nil {
		return nil, err
	}
	writer := csv.NewWriter(destination)
	return csvWriter{writer: writer}, writer.Write(fieldNames)
}

// jsonLinesWriter writes the members in column order. Encoding a map would sort the names for every record.
type jsonLinesWriter struct {
	destination io.Writer
	line        *bytes.Buffer
	encoder     *json.Encoder
	// memberPrefixes holds what precedes each value: `{"id":`, `,"email":` and so on.
	memberPrefixes []string
}

func newJSONLinesWriter(destination io.Writer, fieldNames []string) jsonLinesWriter {
	w := jsonLinesWriter{destination: destination, line: new(bytes.Buffer)}
	w.encoder = json.NewEncoder(w.line)
	w.encoder.SetEscapeHTML(false)
	separator := "{"
	for _, name := range fieldNames {
		w.memberPrefixes = append(w.memberPrefixes, separator+strconv.Quote(name)+":")
		separator = ","
	}
	return w
}

func (w jsonLinesWriter) writeRecord(values []any) error {
	for index, value := range values {
		w.line.WriteString(w.memberPrefixes[index])
		if err := w.encoder.Encode(value); err != nil {
			return err
		}
		// Encode ends each value with a newline.
		w.line.Truncate(w.line.Len() - 1)
	}
	w.line.WriteString("}\n")
	_, err := w.line.WriteTo(w.destination)
	return err
}

func (jsonLinesWriter) flush() error {
	return nil
}

type csvWriter struct {
	writer *csv.Writer
}

func (w csvWriter) writeRecord(values []any) (err error) {
	cells := make([]string, len(values))
	for index, value := range values {
		if cells[index], err = formatCell(value); err != nil {
			return err
		}
	}
	return w.writer.Write(cells)
}

func (w csvWriter) flush() error {
	w.writer.Flush()
	return w.writer.Error()
}

func formatCell(value any) (string, error) {
	switch value := value.(type) {
	case nil:
		return "", nil
	case string:
		return escapeFormula(value), nil
	case time.Time:
		return value.Format(time.RFC3339Nano), nil
	case float64:
		return strconv.FormatFloat(value, 'f', -1, 64), nil
	default:
		encoded, err := json.Marshal(value)
		return string(encoded), err
	}
}

// escapeFormula puts an apostrophe before text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if strings.IndexAny(strings.TrimSpace(text), "=+-@＝＋－＠") == 0 {
		return "'" + text
	}
	return text
}
