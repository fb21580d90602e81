import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { CLI_BINARY_PATH, DEV_BINARY_PATH } from './paths';

export interface CapturedMail {
  subject: string;
  text: string;
}

export interface DevServerOptions {
  databaseUrl: string;
  /** `host:port`. Port 0 selects a free one. */
  listenAddress: string;
  mediaDirectory: string;
  /** True drops the database when the server stops. */
  isTemporary: boolean;
  environment?: Record<string, string>;
  onLogLine(line: string): void;
}

export interface DevServer {
  /** The API's origin on loopback. */
  url: string;
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<unknown>;
  /** Runs `readback` with `command` split at spaces, then `extraArguments`, and returns stdout. */
  runCli(command: string, ...extraArguments: string[]): Promise<string>;
  /** Mail sent to `email`, oldest first. */
  listMail(email: string): Promise<CapturedMail[]>;
  /** Moves the server's clock forward. */
  advanceTime(durationMs: number): Promise<void>;
  stop(): Promise<void>;
}

// Fixed, so that the development database stays readable from any checkout.
const DEVELOPMENT_SECRETS = {
  JWT_SECRET: 'readback-development-secret-not-for-production',
  ENCRYPTION_KEYS: `dev:${Buffer.from('readback-development-key-32bytes').toString('base64')}`,
};

export class DevServerStartError extends Error {}

/** Starts server/dev: the real server with an SMTP sink and, without REDIS_URL, an in-process Redis. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const env = {
    ...process.env,
    ...DEVELOPMENT_SECRETS,
    DATABASE_URL: options.databaseUrl,
    LISTEN_ADDRESS: options.listenAddress,
    MEDIA_STORAGE_URL: `file://${encodeURI(options.mediaDirectory)}`,
    ...options.environment,
  };
  const flags = options.isTemporary ? ['-drop-database'] : [];
  const child = spawn(DEV_BINARY_PATH, flags, { env, stdio: ['pipe', 'pipe', 'pipe'] });
  const exited = once(child, 'close');
  createInterface(child.stderr).on('line', options.onLogLine);

  const readyLine = await Promise.race([
    once(createInterface(child.stdout), 'line').then(([line]) => line as string),
    exited.then(() => null),
  ]);
  if (readyLine === null) {
    throw new DevServerStartError(
      `dev server exited with status ${child.exitCode} during start-up`,
    );
  }
  const { url, controlUrl } = JSON.parse(readyLine) as { url: string; controlUrl: string };

  return {
    url,
    exited,
    async runCli(command, ...extraArguments) {
      const cliArguments = [...command.split(' '), ...extraArguments];
      return (await promisify(execFile)(CLI_BINARY_PATH, cliArguments, { env })).stdout;
    },
    async listMail(email) {
      const response = await fetch(`${controlUrl}/mail?to=${encodeURIComponent(email)}`);
      return (await response.json()) as CapturedMail[];
    },
    async advanceTime(durationMs) {
      await fetch(`${controlUrl}/clock?advance=${durationMs}ms`, { method: 'POST' });
    },
    async stop() {
      // The server stops when its stdin closes, so it also ends if this process is killed.
      child.stdin.end();
      await exited;
    },
  };
}
