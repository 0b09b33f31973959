import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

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
  { files: ['rules/**'], rules: forbid('rules/ imports neither side.', '**/backend/**', '**/frontend/**') },
  { files: ['rules/**/*.test.js'], languageOptions: { globals: globals.node } },
  {
    files: ['frontend/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^#rules/'] }] },
  },
  {
    files: ['frontend/src/services/**'],
    rules: forbid(
      'Services sit below hooks and screens.',
      '**/hooks/**',
      '**/screens/**',
      '**/components/**',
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
