package directory

import (
	"context"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/audit"
	"readback/internal/auth"
	"readback/internal/core"
	"readback/internal/eventlog"
	"readback/internal/messaging"
)

// UsersChangedHook runs in the transaction that creates users or changes their unit, role or activation.
type UsersChangedHook func(ctx context.Context, tx *eventlog.Tx, userIDs []uuid.UUID) error

// Service changes the directory. Each change reaches phones through the event log and is audited.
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

// editDirectory lets edit change a draft under the agency's lock, saves the difference, and returns
// the value that edit pointed to, as saved.
func editDirectory[Result any](
	ctx context.Context, s *Service, actor audit.Actor, agencyID uuid.UUID, edit func(d *draft) (*Result, error),
) (saved Result, err error) {
	err = s.Events.Append(ctx, agencyID, func(tx *eventlog.Tx) error {
		d, err := loadDraft(ctx, tx.Queries, agencyID)
		if err != nil {
			return err
		}
		result, err := edit(d)
		if err != nil {
			return err
		}
		if err := s.saveDraft(ctx, tx, actor, d); err != nil {
			return err
		}
		saved = *result
		return nil
	})
	return saved, err
}
