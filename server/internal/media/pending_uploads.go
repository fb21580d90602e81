package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/internal/database"
)

const (
	// AbandonedUploadScan is the name of the scan that deletes what a crashed instance left in storage.
	AbandonedUploadScan         = "media:abandoned_uploads"
	abandonedUploadScanInterval = 10 * time.Minute
	// maxUploadDuration allows a 100 MB video at 5 kB/s.
	maxUploadDuration = 6 * time.Hour
	discardTimeout    = 30 * time.Second
)

func getFileKey(uploadID uuid.UUID) string { return uploadID.String() + ".age" }

func getThumbnailKey(uploadID uuid.UUID) string { return uploadID.String() + ".thumbnail.age" }

// discardUpload deletes an upload's objects unless an item owns them. Storing an item and discarding
// its upload both delete the pending row, so only one of them takes effect.
func (s *Service) discardUpload(ctx context.Context, uploadID uuid.UUID) error {
	// The usual reason to discard an upload is that its request was cancelled.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), discardTimeout)
	defer cancel()
	return database.Write(ctx, s.Pool, func(tx *database.Tx) error {
		rowCount, err := tx.DeletePendingUpload(ctx, uploadID)
		if err != nil || rowCount == 0 {
			return err
		}
		return errors.Join(
			s.backend.DeleteObject(ctx, getFileKey(uploadID)),
			s.backend.DeleteObject(ctx, getThumbnailKey(uploadID)),
		)
	})
}

func (s *Service) discardAbandonedUploads(ctx context.Context) error {
	uploadIDs, err := s.Queries.ListPendingUploadsStartedBefore(ctx, s.Clock.Now().Add(-maxUploadDuration))
	if err != nil {
		return fmt.Errorf("list abandoned uploads: %w", err)
	}
	for _, uploadID := range uploadIDs {
		if err := errors.Join(ctx.Err(), s.discardUpload(ctx, uploadID)); err != nil {
			return fmt.Errorf("discard upload %s: %w", uploadID, err)
		}
	}
	return nil
}
