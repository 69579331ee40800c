const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const importPlugin = require('eslint-plugin-import-x');

const testFiles = ['**/*.{test,benchmark}.{ts,tsx}', '__tests__/**'];

const importZones = [
  {
    target: ['./src', './modules', './App.tsx', './index.js'],
    from: ['./dev', './e2e', './__tests__'],
    message: 'Shipped code must not import stand-ins. A dev entry point passes them in.',
  },
  {
    target: ['./src/!(services)/**', './App.tsx'],
    from: ['./src/services', './modules'],
    message: 'Use the `services` argument. Only entry points import an implementation.',
  },
  {
    target: './src/utils',
    from: './src',
    except: ['./utils', './types', './config'],
    message: 'src/utils may import only src/types and src/config.',
  },
];

module.exports = [
  {
    ignores: [
      '{android,build,coverage,ios,server,test-results}/',
      '**/.expo/',
      '**/*.generated.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'max-lines': ['error', 300],
      'no-console': 'error',
      'no-void': ['error', { allowAsStatement: true }],
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    ignores: testFiles,
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: [
      'scripts/**',
      'e2e/benchmark/**',
      'dev/fakeServer/main.ts',
      'dev/preview/**',
      '**/*.benchmark.{ts,tsx}',
    ],
    rules: { 'no-console': 'off' },
  },
];
