import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import { readText } from '@/dev/checks/project';

const policySource = readText('modules/socket-pinning/ios/ReadbackPinnedSocketPolicy.m');

/** Encodes a key as SecKeyCopyExternalRepresentation does: PKCS #1 or an uncompressed point. */
function exportRawKey(key: KeyObject): Buffer {
  if (key.asymmetricKeyType === 'rsa') return key.export({ type: 'pkcs1', format: 'der' });
  const { x = '', y = '' } = key.export({ format: 'jwk' });
  return Buffer.concat([Buffer.of(4), Buffer.from(x, 'base64url'), Buffer.from(y, 'base64url')]);
}

it.each([
  ['P-256', () => generateKeyPairSync('ec', { namedCurve: 'P-256' })],
  ['P-384', () => generateKeyPairSync('ec', { namedCurve: 'P-384' })],
  ['RSA 2048', () => generateKeyPairSync('rsa', { modulusLength: 2048 })],
  ['RSA 3072', () => generateKeyPairSync('rsa', { modulusLength: 3072 })],
  ['RSA 4096', () => generateKeyPairSync('rsa', { modulusLength: 4096 })],
])('the iOS WebSocket policy has the SubjectPublicKeyInfo prefix of %s', (_name, generateKeys) => {
  const { publicKey } = generateKeys();
  const rawKey = exportRawKey(publicKey);

  const prefix = new RegExp(`@${rawKey.length} : @"(.*?)"`).exec(policySource)?.[1] ?? '';

  expect(Buffer.concat([Buffer.from(prefix, 'base64'), rawKey])).toEqual(
    publicKey.export({ type: 'spki', format: 'der' }),
  );
});
