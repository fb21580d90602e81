// Package media stores photos and videos. Their bytes are streamed through age encryption in both
// directions, so no plaintext reaches a disk and no whole file is held in memory.
package media

import (
	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/encryption"
	"readback/internal/eventlog"
	"readback/internal/media/storage"
)

// EncryptedColumns lists the columns that key rotation re-encrypts. The files need no rotation:
// each has its own identity.
var EncryptedColumns = []encryption.Column{
	{Table: "media_items", Name: "identity_ciphertext"},
	{Table: "media_items", Name: "caption_ciphertext"},
	{Table: "media_items", Name: "annotation_layer_ciphertext"},
}

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	backend storage.Backend
}

// NewService returns the service. storageURL is empty for a command that touches no media file.
func NewService(dependencies core.Dependencies, storageURL string) (*Service, error) {
	s := &Service{Dependencies: dependencies}
	getID := func(item api.MediaItem) uuid.UUID { return item.ID }
	s.Events.RegisterLoader(eventlog.NewLoader(s.ListMediaByID, getID), eventlog.MediaCreated)
	if storageURL == "" {
		return s, nil
	}
	var err error
	if s.backend, err = storage.Open(storageURL); err != nil {
		return nil, err
	}
	s.Jobs.RegisterScan(AbandonedUploadScan, abandonedUploadScanInterval, s.discardAbandonedUploads)
	return s, nil
}
