package faulttest

import (
	"bytes"
	"encoding/json"
	"encoding/pem"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
)

func TestFullMediaStorageDelaysOnlyUploads(t *testing.T) {
	d := newDeployment(t)
	isFull := d.startBucket()
	d.startInstance()
	traffic := d.startTraffic()
	photo := d.newPhoto()
	isFull.Store(true)

	photo.upload().RequireProblem(http.StatusInsufficientStorage, api.ProblemCodeStorageFull)

	traffic.queueMessages(100)
	traffic.requireConsistency()
	isFull.Store(false)
	item := apitest.Decode[api.MediaItem](photo.upload())
	require.Equal(t, photo.file, d.receivers[0].Get(item.FileURL).RequireStatus(http.StatusOK).Body)
	require.Equal(t, 1, d.CountRows("media_items"))
}

// startBucket makes the instances store media in an S3 simulator, which refuses content while isFull is set.
func (d *deployment) startBucket() (isFull *atomic.Bool) {
	isFull = new(atomic.Bool)
	objects := s3mem.New()
	require.NoError(d.t, objects.CreateBucket("media"))
	handler := gofakes3.New(objects).Server()
	server := httptest.NewTLSServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if isFull.Load() && request.Method == http.MethodPut {
			http.Error(writer, "<Error><Code>XMinioStorageFull</Code></Error>", http.StatusInsufficientStorage)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	d.t.Cleanup(server.Close)

	certificatePath := filepath.Join(d.t.TempDir(), "bucket.crt")
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: server.Certificate().Raw})
	require.NoError(d.t, os.WriteFile(certificatePath, certificate, 0o600))
	maps.Copy(d.environment, map[string]string{
		"MEDIA_STORAGE_URL": "s3://media", "AWS_ENDPOINT_URL": server.URL, "AWS_REGION": "us-east-1",
		"AWS_ACCESS_KEY_ID": "id", "AWS_SECRET_ACCESS_KEY": "secret", "SSL_CERT_FILE": certificatePath,
	})
	return isFull
}

// photo is an upload request that can be repeated.
type photo struct {
	author      *apitest.User
	file        []byte
	body        []byte
	contentType string
}

func (d *deployment) newPhoto() photo {
	var file, body bytes.Buffer
	require.NoError(d.t, jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, 64, 48)), nil))
	metadata, err := json.Marshal(map[string]any{
		"id": uuid.New(), "conversationId": d.team.ConversationID, "type": api.MediaTypePhoto, "capturedAt": d.Clock.Now(),
	})
	require.NoError(d.t, err)
	writer := multipart.NewWriter(&body)
	require.NoError(d.t, writer.WriteField("metadata", string(metadata)))
	require.NoError(d.t, writer.WriteField("file", file.String()))
	require.NoError(d.t, writer.Close())
	return photo{author: d.senders[0], file: file.Bytes(), body: body.Bytes(), contentType: writer.FormDataContentType()}
}

func (p photo) upload() apitest.Response {
	return p.author.Send(http.MethodPost, "/media", http.Header{"Content-Type": {p.contentType}}, bytes.NewReader(p.body))
}
