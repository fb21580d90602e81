package media_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
)

var arrow = api.AnnotationShape{Kind: api.AnnotationKindArrow, Color: "#fde047", Points: []api.AnnotationPoint{{X: 0.1, Y: 0.2}, {X: 0.8, Y: 0.9}}}

func TestUploadReturnsItemWithItsMetadata(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	layer := api.AnnotationLayer{Shapes: []api.AnnotationShape{arrow}}
	fields := f.newMetadata(api.MediaTypeVideo)
	fields["caption"], fields["annotationLayer"], fields["durationMs"] = strings.Repeat("🔥", 280), layer, 4200

	item := apitest.Decode[api.MediaItem](f.postFile(f.author, fields, padFile(createContainer("isom"), 5000)))

	require.Equal(t, api.MediaItem{
		ID: item.ID, AuthorID: f.author.ID, AuthorName: "Rae Author", ConversationID: f.team.ConversationID,
		Type: api.MediaTypeVideo, ContentType: "video/mp4", SizeBytes: 5000, FileURL: "/media/" + item.ID.String() + "/file",
		Caption: strings.Repeat("🔥", 280), AnnotationLayer: layer, Lat: new(47.6062095), Lon: new(-122.3320708),
		CapturedAt: apitest.StartTime, DurationMs: new(4200),
	}, item)
}

func TestUploadReadsTypeFromContent(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	for expectedType, upload := range map[string]struct {
		mediaType api.MediaType
		file      []byte
	}{
		"image/jpeg":      {api.MediaTypePhoto, createJPEG(t)},
		"image/png":       {api.MediaTypePhoto, createPNG(t)},
		"video/mp4":       {api.MediaTypeVideo, createContainer("mp42")},
		"video/quicktime": {api.MediaTypeVideo, createContainer("qt  ")},
	} {
		item := apitest.Decode[api.MediaItem](f.postFile(f.author, f.newMetadata(upload.mediaType), upload.file))

		require.Equal(t, expectedType, item.ContentType)
	}
}

func TestUploadRefusesOtherContent(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	for _, mediaType := range []api.MediaType{api.MediaTypePhoto, api.MediaTypeVideo} {
		for _, file := range [][]byte{createContainer("heic"), []byte("GIF89a"), []byte("<html><body></body></html>"), {}} {
			f.postFile(f.author, f.newMetadata(mediaType), file).RequireProblem(http.StatusUnsupportedMediaType, api.ProblemCodeUnsupportedMediaType)
		}
	}
	f.requireNothingStored()
}

func TestUploadRefusesVideoContentDeclaredAsPhoto(t *testing.T) {
	t.Parallel()
	f := setUp(t)

	response := f.postFile(f.author, f.newMetadata(api.MediaTypePhoto), createContainer("isom"))

	refusal := response.RequireProblem(http.StatusUnsupportedMediaType, api.ProblemCodeUnsupportedMediaType)
	require.Equal(t, "photo file must be image/jpeg or image/png; got video/mp4", refusal.Detail)
}

func TestUploadLimitsFileSize(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	for mediaType, file := range map[api.MediaType][]byte{
		api.MediaTypePhoto: padFile(createJPEG(t), 15*bytesPerMB+1),
		api.MediaTypeVideo: padFile(createContainer("isom"), 100*bytesPerMB+1),
	} {
		f.postFile(f.author, f.newMetadata(mediaType), file).RequireProblem(http.StatusRequestEntityTooLarge, api.ProblemCodePayloadTooLarge)
		f.postFile(f.author, f.newMetadata(mediaType), file[:len(file)-1]).RequireStatus(http.StatusOK)
	}
	require.Len(t, f.listStoredFiles(), 2)
}

func TestUploadReplaysIDToItsAuthor(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	fields := f.newMetadata(api.MediaTypePhoto)
	first := apitest.Decode[api.MediaItem](f.postFile(f.author, fields, createJPEG(t)))

	second := apitest.Decode[api.MediaItem](f.postFile(f.author, fields, padFile(createPNG(t), 10*bytesPerMB)))

	require.Equal(t, first, second)
	require.Len(t, f.listStoredFiles(), 1)
	require.Equal(t, 1, f.CountRows("events WHERE type = 'media.created'"))
}

func TestUploadRefusesIDOfAnotherAuthor(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	otherAgency := f.CreateAgency()
	stranger := otherAgency.CreateResponder()
	fields := f.newMetadata(api.MediaTypePhoto)
	f.postFile(f.author, fields, createJPEG(t)).RequireStatus(http.StatusOK)

	f.postFile(f.teammate, fields, createJPEG(t)).RequireProblem(http.StatusConflict, api.ProblemCodeIDConflict)
	fields["conversationId"] = otherAgency.CreateTeam("Other", stranger).ConversationID
	f.postFile(stranger, fields, createJPEG(t)).RequireProblem(http.StatusConflict, api.ProblemCodeIDConflict)

	require.Len(t, f.listStoredFiles(), 1)
}

func TestUploadNeedsMembership(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	commander := f.agency.CreateUser(apitest.UserOptions{Role: api.RoleCommander})

	response := f.postFile(commander, f.newMetadata(api.MediaTypePhoto), padFile(createJPEG(t), 10*bytesPerMB))

	response.RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	f.requireNothingStored()
}

func TestUploadNamesInvalidMetadataField(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	createLayer := func(kind string, text string, points ...api.AnnotationPoint) metadata {
		return metadata{"shapes": []metadata{{"kind": kind, "color": "#ffffff", "text": text, "points": points}}}
	}
	center := api.AnnotationPoint{X: 0.5, Y: 0.5}
	for _, invalid := range []struct {
		name          string
		value         any
		expectedField string
	}{
		{"id", "7", "id"},
		{"type", "audio", "type"},
		{"caption", strings.Repeat("🔥", 281), "caption"},
		{"caption", "a\x00b", "caption"},
		{"lat", 90.5, "lat"},
		{"lon", nil, "lat"},
		{"WIDTHPX", 1 << 40, "widthPx"},
		{"capturedAt", "9999-12-31T23:59:59-23:00", "capturedAt"},
		{"annotationLayer", createLayer("freehand", "", api.AnnotationPoint{X: 120}), "annotationLayer"},
		{"annotationLayer", createLayer("arrow", "", center), "annotationLayer.shapes.0.points"},
		{"annotationLayer", createLayer("label", " ", center), "annotationLayer.shapes.0.text"},
		{"annotationLayer", createLayer("label", strings.Repeat("a", 61), center), "annotationLayer.shapes.0.text"},
	} {
		fields := f.newMetadata(api.MediaTypePhoto)
		fields[invalid.name] = invalid.value

		refusal := f.postFile(f.author, fields, createJPEG(t)).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)

		require.Contains(t, *refusal.Field, invalid.expectedField, refusal.Detail)
	}
}

func TestUploadRefusesPartsOutOfOrder(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	fields, file, thumbnail := f.encodeMetadata(f.newMetadata(api.MediaTypePhoto)), part{"file", createJPEG(t)}, part{"thumbnail", createJPEG(t)}

	for _, parts := range [][]part{{}, {file, fields}, {fields}, {fields, thumbnail}, {fields, thumbnail, thumbnail, file}, {fields, file, thumbnail}, {{"metadata", []byte("[")}, file}} {
		f.postParts(f.author, parts...).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
	}

	f.requireNothingStored()
}

func TestUploadAtZeroZeroHasNoPosition(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	fields := f.newMetadata(api.MediaTypePhoto)
	fields["lat"], fields["lon"] = 0, 0

	item := apitest.Decode[api.MediaItem](f.postFile(f.author, fields, createJPEG(t)))

	require.Nil(t, item.Lat)
	require.Nil(t, item.Lon)
}

func TestUploadStoresNoPlaintext(t *testing.T) {
	t.Parallel()
	f := setUp(t)
	const secret = "patient in room twelve"
	fields := f.newMetadata(api.MediaTypePhoto)
	label := api.AnnotationShape{Kind: api.AnnotationKindLabel, Color: "#ffffff", Points: arrow.Points[:1], Text: new(secret)}
	fields["caption"], fields["annotationLayer"] = secret, api.AnnotationLayer{Shapes: []api.AnnotationShape{label}}
	photo := append(createJPEG(t), secret...)

	f.postParts(f.author, f.encodeMetadata(fields), part{"thumbnail", photo}, part{"file", photo}).RequireStatus(http.StatusOK)

	require.Len(t, f.listStoredFiles(), 2)
	for _, path := range f.listStoredFiles() {
		require.False(t, bytes.Contains(readFile(t, path), []byte(secret)))
	}
	for _, plaintext := range []string{secret, "AGE-SECRET-KEY"} {
		require.Zero(t, f.CountRows("media_items WHERE position($1 IN caption_ciphertext || annotation_layer_ciphertext || identity_ciphertext) > 0", []byte(plaintext)))
	}
	require.NotContains(t, f.Logs.String(), secret)
}
