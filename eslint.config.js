const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only the layers before it. */
const LAYERS = ['core', 'infrastructure', 'components', 'features', 'navigation'];
const FEATURE_LAYERS = ['domain', 'data', 'presentation'];

/** A feature imports only the features of earlier tiers, and reaches later ones by route name. */
const FEATURE_TIERS = [
  ['settings'],
  ['tax'],
  ['extraction', 'pro', 'folders', 'exchange-rates'],
  ['receipts', 'mileage'],
  ['receipt-list', 'capture', 'recurring'],
  ['summary', 'receipt-editor'],
  ['onboarding', 'dashboard', 'inbox', 'folder-browser', 'search', 'lock', 'sync'],
  ['export', 'backup', 'data-check', 'launch'],
  ['settings-menu'],
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((laterLayer) => `./src/${laterLayer}`),
}));

const featureZones = FEATURE_TIERS.flatMap((features, tierIndex) =>
  features.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...FEATURE_TIERS.slice(0, tierIndex).flat()].map((name) => `./${name}`),
  })),
);

const featureLayerZones = FEATURE_TIERS.flat().flatMap((feature) =>
  FEATURE_LAYERS.slice(0, -1).map((layer, index) => ({
    target: `./src/features/${feature}/${layer}`,
    from: FEATURE_LAYERS.slice(index + 1).map((name) => `./src/features/${feature}/${name}`),
  })),
);

const entryZones = [
  { target: ['./src', './index.ts', './functions/src'], from: ['./dev', './test'] },
  {
    target: ['./src/components', './src/features', './src/navigation'],
    from: './src/infrastructure/native',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_INTL_APIS = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
];
const missingHermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...MISSING_INTL_APIS.map((property) => ({ object: 'Intl', property })),
];
const missingHermesSyntax = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, such as map.values().filter().
  'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
  'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
  // TextDecoder supports UTF-8 only.
  'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.expo/', 'ios/', 'android/', 'dev/.data/'] },
  expoConfig,
  {
    rules: {
      // TypeScript performs these checks; the rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
    settings: { 'import/internal-regex': '^@(test)?/' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts', 'functions/src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...featureLayerZones, ...entryZones] },
      ],
    },
  },
  {
    files: ['src/**', 'modules/**', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', 'WebAssembly', 'Iterator', 'Buffer', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        ...missingHermesProperties.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        ...missingHermesSyntax.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/core/**', 'src/features/*/domain/**'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo(-|$)|zustand|@/components|@/infrastructure)',
              allowTypeImports: true,
              message: 'Domain code is pure: no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);
