import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '@/dev/fakes/createFakePlatform';
import { applyChange, pressControl, renderOnPhone } from '@/dev/testing/renderOnPhone';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';
import type { LocationPermission } from '@/platform/location';

import { LocationSection } from './LocationSection';

let agency: TestAgency;

beforeEach(() => {
  agency = new TestAgency();
});
afterEach(() => agency.close());

async function renderSection(permission: Partial<LocationPermission>): Promise<TestPhone> {
  const { location } = createFakePlatform();
  Object.assign(location.permission, permission);
  if (permission.access === 'whileInUse') location.grantedAccess = 'whileInUse';
  const phone = await agency.signInPhone(agency.dana, { platform: { location } });
  await phone.setConnected(false);
  await renderOnPhone(phone, <LocationSection />);
  return phone;
}

it('explains why before the system asks for location', async () => {
  const { platform } = await renderSection({ access: 'undetermined' });

  await pressControl('Share my location');
  expect(platform.location.permission.access).toBe('undetermined');
  await pressControl('Continue');

  expect(platform.location.activeIntervalSec).toBe(60);
});

it('links to system settings when location is denied for good', async () => {
  const { platform } = await renderSection({ access: 'denied', canAskAgain: false });

  await applyChange(() => fireEvent.press(screen.getByText('Open settings')));

  expect(platform.systemSettings.openedPages).toEqual(['app']);
});

it.each<[Partial<LocationPermission>, RegExp]>([
  [{ access: 'whileInUse', canAskAgain: false }, /stops in the background/],
  [{ access: 'always', isPrecise: false }, /only an approximate position/],
  [{ access: 'always', isServiceEnabled: false }, /switched off on this phone/],
])('warns while sharing with permission %j', async (permission, expectedWarning) => {
  await renderSection(permission);

  await pressControl('Share my location');

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

it('warns of battery drain at 15 s', async () => {
  await renderSection({ access: 'always' });

  await pressControl('15 s');

  expect(screen.getByText(/drain the battery/)).toBeOnTheScreen();
});
