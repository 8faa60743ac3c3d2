import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import { configs as typescriptConfigs } from 'typescript-eslint';

import { createImportZones } from './scripts/lint/import-zones.ts';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', '{engine,server}/test/**'];
const UI_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@tanstack/*', 'zustand'];
const HTTP_PACKAGES = ['fastify', 'fastify-*', '@fastify/*', 'undici'];

const HERMES_MESSAGE = 'Hermes, the JavaScript engine of the app, lacks it.';
const GLOBALS_MISSING_IN_HERMES = ['Atomics', 'SharedArrayBuffer', 'WebAssembly'].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted', message: `${HERMES_MESSAGE} Use .slice().sort().` },
  // Without type information, the rule cannot distinguish an array from a typed array.
  { property: 'toReversed', message: 'Hermes lacks it on typed arrays. Use .slice().reverse().' },
  {
    property: 'with',
    message: 'Hermes lacks it on typed arrays. Copy with .slice(), then assign.',
  },
  { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
  {
    object: 'Intl',
    // Hermes has Collator and DateTimeFormat, and src/core/i18n/intl-polyfills.ts adds the others.
    allowProperties: [
      'Collator',
      'DateTimeFormat',
      'getCanonicalLocales',
      'Locale',
      'NumberFormat',
      'PluralRules',
    ],
    message: HERMES_MESSAGE,
  },
];
const PLATFORM_GLOBALS = ['Buffer', 'fetch', 'process', 'require', 'XMLHttpRequest'].map(
  (name) => ({
    name,
    message: 'The engine and the contract run on both Node and Hermes, and perform no I/O.',
  }),
);

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'assets', 'build', 'dev/public', 'ios', 'android']),
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      // `prepare:assets` generates this file, so a fresh clone lacks it.
      'import/no-unresolved': ['error', { ignore: ['/assets/ocr/'] }],
      // tsc reports these, without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptConfigs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: createImportZones() }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: [
      '{contract,engine,server,scripts,ocr-page,staff}/**/*.test.ts',
      'dev/{cli,demo-city,seed,simulator}/**/*.test.ts',
    ],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Program > ExpressionStatement > CallExpression[callee.name=/^(before|after)Each$/]',
          message: 'All Node test files share one process; put this hook inside a describe block.',
        },
      ],
    },
  },
  {
    files: ['src/features/*/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: UI_PACKAGES }],
    },
  },
  {
    files: ['index.tsx', '{src,engine,contract}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  {
    files: ['{engine,contract}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES, ...PLATFORM_GLOBALS],
      'no-restricted-imports': ['error', { patterns: [...UI_PACKAGES, ...HTTP_PACKAGES] }],
    },
  },
]);
