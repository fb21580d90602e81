package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"readback/api"
	"readback/internal/media"
	"readback/internal/problem"
)

// downloadStallTimeout is the longest that a client may leave a download unread.
const downloadStallTimeout = time.Minute

var loadMetadataSchema = sync.OnceValues(func() (*openapi3.Schema, error) {
	operations, err := LoadOperations()
	if err != nil {
		return nil, err
	}
	body := operations["POST /media"].Route.Operation.RequestBody.Value.Content[gin.MIMEMultipartPOSTForm]
	return body.Schema.Value.Properties["metadata"].Value, nil
})

// UploadMedia stores a photo or a video.
func (s *Server) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	// A phone reads the response only after it has sent the whole body. Closing the connection earlier
	// would turn a refusal or a replay into a network error, which the phone retries forever.
	defer func() { _, _ = io.Copy(io.Discard, getHTTPRequest(ctx).Body) }()

	metadata, err := readMetadata(request.Body)
	if err != nil {
		return nil, err
	}
	item, err := s.Media.CreateItem(ctx, getCaller(ctx), metadata, request.Body)
	return api.UploadMedia200JSONResponse{MediaItemResponseJSONResponse: api.MediaItemResponseJSONResponse(item)}, err
}

func readMetadata(parts *multipart.Reader) (api.MediaMetadata, error) {
	var metadata api.MediaMetadata
	encoded, err := media.ReadMetadataPart(parts)
	if err != nil {
		return metadata, err
	}
	schema, err := loadMetadataSchema()
	if err != nil {
		return metadata, err
	}
	if err := validateJSON(schema, encoded); err != nil {
		return metadata, err
	}
	if json.Unmarshal(encoded, &metadata) != nil {
		return metadata, problem.Invalid("metadata", "cannot be parsed")
	}
	// Decoding matches names in any case, so a key such as "LAT" has not been validated yet.
	if encoded, err = json.Marshal(metadata); err != nil {
		return metadata, problem.Invalid("metadata", "cannot be parsed")
	}
	return metadata, validateJSON(schema, encoded)
}

func validateJSON(schema *openapi3.Schema, encoded []byte) error {
	var value map[string]any
	if json.Unmarshal(encoded, &value) != nil {
		return problem.Invalid("metadata", "must be a JSON object")
	}
	if err := schema.VisitJSON(value, validationOptions.SchemaValidationOptions...); err != nil {
		return describeValidationError(err)
	}
	return nil
}

// ListMedia lists the items that the caller may see.
func (s *Server) ListMedia(ctx context.Context, request api.ListMediaRequestObject) (api.ListMediaResponseObject, error) {
	page, err := s.Media.ListItems(ctx, getCaller(ctx), request.Params.Cursor)
	return api.ListMedia200JSONResponse(page), err
}

// GetMedia returns one item.
func (s *Server) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	item, err := s.Media.GetItem(ctx, getCaller(ctx), request.ID)
	return api.GetMedia200JSONResponse{MediaItemResponseJSONResponse: api.MediaItemResponseJSONResponse(item)}, err
}

// DownloadMediaFile serves an item's file, or a range of it.
func (s *Server) DownloadMediaFile(ctx context.Context, request api.DownloadMediaFileRequestObject) (api.DownloadMediaFileResponseObject, error) {
	content, err := s.Media.OpenFile(ctx, getCaller(ctx), request.ID)
	return contentResponse{content: content, request: getHTTPRequest(ctx)}, err
}

// DownloadMediaThumbnail serves an item's thumbnail.
func (s *Server) DownloadMediaThumbnail(ctx context.Context, request api.DownloadMediaThumbnailRequestObject) (api.DownloadMediaThumbnailResponseObject, error) {
	content, err := s.Media.OpenThumbnail(ctx, getCaller(ctx), request.ID)
	return contentResponse{content: content, request: getHTTPRequest(ctx)}, err
}

// contentResponse replaces the generated responses, which have no Range support.
type contentResponse struct {
	content media.Content
	request *http.Request
}

func (r contentResponse) VisitDownloadMediaFileResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", r.content.ContentType)
	limitedWriter := stallLimitedWriter{ResponseWriter: writer, controller: http.NewResponseController(writer)}
	http.ServeContent(limitedWriter, r.request, "", time.Time{}, r.content)
	return r.content.Close()
}

func (r contentResponse) VisitDownloadMediaThumbnailResponse(writer http.ResponseWriter) error {
	return r.VisitDownloadMediaFileResponse(writer)
}

// stallLimitedWriter fails a write that is blocked for downloadStallTimeout.
type stallLimitedWriter struct {
	http.ResponseWriter
	controller *http.ResponseController
}

func (w stallLimitedWriter) Write(chunk []byte) (int, error) {
	if err := w.controller.SetWriteDeadline(time.Now().Add(downloadStallTimeout)); err != nil && !errors.Is(err, http.ErrNotSupported) {
		return 0, err
	}
	return w.ResponseWriter.Write(chunk)
}
