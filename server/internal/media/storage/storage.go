// Package storage keeps encrypted media files in a directory or an S3-compatible bucket.
package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
)

// ErrFull means that the disk or bucket has no room for the object.
var ErrFull = errors.New("media storage is full")

// Object gives random access to stored bytes.
type Object interface {
	io.ReaderAt
	io.Closer
	Size() int64
}

// Backend stores objects by key. A key is a plain file name and is written once.
type Backend interface {
	// PutObject returns after the content is durable. After an error, call DeleteObject.
	PutObject(ctx context.Context, key string, content io.Reader) error
	OpenObject(ctx context.Context, key string) (Object, error)
	// DeleteObject also removes a partly written object, and ignores a missing one.
	DeleteObject(ctx context.Context, key string) error
}

// Open returns the backend that storageURL names: file:///directory or s3://bucket[/prefix].
func Open(storageURL string) (Backend, error) {
	location, err := url.Parse(storageURL)
	switch {
	case err != nil:
		return nil, errors.New("MEDIA_STORAGE_URL must be file:///directory or s3://bucket; got an invalid URL")
	case location.Fragment != "" || location.RawQuery != "":
		return nil, errors.New("MEDIA_STORAGE_URL must be free of ? and #; write them as %3F and %23")
	case location.Scheme == "file" && location.Host == "" && location.Path != "":
		return openDirectory(location.Path)
	case location.Scheme == "s3" && location.Host != "":
		return openBucketFromEnvironment(location.Host, location.Path)
	default:
		return nil, fmt.Errorf("MEDIA_STORAGE_URL must be file:///directory or s3://bucket; got %q", location.Redacted())
	}
}
