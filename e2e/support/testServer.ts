import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createAgency, HARBOR_AGENCY } from '@/dev/seed/agency';
import { startDevServer, type DevServer } from '@/dev/server/startDevServer';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/postgres';

export interface TestServer extends DevServer {
  readonly databaseUrl: string;
  readonly logLines: string[];
}

/** Starts the real server on a new database that holds the HARBOR agency of dev/seed. */
export async function startTestServer(): Promise<TestServer> {
  const databaseUrl = new URL(
    process.env.TEST_DATABASE_URL ?? process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
  );
  databaseUrl.pathname = `/readback_test_${crypto.randomUUID().replaceAll('-', '')}`;
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'readback-media-'));
  const logLines: string[] = [];

  const server = await startDevServer({
    databaseUrl: databaseUrl.href,
    listenAddress: '127.0.0.1:0',
    mediaDirectory,
    isTemporary: true,
    // Servers with different databases must not share a job queue.
    environment: { REDIS_URL: '' },
    onLogLine: (line) => logLines.push(line),
  }).catch((error: unknown) => {
    throw new Error(`test server did not start:\n${logLines.join('\n')}`, { cause: error });
  });
  await createAgency(server, HARBOR_AGENCY);

  return {
    ...server,
    databaseUrl: databaseUrl.href,
    logLines,
    async stop() {
      await server.stop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
