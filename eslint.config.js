const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.{spec,check}.ts'];

const NATIVE_ONLY_PACKAGES = [
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@sentry/*',
  'expo-battery',
  'expo-camera',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sqlite',
  'expo-task-manager',
  'expo-video',
  'react-native-maps',
  'react-native-view-shot',
  '@/modules',
  '@/platform/native',
];

/** Forbids `forbiddenImports`, and anything under dev/, in the production files that match `files`. */
function restrictImports(files, forbiddenImports) {
  const group = ['**/dev/**', ...forbiddenImports];
  const message = 'Imports go one way: app, components, hooks, services, platform interfaces.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['build/', 'android/', 'ios/', '**/.expo/', 'server/', 'services/api/schema.ts'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and the plugin would parse every imported package to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['index.ts', 'app.config.ts', 'plugins/**', 'modules/**'], []),
  restrictImports(['registerApp.tsx', 'app/**'], NATIVE_ONLY_PACKAGES),
  restrictImports(['components/**'], [...NATIVE_ONLY_PACKAGES, '@/app']),
  restrictImports(
    ['hooks/**', 'contexts/**', 'constants/**'],
    [...NATIVE_ONLY_PACKAGES, '@/app', '@/components'],
  ),
  restrictImports(
    ['services/**'],
    [
      ...NATIVE_ONLY_PACKAGES,
      '@/app',
      '@/components',
      '@/contexts',
      '@/hooks',
      'react',
      'react-native',
    ],
  ),
  restrictImports(
    ['platform/**'],
    ['@/app', '@/components', '@/contexts', '@/hooks', '@/services'],
  ),
  restrictImports(['platform/*.ts'], [...NATIVE_ONLY_PACKAGES, '@/components', '@/services']),
]);
