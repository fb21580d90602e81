// Package license stores each agency's license, its history and its expiry notices.
package license

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/database"
	"readback/internal/database/store"
)

// Get returns the agency's license as of now, or nil when it has none. A license at or past its
// expiry time has the status expired, whatever is stored.
func Get(ctx context.Context, queries *store.Queries, agencyID uuid.UUID, now time.Time) (*api.License, error) {
	row, err := queries.GetLicense(ctx, agencyID)
	if database.IsNotFound(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get license: %w", err)
	}
	status := api.LicenseStatus(row.Status)
	if !row.ExpiresAt.After(now) {
		status = api.LicenseStatusExpired
	}
	return &api.License{AgencyID: agencyID, Type: api.LicenseType(row.Type), Status: status, ExpiresAt: row.ExpiresAt}, nil
}
