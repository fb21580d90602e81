// `npm run dev`: the server, simulated teammates, Expo for the phone, and the browser preview.
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { EMAILS, HARBOR_AGENCY, SEED_AGENCIES, seedAgencies } from '../seed/agency';
import { buildBinaries } from '../server/buildBinaries';
import { BUILD_DIRECTORY, REPOSITORY_DIRECTORY } from '../server/paths';
import { DevServerStartError, startDevServer } from '../server/startDevServer';
import { playTeammates } from '../teammates/playTeammates';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/readback_dev';
const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8080);
const PHONE_PORT = SERVER_PORT + 1;
const PREVIEW_PORT = SERVER_PORT + 2;
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

function findLanAddress(): string {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? 'localhost';
}

function startPhoneBundler(serverUrl: string): ChildProcess {
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', '--port', `${PHONE_PORT}`],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl },
      stdio: 'inherit',
    },
  );
}

function startPreviewBundler(serverUrl: string): ChildProcess {
  return spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', `${PREVIEW_PORT}`],
    {
      cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
      env: {
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function printInstructions(phoneServerUrl: string): void {
  const otherCodes = SEED_AGENCIES.slice(1).map((agency) => agency.code);
  console.log(`
  Server           ${phoneServerUrl}
  Browser preview  http://localhost:${PREVIEW_PORT}
  Sign in          agency ${HARBOR_AGENCY.code}, e-mail ${EMAILS.rivera}; the code is printed here
  Other licenses   ${otherCodes.join(', ')}
`);
}

async function startDevelopment(): Promise<void> {
  console.log('Compiling the server. The first time takes a minute or two.');
  buildBinaries();

  const mediaDirectory = path.join(BUILD_DIRECTORY, 'media');
  mkdirSync(mediaDirectory, { recursive: true });
  let isSeeding = true;
  const server = await startDevServer({
    databaseUrl: DATABASE_URL,
    listenAddress: `:${SERVER_PORT}`,
    mediaDirectory,
    isTemporary: false,
    onLogLine(line) {
      // The simulated teammates' codes are of no use to the developer.
      if (!isSeeding || !line.startsWith('Sign-in code')) console.log(line);
    },
  });
  const bundlers: ChildProcess[] = [];
  try {
    await seedAgencies(server);
    if (!process.argv.includes('--no-teammates')) await playTeammates(server);
    isSeeding = false;

    const phoneServerUrl = `http://${findLanAddress()}:${SERVER_PORT}`;
    printInstructions(phoneServerUrl);
    bundlers.push(startPreviewBundler(server.url), startPhoneBundler(phoneServerUrl));
    await Promise.race([
      server.exited,
      once(process, 'SIGINT'),
      once(process, 'SIGTERM'),
      ...bundlers.map((bundler) => once(bundler, 'exit')),
    ]);
  } finally {
    for (const bundler of bundlers) bundler.kill();
    await server.stop();
  }
}

startDevelopment().then(
  () => process.exit(0),
  (error: unknown) => {
    // The server has already printed its own cause.
    if (!(error instanceof DevServerStartError)) console.error(error);
    process.exit(1);
  },
);
