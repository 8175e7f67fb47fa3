const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const deviceLibraries = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-image',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-compressor',
    'react-native-maps',
    'react-native-quick-crypto',
  ],
  message: 'Only adapters/native may import a device library. Use DeviceAdapters.',
};

const devPackages = { group: ['@sightline/*', '**/dev/**'], message: 'Shipped code must not import dev/.' };

const barrelModules = ['@expo/vector-icons', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  message: 'Metro does not tree-shake. Import the single module.',
}));

/** The directories of mobile/src that each layer must not import. */
const forbiddenImportsByLayer = {
  screens: ['adapters/native', 'types/api/sdk.gen.ts'],
  components: ['adapters/native', 'types/api/sdk.gen.ts'],
  hooks: ['adapters/native', 'screens', 'components'],
  services: ['adapters/native', 'screens', 'components', 'navigation', 'hooks'],
  stores: ['adapters/native', 'screens', 'components', 'navigation', 'hooks'],
  utils: ['adapters/native', 'screens', 'components', 'navigation', 'hooks', 'services'],
};

module.exports = defineConfig([
  globalIgnores(['mobile/src/types/api/', 'server/', '**/dist/', '**/.expo/', 'e2e/test-results/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{mobile,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['mobile/test/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['mobile/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: barrelModules, patterns: [deviceLibraries, devPackages] }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: 'types/api$', allowTypeImports: true, message: 'Import API functions from types/api/sdk.gen.' },
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: 'mobile/src',
          zones: Object.entries(forbiddenImportsByLayer).map(([target, from]) => ({ target, from })),
        },
      ],
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'document', 'window', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'The app has no browser branch. Put the difference in dev/preview.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/{services,stores,utils}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [...barrelModules, 'react', 'react-native', 'react-i18next'],
          patterns: [deviceLibraries, devPackages],
        },
      ],
    },
  },
  {
    files: ['mobile/src/adapters/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: barrelModules, patterns: [devPackages] }] },
  },
]);
