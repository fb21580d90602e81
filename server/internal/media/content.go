package media

import (
	"bufio"
	"errors"
	"io"
	"net/http"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"readback/api"
	"readback/internal/problem"
)

const (
	bytesPerMB = 1 << 20

	// MaxMetadataBytes limits the metadata part of an upload.
	MaxMetadataBytes = 2 * bytesPerMB
	// MaxRequestBytes limits a whole upload: its largest parts and their multipart framing.
	MaxRequestBytes = 104 * bytesPerMB

	// signatureBytes is how much of a file mimetype examines.
	signatureBytes = 3072
)

// contentRule says what one part of an upload may hold.
type contentRule struct {
	name         string
	maxMB        int64
	contentTypes []string
}

var (
	imageContentTypes = []string{"image/jpeg", "image/png"}
	thumbnailRule     = contentRule{name: "thumbnail", maxMB: 1, contentTypes: imageContentTypes}
	fileRules         = map[api.MediaType]contentRule{
		api.MediaTypePhoto: {name: "photo file", maxMB: 15, contentTypes: imageContentTypes},
		api.MediaTypeVideo: {name: "video file", maxMB: 100, contentTypes: []string{"video/mp4", "video/quicktime"}},
	}
)

// limitedPart reads one part of an upload. Its errors are refusals, since the client causes them.
type limitedPart struct {
	source    io.Reader
	rule      contentRule
	sizeBytes int64
}

func (p *limitedPart) Read(buffer []byte) (int, error) {
	byteCount, err := p.source.Read(buffer)
	p.sizeBytes += int64(byteCount)
	if maxBytes := p.rule.maxMB * bytesPerMB; p.sizeBytes > maxBytes {
		return 0, problem.New(api.ProblemCodePayloadTooLarge, "%s must be at most %d MB (%d bytes)", p.rule.name, p.rule.maxMB, maxBytes)
	}
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, NewReadProblem(err)
	}
	return byteCount, err
}

// detectContentType reads the type from the first bytes of content, without consuming them.
func detectContentType(content *bufio.Reader, rule contentRule) (string, error) {
	signature, err := content.Peek(signatureBytes)
	if err != nil && !errors.Is(err, io.EOF) {
		return "", err
	}
	contentType := mimetype.Detect(signature).String()
	if !slices.Contains(rule.contentTypes, contentType) {
		return "", problem.New(api.ProblemCodeUnsupportedMediaType, "%s must be %s; got %s", rule.name, strings.Join(rule.contentTypes, " or "), contentType)
	}
	return contentType, nil
}

// NewReadProblem returns the refusal for an upload whose body is malformed, incomplete or too large.
func NewReadProblem(err error) error {
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.New(api.ProblemCodePayloadTooLarge, "request body must be at most %d bytes", tooLarge.Limit)
	}
	return problem.Invalid("body", "must be complete multipart/form-data with the parts metadata, optional thumbnail, and file")
}
