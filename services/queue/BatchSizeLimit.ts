import { REQUEST_TIMEOUT_MS } from '../api/ApiClient';

const MIN_ITEM_COUNT = 10;
const REDUCTION_FACTOR = 4;
const GROWTH_FACTOR = 2;

/** Adapts the batch size to the link. A batch that is too large for it would time out forever. */
export class BatchSizeLimit {
  private maxItemCount = Infinity;

  getMaxItemCount(): number {
    return this.maxItemCount;
  }

  recordSuccess(durationMs: number): void {
    if (durationMs * GROWTH_FACTOR < REQUEST_TIMEOUT_MS) {
      this.maxItemCount *= GROWTH_FACTOR;
    }
  }

  /** Uses the duration, because Android reports a timeout as an ordinary network error. */
  recordFailure(itemCount: number, durationMs: number): void {
    if (durationMs >= REQUEST_TIMEOUT_MS) {
      this.maxItemCount = Math.max(MIN_ITEM_COUNT, Math.floor(itemCount / REDUCTION_FACTOR));
    }
  }
}
