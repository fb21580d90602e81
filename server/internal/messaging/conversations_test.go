package messaging_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
	"readback/internal/messaging"
)

func openDirectConversation(user *apitest.User, otherUserID uuid.UUID) apitest.Response {
	return user.Post("/conversations/direct", api.DirectConversationRequest{UserID: otherUserID})
}

func TestConversationsAreListedByMostRecentMessage(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Agency.CreateTeam("No messages", crew.Receiver)
	ladder := crew.Agency.CreateTeam("Ladder 2", crew.Sender, crew.Receiver)
	crew.Sender.SendMessage(ladder.ConversationID, "Earlier")
	crew.Server.Clock.Advance(time.Second)
	latest := crew.Sender.SendMessage(crew.ConversationID, "Later")

	conversations := listConversations(crew.Receiver)

	require.Equal(t, []string{"Engine 7", "Ladder 2", "No messages"}, []string{*conversations[0].Title, *conversations[1].Title, *conversations[2].Title})
	require.Equal(t, &latest, conversations[0].LastMessage)
}

func TestBothUsersOpenSameDirectConversation(t *testing.T) {
	crew := apitest.NewCrew(t)

	opened := apitest.Decode[api.Conversation](openDirectConversation(crew.Sender, crew.Receiver.ID))

	require.ElementsMatch(t, []uuid.UUID{crew.Sender.ID, crew.Receiver.ID}, opened.MemberIds)
	require.Equal(t, opened, apitest.Decode[api.Conversation](openDirectConversation(crew.Receiver, crew.Sender.ID)))
}

func TestDirectConversationWithOneselfIsRefused(t *testing.T) {
	crew := apitest.NewCrew(t)

	openDirectConversation(crew.Sender, crew.Sender.ID).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)
}

func TestDirectConversationWithDeactivatedUserIsRefused(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Server.Exec("UPDATE users SET is_active = false WHERE id = $1", crew.Receiver.ID)

	openDirectConversation(crew.Sender, crew.Receiver.ID).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestNewMemberGetsConversationWithoutUnreadHistory(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, "Before joining")
	newMember := crew.Agency.CreateResponder()
	cursor := newMember.GetSnapshot().Cursor

	crew.Team.SetMembers(crew.Sender, newMember)

	require.Len(t, apitest.ListEventData[api.ConversationState](newMember, cursor, eventlog.ConversationUpdated), 1)
	require.Zero(t, listConversations(newMember)[0].UnreadCount)
}

func TestRemovedMemberGetsOnlyLeftEvent(t *testing.T) {
	crew := apitest.NewCrew(t)
	cursor := crew.Receiver.GetSnapshot().Cursor
	crew.Sender.SendMessage(crew.ConversationID, "Not yet fetched")

	crew.Team.SetMembers(crew.Sender)

	events := crew.Receiver.ListEvents(cursor)
	require.Len(t, events, 1)
	require.Equal(t, eventlog.ConversationLeft, events[0].Type)
}

func TestSettingSameMembersEmitsNothing(t *testing.T) {
	crew := apitest.NewCrew(t)
	cursor := crew.Receiver.GetSnapshot().Cursor

	crew.Team.SetMembers(crew.Receiver, crew.Sender)

	require.Equal(t, cursor, crew.Receiver.GetSnapshot().Cursor)
}

// createIncidentChannel creates a channel of both users with one dispatch message for the receiver.
func createIncidentChannel(t *testing.T, crew apitest.Crew, body string) uuid.UUID {
	service, conversationID := crew.Server.Messaging, uuid.New()
	crew.Agency.Append(func(tx *eventlog.Tx) error {
		require.NoError(t, service.CreateIncidentConversation(t.Context(), tx, conversationID, uuid.New(), "Structure fire"))
		require.NoError(t, service.SetMembers(t.Context(), tx, conversationID, []uuid.UUID{crew.Sender.ID, crew.Receiver.ID}))
		_, err := service.PostIntegrationMessage(t.Context(), tx, messaging.IntegrationMessage{
			ConversationID: conversationID, IntegrationID: uuid.New(), IntegrationName: "Dispatch",
			Body: body, AckRequired: true, RecipientIDs: []uuid.UUID{crew.Receiver.ID},
		})
		return err
	})
	return conversationID
}

func endIncident(t *testing.T, crew apitest.Crew, conversationID uuid.UUID) {
	crew.Agency.Append(func(tx *eventlog.Tx) error {
		return crew.Server.Messaging.SetIncidentEnded(t.Context(), tx, conversationID, true)
	})
}

func TestDispatchMessageAwaitsOnlyItsRecipients(t *testing.T) {
	crew := apitest.NewCrew(t)

	createIncidentChannel(t, crew, "Respond")

	require.Equal(t, []string{"Respond"}, listBodies(crew.Receiver.GetSnapshot().PendingAckMessages))
	require.Empty(t, crew.Sender.GetSnapshot().PendingAckMessages)
}

func TestLongDispatchMessageIsCutToBodyLimit(t *testing.T) {
	crew := apitest.NewCrew(t)

	conversationID := createIncidentChannel(t, crew, strings.Repeat("é", 2001))

	require.Equal(t, []string{strings.Repeat("é", 1999) + "…"}, listBodies(crew.Receiver.ListMessages(conversationID)))
}

func TestEndOfIncidentClosesOnlyDispatchAcks(t *testing.T) {
	crew := apitest.NewCrew(t)
	conversationID := createIncidentChannel(t, crew, "Respond")
	crew.Sender.SendAckRequiredMessage(conversationID, "Roll call")
	cursor := crew.Receiver.GetSnapshot().Cursor

	endIncident(t, crew, conversationID)

	require.Equal(t, []string{"Roll call"}, listBodies(crew.Receiver.GetSnapshot().PendingAckMessages))
	require.NotNil(t, apitest.ListEventData[api.Message](crew.Receiver, cursor, eventlog.MessageUpdated)[0].AckClosedAt)
}

func TestEndedIncidentIsListedForSevenDaysAfterLastMessage(t *testing.T) {
	crew := apitest.NewCrew(t)
	endIncident(t, crew, createIncidentChannel(t, crew, "Respond"))

	crew.Server.Clock.Advance(7*24*time.Hour - time.Second)
	require.Equal(t, "Structure fire", *listConversations(crew.Receiver)[0].Title)

	crew.Server.Clock.Advance(time.Second)
	require.Len(t, listConversations(crew.Receiver), 1)
}

func TestMessageInUnlistedIncidentChannelSendsConversationFirst(t *testing.T) {
	crew := apitest.NewCrew(t)
	conversationID := createIncidentChannel(t, crew, "Respond")
	endIncident(t, crew, conversationID)
	crew.Server.Clock.Advance(8 * 24 * time.Hour)
	cursor := crew.Receiver.GetSnapshot().Cursor

	crew.Sender.SendMessage(conversationID, "Follow-up")

	require.Equal(t, eventlog.ConversationUpdated, crew.Receiver.ListEvents(cursor)[0].Type)
}
