import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Returns the absolute paths of the files under `directory` whose name ends with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  const absoluteDirectory = path.resolve(PROJECT_ROOT, directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(suffix) && !name.split(path.sep).includes('build'))
    .map((name) => path.join(absoluteDirectory, name));
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.resolve(PROJECT_ROOT, ...pathSegments), 'utf8');
}

/** Returns the distinct values of the first group of `pattern`, sorted. */
export function findAll(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1] ?? ''))].sort();
}

/** Runs a command with only PATH, HOME and `settings`, so that no build setting is inherited. */
export function runCommand(
  [command = '', ...commandArguments]: string[],
  directory: string,
  settings: Record<string, string> = {},
): SpawnSyncReturns<string> {
  const userSettings = { PATH: process.env.PATH, HOME: process.env.HOME };
  const env = { ...userSettings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  const result = spawnSync(command, commandArguments, {
    cwd: directory,
    env: env as unknown as NodeJS.ProcessEnv,
    encoding: 'utf8',
  });
  if (result.error) throw result.error;
  return result;
}

export function runExpo(
  expoArguments: string[],
  directory: string,
  settings: Record<string, string> = {},
): void {
  const command = [process.execPath, require.resolve('expo/bin/cli'), ...expoArguments];
  const { status, stdout, stderr } = runCommand(command, directory, settings);
  if (status !== 0) {
    throw new Error(`expo ${expoArguments[0]} exited with ${status}:\n${stdout}${stderr}`);
  }
}
