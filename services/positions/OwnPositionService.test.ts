import { flushPromises } from '@/dev/fakes/clock';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

let agency: TestAgency;
let phone: TestPhone;

async function moveTo(lat: number): Promise<void> {
  await flushPromises();
  await phone.platform.location.setPosition({
    lat,
    lon: 5,
    accuracyM: 6,
    heading: null,
    timestampMs: agency.clock.getTimeMs(),
  });
}

function getLatitude(): number | undefined {
  return phone.services.ownPosition.store.getState().reading?.lat;
}

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.dana);
});

afterEach(() => agency.close());

it('starts reading once permission is granted, and does not ask for it', async () => {
  phone.services.ownPosition.subscribe();
  await moveTo(1);
  expect(phone.platform.location.permission.access).toBe('undetermined');
  expect(getLatitude()).toBeUndefined();

  await phone.services.device.requestForegroundLocation();

  expect(getLatitude()).toBe(1);
});

describe('with permission', () => {
  beforeEach(() => phone.services.device.requestForegroundLocation());

  it('reads until the last screen has unsubscribed', async () => {
    const unsubscribeFirst = phone.services.ownPosition.subscribe();
    const unsubscribeSecond = phone.services.ownPosition.subscribe();

    unsubscribeFirst();
    await moveTo(1);
    unsubscribeSecond();
    await moveTo(2);

    expect(phone.services.ownPosition.store.getState()).toMatchObject({
      reading: { lat: 1 },
      isLive: false,
    });
  });

  it('pauses in the background', async () => {
    phone.services.ownPosition.subscribe();

    await phone.setForeground(false);
    await moveTo(1);
    expect(getLatitude()).toBeUndefined();
    await phone.setForeground(true);

    expect(getLatitude()).toBe(1);
  });

  it('forgets the position at sign-out', async () => {
    phone.services.ownPosition.subscribe();
    await moveTo(1);

    await phone.services.session.signOut();

    expect(getLatitude()).toBeUndefined();
  });
});
