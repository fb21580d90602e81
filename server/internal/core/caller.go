package core

import (
	"time"

	"github.com/google/uuid"

	"readback/api"
)

// Caller is an authenticated user, as stored when the request arrived.
type Caller struct {
	UserID      uuid.UUID
	AgencyID    uuid.UUID
	SessionID   uuid.UUID
	DisplayName string
	Role        api.Role
	Unit        string
}

// IsCommand reports whether the caller is a commander or an admin.
func (c Caller) IsCommand() bool {
	return c.Role == api.RoleCommander || c.Role == api.RoleAdmin
}

// IntegrationKind says which routes an integration's key opens.
type IntegrationKind string

// The kinds of integration.
const (
	IntegrationKindDispatch IntegrationKind = "dispatch"
	IntegrationKindFleet    IntegrationKind = "fleet"
)

// IntegrationCaller is an authenticated agency system.
type IntegrationCaller struct {
	IntegrationID uuid.UUID
	AgencyID      uuid.UUID
	Kind          IntegrationKind
}

// LicenseTerm is the part of a license that decides access. Both fields are nil when the agency has no license.
type LicenseTerm struct {
	Status    *string
	ExpiresAt *time.Time
}

// IsValid reports whether the license is active and expires later than now.
func (t LicenseTerm) IsValid(now time.Time) bool {
	return t.Status != nil && api.LicenseStatus(*t.Status) == api.LicenseStatusActive && t.ExpiresAt.After(now)
}
