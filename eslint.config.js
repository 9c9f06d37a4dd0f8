const expo = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const layer = (name) => [`@/${name}/*`, `**/../${name}/*`];
const frameworks = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

const tools = ['test', 'e2e', 'bench', 'script', 'model'].map((name) => `**/../${name}/*`);

/** Imports point one way: app > features > ui, data and platform > core. Nothing that ships imports a tool. */
const forbid = (folder, group) => ({
  files: [`${folder}/**`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: [...group, ...tools], message: 'See docs/architecture.md.' }] },
    ],
  },
});

/** A feature imports only those before it. */
const features = 'app nodes photos editor search item viewer transfer ads intake trash settings group shell'.split(' ');

module.exports = defineConfig([
  {
    ignores: ['.toolchain', '.cache', '.expo', 'dist', 'android', 'ios', 'assets', 'test-results', 'playwright-report'],
  },
  expo,
  {
    // tsc checks these, and knows the .native and .web twins.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'named',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['*.js', 'plugins/**', 'script/**', ...tests],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['{app,src,model,bench,script,plugins}/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['src/{features,ui}/**/*.tsx'],
    ignores: tests,
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement[openingElement.name.name!="Trans"] > JSXText[value=/[A-Za-z]/]',
          message: 'Translate this text.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|placeholder|message|aria-label)$/] > Literal[value=/[A-Za-z]/]',
          message: 'Translate this text.',
        },
      ],
    },
  },
  {
    files: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExpressionStatement > CallExpression[callee.object.name="fc"][callee.property.name="assert"]',
          message: 'Await or return it: fc.assert gives a promise, and otherwise cannot fail the test.',
        },
      ],
    },
  },
  forbid('src/core', [
    ...['data', 'platform', 'features', 'ui'].flatMap(layer),
    ...frameworks,
    'rxdb',
    'rxdb/*',
    'node:*',
  ]),
  forbid('src/data', [...['platform', 'features', 'ui'].flatMap(layer), ...frameworks, 'node:*']),
  forbid('src/platform', ['data', 'features', 'ui'].flatMap(layer)),
  forbid('src/ui', ['data', 'features'].flatMap(layer)),
  ...features.map((name, at) =>
    forbid(
      `src/features/${name}`,
      features.slice(at + 1).map((later) => `@/features/${later}/*`),
    ),
  ),
  forbid('app', ['core', 'data', 'ui'].flatMap(layer)),
  forbid('model', ['data', 'platform', 'features', 'ui'].flatMap(layer)),
]);
