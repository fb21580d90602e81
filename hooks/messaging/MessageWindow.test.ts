import { flushPromises } from '@/dev/fakes/clock';
import { TestAgency } from '@/dev/testing/TestAgency';

import { MessageWindow } from './MessageWindow';

let agency: TestAgency;

beforeEach(() => {
  agency = new TestAgency();
});
afterEach(() => agency.close());

function addMessages(count: number): void {
  for (let index = 0; index < count; index++) {
    agency.server.messaging.addMessage(agency.marcus, agency.channelId, 'Report');
  }
}

async function readSequences(messageWindow: MessageWindow): Promise<(number | null)[]> {
  await flushPromises();
  const { rows } = await messageWindow.readHistory();
  return rows.map(({ message }) => message.sequence);
}

function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

it('keeps its oldest message when new ones arrive', async () => {
  const phone = await agency.signInPhone(agency.dana);
  const messageWindow = new MessageWindow(phone.services, agency.channelId);
  addMessages(60);
  await readSequences(messageWindow);

  addMessages(70);

  expect(await readSequences(messageWindow)).toEqual(createRange(11, 130));
});

it('downloads older pages until the first message', async () => {
  addMessages(120);
  const phone = await agency.signInPhone(agency.dana);
  const messageWindow = new MessageWindow(phone.services, agency.channelId);

  while ((await messageWindow.readHistory()).hasOlderMessages) await messageWindow.extendWindow();

  expect(await readSequences(messageWindow)).toEqual(createRange(1, 120));
});

it('reads stored older pages offline', async () => {
  const phone = await agency.signInPhone(agency.dana);
  const messageWindow = new MessageWindow(phone.services, agency.channelId);
  addMessages(80);
  await readSequences(messageWindow);
  await phone.setConnected(false);

  await messageWindow.extendWindow();

  expect(await readSequences(messageWindow)).toEqual(createRange(1, 80));
});
