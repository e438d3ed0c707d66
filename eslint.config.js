import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'bench/results'] },
  expo,
  {
    // tsc and the bundlers already resolve every import, with each workspace's own aliases.
    rules: {
      'import/no-unresolved': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  // Outside the app there is no React, and `useSite` and Playwright's `use` are not hooks.
  {
    ignores: ['frontend/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
]);
