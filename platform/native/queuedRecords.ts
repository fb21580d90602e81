import type { CrashReporter } from '../crashReporter';

/** Parses the records of a native queue, oldest first. A corrupt one does not block the others. */
export function parseQueuedRecords<QueuedRecord extends { timestampMs: number }>(
  jsonRecords: string[],
  crashReporter: CrashReporter,
): QueuedRecord[] {
  const records: QueuedRecord[] = [];
  for (const json of jsonRecords) {
    try {
      records.push(JSON.parse(json) as QueuedRecord);
    } catch (error) {
      crashReporter.reportError(error, 'nativeQueue.parseRecord');
    }
  }
  return records.sort((first, second) => first.timestampMs - second.timestampMs);
}
