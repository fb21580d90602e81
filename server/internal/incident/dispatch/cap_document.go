package dispatch

import (
	"bytes"
	"encoding/xml"
	"errors"
	"io"
	"strings"

	"golang.org/x/net/html/charset"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"readback/internal/problem"
)

// The tags name no namespace, so they match CAP 1.1 and 1.2 with any prefix.
type capAlert struct {
	Identifier  capText   `xml:"identifier"`
	Sent        capText   `xml:"sent"`
	Status      capText   `xml:"status"`
	MessageType capText   `xml:"msgType"`
	References  capText   `xml:"references"`
	Incidents   capText   `xml:"incidents"`
	Infos       []capInfo `xml:"info"`
}

type capInfo struct {
	Language      capText   `xml:"language"`
	Event         capText   `xml:"event"`
	ResponseTypes []capText `xml:"responseType"`
	Severity      capText   `xml:"severity"`
	Expires       capText   `xml:"expires"`
	Headline      capText   `xml:"headline"`
	Description   capText   `xml:"description"`
	Instruction   capText   `xml:"instruction"`
	Areas         []capArea `xml:"area"`
}

type capArea struct {
	Description capText  `xml:"areaDesc"`
	Polygons    []string `xml:"polygon"`
	Circles     []string `xml:"circle"`
}

// capText is an element's text without surrounding white space.
type capText string

// UnmarshalText implements encoding.TextUnmarshaler.
func (text *capText) UnmarshalText(data []byte) error {
	*text = capText(bytes.TrimSpace(data))
	return nil
}

// toLower is for enumerations, which feeds write in any letter case.
func (text capText) toLower() string {
	return strings.ToLower(string(text))
}

// decodeAlerts returns every alert element in body, whatever envelope encloses it.
func decodeAlerts(body []byte) ([]capAlert, error) {
	decoder := xml.NewDecoder(transform.NewReader(bytes.NewReader(body), unicode.BOMOverride(transform.Nop)))
	decoder.Entity = xml.HTMLEntity
	decoder.CharsetReader = newCharsetReader
	var alerts []capAlert
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			return alerts, nil
		}
		if start, isStart := token.(xml.StartElement); isStart && start.Name.Local == "alert" {
			var alert capAlert
			err = decoder.DecodeElement(&alert, &start)
			alerts = append(alerts, alert)
		}
		if err != nil {
			return nil, problem.Invalid("body", "is not well-formed XML: %.200v", err)
		}
	}
}

func newCharsetReader(label string, input io.Reader) (io.Reader, error) {
	// The declaration could be read, so the byte order mark has already converted UTF-16 input.
	if strings.EqualFold(label, "utf-16") {
		return input, nil
	}
	return charset.NewReaderLabel(label, input)
}
