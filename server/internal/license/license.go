// Package license stores each agency's license, its history and its expiry notices.
package license

import (
	"context"
	"fmt"
	"strings"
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

// ParseType accepts a license type in any letter case.
func ParseType(text string) (api.LicenseType, error) {
	licenseType := api.LicenseType(strings.ToLower(text))
	if !licenseType.Valid() {
		return "", fmt.Errorf("type must be annual or pilot; got %q", text)
	}
	return licenseType, nil
}

// ParseStatus accepts a license status in any letter case.
func ParseStatus(text string) (api.LicenseStatus, error) {
	status := api.LicenseStatus(strings.ToLower(text))
	if !status.Valid() {
		return "", fmt.Errorf("status must be active, expired or suspended; got %q", text)
	}
	return status, nil
}
