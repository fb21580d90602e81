package payload

import (
	"cmp"
	"errors"
	"mime"
	"strings"

	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"readback/api"
	"readback/internal/problem"
)

// Message is a request from an agency system.
type Message struct {
	// MediaType is lowercase and has no parameters. It is empty without a Content-Type header.
	MediaType string
	Charset   string
	Body      []byte
	// Query is the URL's query, still encoded. It can hold the key and must not be logged.
	Query string
}

// NewMessage returns a message with the media type and charset of the contentType header.
func NewMessage(contentType string, body []byte, query string) (Message, error) {
	if contentType == "" {
		return Message{Body: body, Query: query}, nil
	}
	mediaType, parameters, err := mime.ParseMediaType(contentType)
	if err != nil && !errors.Is(err, mime.ErrInvalidMediaParameter) {
		return Message{}, problem.New(api.ProblemCodeUnsupportedMediaType, "Content-Type %.100q is not a media type", contentType)
	}
	return Message{MediaType: mediaType, Charset: parameters["charset"], Body: body, Query: query}, nil
}

// HasSyntax reports whether the media type is one such as text/xml or application/cap+xml for syntax "xml".
func (message Message) HasSyntax(syntax string) bool {
	return strings.HasSuffix(message.MediaType, "/"+syntax) || strings.HasSuffix(message.MediaType, "+"+syntax)
}

// DecodeText converts the body to UTF-8 from the encoding of its byte order mark, else from Charset,
// which defaults to UTF-8.
func (message Message) DecodeText() ([]byte, error) {
	encoding, err := htmlindex.Get(cmp.Or(message.Charset, "utf-8"))
	if err != nil {
		return nil, problem.Invalid("Content-Type", "has the unknown charset %.40q", message.Charset)
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), message.Body)
	return text, err
}
