// Package snapshot reads everything that a phone starts from.
package snapshot

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/directory"
	"readback/internal/eventlog"
	"readback/internal/heartrate"
	"readback/internal/incident"
	"readback/internal/license"
	"readback/internal/media"
	"readback/internal/messaging"
	"readback/internal/problem"
	"readback/internal/tracking"
)

// Service combines the state of the features.
type Service struct {
	core.Dependencies
	Messaging *messaging.Service
	Tracking  *tracking.Service
	Incidents *incident.Service
	Media     *media.Service
	HeartRate *heartrate.Service
}

// Profile is a user with the agency and its license, which is nil when missing.
type Profile struct {
	User    api.User
	Agency  api.Agency
	License *api.License
}

// GetProfile returns the profile of an existing user.
func (s *Service) GetProfile(ctx context.Context, queries *store.Queries, agencyID, userID uuid.UUID) (Profile, error) {
	agency, err := queries.GetAgency(ctx, agencyID)
	if err != nil {
		return Profile{}, fmt.Errorf("get agency: %w", err)
	}
	users, err := directory.ListUsers(ctx, queries, agencyID, []uuid.UUID{userID})
	if err != nil {
		return Profile{}, err
	}
	agencyLicense, err := license.Get(ctx, queries, agencyID, s.Clock.Now())
	return Profile{User: users[0], Agency: api.Agency{ID: agency.ID, Code: agency.Code, Name: agency.Name}, License: agencyLicense}, err
}

// GetSnapshot returns the caller's state together with the cursor of the last event that it reflects.
func (s *Service) GetSnapshot(ctx context.Context, caller core.Caller) (api.Snapshot, error) {
	var snapshot api.Snapshot
	err := database.ReadConsistently(ctx, s.Pool, func(queries *store.Queries) error {
		head, err := eventlog.GetHead(ctx, queries, caller.AgencyID)
		if err != nil {
			return err
		}
		snapshot.Cursor = head.String()
		if err := s.readDirectory(ctx, queries, caller, &snapshot); err != nil {
			return err
		}
		return s.readFeatures(ctx, queries, caller, &snapshot)
	})
	return snapshot, err
}

func (s *Service) readDirectory(ctx context.Context, queries *store.Queries, caller core.Caller, snapshot *api.Snapshot) error {
	profile, err := s.GetProfile(ctx, queries, caller.AgencyID, caller.UserID)
	if err != nil {
		return err
	}
	if profile.License == nil {
		return problem.New(api.ProblemCodeLicenseInactive, "the agency has no license")
	}
	snapshot.User, snapshot.Agency, snapshot.License = profile.User, profile.Agency, *profile.License
	if snapshot.Users, err = directory.ListUsers(ctx, queries, caller.AgencyID, nil); err != nil {
		return err
	}
	snapshot.Teams, err = directory.ListTeams(ctx, queries, caller.AgencyID, nil)
	return err
}

func (s *Service) readFeatures(ctx context.Context, queries *store.Queries, caller core.Caller, snapshot *api.Snapshot) (err error) {
	if snapshot.Conversations, err = s.Messaging.ListConversations(ctx, queries, caller); err != nil {
		return err
	}
	if snapshot.PendingAckMessages, err = s.Messaging.ListPendingAckMessages(ctx, queries, caller); err != nil {
		return err
	}
	if snapshot.TrackingConfig, err = s.Tracking.GetSnapshotConfig(ctx, queries, caller); err != nil {
		return err
	}
	if snapshot.Incidents, err = s.Incidents.ListSnapshotIncidents(ctx, queries, caller); err != nil {
		return err
	}
	if snapshot.MediaPins, err = s.Media.ListSnapshotPins(ctx, queries, caller); err != nil {
		return err
	}
	if snapshot.HrSettings, err = s.HeartRate.GetSnapshotSettings(ctx, queries, caller); err != nil {
		return err
	}
	snapshot.HrAlerts, err = s.HeartRate.ListSnapshotAlerts(ctx, queries, caller)
	return err
}
