package apitest

import (
	"cmp"
	"crypto/rand"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/core"
	"readback/internal/eventlog"
)

const licenseDuration = 365 * 24 * time.Hour

// Agency is an agency in the test's database.
type Agency struct {
	ID     uuid.UUID
	Code   string
	server *Server
}

// UserOptions describes a user. The defaults are a responder without a unit.
type UserOptions struct {
	Name string
	Role api.Role
	Unit string
}

// User is a signed-in user. The embedded client calls the API with the user's token.
type User struct {
	*Client
	ID     uuid.UUID
	Email  string
	Caller core.Caller
}

// Team is a team with its channel.
type Team struct {
	ID             uuid.UUID
	ConversationID uuid.UUID
	agency         *Agency
}

// Exec runs a statement on the test's database.
func (s *Server) Exec(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// CreateAgency creates an agency with an annual license that is active for a year.
func (s *Server) CreateAgency() *Agency {
	s.t.Helper()
	agency := &Agency{ID: uuid.New(), Code: rand.Text()[:10], server: s}
	s.Exec("INSERT INTO agencies (id, code, name, created_at) VALUES ($1, $2, 'Test County Fire', $3)", agency.ID, agency.Code, s.Clock.Now())
	agency.SetLicense(api.LicenseStatusActive, s.Clock.Now().Add(licenseDuration))
	return agency
}

// SetLicense writes the license row directly, without history or an event.
func (a *Agency) SetLicense(status api.LicenseStatus, expiresAt time.Time) {
	a.server.t.Helper()
	a.server.Exec(`INSERT INTO licenses (agency_id, type, status, expires_at, updated_at) VALUES ($1, 'annual', $2, $3, $4)
		ON CONFLICT (agency_id) DO UPDATE SET status = $2, expires_at = $3`, a.ID, status, expiresAt, a.server.Clock.Now())
}

// CreateResponder creates a signed-in responder.
func (a *Agency) CreateResponder() *User {
	a.server.t.Helper()
	return a.CreateUser(UserOptions{})
}

// CreateUser creates a signed-in user.
func (a *Agency) CreateUser(options UserOptions) *User {
	s := a.server
	s.t.Helper()
	id, suffix := uuid.New(), strings.ToLower(rand.Text()[:10])
	email := "user-" + suffix + "@example.org"
	s.Exec("INSERT INTO users (id, agency_id, email, display_name, role, unit, created_at) VALUES ($1, $2, $3, $4, $5, $6, $7)",
		id, a.ID, email, cmp.Or(options.Name, "User "+suffix), cmp.Or(options.Role, api.RoleResponder), options.Unit, s.Clock.Now())
	return s.signIn(a.ID, id, email)
}

func (s *Server) signIn(agencyID, userID uuid.UUID, email string) *User {
	s.t.Helper()
	grant, err := s.Auth.StartSession(s.t.Context(), s.Queries, agencyID, userID)
	require.NoError(s.t, err)
	identity, err := s.Auth.Authenticate(s.t.Context(), grant.Token)
	require.NoError(s.t, err)
	return &User{Client: s.NewClient(grant.Token), ID: userID, Email: email, Caller: identity.Caller}
}

// SignInAgain returns the same user with a new session on the given instance, as on a second phone.
func (u *User) SignInAgain(instance *Server) *User {
	instance.t.Helper()
	return instance.signIn(u.Caller.AgencyID, u.ID, u.Email)
}

// Append runs change in a transaction of the agency's event log.
func (a *Agency) Append(change func(tx *eventlog.Tx) error) {
	a.server.t.Helper()
	require.NoError(a.server.t, a.server.Events.Append(a.server.t.Context(), a.ID, change))
}

// CreateTeam creates a team and its channel.
func (a *Agency) CreateTeam(name string, members ...*User) *Team {
	s := a.server
	s.t.Helper()
	team := &Team{ID: uuid.New(), ConversationID: uuid.New(), agency: a}
	a.Append(func(tx *eventlog.Tx) error {
		return s.Messaging.CreateTeamConversation(s.t.Context(), tx, team.ConversationID, team.ID)
	})
	s.Exec("INSERT INTO teams (id, agency_id, name, conversation_id) VALUES ($1, $2, $3, $4)", team.ID, a.ID, name, team.ConversationID)
	team.SetMembers(members...)
	return team
}

// SetMembers replaces the members of the team and of its channel.
func (t *Team) SetMembers(members ...*User) {
	s := t.agency.server
	s.t.Helper()
	userIDs := make([]uuid.UUID, len(members))
	for index, member := range members {
		userIDs[index] = member.ID
	}
	s.Exec("DELETE FROM team_members WHERE team_id = $1", t.ID)
	s.Exec("INSERT INTO team_members (team_id, user_id) SELECT $1, unnest($2::uuid[])", t.ID, userIDs)
	t.agency.Append(func(tx *eventlog.Tx) error {
		return s.Messaging.SetMembers(s.t.Context(), tx, t.ConversationID, userIDs)
	})
}
