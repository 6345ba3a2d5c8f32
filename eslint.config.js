const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];

/** Source directories from the highest layer to the lowest. A layer imports none above it. */
const LAYERS = [
  ['App.tsx', 'navigation'],
  ['screens'],
  ['components', 'hooks', 'contexts'],
  ['lib'],
  ['services', 'data', 'constants'],
].map((layer) => layer.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point from higher layers to lower ones. See docs/architecture.md.',
}));

const NETWORK_MESSAGE = 'Ajar never uses the network.';
const SUBPATH_MESSAGE = 'Import by subpath to keep the bundle small.';
const MODAL_MESSAGE = 'A native modal covers the Pause sheet. Use a card or a Dialog.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.build', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    rules: {
      // TypeScript makes these checks, and the rules repeat them by parsing every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // An HTML rule: React Native renders quotes and apostrophes literally.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // react-native-svg deprecates the x and y transforms, whose names Rect's geometry shares.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globalObjects: ['global'],
          globals: [
            ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
            { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
        { name: 'react-native', importNames: ['Modal', 'Alert'], message: MODAL_MESSAGE },
        {
          name: 'react-native-screens',
          importNames: ['FullWindowOverlay'],
          message: MODAL_MESSAGE,
        },
        { name: 'date-fns', message: SUBPATH_MESSAGE },
        { name: '@expo/vector-icons', message: SUBPATH_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Literal[value=/(https?|wss?|ftp):/], TemplateElement[value.raw=/(https?|wss?|ftp):/], JSXText[value=/(https?|wss?|ftp):/]',
          message: 'Ajar contains no remote URL.',
        },
        {
          selector: 'Identifier[name=/PushToken/]',
          message: 'Push registration contacts a server.',
        },
        {
          selector: 'Property[key.name="presentation"][value.value!="card"]',
          message: MODAL_MESSAGE,
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: './src',
              from: ['./dev', './e2e', './scripts', './test'],
              message: 'The app imports no development tooling.',
            },
            {
              target: [
                ...LAYERS.flat().filter((path) => path !== './src/services'),
                './src/services/*.ts',
              ],
              from: ['./src/services/device', './modules'],
              message: 'Use the Services object, not a device adapter or a native module.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'lib/ is plain TypeScript.' }] },
      ],
    },
  },
]);
