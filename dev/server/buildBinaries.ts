import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { BINARY_DIRECTORY, REPOSITORY_DIRECTORY } from './paths';

/** Compiles the production binary and the server's dev entry into build/bin. */
export function buildBinaries(): void {
  execFileSync(
    'go',
    ['build', '-buildvcs=false', '-o', `${BINARY_DIRECTORY}/`, './cmd/readback', './dev'],
    {
      cwd: path.join(REPOSITORY_DIRECTORY, 'server'),
      stdio: 'inherit',
    },
  );
}
