// The recommended rule sets, plus the app's boundaries and conventions as lint rules.
import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = 'packages/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'packages/mobile/test/**'];

const DEVELOPMENT_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test)(/|$)|^(react-dom|react-native-web|maplibre-gl)(/|$)',
  message: 'src/ ships in the release, so it cannot import dev/, test/ or a browser library.',
};

const DEVICE_IMPORTS = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sentry/*',
    'react-native-app-auth',
    'react-native-background-fetch',
    'react-native-config',
    'react-native-device-info',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
  ],
  message: 'Only platform/native/ imports a device library. Use the Platform interface.',
};

const DEVICE_APIS = {
  name: 'react-native',
  importNames: ['ActionSheetIOS', 'Alert', 'PermissionsAndroid', 'Share'],
  message: 'Only platform/native/ calls a device API. Use the Platform interface.',
};

const LUCIDE_ROOT_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: "Import 'lucide-react-native/icons/<name>': the root module bundles every icon.",
};

const WEB_BRANCHES = [
  "BinaryExpression[left.property.name='OS'][right.value='web']",
  "CallExpression[callee.property.name='select'] Property[key.name='web']",
].map(selector => ({ selector, message: 'src/ has no browser branch. Change dev/ instead.' }));

const LETTERS = '/[A-Za-zÀ-ÿ]{2}/';
const TEXT_ATTRIBUTE =
  'JSXAttribute[name.name=/^(accessibility(Label|Hint)|aria-label|label|message|placeholder|(sub)?title)$/]';
const LITERAL_TEXT = [
  `JSXText[value=${LETTERS}]`,
  `JSXElement > JSXExpressionContainer > Literal[value=${LETTERS}]`,
  `${TEXT_ATTRIBUTE} > Literal[value=${LETTERS}]`,
].map(selector => ({ selector, message: 'User-visible text comes from a translation key.' }));

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|(white|black)$)/i]',
  message: 'Colors are defined in theme/.',
};

export default defineConfig(
  globalIgnores([
    '**/{.data,build,coverage,dist,playwright-report,test-results}/',
    'packages/mobile/{android,ios}/',
    'packages/server/',
    '**/*generated*',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // jest.mock factories are hoisted above imports, so they load modules with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${SOURCE}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx'] })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [LUCIDE_ROOT_IMPORT, DEVICE_APIS],
          patterns: [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS],
        },
      ],
      'no-restricted-syntax': ['error', ...WEB_BRANCHES, ...LITERAL_TEXT, COLOR_LITERAL],
    },
  },
  {
    files: [`${SOURCE}/platform/native/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [LUCIDE_ROOT_IMPORT], patterns: [DEVELOPMENT_IMPORTS] },
      ],
    },
  },
  {
    files: [`${SOURCE}/theme/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...WEB_BRANCHES, ...LITERAL_TEXT] },
  },
);
