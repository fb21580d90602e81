import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');

// expo-router adds a route that the layout does not name to the stack without any guard.
it('names every route inside a guard of the root layout', () => {
  const layout = readFileSync(path.join(APP_DIRECTORY, '_layout.tsx'), 'utf8');
  const guardedSource = layout.match(/<Stack\.Protected[\s\S]*?<\/Stack\.Protected>/g)?.join();
  const guardedNames = [...(guardedSource ?? '').matchAll(/name="(.+?)"/g)].map(([, name]) => name);

  const routeNames = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx'))
    .map((fileName) => fileName.replace(/\.tsx$/, '').replace(/^\(tabs\).*/, '(tabs)'))
    .filter((name) => name !== '_layout' && name !== '+not-found');

  expect(new Set(guardedNames)).toEqual(new Set(routeNames));
});
