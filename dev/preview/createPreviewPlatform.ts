import { createFakeClock } from '../fakes/clock';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import { createFakeDatabaseDriver } from '../fakes/database';
import { createHttpTransport } from '../fakes/httpTransport';
import { createFakeNetwork } from '../fakes/network';

const STORAGE_KEY = 'readback.phone';

/** What a phone keeps across a restart. */
interface SavedPhone {
  /** Base64. */
  database: string | null;
  secureItems: [string, string][];
  locationPermission: FakePlatform['location']['permission'];
  notificationPermission: FakePlatform['notifier']['permission'];
}

/** Each browser tab is one phone, and a reload restarts its app. */
export function createPreviewPlatform(serverUrl: string): FakePlatform {
  const savedPhone = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as SavedPhone | null;
  const databaseBytes = savedPhone?.database
    ? Uint8Array.from(atob(savedPhone.database), (character) => character.charCodeAt(0))
    : null;
  const platform = createFakePlatform({
    clock: createFakeClock({ isRunning: true }),
    database: createFakeDatabaseDriver(databaseBytes),
    network: createFakeNetwork(createHttpTransport(serverUrl, WebSocket)),
  });
  if (savedPhone) {
    savedPhone.secureItems.forEach(([key, value]) => platform.secureStore.items.set(key, value));
    platform.location.permission = savedPhone.locationPermission;
    platform.notifier.permission = savedPhone.notificationPermission;
  }
  window.addEventListener('pagehide', () => savePhone(platform));
  return platform;
}

/** A database beyond the browser's quota is not saved, and the next load starts signed out. */
function savePhone(platform: FakePlatform): void {
  const databaseBytes = platform.database.exportDatabase();
  const savedPhone: SavedPhone = {
    database:
      databaseBytes &&
      btoa(Array.from(databaseBytes, (byte) => String.fromCharCode(byte)).join('')),
    secureItems: [...platform.secureStore.items],
    locationPermission: platform.location.permission,
    notificationPermission: platform.notifier.permission,
  };
  sessionStorage.removeItem(STORAGE_KEY);
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(savedPhone));
}
