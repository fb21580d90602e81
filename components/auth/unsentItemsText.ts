import { formatCount } from '@/services/format';
import { QUEUE_NAMES, type QueueName, type UnsentCounts } from '@/services/queue/types';

const ITEM_NOUNS: Record<QueueName, [singular: string, plural: string]> = {
  messages: ['message', 'messages'],
  updates: ['acknowledgement or update', 'acknowledgements or updates'],
  fixes: ['position', 'positions'],
  heartRateSamples: ['heart rate reading', 'heart rate readings'],
  media: ['photo or video', 'photos or videos'],
};

/** "2 messages, 10 positions". */
export function describeUnsentItems(counts: UnsentCounts): string {
  return QUEUE_NAMES.filter((queue) => counts[queue] > 0)
    .map((queue) => formatCount(counts[queue], ...ITEM_NOUNS[queue]))
    .join(', ');
}
