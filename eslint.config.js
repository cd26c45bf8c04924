const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const nonProductionImports = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Production code must not import dev or test code.',
};

const zod4Imports = {
  regex: '^zod(?!/v3$)',
  message: 'Import zod/v3. Metro bundles all of Zod 4 and its locales: 450 kB more bytecode.',
};

/** Restricts the imports of the source files under `directories`; tests are exempt. */
function restrictImports(directories, forbiddenLayers) {
  const layerImports = forbiddenLayers.map((layer) => ({
    group: [`**/${layer}/**`],
    message: 'Imports point one way: views, hooks, then api and offline.',
  }));
  return {
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [nonProductionImports, zod4Imports, ...layerImports] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/*.gen.*', '**/dist/', '**/.expo/', '.cache/', 'android/', 'ios/', 'server/']),
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript checks these, and the import plugin parses every dependency to do so.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  // A jest.mock factory is hoisted above the imports, so it has to call require.
  { files: ['**/*.test.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // These run in Node and not through Metro. A Playwright fixture's `use` is not a React hook.
  {
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['index.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [nonProductionImports] }] },
  },
  restrictImports(['src', 'editor'], []),
  restrictImports(['src/hooks'], ['views']),
  restrictImports(['src/api', 'src/offline', 'src/utils'], ['views', 'components', 'hooks']),
]);
