import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';

/** Unix milliseconds, or an RFC 3339 string from the API. */
export type Instant = number | string;

const JUST_NOW_MS = 10 * SECOND_MS;
const DAYS_PER_WEEK = 7;

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;
const DATE_OPTIONS = { year: 'numeric', month: 'short', day: 'numeric' } as const;

/** Never negative, even for an instant from a clock that is ahead. */
export function getAgeMs(instant: Instant, nowMs: number): number {
  return Math.max(0, nowMs - new Date(instant).getTime());
}

/** Midnights in the phone's time zone between `from` and `to`; 0 on the same day. */
export function countCalendarDays(from: Instant, to: Instant): number {
  const differenceMs = new Date(to).setHours(0, 0, 0, 0) - new Date(from).setHours(0, 0, 0, 0);
  // Rounding absorbs the 23- and 25-hour days of daylight saving time.
  return Math.round(differenceMs / DAY_MS);
}

export function formatTime(instant: Instant): string {
  return new Date(instant).toLocaleTimeString(undefined, TIME_OPTIONS);
}

export function formatDate(instant: Instant): string {
  return new Date(instant).toLocaleDateString(undefined, DATE_OPTIONS);
}

export function formatDateTime(instant: Instant): string {
  return new Date(instant).toLocaleString(undefined, { ...DATE_OPTIONS, ...TIME_OPTIONS });
}

/** The time alone for today, otherwise the date and time. */
export function formatTimestamp(instant: Instant, nowMs: number): string {
  return countCalendarDays(instant, nowMs) === 0 ? formatTime(instant) : formatDateTime(instant);
}

/** The largest whole unit: "20 s", "7 min", "3 h", "2 d". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.floor(durationMs / SECOND_MS)} s`;
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.floor(durationMs / DAY_MS)} d`;
}

/** A tracking interval: "15 s", "60 s", "5 min". */
export function formatInterval(intervalSec: number): string {
  return intervalSec <= 60 ? `${intervalSec} s` : formatDuration(intervalSec * SECOND_MS);
}

/** "just now", "20 s ago", "7 min ago". An instant in the future is "just now". */
export function formatAge(instant: Instant, nowMs: number): string {
  const ageMs = getAgeMs(instant, nowMs);
  return ageMs < JUST_NOW_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

/** For a list row: "now", "6 min", "1 h", "Sun", then the date. */
export function formatCompactAge(instant: Instant, nowMs: number): string {
  const ageMs = getAgeMs(instant, nowMs);
  if (ageMs < MINUTE_MS) return 'now';
  if (ageMs < DAY_MS) return formatDuration(ageMs);
  if (countCalendarDays(instant, nowMs) >= DAYS_PER_WEEK) return formatDate(instant);
  return new Date(instant).toLocaleDateString(undefined, { weekday: 'short' });
}

/** For a day separator: "Today", "Yesterday", the weekday, then the date. */
export function formatDay(instant: Instant, nowMs: number): string {
  const dayCount = countCalendarDays(instant, nowMs);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount >= DAYS_PER_WEEK) return formatDate(instant);
  return new Date(instant).toLocaleDateString(undefined, { weekday: 'long' });
}
