package media_test

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
)

const (
	bytesPerMB = 1 << 20
	boundary   = "test-boundary"
)

var multipartHeader = http.Header{"Content-Type": {"multipart/form-data; boundary=" + boundary}}

// fixture is an agency in which author and teammate share a channel.
type fixture struct {
	*apitest.Server
	agency   *apitest.Agency
	team     *apitest.Team
	author   *apitest.User
	teammate *apitest.User
	t        testing.TB
}

func setUp(t testing.TB, overrides ...string) fixture {
	t.Helper()
	server := apitest.NewServer(t, overrides...)
	agency := server.CreateAgency()
	author, teammate := agency.CreateUser(apitest.UserOptions{Name: "Rae Author"}), agency.CreateResponder()
	team := agency.CreateTeam("Engine 1", author, teammate)
	return fixture{Server: server, agency: agency, team: team, author: author, teammate: teammate, t: t}
}

type metadata map[string]any

func (f fixture) newMetadata(mediaType api.MediaType) metadata {
	return metadata{
		"id": uuid.New(), "conversationId": f.team.ConversationID, "type": mediaType,
		"capturedAt": apitest.StartTime, "lat": 47.6062095, "lon": -122.3320708,
	}
}

type part struct {
	name    string
	content []byte
}

func encodeParts(t testing.TB, parts ...part) []byte {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(t, writer.SetBoundary(boundary))
	for _, part := range parts {
		require.NoError(t, writer.WriteField(part.name, string(part.content)))
	}
	require.NoError(t, writer.Close())
	return body.Bytes()
}

func (f fixture) encodeMetadata(fields metadata) part {
	encoded, err := json.Marshal(fields)
	require.NoError(f.t, err)
	return part{"metadata", encoded}
}

func (f fixture) postParts(user *apitest.User, parts ...part) apitest.Response {
	f.t.Helper()
	return user.Send(http.MethodPost, "/media", multipartHeader, bytes.NewReader(encodeParts(f.t, parts...)))
}

func (f fixture) postFile(user *apitest.User, fields metadata, file []byte) apitest.Response {
	f.t.Helper()
	return f.postParts(user, f.encodeMetadata(fields), part{"file", file})
}

func (f fixture) createPhoto() api.MediaItem {
	f.t.Helper()
	photo := createJPEG(f.t)
	fields := f.encodeMetadata(f.newMetadata(api.MediaTypePhoto))
	return apitest.Decode[api.MediaItem](f.postParts(f.author, fields, part{"thumbnail", photo}, part{"file", photo}))
}

// startUpload streams body as the author, and returns the response's status, or 0 without one.
func (f fixture) startUpload(body io.Reader) <-chan int {
	request, err := http.NewRequestWithContext(f.t.Context(), http.MethodPost, f.URL+"/media", body)
	require.NoError(f.t, err)
	request.Header = multipartHeader.Clone()
	request.Header.Set("Authorization", "Bearer "+f.author.Token)
	status := make(chan int, 1)
	go func() {
		defer close(status)
		if response, err := f.HTTPClient.Do(request); err == nil && response.Body.Close() == nil {
			status <- response.StatusCode
		}
	}()
	return status
}

func (f fixture) getStoragePath() string {
	return strings.TrimPrefix(f.Variables["MEDIA_STORAGE_URL"], "file://")
}

func (f fixture) listStoredFiles() []string {
	paths, err := filepath.Glob(filepath.Join(f.getStoragePath(), "*"))
	require.NoError(f.t, err)
	return paths
}

func (f fixture) requireNothingStored() {
	f.t.Helper()
	require.Empty(f.t, f.listStoredFiles())
	require.Zero(f.t, f.CountRows("media_items"))
	require.Zero(f.t, f.CountRows("pending_uploads"))
}

func readFile(t testing.TB, path string) []byte {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return content
}

func createJPEG(t testing.TB) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 6)), nil))
	return encoded.Bytes()
}

func createPNG(t testing.TB) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 6))))
	return encoded.Bytes()
}

// createContainer returns the `ftyp` box that starts an MP4, MOV or HEIC file of the given brand.
func createContainer(brand string) []byte {
	return []byte("\x00\x00\x00\x14ftyp" + brand + "\x00\x00\x00\x00" + brand)
}

// padFile appends random bytes to header until it has sizeBytes.
func padFile(header []byte, sizeBytes int) []byte {
	file := make([]byte, sizeBytes)
	rand.Read(file)
	copy(file, header)
	return file
}
