package storage

import (
	"bytes"
	"crypto/rand"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"sync/atomic"
	"syscall"
	"testing"
	"testing/iotest"

	"filippo.io/age"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/minio/minio-go/v7"
	"github.com/stretchr/testify/require"
)

const testKey = "object.age"

func createRandomBytes(byteCount int) []byte {
	content := make([]byte, byteCount)
	rand.Read(content)
	return content
}

func createIdentity(t *testing.T) *age.X25519Identity {
	t.Helper()
	identity, err := age.GenerateX25519Identity()
	require.NoError(t, err)
	return identity
}

func createS3Handler(t *testing.T) http.Handler {
	t.Helper()
	objects := s3mem.New()
	require.NoError(t, objects.CreateBucket("media"))
	return gofakes3.New(objects).Server()
}

// openTestBucket serves TLS because gofakes3 does not decode minio's plain HTTP chunk signatures.
func openTestBucket(t *testing.T, handler http.Handler) Backend {
	t.Helper()
	server := httptest.NewTLSServer(handler)
	t.Cleanup(server.Close)
	endpoint, err := url.Parse(server.URL)
	require.NoError(t, err)
	settings := bucketSettings{EndpointURL: *endpoint, Region: "us-east-1", AccessKeyID: "id", SecretAccessKey: "secret"}
	backend, err := openBucket("media", "/readback/", settings, server.Client().Transport)
	require.NoError(t, err)
	return backend
}

func runOnEachBackend(t *testing.T, test func(t *testing.T, backend Backend)) {
	t.Run("directory", func(t *testing.T) {
		backend, err := Open((&url.URL{Scheme: "file", Path: t.TempDir()}).String())
		require.NoError(t, err)
		test(t, backend)
	})
	t.Run("bucket", func(t *testing.T) { test(t, openTestBucket(t, createS3Handler(t))) })
}

func writeAndOpen(t *testing.T, backend Backend, content []byte) io.ReadSeeker {
	t.Helper()
	identity := createIdentity(t)
	require.NoError(t, WriteEncrypted(t.Context(), backend, testKey, identity.Recipient(), bytes.NewReader(content)))
	plaintext, err := OpenDecrypted(t.Context(), backend, testKey, identity)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, plaintext.Close()) })
	return plaintext
}

func TestOpenDecryptedReturnsWrittenContent(t *testing.T) {
	for _, sizeBytes := range []int{1, 64 << 10, partSizeBytes + 1} {
		runOnEachBackend(t, func(t *testing.T, backend Backend) {
			content := createRandomBytes(sizeBytes)

			actual, err := io.ReadAll(writeAndOpen(t, backend, content))

			require.NoError(t, err)
			require.True(t, bytes.Equal(content, actual))
		})
	}
}

func TestOpenDecryptedSeeksInBothDirections(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, backend Backend) {
		content := createRandomBytes(300_000)
		plaintext := writeAndOpen(t, backend, content)

		for _, offset := range []int64{299_900, 65_500, 0, 200_000} {
			actual := make([]byte, 100)
			_, err := plaintext.Seek(offset, io.SeekStart)
			require.NoError(t, err)
			_, err = io.ReadFull(plaintext, actual)
			require.NoError(t, err)
			require.Equal(t, content[offset:offset+100], actual)
		}
	})
}

func TestOpenDecryptedReportsOffsetDespiteReadAhead(t *testing.T) {
	plaintext := writeAndOpen(t, directory{path: t.TempDir()}, createRandomBytes(1000))
	_, err := io.CopyN(io.Discard, plaintext, 10)
	require.NoError(t, err)

	offset, err := plaintext.Seek(0, io.SeekCurrent)

	require.NoError(t, err)
	require.EqualValues(t, 10, offset)
}

func TestOpenDecryptedRejectsAnotherIdentity(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, backend Backend) {
		writeAndOpen(t, backend, []byte("content"))

		_, err := OpenDecrypted(t.Context(), backend, testKey, createIdentity(t))

		require.ErrorContains(t, err, "decrypt object")
	})
}

func TestWriteEncryptedFailsWhenPlaintextIsTruncated(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, backend Backend) {
		plaintext := io.MultiReader(bytes.NewReader(createRandomBytes(100_000)), iotest.ErrReader(io.ErrUnexpectedEOF))

		err := WriteEncrypted(t.Context(), backend, testKey, createIdentity(t).Recipient(), plaintext)

		require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	})
}

func TestDeleteObjectIgnoresMissingObject(t *testing.T) {
	runOnEachBackend(t, func(t *testing.T, backend Backend) {
		require.NoError(t, backend.DeleteObject(t.Context(), testKey))
	})
}

func TestDeleteObjectRemovesPartialFile(t *testing.T) {
	path := t.TempDir()
	backend := directory{path: path}
	require.Error(t, backend.PutObject(t.Context(), testKey, iotest.TimeoutReader(rand.Reader)))

	require.NoError(t, backend.DeleteObject(t.Context(), testKey))

	entries, err := os.ReadDir(path)
	require.NoError(t, err)
	require.Empty(t, entries)
}

func TestDeleteObjectAbortsMultipartUpload(t *testing.T) {
	backend := openTestBucket(t, createS3Handler(t))
	client := minio.Core{Client: backend.(bucket).client}
	countUploads := func() (count int) {
		for upload := range client.ListIncompleteUploads(t.Context(), "media", "", true) {
			require.NoError(t, upload.Err)
			count++
		}
		return count
	}
	_, err := client.NewMultipartUpload(t.Context(), "media", "readback/"+testKey, minio.PutObjectOptions{})
	require.NoError(t, err)
	require.Equal(t, 1, countUploads())

	require.NoError(t, backend.DeleteObject(t.Context(), testKey))

	require.Zero(t, countUploads())
}

func TestBucketReadsWholeObjectInFewRequests(t *testing.T) {
	var requestCount atomic.Int32
	s3Handler := createS3Handler(t)
	backend := openTestBucket(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		requestCount.Add(1)
		s3Handler.ServeHTTP(writer, request)
	}))
	plaintext := writeAndOpen(t, backend, createRandomBytes(2<<20))
	requestCount.Store(0)

	_, err := io.Copy(io.Discard, plaintext)

	require.NoError(t, err)
	require.EqualValues(t, 1, requestCount.Load())
}

func TestDirectoryReportsFullDisk(t *testing.T) {
	err := directory{path: t.TempDir()}.PutObject(t.Context(), testKey, iotest.ErrReader(syscall.ENOSPC))

	require.ErrorIs(t, err, ErrFull)
}

func TestBucketReportsExceededQuota(t *testing.T) {
	backend := openTestBucket(t, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, "<Error><Code>XMinioAdminBucketQuotaExceeded</Code></Error>", http.StatusBadRequest)
	}))

	require.ErrorIs(t, backend.PutObject(t.Context(), testKey, bytes.NewReader([]byte("content"))), ErrFull)
}

func TestOpenRejectsInvalidURL(t *testing.T) {
	for _, storageURL := range []string{"", "media", "file://relative/media", "file:///media#1", "s3://", "ftp://host/media", "%"} {
		_, err := Open(storageURL)

		require.ErrorContains(t, err, "MEDIA_STORAGE_URL must be", storageURL)
	}
}

func TestOpenNamesMissingBucketCredentials(t *testing.T) {
	t.Setenv("AWS_ACCESS_KEY_ID", "")

	_, err := Open("s3://media")

	require.ErrorContains(t, err, "AWS_ACCESS_KEY_ID")
}
