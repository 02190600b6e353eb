const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const NO_TOOLING = {
  regex: '^(\\./|(\\.\\./)+)(dev|test|e2e|server)/',
  message: 'Product code must not import from dev/, test/, e2e/ or server/.',
};
const NO_FEATURES = {
  regex: '/features/',
  message: 'Shared directories must not import a feature.',
};
const NO_NATIVE_SERVICES = {
  regex: '/services/native',
  message: 'Only index.ts imports the native services. Call useServices() instead.',
};
const NO_BARRELS = {
  regex: '^(date-fns|date-fns-tz|@expo/vector-icons)$',
  message: 'Import a subpath: Metro bundles the whole barrel.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { patterns: [NO_TOOLING, NO_BARRELS, ...patterns] }],
  };
}

module.exports = defineConfig(
  { ignores: ['server', 'build', 'dist', 'screenshots', 'test-results', '.expo', '**/generated'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      // tsc reports these.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  // Playwright reads a fixture's dependencies from its destructured parameter, even if there are none.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['index.ts'], rules: restrictImports() },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      ...restrictImports(NO_NATIVE_SERVICES),
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/*/**/*.{ts,tsx}'],
    ignores: ['src/features/**', '**/*.test.*'],
    rules: restrictImports(NO_NATIVE_SERVICES, NO_FEATURES),
  },
);
