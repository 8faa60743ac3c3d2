import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', '{engine,server}/test/**'];
const FEATURE_NAMES = readdirSync(new URL('src/features', import.meta.url));

/** Each zone forbids files in `target` to import from `from`. */
const IMPORT_ZONES = [
  { target: ['./src', './index.tsx', './server', './contract'], from: ['./dev', './test'] },
  { target: ['./src', './index.tsx', './contract'], from: './server' },
  { target: ['./server', './contract'], from: './src' },
  { target: './src/core', from: './src', except: ['./core'] },
  { target: './src/features', from: './src', except: ['./core', './features'] },
  ...FEATURE_NAMES.flatMap((name) => [
    {
      target: `./src/features/${name}`,
      from: FEATURE_NAMES.filter((other) => other !== name).map(
        (other) => `./src/features/${other}/presentation`,
      ),
    },
    {
      target: [`./src/features/${name}/domain`, `./src/features/${name}/data`],
      from: `./src/features/${name}/presentation`,
    },
    {
      target: `./src/features/${name}/domain`,
      from: FEATURE_NAMES.map((other) => `./src/features/${other}/data`),
    },
  ]),
];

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
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: [
      '{contract,engine,server,scripts,ocr-page}/**/*.test.ts',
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
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@tanstack/*', 'zustand'] },
      ],
    },
  },
]);
