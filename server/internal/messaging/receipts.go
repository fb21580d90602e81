package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"readback/api"
	"readback/internal/core"
	"readback/internal/database/store"
	"readback/internal/eventlog"
)

// ReportReceipts advances the caller's delivered and read sequences. They never decrease, never pass
// the conversation's last message, and a message that is read is also delivered.
func (s *Service) ReportReceipts(ctx context.Context, caller core.Caller, reports []api.ReceiptReport) error {
	receipts := make([]api.Receipt, len(reports))
	for index, report := range reports {
		receipts[index] = api.Receipt{
			ConversationID: report.ConversationID, UserID: caller.UserID,
			DeliveredSequence: max(report.DeliveredSequence, report.ReadSequence), ReadSequence: report.ReadSequence,
		}
	}
	_, err := s.receipts.Submit(ctx, caller.AgencyID, receipts)
	return err
}

func storeReceipts(ctx context.Context, tx *eventlog.Tx, requests [][]api.Receipt) ([]eventlog.Outcome[struct{}], error) {
	rows, err := tx.AdvanceReceipts(ctx, mergeReceipts(requests))
	if err != nil {
		return nil, fmt.Errorf("advance receipts: %w", err)
	}
	for _, row := range rows {
		key := eventlog.Key{ID: row.ConversationID, UserID: row.UserID}
		tx.EmitKey(eventlog.ReceiptUpdated, key, eventlog.Audience{UserIDs: append(row.SenderIds, row.UserID)})
	}
	return make([]eventlog.Outcome[struct{}], len(requests)), nil
}

// mergeReceipts keeps the highest sequences of each member of each conversation.
func mergeReceipts(requests [][]api.Receipt) store.AdvanceReceiptsParams {
	var merged store.AdvanceReceiptsParams
	indexes := map[eventlog.Key]int{}
	for _, receipts := range requests {
		for _, receipt := range receipts {
			key := eventlog.Key{ID: receipt.ConversationID, UserID: receipt.UserID}
			if index, isRepeated := indexes[key]; isRepeated {
				merged.DeliveredSequences[index] = max(merged.DeliveredSequences[index], receipt.DeliveredSequence)
				merged.ReadSequences[index] = max(merged.ReadSequences[index], receipt.ReadSequence)
				continue
			}
			indexes[key] = len(merged.UserIds)
			merged.ConversationIds = append(merged.ConversationIds, receipt.ConversationID)
			merged.UserIds = append(merged.UserIds, receipt.UserID)
			merged.DeliveredSequences = append(merged.DeliveredSequences, receipt.DeliveredSequence)
			merged.ReadSequences = append(merged.ReadSequences, receipt.ReadSequence)
		}
	}
	return merged
}

func loadReceipts(ctx context.Context, queries *store.Queries, _ uuid.UUID, keys []eventlog.Key) (map[eventlog.Key]any, error) {
	conversationIDs, userIDs := eventlog.SplitKeys(keys)
	rows, err := queries.ListReceiptsByKey(ctx, store.ListReceiptsByKeyParams{ConversationIds: conversationIDs, UserIds: userIDs})
	receipts := make(map[eventlog.Key]any, len(rows))
	for _, row := range rows {
		receipts[eventlog.Key{ID: row.ConversationID, UserID: row.UserID}] = buildReceipt(row)
	}
	return receipts, err
}

func buildReceipt(row store.ConversationMember) api.Receipt {
	return api.Receipt{
		ConversationID: row.ConversationID, UserID: row.UserID, DeliveredSequence: row.DeliveredSequence, ReadSequence: row.ReadSequence,
	}
}
