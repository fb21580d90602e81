package messaging_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
)

func listBodies(messages []api.Message) []string {
	bodies := make([]string, len(messages))
	for index, message := range messages {
		bodies[index] = message.Body
	}
	return bodies
}

func TestSentMessageIsInHistory(t *testing.T) {
	crew := apitest.NewCrew(t)

	sent := crew.Sender.SendMessage(crew.ConversationID, "<b>Staging</b> at 'north' gate")

	require.Equal(t, "<b>Staging</b> at 'north' gate", sent.Body)
	require.Equal(t, api.DeliveryStateSent, sent.DeliveryState)
	require.Equal(t, []api.Message{sent}, crew.Receiver.ListMessages(crew.ConversationID))
}

func TestRetryAfterLostResponseStoresOneMessageAndOneEvent(t *testing.T) {
	crew := apitest.NewCrew(t)
	cursor := crew.Receiver.GetSnapshot().Cursor
	request := crew.Sender.NewMessageRequest(crew.ConversationID, "Once")
	first := apitest.Decode[api.Message](crew.Sender.Post("/messages", request))

	retried := apitest.Decode[api.Message](crew.Sender.Post("/messages", request))

	require.Equal(t, first, retried)
	require.Equal(t, []api.Message{first}, apitest.ListEventData[api.Message](crew.Receiver, cursor, eventlog.MessageCreated))
}

func TestConcurrentRetriesStoreOneMessage(t *testing.T) {
	crew := apitest.NewCrew(t)
	request := crew.Sender.NewMessageRequest(crew.ConversationID, "Once")

	responses := make([]apitest.Response, 16)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = crew.Sender.Post("/messages", request) })
	}
	group.Wait()

	for _, response := range responses {
		require.EqualValues(t, 1, apitest.Decode[api.Message](response).Sequence)
	}
}

func TestMessageIDOfAnotherSenderConflicts(t *testing.T) {
	crew := apitest.NewCrew(t)
	request := crew.Sender.NewMessageRequest(crew.ConversationID, "Mine")
	crew.Sender.Post("/messages", request).RequireStatus(http.StatusOK)

	for _, other := range []*apitest.User{crew.Receiver, crew.Server.CreateAgency().CreateResponder()} {
		other.Post("/messages", request).RequireProblem(http.StatusConflict, api.ProblemCodeIDConflict)
	}
}

func TestMessageToConversationThatUserHasLeftIsRefused(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Team.SetMembers(crew.Receiver)

	response := crew.Sender.Post("/messages", crew.Sender.NewMessageRequest(crew.ConversationID, "Too late"))

	response.RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	require.Zero(t, crew.Server.CountRows("messages"))
}

func TestBodyOfTwoThousandEmojiIsStoredWhole(t *testing.T) {
	crew := apitest.NewCrew(t)
	body := strings.Repeat("🚒", 2000)

	crew.Sender.SendMessage(crew.ConversationID, body)

	require.Equal(t, []string{body}, listBodies(crew.Receiver.ListMessages(crew.ConversationID)))
}

func TestInvalidMessageIsRefusedWithFieldAndRule(t *testing.T) {
	crew := apitest.NewCrew(t)
	for _, testCase := range []struct {
		field          string
		value          any
		expectedDetail string
	}{
		{"body", strings.Repeat("🚒", 2001), "at most 2000 characters; got 2001"},
		{"body", " \n", "must not be blank"},
		{"body", "a\x00b", "U+0000"},
		{"body", 7, "must be a string"},
		{"id", "17", "uuid"},
		{"ackRequired", nil, "nullable"},
		{"createdAt", "2027-02-31T00:00:00Z", "RFC 3339"},
		{"createdAt", "0000-01-01T00:00:00+14:00", "1970"},
		{"mediaId", uuid.New(), "uploaded to this conversation"},
	} {
		request := map[string]any{
			"id": uuid.New(), "conversationId": crew.ConversationID, "body": "Valid", "ackRequired": false, "createdAt": apitest.StartTime,
		}
		request[testCase.field] = testCase.value

		refusal := crew.Sender.Post("/messages", request).RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest)

		require.Equal(t, &testCase.field, refusal.Field)
		require.Contains(t, refusal.Detail, testCase.expectedDetail)
	}
	require.Zero(t, crew.Server.CountRows("messages"))
}

func TestReplyFromSlowClockFollowsQuestion(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, "Question")
	reply := crew.Receiver.NewMessageRequest(crew.ConversationID, "Reply")
	reply.CreatedAt = reply.CreatedAt.Add(-10 * time.Minute)

	crew.Receiver.Post("/messages", reply).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"Reply", "Question"}, listBodies(crew.Sender.ListMessages(crew.ConversationID)))
}

func TestMessageFromFastClockGetsServerTime(t *testing.T) {
	crew := apitest.NewCrew(t)
	request := crew.Sender.NewMessageRequest(crew.ConversationID, "From the future")
	request.CreatedAt = request.CreatedAt.Add(10 * time.Minute)

	require.Equal(t, apitest.StartTime, apitest.Decode[api.Message](crew.Sender.Post("/messages", request)).CreatedAt)
}

func TestHistoryPagesFromNewestToOldest(t *testing.T) {
	crew := apitest.NewCrew(t)
	for _, body := range []string{"1", "2", "3", "4"} {
		crew.Sender.SendMessage(crew.ConversationID, body)
	}
	path := fmt.Sprintf("/conversations/%s/messages?limit=2", crew.ConversationID)

	first := apitest.Decode[api.MessageList](crew.Receiver.Get(path))
	last := apitest.Decode[api.MessageList](crew.Receiver.Get(path + "&cursor=" + *first.NextCursor))

	require.Equal(t, []string{"4", "3", "2", "1"}, listBodies(append(first.Items, last.Items...)))
	require.Nil(t, last.NextCursor)
}

func TestHistoryStartsBeforeGivenSequence(t *testing.T) {
	crew := apitest.NewCrew(t)
	crew.Sender.SendMessage(crew.ConversationID, "1")
	crew.Sender.SendMessage(crew.ConversationID, "2")

	page := apitest.Decode[api.MessageList](crew.Receiver.Get(fmt.Sprintf("/conversations/%s/messages?beforeSequence=2", crew.ConversationID)))

	require.Equal(t, []string{"1"}, listBodies(page.Items))
}

func TestHistoryRefusesInvalidParameter(t *testing.T) {
	crew := apitest.NewCrew(t)

	for field, value := range map[string]string{"limit": "201", "cursor": "next", "beforeSequence": "first"} {
		response := crew.Receiver.Get(fmt.Sprintf("/conversations/%s/messages?%s=%s", crew.ConversationID, field, value))

		require.Equal(t, &field, response.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidRequest).Field)
	}
}
