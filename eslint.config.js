const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');
const typescript = require('typescript-eslint');

const APP_LAYERS = ['navigation', 'screens', 'components', 'contexts', 'hooks', 'services', 'repositories', 'locales', 'utils'];
const LAYERS = [...APP_LAYERS, 'server', 'reader', 'domain', 'tests', 'bench'];

// What each layer may import besides itself. ARCHITECTURE.md draws the same table.
const MAY_IMPORT = {
  navigation: ['screens', 'components', 'contexts', 'hooks', 'locales', 'utils', 'domain'],
  screens: ['components', 'contexts', 'hooks', 'locales', 'utils', 'domain'],
  components: ['contexts', 'locales', 'utils', 'domain'],
  hooks: ['contexts', 'services', 'locales', 'utils', 'domain'],
  contexts: ['services', 'locales', 'utils', 'domain'],
  services: ['repositories', 'locales', 'utils', 'reader', 'domain'],
  repositories: ['utils', 'domain'],
  locales: ['domain'],
  utils: ['domain'],
  server: ['locales', 'reader', 'domain'],
  reader: ['domain'],
  domain: [],
};
const WITHOUT_REACT = ['services', 'repositories', 'server', 'reader', 'domain'];
const PORTABLE = ['reader', 'domain'];

const INLINE_WORDS = {
  selector: "Property[key.name='en'][value.type=/Literal$/]",
  message: 'Words for members and staff belong in locales/server/.',
};
const NATIVE_MODAL = { name: 'react-native', importNames: ['Modal'], message: 'Use a Sheet: native Modals can freeze iOS.' };
const WRITES_POINTS = [
  'CallExpression[callee.property.name=/^(insert|update|delete)$/][arguments.0.name=/^point(Txns|Lots|Debts|Notes)$/]',
  'TemplateElement[value.raw=/(insert into|update|delete from) point_/]',
].map(selector => ({ selector, message: 'Points are written through server/features/points/ledger.ts alone.' }));

function layerRule(layer, allowed) {
  const forbidden = LAYERS.filter(other => other !== layer && !allowed.includes(other));
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbidden.join('|')})/`,
      message: `${layer}/ may import only ${allowed.join(', ') || 'itself'}.`,
      // Props and route parameters are typed by the layers that produce them.
      allowTypeImports: ['screens', 'components', 'hooks'].includes(layer),
    },
  ];
  if (APP_LAYERS.includes(layer)) patterns.push({ regex: '^(\\.\\./)+server/', message: 'The app never imports the server.' });
  if (layer === 'server') patterns.push({ regex: '/locales/(?!server/)', message: "The server's words are in locales/server/." });
  if (WITHOUT_REACT.includes(layer)) patterns.push({ regex: '^react$', message: `${layer}/ holds no React.` });
  if (PORTABLE.includes(layer)) patterns.push({ regex: '^(node:|react-native|expo)', message: `${layer}/ runs on every platform.` });
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = typescript.config(
  { ignores: ['dist', 'data', '.expo', 'android', 'ios'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-console': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.tsx', 'hooks/**/*.ts'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
  Object.entries(MAY_IMPORT).map(([layer, allowed]) => layerRule(layer, allowed)),
  { files: ['**/*.tsx'], ignores: ['**/*.{web,test}.tsx'], rules: { 'no-restricted-imports': ['error', NATIVE_MODAL] } },
  {
    files: ['server/**/*.ts'],
    ignores: ['**/*.test.*', 'server/features/points/{ledger,accountStore}.ts'],
    rules: { 'no-restricted-syntax': ['error', INLINE_WORDS, ...WRITES_POINTS] },
  },
  {
    // A missing element fails a test anyway, and loops over pixels and weights index within bounds by construction.
    files: ['**/*.test.*', 'tests/**', 'bench/**', 'reader/pixels/**', 'scripts/models/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  { files: ['**/*.test.*', 'tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  prettier
);
