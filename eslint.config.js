import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const PRODUCTION_DIRECTORIES = ['app', 'device-agent', 'domain', 'server'];
const RESTRICTED_DIRECTORIES = ['app', 'bench', 'dev', 'device-agent', 'server', 'test'];

// A production directory imports only from itself and from domain/.
const zones = PRODUCTION_DIRECTORIES.map((target) => ({
  target,
  from: RESTRICTED_DIRECTORIES.filter((directory) => directory !== target),
}));

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'test-results/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'prefer-const': 'error',
    },
  },
  { ignores: ['app/**', 'domain/**'], languageOptions: { globals: globals.node } },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['domain/**', 'device-agent/controller/**'], ['node:*']),
  restrictImports(['app/api/**'], ['react', 'react-native*', '@react-native*', 'expo*']),
]);
