import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

// The server's folders, top first. Each may import only those after it; tests may import anything.
const SERVER_LAYERS = [
  ...['commands', 'server', 'demo', 'office', 'backup', 'move', 'files'],
  ...['customers', 'enquiries', 'orders', 'payments', 'cart', 'accounts'],
  ...['catalogue', 'search', 'centres', 'stock', 'media', 'values', 'core'],
];
const downwardsOnly = SERVER_LAYERS.map((folder, at) => ({
  target: `backend/${folder}`,
  from: 'backend',
  except: SERVER_LAYERS.slice(at),
  message: `${folder}/ may import only the folders below it (docs/architecture.md).`,
}));

export default defineConfig([
  { ignores: ['frontend/dist/', 'frontend/.expo/', 'data/', 'test-results/'] },
  js.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'], 'prefer-const': 'error' } },
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }] } },
  { ignores: ['frontend/**', 'rules/**'], languageOptions: { globals: globals.node } },
  {
    files: ['e2e/**', 'bench/app*.js', 'backend/office/**/static/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['backend/**'],
    ignores: ['**/*.test.js'],
    plugins: { import: imports },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: downwardsOnly }],
    },
  },
  { files: ['rules/**'], rules: forbid('rules/ imports neither side.', '**/backend/**', '**/frontend/**') },
  { files: ['rules/**/*.test.js'], languageOptions: { globals: globals.node } },
  {
    files: ['frontend/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^#rules/'] }] },
  },
  {
    files: ['frontend/src/**'],
    rules: forbid('Import sheets from components/sheet itself.', '**/sheet/*'),
  },
  {
    files: ['frontend/src/services/**'],
    rules: forbid(
      'Services sit below hooks and screens.',
      '**/hooks/**',
      '**/screens/**',
      '**/components/**',
      '**/context/**',
      '**/navigation/**',
    ),
  },
  {
    files: ['frontend/src/hooks/**'],
    rules: forbid('Hooks sit below screens.', '**/screens/**', '**/components/**'),
  },
  {
    files: ['frontend/testing/**', 'frontend/**/*.test.js', 'frontend/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
