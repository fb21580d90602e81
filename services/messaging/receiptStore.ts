import type { Receipt, ReceiptReport } from '../api/schema';
import type { SqlReader } from '../database/SqlReader';
import type { Transaction } from '../database/Transaction';

import { CONVERSATIONS_TOPIC, getMessagesTopic } from './topics';

const MAX_REPORT_COUNT = 500;

export async function storeReceipts(
  transaction: Transaction,
  userId: string,
  receipts: readonly Receipt[],
): Promise<void> {
  const otherReceipts = receipts.filter((receipt) => receipt.userId !== userId);
  if (otherReceipts.length > 0) {
    await markOwnMessagesDelivered(transaction, userId, otherReceipts);
    transaction.markChanged(
      ...otherReceipts.map((receipt) => getMessagesTopic(receipt.conversationId)),
    );
  }
  await transaction.insertRows(
    'receipts',
    receipts.map((receipt) => ({
      conversation_id: receipt.conversationId,
      user_id: receipt.userId,
      delivered_sequence: receipt.deliveredSequence,
      read_sequence: receipt.readSequence,
    })),
    `ON CONFLICT DO UPDATE SET
       delivered_sequence = max(delivered_sequence, excluded.delivered_sequence),
       read_sequence = max(read_sequence, excluded.read_sequence)`,
  );
  const ownReceipts = receipts.filter((receipt) => receipt.userId === userId);
  await advanceProgress(transaction, ownReceipts);
}

/** Raises this phone's delivered and read sequences. Neither ever decreases. */
export async function advanceProgress(
  transaction: Transaction,
  reports: readonly ReceiptReport[],
): Promise<void> {
  if (reports.length === 0) {
    return;
  }
  const changedCount = await transaction.runStatement(
    `UPDATE conversations
     SET delivered_sequence = max(delivered_sequence, report.delivered),
         read_sequence = max(read_sequence, report.read)
     FROM (SELECT value ->> 'conversationId' AS conversation_id,
                  max(value ->> 'deliveredSequence') AS delivered,
                  max(value ->> 'readSequence') AS read
           FROM json_each(?) GROUP BY 1) AS report
     WHERE conversations.id = report.conversation_id
       AND (report.delivered > delivered_sequence OR report.read > read_sequence)`,
    [JSON.stringify(reports)],
  );
  if (changedCount > 0) {
    transaction.markChanged(CONVERSATIONS_TOPIC);
  }
}

/** Marks everything that has reached this phone as read. */
export async function markConversationRead(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  const changedCount = await transaction.runStatement(
    `UPDATE conversations
     SET delivered_sequence = max(delivered_sequence, snapshot_sequence),
         read_sequence = max(delivered_sequence, snapshot_sequence)
     WHERE id = ? AND read_sequence < max(delivered_sequence, snapshot_sequence)`,
    [conversationId],
  );
  if (changedCount > 0) {
    transaction.markChanged(CONVERSATIONS_TOPIC);
  }
}

export function selectUnreportedProgress(
  reader: SqlReader,
  userId: string,
): Promise<ReceiptReport[]> {
  return reader.selectRows<ReceiptReport>(
    `SELECT c.id AS conversationId, c.delivered_sequence AS deliveredSequence,
            c.read_sequence AS readSequence
     FROM conversations c LEFT JOIN receipts r ON r.conversation_id = c.id AND r.user_id = ?
     WHERE c.is_member AND (c.delivered_sequence > coalesce(r.delivered_sequence, 0)
                            OR c.read_sequence > coalesce(r.read_sequence, 0))
     LIMIT ?`,
    [userId, MAX_REPORT_COUNT],
  );
}

export function selectReceipts(reader: SqlReader, conversationId: string): Promise<Receipt[]> {
  return reader.selectRows<Receipt>(
    `SELECT conversation_id AS conversationId, user_id AS userId,
            delivered_sequence AS deliveredSequence, read_sequence AS readSequence
     FROM receipts WHERE conversation_id = ?`,
    [conversationId],
  );
}

/**
 * Counts only the range by which a known member's receipt advances. A member's first receipt starts
 * at the newest message, and says nothing about the messages from before they joined.
 */
async function markOwnMessagesDelivered(
  transaction: Transaction,
  userId: string,
  receipts: readonly Receipt[],
): Promise<void> {
  const changedCount = await transaction.runStatement(
    `UPDATE messages SET is_delivered = 1 WHERE NOT is_delivered AND rowid IN (
       SELECT m.rowid FROM json_each(?) AS receipt
       CROSS JOIN receipts r ON r.conversation_id = receipt.value ->> 'conversationId'
                            AND r.user_id = receipt.value ->> 'userId'
       CROSS JOIN messages m ON m.conversation_id = r.conversation_id
                            AND m.sequence > r.delivered_sequence
                            AND m.sequence <= receipt.value ->> 'deliveredSequence'
       WHERE m.sender_id = ?)`,
    [JSON.stringify(receipts), userId],
  );
  if (changedCount > 0) {
    transaction.markChanged(CONVERSATIONS_TOPIC);
  }
}
