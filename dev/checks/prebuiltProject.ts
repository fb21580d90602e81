import { cpSync, mkdtempSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, readText, runCommand, runExpo } from './project';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'watch'];

export function writeBuildSettings(directory: string, settings: Record<string, string>): void {
  const lines = Object.entries(settings).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(path.join(directory, '.env.production.local'), lines.join(''));
}

/** Generates the native projects in a temporary copy, and returns its directory. */
export function createPrebuiltProject(settings: Record<string, string>): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'readback-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  writeBuildSettings(directory, settings);
  runExpo(['prebuild', '--no-install'], directory, { NODE_ENV: 'production' });
  return directory;
}

interface CheckResult {
  status: number | null;
  stderr: string;
}

/** Runs the command line of the generated Gradle task. */
export function runGradleReleaseCheck(directory: string): CheckResult {
  const buildScript = readText(directory, 'android/app/build.gradle');
  const commandLine = /commandLine '(.*verifyReleaseSettings.*)'/.exec(buildScript)?.[1];
  if (!commandLine) throw new Error('android/app/build.gradle has no release check');
  return runCommand(commandLine.split(' '), directory);
}

/** Runs the script of the generated Xcode build phase. */
export function runXcodeReleaseCheck(directory: string, configuration: string): CheckResult {
  const project = readText(directory, 'ios/Readback.xcodeproj/project.pbxproj');
  const quotedScript = /shellScript = (".*verifyReleaseSettings.*");/.exec(project)?.[1];
  if (!quotedScript) throw new Error('project.pbxproj has no release check');
  const iosDirectory = path.join(directory, 'ios');
  return runCommand(['/bin/sh', '-c', JSON.parse(quotedScript)], iosDirectory, {
    CONFIGURATION: configuration,
    PROJECT_DIR: iosDirectory,
  });
}
