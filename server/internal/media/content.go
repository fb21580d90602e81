package media

import (
	"bufio"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"slices"
	"strings"

	"github.com/gabriel-vasile/mimetype"

	"readback/api"
	"readback/internal/problem"
)

const (
	bytesPerMB = 1 << 20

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
	metadataRule      = contentRule{name: "metadata", maxMB: 2}
	thumbnailRule     = contentRule{name: "thumbnail", maxMB: 1, contentTypes: imageContentTypes}
	fileRules         = map[api.MediaType]contentRule{
		api.MediaTypePhoto: {name: "photo file", maxMB: 15, contentTypes: imageContentTypes},
		api.MediaTypeVideo: {name: "video file", maxMB: 100, contentTypes: []string{"video/mp4", "video/quicktime"}},
	}
)

// limitedPart reads one part of an upload. It fails as soon as the part is over its limit.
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
		return byteCount, classifyReadError(err)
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

// ReadMetadataPart returns the first part of an upload.
func ReadMetadataPart(parts *multipart.Reader) ([]byte, error) {
	part, err := parts.NextPart()
	if err != nil {
		return nil, classifyReadError(err)
	}
	if part.FormName() != "metadata" {
		return nil, problem.Invalid("metadata", "must be the first part; got part %.40q", part.FormName())
	}
	return io.ReadAll(&limitedPart{source: part, rule: metadataRule})
}

// classifyReadError leaves an oversized or stalled body to package httpapi, and refuses any other.
func classifyReadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || errors.Is(err, os.ErrDeadlineExceeded) {
		return err
	}
	return problem.Invalid("body", "must be complete multipart/form-data with the parts metadata, optional thumbnail, and file")
}
