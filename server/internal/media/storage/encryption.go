package storage

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"

	"filippo.io/age"
)

// recordingReader keeps the error that ended a stream early.
type recordingReader struct {
	source io.Reader
	err    error
}

func (r *recordingReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		r.err = err
	}
	return byteCount, err
}

// WriteEncrypted streams plaintext to backend through age. An error from plaintext is returned
// unchanged. After any error, call DeleteObject.
func WriteEncrypted(ctx context.Context, backend Backend, key string, recipient age.Recipient, plaintext io.Reader) error {
	source := &recordingReader{source: plaintext}
	ciphertext, err := age.EncryptReader(source, recipient)
	if err != nil {
		return fmt.Errorf("encrypt object %s: %w", key, err)
	}
	err = backend.PutObject(ctx, key, ciphertext)
	// minio takes io.ErrUnexpectedEOF for the end of the stream and reports success.
	if source.err != nil {
		return source.err
	}
	if err != nil {
		return fmt.Errorf("write object %s: %w", key, err)
	}
	return nil
}

// readAheadBytes makes reads from age few and large. It allocates 64 KiB for each one, which at
// io.Copy's 32 KiB would be twice the file's size in garbage.
const readAheadBytes = 1 << 20

type decryptedObject struct {
	io.Closer
	plaintext *io.SectionReader
	buffered  *bufio.Reader
}

func (o decryptedObject) Read(buffer []byte) (int, error) {
	return o.buffered.Read(buffer)
}

func (o decryptedObject) Seek(offset int64, whence int) (int64, error) {
	if whence == io.SeekCurrent {
		offset -= int64(o.buffered.Buffered())
	}
	o.buffered.Reset(o.plaintext)
	return o.plaintext.Seek(offset, whence)
}

// OpenDecrypted returns the object's plaintext. It is decrypted as it is read.
func OpenDecrypted(ctx context.Context, backend Backend, key string, identity age.Identity) (io.ReadSeekCloser, error) {
	object, err := backend.OpenObject(ctx, key)
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", key, err)
	}
	plaintext, sizeBytes, err := age.DecryptReaderAt(object, object.Size(), identity)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("decrypt object %s: %w", key, err), object.Close())
	}
	section := io.NewSectionReader(plaintext, 0, sizeBytes)
	buffered := bufio.NewReaderSize(section, int(min(sizeBytes, readAheadBytes)))
	return decryptedObject{Closer: object, plaintext: section, buffered: buffered}, nil
}
