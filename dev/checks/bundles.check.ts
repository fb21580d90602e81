import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listFiles, PROJECT_ROOT, readText, runExpo } from './project';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|bench)\/|^\/(?!node_modules).*\.test\.tsx?$|\/node_modules\/(sql\.js|react-native-web)\//;

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'readback-export-'));
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo(['export', ...platforms, '--source-maps', '--output-dir', outputDirectory], PROJECT_ROOT);
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function findOutput(suffix: string): string {
    return listFiles(path.join(outputDirectory, '_expo/static/js', platform), suffix)[0] ?? '';
  }

  function listSources(): string[] {
    return JSON.parse(readText(findOutput('.hbc.map'))).sources;
  }

  it('is Hermes bytecode', () => {
    expect(readFileSync(findOutput('.hbc')).toString('hex', 0, 8)).toBe(HERMES_MAGIC_HEX);
  });

  it('holds the native adapters and the routes', () => {
    expect(listSources()).toEqual(
      expect.arrayContaining(['/index.ts', '/platform/native/location.ts', '/app/_layout.tsx']),
    );
  });

  it('holds no fake, test or preview module', () => {
    expect(listSources().filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))).toEqual([]);
  });

  it('holds no address of a test login', () => {
    const seedText = listFiles('dev/seed', '.csv').map((file) => readText(file));
    const testAddresses = seedText.join('\n').match(/[\w.+-]+@[\w.-]+/g) ?? [];
    const bytecode = readFileSync(findOutput('.hbc'));

    expect(testAddresses).not.toEqual([]);
    expect(testAddresses.filter((address) => bytecode.includes(address))).toEqual([]);
  });
});
