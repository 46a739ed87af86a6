import expo from 'eslint-config-expo/flat.js';
import compat from 'eslint-plugin-compat';
import esX from 'eslint-plugin-es-x';
import globals from 'globals';

const APP = 'apps/mobile';
const API = 'services/api/src';
const IN_BROWSERS = [
  `${APP}/index.js`,
  `${APP}/{src,styles,public}/**/*.js`,
  'packages/*/src/**/*.js',
];

/** Imports run one way: each layer lists what it must not reach. */
const forbid = (files, group) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports run one way: see docs/architecture.md.' }] },
    ],
  },
});

const server = ['@selfcare/api', '**/services/api/**'];
const app = ['@selfcare/mobile', '**/apps/**'];
const aboveScreens = [...server, '**/navigation/**', '!@react-navigation/*'];
const aboveComponents = [...aboveScreens, '**/screens/**'];
const aboveHooks = [...aboveComponents, '**/components/**'];
const aboveStore = [...aboveHooks, '**/hooks/**'];
const device = ['**/services/**', 'react-native*', 'expo', 'expo-*'];
const abovePackages = [...server, ...app, 'react*', '@reduxjs/*', 'expo*', 'node:*'];
const aboveControllers = [...app, '**/routes/**'];
const aboveApiWork = [...aboveControllers, '**/controllers/**', '**/middleware/**'];

export default [
  { ignores: ['**/dist/', '**/generated/', '**/.expo/', 'test-results/', 'coverage/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These cannot read a package's "exports" map; the bundler and Node check the same.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['services/**', 'scripts/**', 'bench/**', 'bin/**', '**/tests/**', '**/*.config.*'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: [`${APP}/src/**`, 'packages/*/src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        ...[
          'MemberExpression[property.name="toSorted"]',
          'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
          ':function[async=true][generator=true]',
        ].map((selector) => ({ selector, message: 'Hermes does not have this.' })),
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours stand in styles/ only.',
        },
      ],
    },
  },
  {
    // Nothing that the oldest browsers in .browserslistrc lack.
    files: IN_BROWSERS,
    plugins: { compat, 'es-x': esX },
    // Without types, only `aggressive` sees a new method, such as `a.union(b)`, by its name.
    settings: { lintAllEsApis: true, 'es-x': { aggressive: true } },
    rules: {
      'compat/compat': 'error',
      // The last edition of JavaScript that all of them have.
      ...esX.configs['flat/restrict-to-es2023'].rules,
      ...esX.configs['flat/no-new-in-esnext'].rules,
      'no-restricted-properties': [
        'error',
        ...[
          ['URL', 'parse'],
          ['AbortSignal', 'any'],
        ].map(([object, property]) => ({
          object,
          property,
          message: 'Safari 17.0 does not have this.',
        })),
      ],
      // By name alone, these cannot be told from the methods of an array, or a style called `grow`.
      'es-x/no-resizable-and-growable-arraybuffers': ['error', { aggressive: false }],
      ...Object.fromEntries(
        ['every', 'filter', 'find', 'flatmap', 'foreach', 'map', 'reduce', 'some'].map((method) => [
          `es-x/no-iterator-prototype-${method}`,
          ['error', { aggressive: false }],
        ]),
      ),
    },
  },
  forbid(['packages/*/src/**'], abovePackages),
  forbid(['packages/records/src/**'], [...abovePackages, '@selfcare/*']),
  forbid([`${API}/**`], app),
  forbid([`${API}/{controllers,middleware}/**`], aboveControllers),
  forbid([`${API}/{services,sync}/**`], aboveApiWork),
  forbid([`${API}/db/**`], [...aboveApiWork, '../services/**', '../sync/**']),
  forbid([`${APP}/styles/**`], ['**/src/**']),
  forbid([`${APP}/src/**`], server),
  forbid([`${APP}/src/screens/**`], aboveScreens),
  forbid([`${APP}/src/components/**`], aboveComponents),
  forbid([`${APP}/src/hooks/**`], aboveHooks),
  forbid([`${APP}/src/store/**`], [...aboveStore, ...device]),
  forbid([`${APP}/src/services/**`], [...aboveStore, '**/store/**']),
  forbid([`${APP}/src/{forms,text}/**`], [...aboveStore, '**/store/**', ...device]),
];
