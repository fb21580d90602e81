package messaging_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
)

func reportReceipt(user *apitest.User, conversationID uuid.UUID, deliveredSequence, readSequence int64) {
	report := api.ReceiptReport{ConversationID: conversationID, DeliveredSequence: deliveredSequence, ReadSequence: readSequence}
	user.Post("/receipts", api.ReceiptsRequest{Receipts: []api.ReceiptReport{report}}).RequireStatus(http.StatusNoContent)
}

func listConversations(user *apitest.User) []api.Conversation {
	return apitest.Decode[api.ConversationList](user.Get("/conversations")).Items
}

func TestUnreadCountFollowsReadingOnSecondDevice(t *testing.T) {
	crew := apitest.NewCrew(t)
	for range 4 {
		crew.Sender.SendMessage(crew.ConversationID, "Update")
	}
	require.Equal(t, 4, listConversations(crew.Receiver)[0].UnreadCount)

	reportReceipt(crew.Receiver.SignInAgain(crew.Server), crew.ConversationID, 4, 4)
	require.Equal(t, 0, listConversations(crew.Receiver)[0].UnreadCount)

	crew.Sender.SendMessage(crew.ConversationID, "One more")
	crew.Receiver.SendMessage(crew.ConversationID, "Own message")
	require.Equal(t, 1, listConversations(crew.Receiver)[0].UnreadCount)
}

func TestRecipientsReceiptMarksCoveredMessagesDelivered(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, "Stored by the recipient")
	crew.Sender.SendMessage(crew.ConversationID, "Stored by the sender only")

	reportReceipt(crew.Receiver, crew.ConversationID, 1, 0)
	reportReceipt(crew.Sender, crew.ConversationID, 2, 2)

	newestFirst := crew.Sender.ListMessages(crew.ConversationID)
	require.Equal(t, api.DeliveryStateSent, newestFirst[0].DeliveryState)
	require.Equal(t, api.DeliveryStateDelivered, newestFirst[1].DeliveryState)
}

func TestReceiptNeverDecreases(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, "Update")
	reportReceipt(crew.Receiver, crew.ConversationID, 1, 1)
	cursor := crew.Receiver.GetSnapshot().Cursor

	reportReceipt(crew.Receiver, crew.ConversationID, 0, 0)

	require.Zero(t, listConversations(crew.Receiver)[0].UnreadCount)
	require.Empty(t, crew.Receiver.ListEvents(cursor))
}

func TestReceiptBeyondLastMessageDoesNotHideLaterMessages(t *testing.T) {
	crew := apitest.NewCrew(t)
	reportReceipt(crew.Receiver, crew.ConversationID, 99, 99)

	crew.Sender.SendMessage(crew.ConversationID, "Later")

	require.Equal(t, 1, listConversations(crew.Receiver)[0].UnreadCount)
}

func TestRepeatedEntriesOfReportKeepHighestSequences(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, "1")
	crew.Sender.SendMessage(crew.ConversationID, "2")

	crew.Receiver.Post("/receipts", api.ReceiptsRequest{Receipts: []api.ReceiptReport{
		{ConversationID: crew.ConversationID, DeliveredSequence: 2}, {ConversationID: crew.ConversationID, ReadSequence: 1},
	}}).RequireStatus(http.StatusNoContent)

	expected := api.Receipt{ConversationID: crew.ConversationID, UserID: crew.Receiver.ID, DeliveredSequence: 2, ReadSequence: 1}
	require.Contains(t, listConversations(crew.Sender)[0].Receipts, expected)
}

func TestReceiptEventGoesOnlyToMemberAndSenders(t *testing.T) {
	crew := apitest.NewCrew(t)
	otherMember := crew.Agency.CreateResponder()
	crew.Team.SetMembers(crew.Sender, crew.Receiver, otherMember)
	crew.Sender.SendMessage(crew.ConversationID, "Update")
	cursor := crew.Sender.GetSnapshot().Cursor

	reportReceipt(crew.Receiver, crew.ConversationID, 0, 1)

	expected := []api.Receipt{{ConversationID: crew.ConversationID, UserID: crew.Receiver.ID, DeliveredSequence: 1, ReadSequence: 1}}
	require.Equal(t, expected, apitest.ListEventData[api.Receipt](crew.Sender, cursor, eventlog.ReceiptUpdated))
	require.Equal(t, expected, apitest.ListEventData[api.Receipt](crew.Receiver, cursor, eventlog.ReceiptUpdated))
	require.Empty(t, otherMember.ListEvents(cursor))
}

func TestReceiptEventSkipsSenderWhoHasLeft(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, "Update")
	crew.Team.SetMembers(crew.Receiver)
	cursor := crew.Sender.GetSnapshot().Cursor

	reportReceipt(crew.Receiver, crew.ConversationID, 1, 1)

	require.Empty(t, crew.Sender.ListEvents(cursor))
}

func TestReceiptOfNonMemberIsIgnored(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, "Update")
	cursor := crew.Sender.GetSnapshot().Cursor

	reportReceipt(crew.Agency.CreateResponder(), crew.ConversationID, 1, 1)

	require.Empty(t, crew.Sender.ListEvents(cursor))
}
