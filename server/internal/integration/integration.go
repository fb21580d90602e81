package integration

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/internal/core"
	"readback/internal/database/store"
)

const keyPrefix = "rbk_"

// Integration is an agency system that holds a key.
type Integration struct {
	ID   uuid.UUID            `json:"id"`
	Name string               `json:"name"`
	Kind core.IntegrationKind `json:"kind"`
	Settings
}

// Status is an integration with what an operator needs to see that it works.
type Status struct {
	Integration
	RevokedAt     *time.Time `json:"revokedAt"`
	LastMessageAt *time.Time `json:"lastMessageAt"`
	LastError     *string    `json:"lastError"`
	LastErrorAt   *time.Time `json:"lastErrorAt"`
}

// Get returns one of the agency's integrations.
func Get(ctx context.Context, queries *store.Queries, agencyID, id uuid.UUID) (Integration, error) {
	row, err := queries.GetIntegration(ctx, store.GetIntegrationParams{AgencyID: agencyID, ID: id})
	if err != nil {
		return Integration{}, fmt.Errorf("get integration %s: %w", id, err)
	}
	return toIntegration(row)
}

func toIntegration(row store.Integration) (Integration, error) {
	settings := Settings{TimeZone: row.TimeZone, SpeedUnit: SpeedUnit(row.SpeedUnit), AutoCloseSeconds: int64(row.AutoCloseSeconds)}
	if err := json.Unmarshal(row.PriorityTable, &settings.PriorityTable); err != nil {
		return Integration{}, fmt.Errorf("decode priority table of integration %s: %w", row.ID, err)
	}
	return Integration{ID: row.ID, Name: row.Name, Kind: core.IntegrationKind(row.Kind), Settings: settings}, nil
}

func (s *Service) toStatus(row store.Integration) (Status, error) {
	integration, err := toIntegration(row)
	if err != nil {
		return Status{}, err
	}
	status := Status{Integration: integration, RevokedAt: row.RevokedAt, LastMessageAt: row.LastMessageAt, LastErrorAt: row.LastErrorAt}
	if row.LastErrorCiphertext != nil {
		lastError, err := s.Keyring.Decrypt(row.ID, row.LastErrorCiphertext)
		if err != nil {
			return Status{}, err
		}
		status.LastError = new(string(lastError))
	}
	return status, nil
}

// generateKey returns at least 128 random bits in characters that need no escaping in a URL or header.
func generateKey() string {
	return keyPrefix + rand.Text()
}

// hashKey needs no salt or stretching, because a key is random and too long to guess.
func hashKey(key string) []byte {
	hash := sha256.Sum256([]byte(key))
	return hash[:]
}
