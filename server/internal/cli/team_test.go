package cli_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
)

func TestNewMemberReceivesTheTeamChannel(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateResponder()
	team := runForJSON[api.Team](o, "team create", "--name", "North")
	socket := user.OpenSocket()

	o.requireSuccess("team add-member", "--team", "north", "--email", user.Email)

	assert.Equal(t, []uuid.UUID{user.ID}, apitest.ReadEventData[api.Team](socket, eventlog.TeamUpdated).MemberIds)
	assert.Equal(t, team.ConversationID, apitest.ReadEventData[api.ConversationState](socket, eventlog.ConversationUpdated).ID)
}

func TestRemovedMemberLosesTheTeamChannel(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateResponder()
	team := o.agency.CreateTeam("North", user)
	socket := user.OpenSocket()

	o.requireSuccess("team remove-member", "--team", "North", "--email", user.Email)

	assert.Equal(t, team.ConversationID, apitest.ReadEventData[api.ConversationReference](socket, eventlog.ConversationLeft).ConversationID)
	assert.NotContains(t, o.requireSuccess("team show", "--team", "North"), user.Email)
}

func TestRenameRetitlesTheTeamChannel(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateResponder()
	o.agency.CreateTeam("north", user)
	socket := user.OpenSocket()

	o.requireSuccess("team rename", "--team", "north", "--new-name", "North")

	assert.Equal(t, new("North"), apitest.ReadEventData[api.ConversationState](socket, eventlog.ConversationUpdated).Title)
}

func TestDirectoryListsHoldOnlyTheCallersAgency(t *testing.T) {
	o := newOperator(t)
	user := o.agency.CreateResponder()
	team := o.agency.CreateTeam("North", user)
	otherAgency := o.server.CreateAgency()
	otherAgency.CreateTeam("North", otherAgency.CreateResponder())

	expectedTeams := []api.Team{{ID: team.ID, Name: "North", MemberIds: []uuid.UUID{user.ID}, ConversationID: team.ConversationID}}
	assert.Equal(t, expectedTeams, runForJSON[[]api.Team](o, "team list"))
	assert.Equal(t, expectedTeams, apitest.Decode[api.TeamList](user.Get("/teams")).Items)
	assert.Len(t, apitest.Decode[api.UserList](user.Get("/users")).Items, 1)
}
