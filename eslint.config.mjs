import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const UNTYPED_FILES = ['test/**', '**/*.{js,cjs,mjs}'];

/** Forbids imports of `forbiddenWorkspaces`, `dev` and `test` from the source of `workspace`. */
function restrictImports(workspace, forbiddenWorkspaces, extraPatterns = []) {
  const names = [...forbiddenWorkspaces, 'dev', 'test'].join('|');
  const pattern = {
    regex: `^(@rowrose/|(\\.\\./)+)(${names})(/|$)`,
    message: `${workspace} must not depend on this workspace.`,
  };
  return {
    files: [`${workspace}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern, ...extraPatterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/']),
  js.configs.recommended,
  { files: ['app/**', 'dev/src/web/**', 'test/app/**'], extends: [expoConfig] },
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: UNTYPED_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  restrictImports('contract', ['agronomy', 'app', 'server']),
  restrictImports('app', ['agronomy', 'server']),
  restrictImports('server', ['app']),
  restrictImports(
    'agronomy',
    ['app', 'server'],
    [
      { group: ['@rowrose/contract'], allowTypeImports: true, message: 'Import types only.' },
      { group: ['node:*'], message: 'agronomy performs no I/O.' },
    ],
  ),
);
