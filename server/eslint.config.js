import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const NO_TOOLING = {
  regex: '^(\\.\\./)+(dev|test|bench)/',
  message: 'src/ must not import from dev/, test/ or bench/.',
};
const NO_FEATURES = {
  regex: '/features/',
  message: 'Shared directories must not import a feature.',
};

export default defineConfig(
  { ignores: ['dist', '.test-build-*', 'src/http/generated'] },
  eslint.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
    },
  },
  { files: ['**/*.test.ts', '*.js'], extends: [typescript.configs.disableTypeChecked] },
  {
    files: ['src/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [NO_TOOLING] }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/*/**'],
    ignores: ['src/features/**', 'src/admin/**', '**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_TOOLING, NO_FEATURES] }] },
  },
);
