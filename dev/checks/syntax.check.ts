import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { listFiles, PROJECT_ROOT, readText } from './project';

function listSources(suffix: string): string[] {
  return ['modules', 'watch']
    .flatMap((directory) => listFiles(directory, suffix))
    .map((file) => path.relative(PROJECT_ROOT, file));
}

/** The parser marks what it skipped as ERROR, and inserts an empty token for what is missing. */
function findSwiftErrors(source: string): string[] {
  const rule = { any: [{ kind: 'ERROR' }, { regex: '^$' }] };
  return parse('swift', source)
    .root()
    .findAll({ rule })
    .map((node) => `line ${node.range().start.line + 1}: ${node.text()}`);
}

beforeAll(() => registerDynamicLanguage({ swift }));

it.each(['func add( {}', 'struct Point { let x: Int'])(
  'detects the Swift error in %s',
  (source) => {
    expect(findSwiftErrors(source)).not.toEqual([]);
  },
);

it.each(listSources('.swift'))('parses %s', (file) => {
  expect(findSwiftErrors(readText(file))).toEqual([]);
});

it('passes the Kotlin through ktlint', () => {
  const { error, status, stdout, stderr } = spawnSync('ktlint', listSources('.kt'), {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });

  expect(error).toBeUndefined();
  expect(status === 0 ? '' : `exit status ${status}: ${stdout}${stderr}`).toBe('');
});
