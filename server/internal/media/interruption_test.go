package media_test

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/media"
)

// pausedUpload is a request whose first half has reached storage.
type pausedUpload struct {
	writer    *io.PipeWriter
	remainder []byte
	status    <-chan int
}

func (f fixture) startPausedUpload(fields metadata) pausedUpload {
	body := encodeParts(f.t, f.encodeMetadata(fields), part{"file", padFile(createJPEG(f.t), bytesPerMB)})
	reader, writer := io.Pipe()
	upload := pausedUpload{writer: writer, remainder: body[len(body)/2:], status: f.startUpload(reader)}
	_, err := writer.Write(body[:len(body)/2])
	require.NoError(f.t, err)
	apitest.WaitUntil(f.t, "the upload reaches storage", func() bool { return len(f.listStoredFiles()) == 1 })
	return upload
}

func (u pausedUpload) finish(t *testing.T) int {
	_, err := u.writer.Write(u.remainder)
	require.NoError(t, errors.Join(err, u.writer.Close()))
	return <-u.status
}

func TestInterruptedUploadLeavesNothing(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	upload := f.startPausedUpload(f.newMetadata(api.MediaTypePhoto))

	upload.writer.CloseWithError(errors.New("link cut"))

	apitest.WaitUntil(t, "the upload is discarded", func() bool { return f.CountRows("pending_uploads") == 0 })
	f.requireNothingStored()
}

func TestTruncatedBodyStoresNothing(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	body := encodeParts(t, f.encodeMetadata(f.newMetadata(api.MediaTypePhoto)), part{"file", padFile(createJPEG(t), bytesPerMB)})

	response := f.author.Send(http.MethodPost, "/media", multipartHeader, bytes.NewReader(body[:len(body)-100]))

	response.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	f.requireNothingStored()
}

func TestConcurrentUploadsOfOneIDStoreOneFile(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	fields := f.newMetadata(api.MediaTypePhoto)
	slowUpload := f.startPausedUpload(fields)
	item := apitest.Decode[api.MediaItem](f.postFile(f.author, fields, createPNG(t)))

	require.Equal(t, http.StatusOK, slowUpload.finish(t))

	require.Len(t, f.listStoredFiles(), 1)
	require.Equal(t, createPNG(t), f.teammate.Get(item.FileURL).Body)
}

func TestUploadIsRefusedWhenAuthorLeavesMeanwhile(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	upload := f.startPausedUpload(f.newMetadata(api.MediaTypePhoto))

	f.team.SetMembers(f.teammate)

	require.Equal(t, http.StatusNotFound, upload.finish(t))
	f.requireNothingStored()
}

func TestScanDeletesFileOfCrashedUpload(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	uploadID := uuid.New()
	f.Exec("INSERT INTO pending_uploads (id, started_at) VALUES ($1, $2)", uploadID, f.Clock.Now().Add(-7*time.Hour))
	require.NoError(t, os.WriteFile(filepath.Join(f.getStoragePath(), uploadID.String()+".age"), []byte("partial"), 0o600))

	f.RunScan(media.AbandonedUploadScan)

	f.requireNothingStored()
}

func TestScanKeepsUploadInProgress(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	upload := f.startPausedUpload(f.newMetadata(api.MediaTypePhoto))
	f.Clock.Advance(time.Hour)

	f.RunScan(media.AbandonedUploadScan)

	require.Equal(t, http.StatusOK, upload.finish(t))
}

func TestUploadToFullBucketIsRefusedAsStorageFull(t *testing.T) {
	bucket := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, "<Error><Code>XMinioStorageFull</Code></Error>", http.StatusInsufficientStorage)
	}))
	t.Cleanup(bucket.Close)
	t.Setenv("AWS_ENDPOINT_URL", bucket.URL)
	t.Setenv("AWS_REGION", "us-east-1")
	t.Setenv("AWS_ACCESS_KEY_ID", "id")
	t.Setenv("AWS_SECRET_ACCESS_KEY", "secret")
	f := setUp(t, "MEDIA_STORAGE_URL=s3://media")

	response := f.postFile(f.author, f.newMetadata(api.MediaTypePhoto), createJPEG(t))

	response.RequireProblem(http.StatusInsufficientStorage, api.ProblemCodeStorageFull)
	require.Zero(t, f.CountRows("media_items"))
}
