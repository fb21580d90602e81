package payload

import (
	"cmp"

	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"readback/internal/problem"
)

// DecodeText converts body to UTF-8 from the encoding of its byte order mark, else from charsetName,
// which defaults to UTF-8.
func DecodeText(body []byte, charsetName string) ([]byte, error) {
	encoding, err := htmlindex.Get(cmp.Or(charsetName, "utf-8"))
	if err != nil {
		return nil, problem.Invalid("Content-Type", "has the unknown charset %.40q", charsetName)
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), body)
	return text, err
}
