import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { BUILD_DIRECTORY, REPOSITORY_DIRECTORY } from '@/dev/server/paths';

const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

/** Bundles the dev entry for the browser. */
export function exportPreview(): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/** Serves the exported preview on loopback. A path without an extension is a route of the app. */
export async function servePreview(): Promise<{ url: string; close(): void }> {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(PREVIEW_DIRECTORY, path.extname(pathname) ? pathname : 'index.html');
    readFile(filePath).then(
      (content) => response.end(content),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
