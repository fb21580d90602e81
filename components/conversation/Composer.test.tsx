import { fireEvent, screen } from '@testing-library/react-native';

import { applyChange, pressControl, renderOnPhone } from '@/dev/testing/renderOnPhone';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';

import { Composer } from './Composer';

let agency: TestAgency;
let phone: TestPhone;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.dana);
  const conversation = await phone.services.messaging.getConversation(agency.channelId);
  await renderOnPhone(phone, <Composer conversation={conversation!} onSent={jest.fn()} />);
});
afterEach(() => agency.close());

const typeText = (text: string) =>
  applyChange(() => fireEvent.changeText(screen.getByLabelText('Message'), text));
const listSentMessages = () => agency.server.messaging.listMessages(agency.channelId);
const getDraft = () => phone.services.messaging.getDraft(agency.channelId);

it('sends 2,000 emoji whole', async () => {
  await typeText('🚒'.repeat(2000));
  await pressControl('Send');

  expect(listSentMessages()).toMatchObject([{ body: '🚒'.repeat(2000) }]);
});

it('refuses 2,001 emoji, names the limit and keeps the text', async () => {
  await typeText('🚒'.repeat(2001));

  expect(screen.getByLabelText('Send')).toBeDisabled();
  expect(screen.getByText('1 character over the limit of 2,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('🚒'.repeat(2001));
});

it('does not send blank text', async () => {
  await typeText(' \n ');

  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('requires an acknowledgement for one message only', async () => {
  await pressControl('Ack required');
  await typeText('Evacuate');
  await pressControl('Send');
  await typeText('All clear');
  await pressControl('Send');

  expect(listSentMessages().map(({ ackRequired }) => ackRequired)).toEqual([true, false]);
});

it('keeps the draft when a quick reply is sent', async () => {
  await typeText('Water supply is');
  await applyChange(() => agency.clock.advanceTime(1000));

  await pressControl('Copy');

  expect(listSentMessages()).toMatchObject([{ body: 'Copy', ackRequired: false }]);
  expect(await getDraft()).toMatchObject({ body: 'Water supply is' });
});

it('stores the draft at once when the app goes to the background', async () => {
  await typeText('Water supply is');

  await applyChange(() => phone.setForeground(false));

  expect(await getDraft()).toMatchObject({ body: 'Water supply is' });
});

it('puts the text back when the phone cannot store the message', async () => {
  jest.spyOn(phone.services.messaging, 'sendMessage').mockRejectedValue(new Error('disk full'));
  await typeText('Mayday');

  await pressControl('Send');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Mayday');
  expect(screen.getByText(/could not save/)).toBeOnTheScreen();
  expect(phone.platform.crashReporter.reports.splice(0)).toHaveLength(1);
});
