import type { ConfigPlugin } from 'expo/config-plugins';

import { getPinnedServer } from './serverSettings';
import { withCertificatePinning } from './withCertificatePinning';
import { withoutAndroidBackup } from './withoutAndroidBackup';
import { withoutBackgroundFetch } from './withoutBackgroundFetch';
import { withReleaseCheck } from './withReleaseCheck';
import { withWatchApps } from './withWatchApps';

const withReadback: ConfigPlugin = (config) => {
  const server = getPinnedServer(process.env);
  config = withCertificatePinning(config, server);
  config = withReleaseCheck(config, server);
  config = withoutAndroidBackup(config);
  config = withoutBackgroundFetch(config);
  return withWatchApps(config);
};

export default withReadback;
