import { screen } from '@testing-library/react-native';

import { createProblemResponse } from '@/dev/inMemoryServer/http';
import { applyChange, pressControl, renderOnPhone } from '@/dev/testing/renderOnPhone';
import { TestAgency } from '@/dev/testing/TestAgency';
import type { Message } from '@/services/api/schema';

import { FailedUpdatesSection } from './FailedUpdatesSection';

let agency: TestAgency;
let order: Message;

beforeEach(async () => {
  agency = new TestAgency();
  const { server, channelId, dana, marcus } = agency;
  order = server.messaging.addMessage(marcus, channelId, 'Evacuate', { ackRequired: true });
  const phone = await agency.signInPhone(dana);
  const stopRefusing = server.interceptRequests('POST /acks', () =>
    createProblemResponse(403, 'forbidden'),
  );
  await applyChange(() => phone.services.messaging.acknowledgeMessage(order.id, 'phone'));
  stopRefusing();
  await renderOnPhone(phone, <FailedUpdatesSection />);
});
afterEach(() => agency.close());

it('sends a refused update again on Retry', async () => {
  await pressControl('Retry');

  expect(order.acks).toHaveLength(1);
  expect(screen.queryByText('Not sent')).toBeNull();
});

it('deletes a refused update after a confirmation', async () => {
  await pressControl('Delete');
  await pressControl('Delete updates');

  expect(order.acks).toEqual([]);
  expect(screen.queryByText('Not sent')).toBeNull();
});
