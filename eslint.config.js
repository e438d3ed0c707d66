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
  'venues',
  'alerts',
  'friends',
  'going',
  'detail',
  'pages',
  'today',
  'organizing',
  'moderation',
  'users',
];
const LAYERS = ['foundation', 'database', 'features/routing', ...FEATURES.map((name) => `features/${name}`), 'server'];

// The app's modules that bring zod with them, and the files that may import it or them.
const FORM_MODULES = ['night-form-values', 'use-night-form', 'night-editor', 'about-you-form'];
const FORM_FILES = [
  ...FORM_MODULES.map((name) => `frontend/**/${name}.*`),
  'frontend/components/editor/**',
  'frontend/screens/{editor,onboarding}.tsx',
];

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
  // The schemas and zod would add a third to the web app's first load. Only forms, which load later, may import them.
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', ...FORM_FILES],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^(zod|@nightlife/contract(/(index|endpoints|schemas|field-faults).*)?$)|/(${FORM_MODULES.join('|')})$`,
              allowTypeImports: true,
              message: 'This brings zod. Import only types from it, or values from @nightlife/contract/vocabulary.',
            },
          ],
        },
      ],
    },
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
