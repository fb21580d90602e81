package messaging_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
)

func TestRepeatedAckReturnsFirstAndEmitsOneEvent(t *testing.T) {
	crew := apitest.NewCrew(t)
	message := crew.Sender.SendAckRequiredMessage(crew.ConversationID, "Evacuate")
	cursor := crew.Sender.GetSnapshot().Cursor
	first := apitest.Decode[api.Acknowledgement](crew.Receiver.Acknowledge(message.ID))

	repeat := crew.Receiver.Post("/acks", api.AckRequest{MessageID: message.ID, Source: api.AckSourceWatch, AckedAt: apitest.StartTime.Add(time.Second)})

	expected := []api.Acknowledgement{first}
	require.Equal(t, first, apitest.Decode[api.Acknowledgement](repeat))
	require.Equal(t, expected, crew.Sender.ListMessages(crew.ConversationID)[0].Acks)
	require.Equal(t, expected, apitest.ListEventData[api.Acknowledgement](crew.Sender, cursor, eventlog.AckCreated))
}

func TestBurstOfRepeatedAcksStoresOnePerRecipient(t *testing.T) {
	crew := apitest.NewCrew(t)
	recipients := make([]*apitest.User, 20)
	for index := range recipients {
		recipients[index] = crew.Agency.CreateResponder()
	}
	crew.Team.SetMembers(append(recipients, crew.Sender)...)
	message := crew.Sender.SendAckRequiredMessage(crew.ConversationID, "Roll call")

	responses := make([]apitest.Response, 2*len(recipients))
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = recipients[index/2].Acknowledge(message.ID) })
	}
	group.Wait()

	for index, response := range responses {
		require.Equal(t, recipients[index/2].ID, apitest.Decode[api.Acknowledgement](response).UserID)
	}
	require.Len(t, crew.Sender.ListMessages(crew.ConversationID)[0].Acks, len(recipients))
}

func TestAckClearsOnlyThatRecipientsPendingMessage(t *testing.T) {
	crew := apitest.NewCrew(t)
	other := crew.Agency.CreateResponder()
	crew.Team.SetMembers(crew.Sender, crew.Receiver, other)
	message := crew.Sender.SendAckRequiredMessage(crew.ConversationID, "Evacuate")

	crew.Receiver.Acknowledge(message.ID).RequireStatus(http.StatusOK)

	require.Empty(t, crew.Receiver.GetSnapshot().PendingAckMessages)
	require.Equal(t, []string{"Evacuate"}, listBodies(other.GetSnapshot().PendingAckMessages))
}

func TestPendingAckSurvivesManyLaterMessages(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendAckRequiredMessage(crew.ConversationID, "Evacuate")
	for range 110 {
		crew.Sender.SendMessage(crew.ConversationID, "Update")
	}

	snapshot := crew.Receiver.GetSnapshot()

	require.Equal(t, []string{"Evacuate"}, listBodies(snapshot.PendingAckMessages))
	require.Equal(t, 1, snapshot.Conversations[0].PendingAckCount)
}

func TestLeavingConversationRemovesItsPendingAcks(t *testing.T) {
	crew := apitest.NewCrew(t)
	message := crew.Sender.SendAckRequiredMessage(crew.ConversationID, "Evacuate")

	crew.Team.SetMembers(crew.Sender)

	require.Empty(t, crew.Receiver.GetSnapshot().PendingAckMessages)
	crew.Receiver.Acknowledge(message.ID).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestOnlyMembersAtSendTimeAreRecipients(t *testing.T) {
	crew := apitest.NewCrew(t)
	message := crew.Sender.SendAckRequiredMessage(crew.ConversationID, "Evacuate")
	newMember := crew.Agency.CreateResponder()
	crew.Team.SetMembers(crew.Sender, crew.Receiver, newMember)

	require.Equal(t, []uuid.UUID{crew.Receiver.ID}, message.RecipientIds)
	for _, user := range []*apitest.User{crew.Sender, newMember} {
		user.Acknowledge(message.ID).RequireProblem(http.StatusForbidden, api.ProblemCodeNotRecipient)
	}
}

func TestAckOfOrdinaryMessageIsRefused(t *testing.T) {
	crew := apitest.NewCrew(t)
	message := crew.Sender.SendMessage(crew.ConversationID, "For information")

	crew.Receiver.Acknowledge(message.ID).RequireProblem(http.StatusForbidden, api.ProblemCodeNotRecipient)
}

func TestAckMarksMessageDelivered(t *testing.T) {
	crew := apitest.NewCrew(t)
	message := crew.Sender.SendAckRequiredMessage(crew.ConversationID, "Evacuate")

	crew.Receiver.Acknowledge(message.ID).RequireStatus(http.StatusOK)

	require.Equal(t, api.DeliveryStateDelivered, crew.Sender.ListMessages(crew.ConversationID)[0].DeliveryState)
}
