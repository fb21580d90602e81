// Package application connects the features to each other and runs the server.
package application

import (
	"context"
	"log/slog"
	"os"
	"slices"

	"readback/internal/auth"
	"readback/internal/clock"
	"readback/internal/config"
	"readback/internal/core"
	"readback/internal/database"
	"readback/internal/database/store"
	"readback/internal/directory"
	"readback/internal/encryption"
	"readback/internal/eventlog"
	"readback/internal/fleet"
	"readback/internal/heartrate"
	"readback/internal/httpapi"
	"readback/internal/incident"
	"readback/internal/integration"
	"readback/internal/jobs"
	"readback/internal/license"
	"readback/internal/mail"
	"readback/internal/media"
	"readback/internal/messaging"
	"readback/internal/realtime"
	"readback/internal/snapshot"
	"readback/internal/tracking"
	"readback/internal/webhook"
)

// EncryptedColumns lists every column that key rotation re-encrypts.
var EncryptedColumns = slices.Concat(
	mail.EncryptedColumns, messaging.EncryptedColumns, integration.EncryptedColumns,
	incident.EncryptedColumns, webhook.EncryptedColumns, media.EncryptedColumns,
)

// Options replaces the defaults of Open.
type Options struct {
	// Clock defaults to the system clock.
	Clock clock.Clock
	// Logger defaults to JSON on standard error.
	Logger *slog.Logger
}

// Application holds the services. They work without Run, which adds HTTP, Redis and the workers.
type Application struct {
	httpapi.Services
	Config config.Config
}

// Open connects to PostgreSQL and builds the services. It does not migrate the schema.
func Open(ctx context.Context, settings config.Config, options Options) (*Application, error) {
	if options.Clock == nil {
		options.Clock = clock.System{}
	}
	if options.Logger == nil {
		options.Logger = slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	}
	keyring, err := encryption.ParseKeyring(settings.EncryptionKeys)
	if err != nil {
		return nil, err
	}
	pool, err := database.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	queries, runner := store.New(pool), jobs.NewRunner(options.Logger)
	services, err := buildServices(settings, core.Dependencies{
		Pool: pool, Queries: queries, Clock: options.Clock, Logger: options.Logger, Keyring: keyring, Jobs: runner,
		Events: eventlog.New(pool, options.Clock),
		Mail:   mail.NewOutbox(queries, options.Clock, keyring, runner, options.Logger, settings.SMTP),
	})
	if err != nil {
		pool.Close()
		return nil, err
	}
	return &Application{Services: services, Config: settings}, nil
}

// Close closes the connections to PostgreSQL.
func (a *Application) Close() {
	a.Pool.Close()
}

func buildServices(settings config.Config, dependencies core.Dependencies) (httpapi.Services, error) {
	mediaService, err := media.NewService(dependencies, settings.MediaStorageURL)
	if err != nil {
		return httpapi.Services{}, err
	}
	s := httpapi.Services{Dependencies: dependencies, Media: mediaService}
	s.Licenses = license.NewService(dependencies)
	s.Messaging = messaging.NewService(dependencies)
	s.Tracking = tracking.NewService(dependencies)
	s.Integrations = integration.NewService(dependencies)
	s.Webhooks = webhook.NewService(dependencies)
	s.Fleet = fleet.NewService(dependencies, s.Integrations)
	s.Incidents = incident.NewService(dependencies, s.Messaging, s.Webhooks)
	s.HeartRate = heartrate.NewService(dependencies, s.Webhooks)
	s.Auth = auth.NewService(dependencies, settings.JWTSecret, s.HeartRate.HandleSessionEnd, s.Tracking.HandleSignOut)
	s.Directory = directory.NewService(dependencies, s.Auth, s.Messaging, s.Incidents.HandleUsersChanged)
	s.Messaging.SetHooks(messaging.Hooks{ListMediaByID: s.Media.ListMediaByID, OnIntegrationAck: s.Incidents.HandleDispatchAck})
	s.Realtime = realtime.NewHub(dependencies, realtime.Options{
		Auth: s.Auth, NewStatePoller: s.Tracking.NewStatePoller, NewVehiclePoller: s.Fleet.NewVehiclePoller,
		SocketsPerUser: settings.Limits.SocketsPerUser,
	})
	s.Snapshots = &snapshot.Service{
		Dependencies: dependencies, Messaging: s.Messaging, Tracking: s.Tracking, Incidents: s.Incidents, Media: s.Media, HeartRate: s.HeartRate,
	}
	return s, nil
}
