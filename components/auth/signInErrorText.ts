import { ApiError } from '@/services/api/ApiError';
import { formatCount } from '@/services/format';
import { MINUTE_MS } from '@/services/time/durations';

export function describeSignInError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return 'This phone could not save your sign-in. Free some storage, then send a new code.';
  }
  switch (error.code) {
    case 'network':
      return 'Can’t reach the server. Check your connection and try again.';
    case 'invalid_code':
      return 'That code is wrong or has expired. Check it, or send a new one.';
    case 'invalid_request':
      return 'Check the agency code and the e-mail address.';
    case 'rate_limited':
      return `Too many attempts. Try again in ${describeDelay(error.retryAfterMs ?? MINUTE_MS)}.`;
    default:
      return 'The server is having trouble. Try again in a moment.';
  }
}

function describeDelay(delayMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(delayMs / MINUTE_MS));
  return minuteCount <= 90
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.ceil(minuteCount / 60), 'hour');
}
