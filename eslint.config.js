const fs = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'src/testing/**', 'e2e/**'];

const BASE_LAYERS = ['theme', 'i18n', 'utils'];
const SHARED_LAYERS = ['components', 'sync', 'device', 'api', ...BASE_LAYERS];

/** For each directory of src/, the other paths of src/ that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['features', 'contexts', ...SHARED_LAYERS],
  features: ['contexts', ...SHARED_LAYERS],
  contexts: SHARED_LAYERS,
  components: ['sync', 'api/ApiError.ts', 'api/httpClient.ts', ...BASE_LAYERS],
  sync: ['device', 'api', 'utils'],
  device: ['api', ...BASE_LAYERS],
  utils: ['theme', 'i18n'],
  i18n: ['api/ApiError.ts'],
  api: [],
  theme: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowedPaths],
  message: `See ALLOWED_IMPORTS.${layer} in eslint.config.js.`,
}));

/** Each directory of src/features/ may import only those before it. */
const FEATURE_ORDER = [
  'onboarding',
  'outbox',
  'auth',
  'attachments',
  'members',
  'profile',
  'workspaces',
  'projects',
  'tasks',
  'fields',
  'automations',
  'chat',
  'conversations',
  'notifications',
  'taskDetail',
  'views',
  'search',
  'docs',
  'home',
];

const featureZones = fs.readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: FEATURE_ORDER.slice(0, FEATURE_ORDER.indexOf(feature) + 1),
  message: 'See FEATURE_ORDER in eslint.config.js.',
}));

const productionZone = {
  target: ['src', 'App.tsx', 'index.ts'],
  from: ['dev', 'e2e'],
  message: 'Production code must work with dev/ and e2e/ deleted.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'dev/.data',
    'ios',
    'playwright-report',
    'server',
    'src/api/generated',
    'test-results',
  ]),
  expoConfig,
  {
    // Without this, the import rules parse every imported package.
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.eslintRecommended],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'The index loads every function. Import date-fns/<name>.' },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
  {
    files: ['e2e/**'],
    rules: {
      // A Playwright fixture destructures its first parameter and calls a function named `use`.
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
