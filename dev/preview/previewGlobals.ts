import type { Services } from '@/services/createServices';

import type { FakePlatform } from '../fakes/createFakePlatform';

declare global {
  interface Window {
    /** Set by the end-to-end tests before the bundle loads. */
    readbackOptions?: {
      serverUrl: string;
      /** Runs before the app starts, also after a reload. */
      configurePlatform?(platform: FakePlatform): void;
    };
    /** For the tests and the browser console, e.g. `readback.platform.network.setConnected(false)`. */
    readback: { platform: FakePlatform; services: Services };
  }
}
