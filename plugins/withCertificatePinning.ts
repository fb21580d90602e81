import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

import type { PinnedServer } from './serverSettings';
import { withApplicationAttributes } from './withApplicationAttributes';
import { withGeneratedFiles } from './withGeneratedFiles';

const CONFIG_PATH = 'res/xml/network_security_config.xml';

function createDomainConfig({ host, pins }: PinnedServer): string {
  const pinElements = pins.map((pin) => `      <pin digest="SHA-256">${pin}</pin>`);
  return `  <domain-config>
    <domain includeSubdomains="false">${host}</domain>
    <pin-set>
${pinElements.join('\n')}
    </pin-set>
  </domain-config>
`;
}

function createSecurityConfig(server: PinnedServer | null, isCleartextPermitted: boolean): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${isCleartextPermitted}" />
${server ? createDomainConfig(server) : ''}</network-security-config>
`;
}

const withAndroidPinning: ConfigPlugin<PinnedServer | null> = (config, server) =>
  withGeneratedFiles(
    withApplicationAttributes(config, {
      'android:networkSecurityConfig': '@xml/network_security_config',
    }),
    {
      platform: 'android',
      files: {
        [`android/app/src/main/${CONFIG_PATH}`]: createSecurityConfig(server, false),
        // Metro and the development server speak plain HTTP.
        [`android/app/src/debug/${CONFIG_PATH}`]: createSecurityConfig(server, true),
        [`android/app/src/debugOptimized/${CONFIG_PATH}`]: createSecurityConfig(server, true),
      },
    },
  );

/** modules/socket-pinning applies the same entry to the WebSocket. */
const withIosPinning: ConfigPlugin<PinnedServer | null> = (config, server) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: server === null,
      ...(server && {
        NSPinnedDomains: {
          [server.host]: {
            NSPinnedLeafIdentities: server.pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin })),
          },
        },
      }),
    };
    return modConfig;
  });

/** Pins in the operating system, which covers the HTTP client of every library. */
export const withCertificatePinning: ConfigPlugin<PinnedServer | null> = (config, server) =>
  withIosPinning(withAndroidPinning(config, server), server);
