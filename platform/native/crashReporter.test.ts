import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

// The SDK starts an interval when it is imported, which would keep Jest from exiting.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers({ advanceTimers: true });
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.example.org/1';
const PRIVATE_VALUES = ['Evacuate', 'Harbor Road', '47.6062', 'secret-token', 'dana@example.org'];
const PRIVATE_TEXT = PRIVATE_VALUES.join(' ');

// The real SDK runs, and only its network call is replaced.
const fetchMock = jest.fn();

async function readSentText(): Promise<string> {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body).join('\n');
}

beforeAll(() => {
  global.fetch = fetchMock;
  Object.assign(global, { __DEV__: false });
});
beforeEach(() => fetchMock.mockReset().mockResolvedValue(new Response()));
afterEach(() => Sentry.close());
afterAll(() => jest.useRealTimers());

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined).reportError(new Error('failure'), 'sync.applyEvents');

  expect(Sentry.getClient()).toBeUndefined();
});

it('sends the operation, type, code and stack of an error', async () => {
  const error = Object.assign(new RangeError('failure'), { code: 'ERR_NETWORK' });

  createCrashReporter(DSN).reportError(error, 'sync.applyEvents');

  const event = JSON.parse((await readSentText()).split('\n').at(-1) ?? '');
  expect(event.tags).toMatchObject({ operation: 'sync.applyEvents', errorCode: 'ERR_NETWORK' });
  expect(event.exception.values[0].type).toBe('RangeError');
  expect(event.exception.values[0].stacktrace.frames).toContainEqual(
    expect.objectContaining({ lineno: expect.any(Number) }),
  );
});

it.each<[string, () => unknown]>([
  ['an error message', () => new Error(PRIVATE_TEXT)],
  ['a message that looks like a stack', () => new Error('x\n    at Evacuate (Harbor Road)')],
  ['a cause', () => new Error('failure', { cause: new Error(PRIVATE_TEXT) })],
  ['error properties', () => Object.assign(new Error(), { code: PRIVATE_TEXT, url: PRIVATE_TEXT })],
  ['a thrown object', () => ({ body: PRIVATE_TEXT })],
  ['a thrown string', () => PRIVATE_TEXT],
])('sends no private value from %s, breadcrumbs or context', async (_name, createError) => {
  const reporter = createCrashReporter(DSN);
  Sentry.addBreadcrumb({ message: PRIVATE_TEXT });
  Sentry.setUser({ email: PRIVATE_TEXT });
  Sentry.setContext('request', { text: PRIVATE_TEXT });
  Sentry.setTag('note', PRIVATE_TEXT);

  reporter.reportError(createError(), 'queue.sendItem');

  const sentText = await readSentText();
  expect(sentText).toContain('queue.sendItem');
  expect(PRIVATE_VALUES.filter((value) => sentText.includes(value))).toEqual([]);
});

it('drops an event when Sentry is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  createCrashReporter(DSN).reportError(new Error('failure'), 'queue.sendItem');
  await Sentry.flush();

  expect(fetchMock).toHaveBeenCalledTimes(1);
});

it('does not start the native SDK, whose events would bypass the filter', () => {
  createCrashReporter(DSN);

  expect(Sentry.getClient()?.getOptions()).toMatchObject({ enableNative: false });
});
