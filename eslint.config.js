import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SERVER_SOURCE = './apps/server/src';

// A feature is a directory with a feature.ts.
const serverFeatures = readdirSync(`${import.meta.dirname}/${SERVER_SOURCE}`, { recursive: true })
  .filter((file) => /^\w+\/feature\.ts$/.test(file))
  .map((file) => `${SERVER_SOURCE}/${file.split('/')[0]}`);

const importZones = [
  {
    target: ['./apps', './packages'],
    from: ['./dev', './test', './benchmarks'],
    message: 'Production code imports no development code.',
  },
  { target: ['./apps/mobile', './packages'], from: './apps/server' },
  { target: ['./apps/server', './packages'], from: './apps/mobile' },
  {
    target: ['app', 'components', 'context', 'hooks', 'lib', 'store'].map((name) => `./apps/mobile/${name}`),
    from: ['./apps/mobile/native', './apps/mobile/modules'],
    message: 'Only index.ts imports native code; use an adapter.',
  },
  ...serverFeatures.map((feature) => ({
    target: serverFeatures.filter((other) => other !== feature),
    from: feature,
    except: ['./queries.ts'],
    message: "A feature imports only another feature's queries.ts.",
  })),
];

export default defineConfig(
  globalIgnores(['.data', '.output', '**/.expo', 'apps/mobile/android', 'apps/mobile/ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'dev/preview/tsconfig.json' })],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'vitest.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['{apps/mobile,dev/preview}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  { files: ['{apps,packages}/**'], rules: { 'no-console': 'error' } },
  {
    files: ['{apps/mobile,dev/preview}/**/*.js', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
