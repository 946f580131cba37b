const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const UI_FILES = ['{app,components,contexts,hooks}/**/*.{ts,tsx}'];
const SHIPPED_FILES = [
  ...UI_FILES,
  'index.ts',
  '{constants,data,lib,modules,native}/**/*.{ts,tsx}',
];

const FORBIDDEN_IMPORTS_BY_PATH = {
  'index.ts': [],
  app: ['native', 'modules'],
  components: ['native', 'modules', 'app'],
  hooks: ['native', 'modules', 'app', 'components'],
  contexts: ['native', 'modules', 'app', 'components', 'hooks'],
  constants: ['native', 'modules', 'app', 'components', 'hooks', 'contexts'],
  data: ['native', 'modules', 'app', 'components', 'hooks', 'contexts'],
  lib: ['native', 'modules', 'app', 'components', 'hooks', 'contexts'],
  native: ['app', 'components', 'hooks', 'contexts'],
  modules: ['native', 'app', 'components', 'hooks', 'contexts'],
};

const DEVICE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    'expo-clipboard',
    'expo-crypto',
    'expo-file-system',
    'expo-local-authentication',
    'expo-screen-capture',
    'expo-secure-store',
    'react-native-blob-util',
    'react-native-pdf',
    'react-native-webview',
  ],
  message: 'Only native/ imports device libraries. Use Services.',
};

const REACT_LIBRARIES = {
  regex: '^(@?react($|[-/])|@?expo($|[-/]))',
  allowTypeImports: true,
  message: 'lib/ imports no React or device library.',
};

const WINDOW_COMPONENTS = {
  name: 'react-native',
  importNames: ['Alert', 'Modal'],
  message: 'It opens a window that has no capture protection. Use components/ui/Sheet.',
};

const TEXT_INPUTS = ['react-native', 'react-native-gesture-handler', 'react-native-paper'].map(
  (name) => ({
    name,
    importNames: ['TextInput', 'Searchbar'],
    message: 'It is open to autofill and keyboard learning. Use components/ui/TextField.',
  }),
);

function restrictImports(paths, patterns) {
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'build/', '**/dist/', '**/.expo/'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { rules: restrictImports(TEXT_INPUTS, []) },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(FORBIDDEN_IMPORTS_BY_PATH).map(([target, directories]) => ({
            target,
            from: [...directories, 'dev', 'scripts', 'test'],
          })),
        },
      ],
    },
  },
  {
    files: ['lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictImports([], [REACT_LIBRARIES]),
  },
  {
    files: UI_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      ...restrictImports([WINDOW_COMPONENTS, ...TEXT_INPUTS], [DEVICE_LIBRARIES]),
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', 'title', 'subject', 'description', 'placeholder', '.*Text'],
          },
          callees: { exclude: ['t', 'navigate', 'openScreen', 'set[A-Z].*'] },
        },
      ],
    },
  },
  {
    files: ['components/ui/TextField.tsx'],
    rules: restrictImports([WINDOW_COMPONENTS], [DEVICE_LIBRARIES]),
  },
]);
