import type { ServiceContext } from '../context';
import { RetryingTask } from '../support/RetryingTask';
import { SECOND_MS } from '../time/durations';

import { selectUnreportedProgress, storeReceipts } from './receiptStore';
import { CONVERSATIONS_TOPIC } from './topics';

const MIN_REPORT_INTERVAL_MS = SECOND_MS;

/** Tells the server how far this phone has stored and read, at most once a second. */
export class ReceiptReporter {
  private readonly task: RetryingTask;

  constructor(private readonly context: ServiceContext) {
    this.task = new RetryingTask(context, 'messaging.reportReceipts', () => this.reportReceipts());
  }

  register(): void {
    this.context.database.onChange((topics) => {
      if (topics.has(CONVERSATIONS_TOPIC)) {
        this.task.requestRun();
      }
    });
  }

  private async reportReceipts(): Promise<number> {
    const { api, database, session } = this.context;
    const userId = session.getUser().id;
    const reports = await selectUnreportedProgress(database, userId);
    if (reports.length === 0) {
      return 0;
    }
    await api.post('/receipts', { body: { receipts: reports } });
    const receipts = reports.map((report) => ({ ...report, userId }));
    await database.runTransaction((transaction) => storeReceipts(transaction, userId, receipts));
    // One request holds a limited number of conversations.
    this.task.requestRun();
    return MIN_REPORT_INTERVAL_MS;
  }
}
