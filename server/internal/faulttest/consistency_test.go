package faulttest

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// requireConsistency waits for the queued traffic, then checks that the database and every follower
// hold exactly what the server confirmed, once and in order.
func (tr *traffic) requireConsistency() {
	tr.t.Helper()
	tr.waitForCompletion()
	tr.recordMutex.Lock()
	defer tr.recordMutex.Unlock()

	var confirmed []messageRecord
	for _, messages := range tr.messagesBySender {
		require.True(tr.t, slices.IsSortedFunc(messages, compareSequences), "a sender's messages are reordered")
		confirmed = append(confirmed, messages...)
	}
	slices.SortFunc(confirmed, compareSequences)
	tr.requireStoredMessages(confirmed)
	requireSameElements(tr, tr.acks, listRows[ackRecord](tr, "SELECT message_id, user_id FROM acknowledgements"))
	tr.requireStoredFixes()

	_, firstFollowerAcks := tr.followers[0].listReceived()
	requireSameElements(tr, tr.acks, firstFollowerAcks)
	for _, follower := range tr.followers {
		messages, acks := follower.listReceived()
		requireSameOrder(tr, confirmed, messages)
		requireSameOrder(tr, firstFollowerAcks, acks)
	}
}

func (tr *traffic) waitForCompletion() {
	tr.t.Helper()
	tr.waitForConfirmedMessages(tr.queuedCount)
	fixCount := tr.queuedCount / messagesPerAckAndFix
	ackCount := fixCount * receiverCount
	waitUntil(tr.t, "every acknowledgement and fix is confirmed", func() bool {
		tr.recordMutex.Lock()
		defer tr.recordMutex.Unlock()
		return len(tr.acks) >= ackCount && len(tr.fixes) >= fixCount
	})
	for _, follower := range tr.followers {
		waitUntil(tr.t, "each follower has every event", func() bool { return follower.hasReceived(tr.queuedCount, ackCount) })
	}
}

func (tr *traffic) requireStoredMessages(confirmed []messageRecord) {
	tr.t.Helper()
	type row struct {
		ID       uuid.UUID
		Sequence int64
	}
	expectedRows := make([]row, len(confirmed))
	for index, message := range confirmed {
		expectedRows[index] = row{ID: message.ID, Sequence: message.Sequence}
	}
	requireSameOrder(tr, expectedRows, listRows[row](tr, "SELECT id, sequence FROM messages ORDER BY sequence"))
}

func (tr *traffic) requireStoredFixes() {
	tr.t.Helper()
	requireSameElements(tr, tr.fixes, listRows[fixRecord](tr, "SELECT user_id, recorded_at FROM location_fixes"))
	requireSameElements(tr,
		listRows[fixRecord](tr, "SELECT user_id, max(recorded_at) FROM location_fixes GROUP BY user_id"),
		listRows[fixRecord](tr, "SELECT user_id, recorded_at FROM latest_positions"))
}

func compareSequences(left, right messageRecord) int {
	return cmp.Compare(left.Sequence, right.Sequence)
}

func listRows[Row any](tr *traffic, query string) []Row {
	tr.t.Helper()
	rows, err := tr.Pool.Query(tr.ctx, query)
	require.NoError(tr.t, err)
	collected, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Row])
	require.NoError(tr.t, err)
	return collected
}

// requireSameOrder reports the first difference, where require.Equal would print thousands of items.
func requireSameOrder[Item comparable](tr *traffic, expected, actual []Item) {
	tr.t.Helper()
	for index := range min(len(expected), len(actual)) {
		if expected[index] != actual[index] {
			tr.t.Fatalf("item %d must be %+v; got %+v", index, expected[index], actual[index])
		}
	}
	require.Equal(tr.t, len(expected), len(actual), "count of %T", expected)
}

// requireSameElements takes linear time, unlike require.ElementsMatch.
func requireSameElements[Item comparable](tr *traffic, expected, actual []Item) {
	tr.t.Helper()
	surplus := map[Item]int{}
	for _, item := range actual {
		surplus[item]++
	}
	for _, item := range expected {
		surplus[item]--
	}
	for item, count := range surplus {
		require.Zero(tr.t, count, "surplus of %T %+v", item, item)
	}
}
