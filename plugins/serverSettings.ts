import { isIP } from 'node:net';

export interface PinnedServer {
  host: string;
  /** Base64 SHA-256 digests of the SubjectPublicKeyInfo of the server's own keys. */
  pins: string[];
}

export type BuildEnvironment = Record<string, string | undefined>;

const MIN_PIN_COUNT = 2;
const PIN_PATTERN = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/;
const HOST_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)*$/;

function parseHost(serverUrl = ''): string {
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : null;
  if (url?.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https URL; got "${serverUrl}"`);
  }
  if (serverUrl.replace(/\/$/, '') !== url.origin) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be only an origin, such as "${url.origin}"`);
  }
  if (isIP(url.hostname) || !HOST_PATTERN.test(url.hostname)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must have a DNS name, because iOS pins no IP address; got "${url.hostname}"`,
    );
  }
  return url.hostname;
}

function parsePins(pinList = ''): string[] {
  const pins = [...new Set(pinList.split(/[\s,]+/).filter(Boolean))].sort();
  const invalidPin = pins.find((pin) => !PIN_PATTERN.test(pin));
  if (invalidPin) {
    throw new Error(`READBACK_TLS_PINS must hold base64 SHA-256 digests; got "${invalidPin}"`);
  }
  if (pins.length < MIN_PIN_COUNT) {
    throw new Error(
      `READBACK_TLS_PINS must hold at least ${MIN_PIN_COUNT} different pins; got ${pins.length}`,
    );
  }
  return pins;
}

function parsePinnedServer(environment: BuildEnvironment): PinnedServer {
  return {
    host: parseHost(environment.EXPO_PUBLIC_SERVER_URL),
    pins: parsePins(environment.READBACK_TLS_PINS),
  };
}

/** Returns null without READBACK_TLS_PINS. Such a project can only be built for debugging. */
export function getPinnedServer(environment: BuildEnvironment): PinnedServer | null {
  return environment.READBACK_TLS_PINS ? parsePinnedServer(environment) : null;
}

/** Throws unless the native project pins the server that the JavaScript bundle will call. */
export function assertReleaseSettings(
  prebuiltServer: PinnedServer | null,
  environment: BuildEnvironment,
): void {
  const expectedServer = parsePinnedServer(environment);
  if (JSON.stringify(prebuiltServer) !== JSON.stringify(expectedServer)) {
    throw new Error(
      `The native project does not pin ${expectedServer.host} with READBACK_TLS_PINS. ` +
        'Run "NODE_ENV=production npx expo prebuild --clean".',
    );
  }
}
