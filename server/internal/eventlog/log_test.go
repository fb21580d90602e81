package eventlog_test

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"readback/api"
	"readback/internal/apitest"
	"readback/internal/eventlog"
	"readback/internal/messaging"
)

var errRollback = errors.New("rolled back by the test")

func rollBackMessage(ctx context.Context, crew apitest.Crew) error {
	return crew.Server.Events.Append(ctx, crew.Agency.ID, func(tx *eventlog.Tx) error {
		_, err := crew.Server.Messaging.PostIntegrationMessage(ctx, tx, messaging.IntegrationMessage{ConversationID: crew.ConversationID, Body: "Rolled back"})
		return errors.Join(err, errRollback)
	})
}

func TestReaderBehindSixteenSendersWithRollbacksGetsEveryMessageOnceInOrder(t *testing.T) {
	const senderCount, messagesPerSender = 16, 25
	crew := apitest.NewCrew(t)
	cursor, socket := crew.Receiver.GetSnapshot().Cursor, crew.Receiver.OpenSocket()
	phones := []*apitest.User{crew.Sender, crew.Sender.SignInAgain(crew.Server.StartInstance())}

	var senders sync.WaitGroup
	defer senders.Wait()
	for senderIndex := range senderCount {
		senders.Go(func() {
			for messageIndex := range messagesPerSender {
				if messageIndex%5 == 0 {
					assert.ErrorIs(t, rollBackMessage(t.Context(), crew), errRollback)
				}
				phones[senderIndex%len(phones)].SendMessage(crew.ConversationID, fmt.Sprint(senderIndex, messageIndex))
			}
		})
	}
	var events []apitest.Event
	apitest.WaitUntil(t, "every message is read", func() bool {
		page := apitest.Decode[apitest.EventPage](crew.Receiver.Get("/events?cursor=" + cursor))
		events, cursor = append(events, page.Items...), page.NextCursor
		return len(events) >= senderCount*messagesPerSender
	})

	nextIndexBySender := map[int]int{}
	for index, event := range events {
		var message api.Message
		require.NoError(t, json.Unmarshal(event.Data, &message))
		require.EqualValues(t, index+1, message.Sequence)
		var senderIndex, messageIndex int
		_, err := fmt.Sscan(message.Body, &senderIndex, &messageIndex)
		require.NoError(t, err)
		require.Equal(t, nextIndexBySender[senderIndex], messageIndex)
		nextIndexBySender[senderIndex]++
		require.Equal(t, event, socket.ReadEvent(eventlog.MessageCreated))
	}
}

func TestCatchUpContinuesAcrossPages(t *testing.T) {
	const eventCount = 2*eventlog.PageSize + 1
	crew := apitest.NewCrew(t)
	cursor := crew.Receiver.GetSnapshot().Cursor
	crew.Agency.Append(func(tx *eventlog.Tx) error {
		for range eventCount {
			tx.Emit(eventlog.UserUpdated, crew.Sender.ID, eventlog.Audience{Agency: true})
		}
		return nil
	})

	require.Len(t, apitest.Decode[apitest.EventPage](crew.Receiver.Get("/events?cursor="+cursor)).Items, eventlog.PageSize)
	require.Len(t, crew.Receiver.ListEvents(cursor), eventCount)
}

func TestCursorAdvancesPastEventsOfOthers(t *testing.T) {
	crew := apitest.NewCrew(t)
	nonMember := crew.Agency.CreateResponder()
	cursor := nonMember.GetSnapshot().Cursor
	crew.Sender.SendMessage(crew.ConversationID, "Members only")

	page := apitest.Decode[apitest.EventPage](nonMember.Get("/events?cursor=" + cursor))

	require.Equal(t, apitest.EventPage{Items: []apitest.Event{}, NextCursor: nonMember.GetSnapshot().Cursor}, page)
}

func TestCommandAudienceIsCommandersAndAdmins(t *testing.T) {
	crew := apitest.NewCrew(t)
	cursor := crew.Receiver.GetSnapshot().Cursor

	crew.Agency.Append(func(tx *eventlog.Tx) error {
		tx.Emit(eventlog.UserUpdated, crew.Sender.ID, eventlog.Audience{Command: true})
		return nil
	})

	for role, expectedCount := range map[api.Role]int{api.RoleResponder: 0, api.RoleCommander: 1, api.RoleAdmin: 1} {
		require.Len(t, crew.Agency.CreateUser(apitest.UserOptions{Role: role}).ListEvents(cursor), expectedCount, role)
	}
}

func TestCursorOfEarlierEpochIsExpired(t *testing.T) {
	crew := apitest.NewCrew(t)
	cursor := crew.Receiver.GetSnapshot().Cursor

	_, err := crew.Server.Events.RotateEpoch(t.Context())

	require.NoError(t, err)
	crew.Receiver.Get("/events?cursor="+cursor).RequireProblem(http.StatusGone, api.ProblemCodeCursorExpired)
}

func TestCursorBeyondLogIsExpired(t *testing.T) {
	crew := apitest.NewCrew(t)
	cursor, err := eventlog.ParseCursor(crew.Receiver.GetSnapshot().Cursor)
	require.NoError(t, err)

	cursor.Sequence++

	crew.Receiver.Get("/events?cursor="+cursor.String()).RequireProblem(http.StatusGone, api.ProblemCodeCursorExpired)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	for _, text := range []string{"", "17", "1-1", "000000000001--00000000001", "000000000001-000000000001x"} {
		_, err := eventlog.ParseCursor(text)

		require.ErrorContains(t, err, "cursor", text)
	}
}

func TestLaterCursorComparesGreaterAsString(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		values := rapid.Int64Range(0, 1<<46)
		earlier := eventlog.Cursor{Epoch: values.Draw(t, "epoch"), Sequence: values.Draw(t, "sequence")}
		step := 1 + values.Draw(t, "step")

		require.Less(t, earlier.String(), eventlog.Cursor{Epoch: earlier.Epoch, Sequence: earlier.Sequence + step}.String())
		require.Less(t, earlier.String(), eventlog.Cursor{Epoch: earlier.Epoch + step}.String())
	})
}

func TestRequestThatFailsItsBatchDoesNotFailTheOthers(t *testing.T) {
	const requestCount, failingRequest = 50, 25
	batcher := eventlog.NewBatcher(apitest.NewServer(t).Events, func(_ context.Context, _ *eventlog.Tx, requests []int) ([]eventlog.Outcome[string], error) {
		var outcomes []eventlog.Outcome[string]
		for _, request := range requests {
			if request == failingRequest {
				return nil, errRollback
			}
			outcomes = append(outcomes, eventlog.Outcome[string]{Result: strconv.Itoa(request)})
		}
		return outcomes, nil
	})

	agencyID := uuid.New()
	var group sync.WaitGroup
	for request := range requestCount {
		group.Go(func() {
			result, err := batcher.Submit(t.Context(), agencyID, request)
			if request == failingRequest {
				assert.ErrorIs(t, err, errRollback)
			} else {
				assert.Equal(t, strconv.Itoa(request), result, err)
			}
		})
	}
	group.Wait()
}
