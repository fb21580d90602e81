package directory

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/auth"
	"readback/internal/core"
	"readback/internal/eventlog"
	"readback/internal/messaging"
)

// UsersChangedHook runs in the transaction that creates users or changes their unit, role or activation.
type UsersChangedHook func(ctx context.Context, tx *eventlog.Tx, userIDs []uuid.UUID) error

// Service is the entry point of the package.
type Service struct {
	core.Dependencies
	sessions       *auth.Service
	messages       *messaging.Service
	onUsersChanged UsersChangedHook
}

// NewService returns the service and registers its event loaders.
func NewService(dependencies core.Dependencies, sessions *auth.Service, messages *messaging.Service, onUsersChanged UsersChangedHook) *Service {
	s := &Service{Dependencies: dependencies, sessions: sessions, messages: messages, onUsersChanged: onUsersChanged}
	s.Events.RegisterLoader(eventlog.NewLoader(ListUsers, func(user api.User) uuid.UUID { return user.ID }), eventlog.UserUpdated)
	s.Events.RegisterLoader(eventlog.NewLoader(ListTeams, func(team api.Team) uuid.UUID { return team.ID }), eventlog.TeamUpdated)
	return s
}
