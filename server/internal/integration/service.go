// Package integration stores the agency systems that call the API, and their keys.
package integration

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/encryption"
	"readback/internal/problem"
)

// EncryptedColumns lists the columns that key rotation re-encrypts.
var EncryptedColumns = []encryption.Column{{Table: "integrations", Name: "last_error_ciphertext"}}

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
}

// NewService returns the service.
func NewService(dependencies core.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// AuthenticateKey returns the integration that owns key, or an unauthorized problem.
func (s *Service) AuthenticateKey(ctx context.Context, key string) (core.IntegrationCaller, error) {
	row, err := s.Queries.GetIntegrationByKeyHash(ctx, hashKey(key))
	if database.IsNotFound(err) {
		return core.IntegrationCaller{}, problem.New(api.ProblemCodeUnauthorized, "the integration key is missing or invalid")
	}
	if err != nil {
		return core.IntegrationCaller{}, fmt.Errorf("get integration by key: %w", err)
	}
	if row.RevokedAt != nil {
		refusal := problem.New(api.ProblemCodeUnauthorized, "the integration key is revoked")
		s.RecordError(ctx, row.ID, refusal)
		return core.IntegrationCaller{}, refusal
	}
	if err := s.Queries.RecordIntegrationMessage(ctx, store.RecordIntegrationMessageParams{ID: row.ID, Now: s.Clock.Now()}); err != nil {
		return core.IntegrationCaller{}, fmt.Errorf("record integration message: %w", err)
	}
	return core.IntegrationCaller{IntegrationID: row.ID, AgencyID: row.AgencyID, Kind: core.IntegrationKind(row.Kind)}, nil
}

// RecordError stores refusal as the integration's last error, which `integration list` shows. A
// failure to store it is only logged, so that the sender still gets the original refusal.
func (s *Service) RecordError(ctx context.Context, id uuid.UUID, refusal *problem.Error) {
	ciphertext, err := s.Keyring.Encrypt(id, fmt.Appendf(nil, "%s: %s", refusal.Code, refusal.Detail))
	if err == nil {
		err = s.Queries.RecordIntegrationError(ctx, store.RecordIntegrationErrorParams{ID: id, LastErrorCiphertext: ciphertext, Now: s.Clock.Now()})
	}
	if err != nil && !errors.Is(err, context.Canceled) {
		s.Logger.Warn("recording the integration's last error failed", "integration_id", id, "error", err)
	}
}
