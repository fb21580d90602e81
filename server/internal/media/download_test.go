package media_test

import (
	"bytes"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
)

func (f fixture) createVideo(sizeBytes int) (api.MediaItem, []byte) {
	video := padFile(createContainer("isom"), sizeBytes)
	return apitest.Decode[api.MediaItem](f.postFile(f.author, f.newMetadata(api.MediaTypeVideo), video)), video
}

func TestDownloadReturnsUploadedBytesOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	item, video := f.createVideo(200_000)

	response := f.teammate.SignInAgain(f.StartInstance()).Get(item.FileURL).RequireStatus(http.StatusOK)

	require.True(t, bytes.Equal(video, response.Body))
	require.Equal(t, "video/mp4", response.Header.Get("Content-Type"))
	require.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

func TestDownloadServesRange(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	item, video := f.createVideo(200_000)

	for byteRange, expected := range map[string][]byte{
		"bytes=0-0": video[:1], "bytes=65530-65545": video[65530:65546], "bytes=199990-": video[199990:], "bytes=-5": video[199995:],
	} {
		response := f.teammate.Send(http.MethodGet, item.FileURL, http.Header{"Range": {byteRange}}, nil)

		require.Equal(t, expected, response.RequireStatus(http.StatusPartialContent).Body, byteRange)
	}
}

func TestDownloadRefusesRangeBeyondFile(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	item, _ := f.createVideo(5000)

	response := f.teammate.Send(http.MethodGet, item.FileURL, http.Header{"Range": {"bytes=5000-"}}, nil)

	response.RequireStatus(http.StatusRequestedRangeNotSatisfiable)
}

func TestDownloadReturnsThumbnail(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	fields := f.encodeMetadata(f.newMetadata(api.MediaTypeVideo))
	item := apitest.Decode[api.MediaItem](f.postParts(f.author, fields, part{"thumbnail", createJPEG(t)}, part{"file", createContainer("isom")}))

	response := f.teammate.Get(*item.ThumbnailURL).RequireStatus(http.StatusOK)

	require.Equal(t, createJPEG(t), response.Body)
	require.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
}

func TestMissingThumbnailIsNotFound(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	item, _ := f.createVideo(5000)

	f.teammate.Get("/media/"+item.ID.String()+"/thumbnail").RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestDownloadNeedsToken(t *testing.T) {
	t.Parallel()
	f := setUp(t)

	f.NewClient("").Get(f.createPhoto().FileURL).RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)
}
