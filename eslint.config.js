import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = [
  '**/*.test.{ts,tsx,mts}',
  'apps/*/test/**',
  'apps/mobile/native-checks/**',
  'e2e/**',
  '**/vitest*.config.ts',
];
const MOBILE = 'apps/mobile/src';
const SERVER = 'apps/server/src';

/** Each entry forbids the files in `target` to import those in `from`. */
const IMPORT_ZONES = [
  { target: ['apps', 'packages'], from: ['dev', 'e2e', 'bench', 'apps/mobile/test', 'apps/server/test'] },
  { target: 'packages', from: 'apps' },
  { target: 'packages/domain', from: 'packages/locales' },
  { target: 'apps/mobile', from: 'apps/server' },
  { target: SERVER, from: ['apps/mobile', 'apps/server/scripts'] },
  { target: `${MOBILE}/services`, from: [`${MOBILE}/data`, `${MOBILE}/i18n`, `${MOBILE}/presentation`] },
  { target: [`${MOBILE}/data`, `${MOBILE}/i18n`], from: `${MOBILE}/presentation` },
  {
    target: [`${MOBILE}/App.tsx`, `${MOBILE}/data`, `${MOBILE}/presentation`],
    from: `${MOBILE}/services/native`,
  },
  { target: `${SERVER}/**/*-queries.ts`, from: `${SERVER}/**/*-operations.ts` },
  {
    target: `${SERVER}/**/*-{queries,operations}.ts`,
    from: [`${SERVER}/**/*-routes.ts`, `${SERVER}/http/**`],
  },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    '**/.output',
    'apps/mobile/{android,ios,vendor}',
    '**/generated-types.ts',
  ]),
  javascript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Fastify distinguishes hooks and plugins by whether they are async.
      '@typescript-eslint/require-await': 'off',
      // Redux Toolkit takes `void` for an endpoint without an argument, and types its unbound helpers as methods.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/unbound-method': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: [`${MOBILE}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(aria-label|label|.*Label|title|subtitle|message|hint|placeholder|description)$/] > Literal[value=/[a-zA-Z\\u0620-\\u06FF]/]',
          message: 'Text that users see comes from the locale files.',
        },
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use the Start and End properties, which right-to-left layouts mirror.',
        },
      ],
    },
  },
  {
    // React Navigation reads the route types from a global namespace.
    files: [`${MOBILE}/presentation/navigation/route-types.ts`],
    rules: { '@typescript-eslint/no-namespace': 'off', '@typescript-eslint/no-empty-object-type': 'off' },
  },
  {
    // Playwright requires an object pattern as the first parameter of a fixture.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
