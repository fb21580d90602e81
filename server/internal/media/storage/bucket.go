package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"path"
	"strings"
	"sync"

	"github.com/caarlos0/env/v11"
	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"
)

// partSizeBytes is the smallest part that S3 accepts. minio buffers one part, and would choose a
// size of over 500 MB for a stream of unknown length.
const partSizeBytes = 5 << 20

type bucketSettings struct {
	EndpointURL     url.URL `env:"AWS_ENDPOINT_URL" envDefault:"https://s3.amazonaws.com"`
	Region          string  `env:"AWS_REGION"`
	AccessKeyID     string  `env:"AWS_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string  `env:"AWS_SECRET_ACCESS_KEY,notEmpty"`
	SessionToken    string  `env:"AWS_SESSION_TOKEN"`
}

type bucket struct {
	client    *minio.Client
	name      string
	keyPrefix string
}

func openBucketFromEnvironment(name, keyPrefix string) (Backend, error) {
	settings, err := env.ParseAs[bucketSettings]()
	if err != nil {
		return nil, fmt.Errorf("configure the MEDIA_STORAGE_URL bucket: %w", err)
	}
	return openBucket(name, keyPrefix, settings, nil)
}

// openBucket uses minio's default transport when transport is nil.
func openBucket(name, keyPrefix string, settings bucketSettings, transport http.RoundTripper) (Backend, error) {
	endpoint := settings.EndpointURL
	if endpoint.Scheme != "https" && endpoint.Scheme != "http" {
		return nil, fmt.Errorf("AWS_ENDPOINT_URL must start with https:// or http://; got %q", endpoint.Redacted())
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:     credentials.NewStaticV4(settings.AccessKeyID, settings.SecretAccessKey, settings.SessionToken),
		Secure:    endpoint.Scheme == "https",
		Region:    settings.Region,
		Transport: transport,
	})
	if err != nil {
		return nil, fmt.Errorf("configure the MEDIA_STORAGE_URL bucket: %w", err)
	}
	return bucket{client: client, name: name, keyPrefix: strings.Trim(keyPrefix, "/")}, nil
}

func (b bucket) getObjectName(key string) string {
	return path.Join(b.keyPrefix, key)
}

func (b bucket) PutObject(ctx context.Context, key string, content io.Reader) error {
	const unknownSize = -1
	options := minio.PutObjectOptions{PartSize: partSizeBytes, ContentType: "application/octet-stream"}
	_, err := b.client.PutObject(ctx, b.name, b.getObjectName(key), content, unknownSize, options)
	if isBucketFull(minio.ToErrorResponse(err)) {
		return fmt.Errorf("%w: %w", ErrFull, err)
	}
	return err
}

func isBucketFull(response minio.ErrorResponse) bool {
	return response.StatusCode == http.StatusInsufficientStorage || strings.HasSuffix(response.Code, "QuotaExceeded")
}

func (b bucket) OpenObject(ctx context.Context, key string) (Object, error) {
	object, err := b.client.GetObject(ctx, b.name, b.getObjectName(key), minio.GetObjectOptions{})
	if err != nil {
		return nil, err
	}
	info, err := object.Stat()
	if err != nil {
		return nil, errors.Join(err, object.Close())
	}
	return &bucketObject{object: object, sizeBytes: info.Size}, nil
}

func (b bucket) DeleteObject(ctx context.Context, key string) error {
	err := b.client.RemoveIncompleteUpload(ctx, b.name, b.getObjectName(key))
	if err != nil && minio.ToErrorResponse(err).Code != minio.NoSuchUpload {
		return err
	}
	return b.client.RemoveObject(ctx, b.name, b.getObjectName(key), minio.RemoveObjectOptions{})
}

// bucketObject serves consecutive reads from one response. minio's own ReadAt sends a request for
// each call, which would be 1,600 requests for a 100 MB video.
type bucketObject struct {
	object    *minio.Object
	sizeBytes int64

	mutex  sync.Mutex
	offset int64
}

func (o *bucketObject) ReadAt(buffer []byte, offset int64) (int, error) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if offset != o.offset {
		if _, err := o.object.Seek(offset, io.SeekStart); err != nil {
			return 0, err
		}
	}
	byteCount, err := io.ReadFull(o.object, buffer)
	o.offset = offset + int64(byteCount)
	if errors.Is(err, io.ErrUnexpectedEOF) && o.offset == o.sizeBytes {
		return byteCount, io.EOF
	}
	return byteCount, err
}

func (o *bucketObject) Size() int64 { return o.sizeBytes }

func (o *bucketObject) Close() error { return o.object.Close() }
