package storage

import (
	"context"
	"errors"
	"fmt"
	"io"

	"filippo.io/age"
)

// WriteEncrypted streams plaintext to backend through age. After an error, call DeleteObject.
func WriteEncrypted(ctx context.Context, backend Backend, key string, recipient age.Recipient, plaintext io.Reader) error {
	ciphertext, err := age.EncryptReader(plaintext, recipient)
	if err != nil {
		return fmt.Errorf("encrypt object %s: %w", key, err)
	}
	if err := backend.PutObject(ctx, key, ciphertext); err != nil {
		return fmt.Errorf("write object %s: %w", key, err)
	}
	return nil
}

type decryptedObject struct {
	*io.SectionReader
	io.Closer
}

// OpenDecrypted returns the object's plaintext. Only the 64 KiB chunks that are read are decrypted.
func OpenDecrypted(ctx context.Context, backend Backend, key string, identity age.Identity) (io.ReadSeekCloser, error) {
	object, err := backend.OpenObject(ctx, key)
	if err != nil {
		return nil, fmt.Errorf("open object %s: %w", key, err)
	}
	plaintext, sizeBytes, err := age.DecryptReaderAt(object, object.Size(), identity)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("decrypt object %s: %w", key, err), object.Close())
	}
	return decryptedObject{SectionReader: io.NewSectionReader(plaintext, 0, sizeBytes), Closer: object}, nil
}
