import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';

// The backend's layers, lowest first. A file may import only from its own layer and those before it.
const FEATURES = [
  'geo',
  'limits',
  'auth',
  'posters',
  'catalog',
  'artists',
  'people',
  'nights',
  'alerts',
  'friends',
  'going',
  'detail',
  'today',
  'organizing',
  'moderation',
  'users',
];
const LAYERS = ['foundation', 'database', 'features/routing', ...FEATURES.map((name) => `features/${name}`), 'server'];

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
  pathGroups: [{ pattern: '@/**', group: 'internal' }],
  pathGroupsExcludedImportTypes: [],
  alphabetize: { order: 'asc' },
};

const layerRules = LAYERS.slice(0, -1).map((layer, at) => ({
  files: [`backend/${layer}/**/*.ts`, `backend/${layer}.ts`],
  ignores: ['**/*.test.ts'],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^@/(?!(${LAYERS.slice(0, at + 1).join('|')})(/|$))`,
            message: `${layer} may import only from the layers below it, which eslint.config.js lists.`,
          },
          {
            regex: layer === 'database' ? '^\\.\\./(\\.|features|server)' : '^\\.\\./',
            message: 'Import another layer with @/.',
          },
        ],
      },
    ],
  },
}));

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
  { rules: { 'import/order': ['error', IMPORT_ORDER] } },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  layerRules,
  // A feature that has no place among the layers would escape their rules.
  {
    files: ['backend/features/*/**/*.ts'],
    ignores: FEATURES.map((name) => `backend/features/${name}/**`),
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: 'Add this feature to FEATURES.' }] },
  },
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
