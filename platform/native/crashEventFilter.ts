import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const IDENTIFIER_PATTERN = /^[A-Za-z_$][\w$.]{0,63}$/;
const ERROR_CODE_PATTERN = /^(E[A-Z_]{3,63}|[a-z]+(_[a-z]+)+)$/;
const BUNDLE_NAME_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

function selectIfMatches(value: unknown, pattern: RegExp): string | undefined {
  return typeof value === 'string' && pattern.test(value) ? value : undefined;
}

function filterFrame(frame: StackFrame): StackFrame {
  return {
    filename: selectIfMatches(frame.filename, BUNDLE_NAME_PATTERN),
    function: selectIfMatches(frame.function, IDENTIFIER_PATTERN),
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}

function filterException({ type, mechanism, stacktrace }: Exception): Exception {
  // The stack parser can take a line of a multi-line error message for a frame without a position.
  const frames = stacktrace?.frames?.filter((frame) => frame.lineno !== undefined);
  return {
    type: selectIfMatches(type, IDENTIFIER_PATTERN) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames: frames.map(filterFrame) },
  };
}

/**
 * Builds the event that is sent from an allowlist of the fields of `event`. Error messages are
 * left out, because a parser, SQLite or an HTTP client can quote message text, positions or tokens.
 */
export function filterCrashEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const errorCode = error instanceof Error && 'code' in error ? error.code : undefined;
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: {
      operation: selectIfMatches(event.tags?.operation, IDENTIFIER_PATTERN),
      errorCode: selectIfMatches(errorCode, ERROR_CODE_PATTERN),
      system: event.tags?.system,
    },
    exception: { values: event.exception?.values?.map(filterException) },
  };
}
