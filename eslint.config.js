const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each layer may import only the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'stores', 'context'],
  ['lib/features'],
  ['lib/documents'],
  ['lib/ocr'],
  ['lib/pdf', 'lib/storage'],
  ['lib/graphics', 'lib/text'],
  ['lib/services'],
  ['lib/model'],
];
const APP_DIRECTORIES = LAYERS.flat();
const TOOLING_DIRECTORIES = ['dev', 'tests', 'benchmarks', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const NATIVE_ONLY_PACKAGES = [
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-sharing',
  'expo-sqlite',
  'onnxruntime-react-native',
  'react-native-document-scanner-plugin',
  'react-native-saf-x',
];

function createZone(target, forbiddenDirectories) {
  return { target, from: forbiddenDirectories.map((directory) => `./${directory}`) };
}

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) =>
    createZone(layer, [
      ...LAYERS.slice(0, index).flat(),
      'device',
      'modules',
      ...TOOLING_DIRECTORIES,
    ]),
  ),
  createZone(['device', 'modules'], [...LAYERS.slice(0, 3).flat(), ...TOOLING_DIRECTORIES]),
  createZone('index.ts', TOOLING_DIRECTORIES),
  { target: 'components/ui', from: './components', except: ['./ui'] },
];

module.exports = defineConfig([
  globalIgnores(['android', '**/dist', '**/.expo', '**/target', 'dev/public', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // tsc reports these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...APP_DIRECTORIES, 'device', 'modules']
      .map((directory) => `${directory}/**`)
      .concat('index.ts'),
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/no-nodejs-modules': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'crypto', 'document', 'window', '__DEV__'],
      'no-restricted-properties': ['error', { object: 'Platform', property: 'OS' }],
    },
  },
  {
    files: APP_DIRECTORIES.map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', ...NATIVE_ONLY_PACKAGES] },
  },
  {
    files: ['lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|zustand|@expo|@shopify|@react-native|@tanstack)',
              allowTypeImports: true,
              message: 'lib/ runs without React and React Native. Use a service.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
]);
