package realtime_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
)

func readMessage(socket *apitest.Socket) api.Message {
	return apitest.ReadEventData[api.Message](socket, eventlog.MessageCreated)
}

func TestSocketReceivesCommittedMessage(t *testing.T) {
	crew := apitest.NewCrew(t)
	socket := crew.Receiver.OpenSocket()

	sent := crew.Sender.SendAckRequiredMessage(crew.ConversationID, "Staging at north gate")

	require.Equal(t, sent, readMessage(socket))
}

func TestFirstHeartbeatCarriesCursorOfSnapshot(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, "Before the socket")

	require.Equal(t, crew.Receiver.GetSnapshot().Cursor, crew.Receiver.OpenSocket().Cursor)
}

func TestSocketAcceptsTokenAsSubprotocol(t *testing.T) {
	crew := apitest.NewCrew(t)

	socket, response := crew.Receiver.DialSocket(http.Header{
		"Sec-WebSocket-Protocol": {"bearer, " + crew.Receiver.Token}, "Origin": {"https://console.example.org"},
	})

	response.RequireStatus(http.StatusSwitchingProtocols)
	require.Equal(t, "bearer", socket.Connection.Subprotocol())
}

func TestSocketRefusesTokenInURL(t *testing.T) {
	crew := apitest.NewCrew(t)

	crew.Server.NewClient("").Get("/ws?token="+crew.Receiver.Token).RequireProblem(http.StatusUnauthorized, api.ProblemCodeUnauthorized)
}

func TestSocketRouteRefusesPlainRequest(t *testing.T) {
	apitest.NewCrew(t).Receiver.Get("/ws").RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}

func TestSocketSkipsConversationThatUserHasLeft(t *testing.T) {
	crew := apitest.NewCrew(t)
	otherTeam := crew.Agency.CreateTeam("Ladder 2", crew.Sender, crew.Receiver)
	socket := crew.Receiver.OpenSocket()
	crew.Team.SetMembers(crew.Sender)

	crew.Sender.SendMessage(crew.ConversationID, "Members only")
	visible := crew.Sender.SendMessage(otherTeam.ConversationID, "Visible")

	require.Equal(t, visible.ID, readMessage(socket).ID)
}

func TestSocketGetsEventOnceWhenAudiencesOverlap(t *testing.T) {
	crew := apitest.NewCrew(t)
	commander := crew.Agency.CreateUser(apitest.UserOptions{Role: api.RoleCommander})
	crew.Team.SetMembers(commander)
	socket := commander.OpenSocket()

	crew.Agency.Append(func(tx *eventlog.Tx) error {
		audience := eventlog.Audience{ConversationID: &crew.ConversationID, UserIDs: []uuid.UUID{commander.ID}, Command: true}
		tx.Emit(eventlog.UserUpdated, commander.ID, audience)
		return nil
	})

	require.Len(t, socket.ReadFrame("events").Items, 1)
}

func TestEventsOfOneCommitShareFrame(t *testing.T) {
	crew := apitest.NewCrew(t)
	socket := crew.Receiver.OpenSocket()

	crew.Agency.Append(func(tx *eventlog.Tx) error {
		tx.Emit(eventlog.UserUpdated, crew.Sender.ID, eventlog.Audience{Agency: true})
		tx.Emit(eventlog.TeamUpdated, crew.Team.ID, eventlog.Audience{Agency: true})
		return nil
	})

	require.Len(t, socket.ReadFrame("events").Items, 2)
}

func TestSocketReceivesMessageFromAnotherInstance(t *testing.T) {
	crew := apitest.NewCrew(t)
	socket := crew.Receiver.SignInAgain(crew.Server.StartInstance()).OpenSocket()

	sent := crew.Sender.SendMessage(crew.ConversationID, "Across instances")

	require.Equal(t, sent.ID, readMessage(socket).ID)
}

func TestCommitSignalsOtherInstancesThroughRedis(t *testing.T) {
	server := apitest.NewServer(t)
	agency := server.CreateAgency()
	subscriber := server.Redis.NewSubscriber()
	defer subscriber.Close()
	subscriber.Subscribe("readback:events")

	agency.CreateTeam("Engine 7", agency.CreateResponder())

	require.Contains(t, (<-subscriber.Messages()).Message, agency.ID.String())
}

func TestSocketReceivesMessageFromAnotherInstanceWithoutRedis(t *testing.T) {
	crew := apitest.NewCrew(t)
	socket := crew.Receiver.SignInAgain(crew.Server.StartInstance()).OpenSocket()
	crew.Server.Redis.Close()

	sent := crew.Sender.SendMessage(crew.ConversationID, "Without Redis")

	require.Equal(t, sent.ID, readMessage(socket).ID)
}
