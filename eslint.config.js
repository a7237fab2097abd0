const js = require('@eslint/js');
const i18next = require('eslint-plugin-i18next');
const importPlugin = require('eslint-plugin-import');
const jest = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const EXTENSIONS = ['.js', '.jsx'];
const JEST_FILES = ['**/*.test.{js,jsx}', 'dev/testing/**'];

/** For each directory of `src/`, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  track: ['recording', 'data', 'components', 'screens', 'navigation', 'format', 'i18n', 'theme'],
  theme: ['recording', 'data', 'components', 'screens', 'navigation'],
  format: ['recording', 'data', 'components', 'screens', 'navigation'],
  recording: ['data', 'components', 'screens', 'navigation'],
  components: ['recording', 'data', 'screens', 'navigation'],
  data: ['components', 'screens', 'navigation'],
  screens: ['navigation'],
};

const importZones = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([target, sources]) => ({
    target: `./src/${target}`,
    from: sources.map((source) => `./src/${source}`),
  })),
  { target: ['./src', './index.js'], from: ['./dev', './e2e'] },
  {
    target: ['./src/!(platform)/**', './src/*.{js,jsx}'],
    from: './src/platform',
    message: 'Only entry points import adapters; call usePlatform().',
  },
];

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'server/', '**/*.d.ts'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      react: { version: 'detect' },
      'import/extensions': EXTENSIONS,
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: EXTENSIONS } },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['*.js', 'dev/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: JEST_FILES,
    plugins: { i18next },
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'i18next/no-literal-string': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro does not tree-shake; import date-fns/<function>.' },
        {
          name: 'lucide-react-native',
          message: 'Metro does not tree-shake; import lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/theme/**', ...JEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Define colors in src/theme/colors.js.',
        },
      ],
    },
  },
  {
    files: JEST_FILES,
    ...jest.configs['flat/recommended'],
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
    },
  },
];
