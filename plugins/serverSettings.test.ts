import { assertReleaseSettings, getPinnedServer } from './serverSettings';

const FIRST_PIN = Buffer.alloc(32, 1).toString('base64');
const SECOND_PIN = Buffer.alloc(32, 2).toString('base64');
const SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: 'https://readback.example.org:8443/',
  READBACK_TLS_PINS: `${SECOND_PIN}, ${FIRST_PIN}`,
};
const SERVER = { host: 'readback.example.org', pins: [FIRST_PIN, SECOND_PIN] };

describe('getPinnedServer', () => {
  it('returns the host without its port, and the pins', () => {
    expect(getPinnedServer(SETTINGS)).toEqual(SERVER);
  });

  it('pins nothing in development', () => {
    expect(getPinnedServer({ EXPO_PUBLIC_SERVER_URL: 'http://192.168.1.5:8080' })).toBeNull();
  });

  it.each([
    [undefined, 'must be an https URL'],
    ['http://readback.example.org', 'must be an https URL'],
    ['readback.example.org', 'must be an https URL'],
    ['https://readback.example.org/api', 'must be only an origin'],
    ['https://user@readback.example.org', 'must be only an origin'],
    ['https://192.0.2.1', 'must have a DNS name'],
    ['https://[2001:db8::1]', 'must have a DNS name'],
  ])('refuses the address %s', (EXPO_PUBLIC_SERVER_URL, expectedMessage) => {
    expect(() => getPinnedServer({ ...SETTINGS, EXPO_PUBLIC_SERVER_URL })).toThrow(expectedMessage);
  });

  it.each([
    [FIRST_PIN, 'at least 2 different pins; got 1'],
    [`${FIRST_PIN},${FIRST_PIN}`, 'at least 2 different pins; got 1'],
    [`${FIRST_PIN},sha256/${SECOND_PIN}`, 'must hold base64 SHA-256 digests'],
    [`${FIRST_PIN},${'ab'.repeat(32)}`, 'must hold base64 SHA-256 digests'],
  ])('refuses the pins %s', (READBACK_TLS_PINS, expectedMessage) => {
    expect(() => getPinnedServer({ ...SETTINGS, READBACK_TLS_PINS })).toThrow(expectedMessage);
  });
});

describe('assertReleaseSettings', () => {
  it('accepts a project that pins the current settings', () => {
    expect(() => assertReleaseSettings(SERVER, SETTINGS)).not.toThrow();
  });

  it('refuses a release without pins', () => {
    const settings = { ...SETTINGS, READBACK_TLS_PINS: undefined };

    expect(() => assertReleaseSettings(null, settings)).toThrow('at least 2 different pins; got 0');
  });

  it('refuses a project that was prebuilt before the pins were rotated', () => {
    const READBACK_TLS_PINS = `${SECOND_PIN},${Buffer.alloc(32, 3).toString('base64')}`;

    expect(() => assertReleaseSettings(SERVER, { ...SETTINGS, READBACK_TLS_PINS })).toThrow(
      'does not pin readback.example.org',
    );
  });
});
