// Gradle and Xcode run this in the project root. The argument is the record that prebuild wrote.
import { loadProjectEnv } from '@expo/env';
import { readFileSync } from 'node:fs';

import { assertReleaseSettings } from './serverSettings';

try {
  // The bundler reads the same .env files for a release bundle.
  loadProjectEnv(process.cwd(), { mode: 'production', silent: true });
  assertReleaseSettings(JSON.parse(readFileSync(process.argv[2] ?? '', 'utf8')), process.env);
} catch (error) {
  console.error(`error: Release build refused. ${(error as Error).message}`);
  process.exitCode = 1;
}
