import { screen } from '@testing-library/react-native';

import { applyChange, pressControl, renderOnPhone } from '@/dev/testing/renderOnPhone';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { TestPhone } from '@/dev/testing/TestPhone';
import type { Message } from '@/services/api/schema';

import { MessageList } from './MessageList';
import { ReceivedBubble } from './ReceivedBubble';

// Jest has no layout, so FlashList would show no rows. FlatList takes the same props.
jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: require('react-native').FlatList,
}));
jest.mock('./ReceivedBubble', () => ({
  ReceivedBubble: jest.fn(jest.requireActual('./ReceivedBubble').ReceivedBubble),
}));

let agency: TestAgency;
let phone: TestPhone;

beforeEach(async () => {
  agency = new TestAgency();
  phone = await agency.signInPhone(agency.dana);
});
afterEach(() => agency.close());

function receiveMessage(body: string, fields: Partial<Message> = {}): Promise<void> {
  return applyChange(() =>
    agency.server.messaging.addMessage(agency.marcus, agency.channelId, body, fields),
  );
}

function renderList(): Promise<void> {
  return renderOnPhone(phone, <MessageList conversationId={agency.channelId} ref={null} />);
}

function takeRenderedBodies(): string[] {
  const bodies = jest.mocked(ReceivedBubble).mock.calls.map(([{ row }]) => row.message.body);
  jest.mocked(ReceivedBubble).mockClear();
  return [...new Set(bodies)];
}

it('renders only the new row when a message arrives', async () => {
  await receiveMessage('First');
  await receiveMessage('Second');
  await renderList();
  takeRenderedBodies();

  await receiveMessage('Third');

  expect(takeRenderedBodies()).toEqual(['Third']);
});

it('renders only the acknowledged row after an acknowledgement', async () => {
  await receiveMessage('Before');
  await receiveMessage('Evacuate', { ackRequired: true });
  await receiveMessage('After');
  await renderList();
  takeRenderedBodies();

  await pressControl('Acknowledge');

  expect(takeRenderedBodies()).toEqual(['Evacuate']);
  expect(screen.getByText('You acknowledged')).toBeOnTheScreen();
});

it('shows an acknowledgement from the watch with its source', async () => {
  await receiveMessage('Evacuate', { ackRequired: true });
  await renderList();
  const [message] = agency.server.messaging.listMessages(agency.channelId);

  await applyChange(() => phone.services.messaging.acknowledgeMessage(message!.id, 'watch'));

  expect(screen.getByText(/from watch$/)).toBeOnTheScreen();
});

it('marks a message that reached the server late', async () => {
  const createdAt = new Date(agency.clock.getTimeMs() - 3 * 60_000).toISOString();
  await receiveMessage('Roof is clear', { createdAt });

  await renderList();

  expect(screen.getByText(/^Written .+, delayed$/)).toBeOnTheScreen();
});

it('separates the messages of different days', async () => {
  const timestamp = new Date(agency.clock.getTimeMs() - 24 * 3_600_000).toISOString();
  await receiveMessage('Shift change', { createdAt: timestamp, receivedAt: timestamp });
  await receiveMessage('Roll call');
  await receiveMessage('All present');

  await renderList();

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Yesterday',
    'Today',
  ]);
});

it('plays the success haptic on Acknowledge', async () => {
  await receiveMessage('Evacuate', { ackRequired: true });
  await renderList();

  await pressControl('Acknowledge');

  expect(phone.platform.haptics.history).toEqual(['success']);
});
