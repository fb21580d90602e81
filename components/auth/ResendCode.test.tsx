import { screen } from '@testing-library/react-native';

import { applyChange, pressControl, renderOnPhone } from '@/dev/testing/renderOnPhone';
import { TestAgency } from '@/dev/testing/TestAgency';

import { ResendCode } from './ResendCode';

let agency: TestAgency;

beforeEach(async () => {
  agency = new TestAgency();
  const address = { agencyCode: 'HARBOR', email: agency.server.getEmail(agency.dana) };
  await renderOnPhone(await agency.createPhone(), <ResendCode address={address} />);
});
afterEach(() => agency.close());

it('counts down before it offers a new code', async () => {
  await applyChange(() => agency.clock.advanceTime(29_000));

  expect(screen.getByText('Send again in 0:01')).toBeOnTheScreen();
});

it('sends a new code after 30 s and starts counting again', async () => {
  await applyChange(() => agency.clock.advanceTime(30_000));

  await pressControl('Send a new code');

  expect(agency.server.listRequests('POST /auth/code')).toHaveLength(1);
  expect(screen.getByText('New code sent. Send again in 0:30')).toBeOnTheScreen();
});
