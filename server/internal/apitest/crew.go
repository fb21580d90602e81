package apitest

import (
	"testing"

	"github.com/google/uuid"
)

// Crew is the arrangement that most messaging tests start from: one team of two responders.
type Crew struct {
	Server         *Server
	Agency         *Agency
	Team           *Team
	ConversationID uuid.UUID
	Sender         *User
	Receiver       *User
}

// NewCrew starts a server with the given overrides and creates the team.
func NewCrew(t testing.TB, overrides ...string) Crew {
	t.Helper()
	server := NewServer(t, overrides...)
	agency := server.CreateAgency()
	sender, receiver := agency.CreateResponder(), agency.CreateResponder()
	team := agency.CreateTeam("Engine 7", sender, receiver)
	return Crew{Server: server, Agency: agency, Team: team, ConversationID: team.ConversationID, Sender: sender, Receiver: receiver}
}
