// Package media stores photos and videos.
package media

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/encryption"
)

// EncryptedColumns lists the columns that key rotation re-encrypts.
var EncryptedColumns []encryption.Column

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
}

// NewService returns the service. storageURL is empty for a command that touches no media file.
func NewService(dependencies core.Dependencies, storageURL string) (*Service, error) {
	return &Service{Dependencies: dependencies}, nil
}

// ListMediaByID returns the agency's items with the given ids, whoever may see them.
func (s *Service) ListMediaByID(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, ids []uuid.UUID) ([]api.MediaItem, error) {
	return nil, nil
}

// ListSnapshotPins returns the recent items with a position that the caller may see.
func (s *Service) ListSnapshotPins(ctx context.Context, queries *store.Queries, caller core.Caller) ([]api.MediaItem, error) {
	return []api.MediaItem{}, nil
}
