const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only from itself and from the layers after it. */
const layers = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['sync'],
  ['storage', 'api', 'services'],
  ['domain'],
];

const testFiles = ['**/*.test.{ts,tsx}', '__tests__/**', 'e2e/**'];

const additionalRestrictions = {
  app: [{ regex: '^@/storage/', message: 'Reach storage through a hook.' }],
  components: [{ regex: '^@/storage/', message: 'Reach storage through a hook.' }],
  domain: [{ regex: '^(react|expo|@expo|@react|axios)', message: 'domain/ is pure.' }],
};

const layerConfigs = layers.flatMap((directories, layerIndex) =>
  directories.map((directory) => ({
    files: [`src/${directory}/**`],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...layers
              .slice(0, layerIndex)
              .flat()
              .map((upperDirectory) => ({
                regex: `^@/${upperDirectory}/`,
                message: `${directory}/ must not import ${upperDirectory}/.`,
              })),
            ...(additionalRestrictions[directory] ?? []),
            ...(['storage', 'services'].includes(directory)
              ? []
              : [{ regex: '^drizzle-orm', message: 'SQL belongs in storage/.' }]),
            { regex: '(^|/)dev/', message: 'src/ must not import dev/.' },
            { regex: '^\\.\\./(?!.*\\b(modules|assets)/)', message: 'Import through "@/".' },
            {
              regex: '^(date-fns|@expo/vector-icons)$',
              message: 'Import the subpath: Metro bundles the whole index.',
            },
          ],
        },
      ],
    },
  })),
);

const missingInHermes = [
  ...['toSorted', 'formatRange', 'formatToParts'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    'ios',
    'android',
    'server',
    '**/.expo',
    '**/migrations',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules),
      ),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-globals': ['error', 'crypto', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers.',
        },
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
        },
      ],
    },
  },
  ...layerConfigs,
  {
    files: testFiles,
    extends: [typescriptEslint.configs.disableTypeChecked],
    languageOptions: { globals: { jest: 'readonly' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
