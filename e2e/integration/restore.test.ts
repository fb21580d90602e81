import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { waitUntil } from '@/dev/server/waitUntil';

import { getConversationId, listMessages, waitForMessages } from '../support/messagingChecks';
import type { NodePhone } from '../support/NodePhone';
import { TestDeployment } from '../support/TestDeployment';

const runCommand = promisify(execFile);

let deployment: TestDeployment;
let backupDirectory: string;

beforeEach(async () => {
  deployment = await TestDeployment.start();
  backupDirectory = await mkdtemp(path.join(os.tmpdir(), 'readback-backup-'));
});

afterEach(async () => {
  await rm(backupDirectory, { recursive: true });
  await deployment.stop();
});

async function dumpDatabase(): Promise<string> {
  const backupPath = path.join(backupDirectory, 'readback.dump');
  await runCommand('pg_dump', ['-Fc', '--file', backupPath, deployment.server.databaseUrl]);
  return backupPath;
}

async function restoreDatabase(backupPath: string): Promise<void> {
  const { server } = deployment;
  await runCommand('pg_restore', ['--clean', '--dbname', server.databaseUrl, backupPath]);
  await server.runCli('epoch rotate');
}

async function listStoredBodies(phone: NodePhone, conversationId: string): Promise<string[]> {
  const messages = await listMessages(phone, conversationId);
  return messages.filter(({ sequence }) => sequence !== null).map(({ body }) => body);
}

it('follows a database that is restored to an earlier point, and sends unsent items', async () => {
  const sender = await deployment.signInPhone('rivera');
  const receiver = await deployment.signInPhone('okafor');
  const phones = [sender, receiver];
  const conversationId = await getConversationId(sender, 'Engine 7');
  const sendMessage = (body: string): Promise<string> =>
    sender.services.messaging.sendMessage({ conversationId, body, ackRequired: false });
  await sendMessage('before the backup');
  await waitForMessages(receiver, conversationId, 1);
  const backupPath = await dumpDatabase();
  await sendMessage('after the backup');
  await Promise.all(phones.map((phone) => waitForMessages(phone, conversationId, 2)));
  phones.forEach((phone) => phone.platform.network.setConnected(false));
  await sendMessage('unsent');

  await restoreDatabase(backupPath);
  phones.forEach((phone) => phone.platform.network.setConnected(true));

  for (const phone of phones) {
    // A snapshot holds only the last message, and the history follows in another request.
    await waitUntil('the phone has the history and the unsent message', async () => {
      const bodies = await listStoredBodies(phone, conversationId);
      return bodies.length > 1 && bodies.includes('unsent') && !bodies.includes('after the backup');
    });
    expect(await listStoredBodies(phone, conversationId)).toEqual(['before the backup', 'unsent']);
  }
});
