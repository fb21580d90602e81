package media

import (
	"context"
	"fmt"
	"io"

	"filippo.io/age"
	"github.com/google/uuid"

	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/media/storage"
	"readback/internal/problem"
)

// Content is a decrypted file. Its receiver closes it.
type Content struct {
	io.ReadSeekCloser
	ContentType string
}

// OpenFile returns the file of an item that the caller may see.
func (s *Service) OpenFile(ctx context.Context, caller core.Caller, id uuid.UUID) (Content, error) {
	row, err := s.getVisibleRow(ctx, caller, id)
	if err != nil {
		return Content{}, err
	}
	return s.openContent(ctx, row.MediaItem, getFileKey(row.MediaItem.UploadID), row.MediaItem.ContentType)
}

// OpenThumbnail returns the thumbnail of an item that the caller may see.
func (s *Service) OpenThumbnail(ctx context.Context, caller core.Caller, id uuid.UUID) (Content, error) {
	row, err := s.getVisibleRow(ctx, caller, id)
	if err != nil {
		return Content{}, err
	}
	item := row.MediaItem
	if item.ThumbnailContentType == nil {
		return Content{}, problem.NotFound("thumbnail of media item", id)
	}
	return s.openContent(ctx, item, getThumbnailKey(item.UploadID), *item.ThumbnailContentType)
}

func (s *Service) openContent(ctx context.Context, item store.MediaItem, key, contentType string) (Content, error) {
	encodedIdentity, err := s.Keyring.Decrypt(item.ID, item.IdentityCiphertext)
	if err != nil {
		return Content{}, err
	}
	identity, err := age.ParseX25519Identity(string(encodedIdentity))
	if err != nil {
		return Content{}, fmt.Errorf("parse identity of media item %s: %w", item.ID, err)
	}
	plaintext, err := storage.OpenDecrypted(ctx, s.backend, key, identity)
	return Content{ReadSeekCloser: plaintext, ContentType: contentType}, err
}
