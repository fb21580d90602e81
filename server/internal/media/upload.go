package media

import (
	"bufio"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"filippo.io/age"
	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/eventlog"
	"readback/internal/media/storage"
	"readback/internal/problem"
)

// upload is one attempt to store an item.
type upload struct {
	id       uuid.UUID
	metadata api.MediaMetadata
	identity *age.X25519Identity

	file                 storedPart
	thumbnailContentType *string
}

type storedPart struct {
	contentType string
	sizeBytes   int64
}

// CreateItem stores the parts that follow the metadata: an optional thumbnail, then the file. When
// the caller has already stored an item with this id, it returns that item without reading parts.
func (s *Service) CreateItem(ctx context.Context, caller core.Caller, metadata api.MediaMetadata, parts *multipart.Reader) (api.MediaItem, error) {
	if err := validateMetadata(metadata); err != nil {
		return api.MediaItem{}, err
	}
	row, err := findRow(ctx, s.Queries, caller.AgencyID, metadata.ID)
	if err == nil && row == nil {
		if err := s.storeUpload(ctx, caller, metadata, parts); err != nil {
			return api.MediaItem{}, err
		}
		row, err = findRow(ctx, s.Queries, caller.AgencyID, metadata.ID)
	}
	if err != nil {
		return api.MediaItem{}, err
	}
	// The row is still missing when the id belongs to another agency.
	if row == nil || row.MediaItem.AuthorID != caller.UserID {
		return api.MediaItem{}, problem.New(api.ProblemCodeIDConflict, "id %s belongs to another author's media item", metadata.ID)
	}
	return s.decryptItem(*row)
}

func (s *Service) storeUpload(ctx context.Context, caller core.Caller, metadata api.MediaMetadata, parts *multipart.Reader) error {
	if err := requireMembership(ctx, s.Queries, caller, metadata.ConversationID); err != nil {
		return err
	}
	identity, err := age.GenerateX25519Identity()
	if err != nil {
		return fmt.Errorf("generate identity: %w", err)
	}
	attempt := &upload{id: uuid.New(), metadata: metadata, identity: identity}
	if err := s.Queries.InsertPendingUpload(ctx, store.InsertPendingUploadParams{ID: attempt.id, StartedAt: s.Clock.Now()}); err != nil {
		return fmt.Errorf("insert pending upload: %w", err)
	}
	defer func() {
		if err := s.discardUpload(ctx, attempt.id); err != nil {
			s.Logger.Error("upload was left for the next scan to discard", "upload_id", attempt.id, "error", err)
		}
	}()
	if err := s.storeParts(ctx, attempt, parts); err != nil {
		return err
	}
	return s.insertItem(ctx, caller, attempt)
}

func requireMembership(ctx context.Context, queries *store.Queries, caller core.Caller, conversationID uuid.UUID) error {
	isMember, err := isConversationMember(ctx, queries, caller, conversationID)
	if err == nil && !isMember {
		return problem.NotFound("conversation", conversationID)
	}
	return err
}

func (s *Service) storeParts(ctx context.Context, attempt *upload, parts *multipart.Reader) error {
	for {
		part, err := parts.NextPart()
		if errors.Is(err, io.EOF) {
			return problem.Invalid("file", "is required")
		}
		if err != nil {
			return classifyReadError(err)
		}
		if part.FormName() == "file" {
			attempt.file, err = s.storePart(ctx, attempt, getFileKey(attempt.id), fileRules[attempt.metadata.Type], part)
			if err != nil {
				return err
			}
			return requireNoMoreParts(parts)
		}
		if part.FormName() != "thumbnail" || attempt.thumbnailContentType != nil {
			return problem.Invalid("body", "must have the parts metadata, optional thumbnail, and file, in that order; got part %.40q", part.FormName())
		}
		thumbnail, err := s.storePart(ctx, attempt, getThumbnailKey(attempt.id), thumbnailRule, part)
		if err != nil {
			return err
		}
		attempt.thumbnailContentType = &thumbnail.contentType
	}
}

func requireNoMoreParts(parts *multipart.Reader) error {
	_, err := parts.NextPart()
	if err == nil {
		return problem.Invalid("file", "must be the last part")
	}
	if errors.Is(err, io.EOF) {
		return nil
	}
	return classifyReadError(err)
}

func (s *Service) storePart(ctx context.Context, attempt *upload, key string, rule contentRule, part io.Reader) (storedPart, error) {
	limited := &limitedPart{source: part, rule: rule}
	content := bufio.NewReaderSize(limited, signatureBytes)
	contentType, err := detectContentType(content, rule)
	if err != nil {
		return storedPart{}, err
	}
	err = storage.WriteEncrypted(ctx, s.backend, key, attempt.identity.Recipient(), content)
	if errors.Is(err, storage.ErrFull) {
		s.Logger.Error("media storage is full", "error", err)
		return storedPart{}, problem.New(api.ProblemCodeStorageFull, "media storage has no room for the %s", rule.name)
	}
	return storedPart{contentType: contentType, sizeBytes: limited.sizeBytes}, err
}

// insertItem leaves the upload pending, to be discarded, when another request stored the id first.
func (s *Service) insertItem(ctx context.Context, caller core.Caller, attempt *upload) error {
	row, err := s.encryptItem(caller, attempt)
	if err != nil {
		return err
	}
	return s.Events.Append(ctx, caller.AgencyID, func(tx *eventlog.Tx) error {
		// Membership can end during a long upload.
		if err := requireMembership(ctx, tx.Queries, caller, row.ConversationID); err != nil {
			return err
		}
		row.UploadedAt = tx.Now
		insertedCount, err := tx.InsertMediaItem(ctx, row)
		if err != nil || insertedCount == 0 {
			return err
		}
		pendingCount, err := tx.DeletePendingUpload(ctx, attempt.id)
		if err != nil {
			return fmt.Errorf("delete pending upload: %w", err)
		}
		if pendingCount == 0 {
			return fmt.Errorf("upload %s took longer than %s and was discarded", attempt.id, maxUploadDuration)
		}
		tx.Emit(eventlog.MediaCreated, row.ID, eventlog.Audience{ConversationID: &row.ConversationID, Command: true})
		return nil
	})
}

func (s *Service) encryptItem(caller core.Caller, attempt *upload) (store.InsertMediaItemParams, error) {
	metadata := attempt.metadata
	row := store.InsertMediaItemParams{
		ID:                   metadata.ID,
		AgencyID:             caller.AgencyID,
		AuthorID:             caller.UserID,
		ConversationID:       metadata.ConversationID,
		Type:                 string(metadata.Type),
		UploadID:             attempt.id,
		ContentType:          attempt.file.contentType,
		SizeBytes:            attempt.file.sizeBytes,
		ThumbnailContentType: attempt.thumbnailContentType,
		WidthPx:              convertOptional[int32](metadata.WidthPx),
		HeightPx:             convertOptional[int32](metadata.HeightPx),
		DurationMs:           convertOptional[int32](metadata.DurationMs),
		CapturedAt:           metadata.CapturedAt,
	}
	row.Lat, row.Lon = getPosition(metadata)

	var caption string
	if metadata.Caption != nil {
		caption = *metadata.Caption
	}
	layerJSON, err := json.Marshal(metadata.AnnotationLayer)
	if err != nil {
		return row, fmt.Errorf("encode annotation layer: %w", err)
	}
	if row.CaptionCiphertext, err = s.Keyring.Encrypt(row.ID, []byte(caption)); err != nil {
		return row, err
	}
	if row.AnnotationLayerCiphertext, err = s.Keyring.Encrypt(row.ID, layerJSON); err != nil {
		return row, err
	}
	row.IdentityCiphertext, err = s.Keyring.Encrypt(row.ID, []byte(attempt.identity.String()))
	return row, err
}
