import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];
const SOURCE = ['App.tsx', '{src,server,web,demo,bench/simulation}/**/*.{ts,tsx}'];

/** TypeScript and Node accept all of these, so nothing else would tell before a phone crashes. */
const message = 'Not to be relied on in React Native and Hermes.';
const NOT_ON_PHONES = {
  globals: 'window document navigator location localStorage crypto structuredClone TextDecoder Intl'
    .split(' ')
    .map(name => ({name, message})),
  properties: ['toSorted', 'groupBy', 'fromAsync', 'withResolvers'].map(property => ({property, message})),
};

const NOT_ON_SCREENS = [
  {selector: 'Property > Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours live in the theme.'},
  {
    selector:
      "JSXElement[openingElement.name.name!='Text'] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
    message: 'Outside a Text, a string crashes the phone app.',
  },
];

/** No language of the staff runs from right to left. */
const STAFF_ONLY = ['src/screens/{staff,display}/**', 'src/components/{agenda,board,display,staff}/**'];
const NOT_MIRRORED = [
  'ObjectExpression > Property[key.name=/^(left|right|(margin|padding|border(Top|Bottom)?)(Left|Right).*)$/]',
  "Property[key.name='textAlign'][value.value=/left|right/]",
].map(selector => ({selector, message: 'Patients may read from the right: use start and end.'}));

export default defineConfig(
  {ignores: ['dist', 'build', 'android', 'ios', 'test-results', 'screenshots']},
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: {...globals.node, ...globals.browser}},
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {files: ['**/*.{js,cjs}', '**/*.test.tsx'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {files: ['test/mocks/**'], languageOptions: {globals: globals.jest}},
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: {parserOptions: {project: './tsconfig.json', tsconfigRootDir: import.meta.dirname}},
    rules: {
      'no-console': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', {disallowTypeAnnotations: false}],
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
    },
  },
  {files: ['demo/**', 'bench/**'], rules: {'no-console': 'off'}},
  {
    files: ['App.tsx', 'src/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error'},
  },
  {
    files: ['src/common/domain/**', 'server/**'],
    ignores: [...TESTS, 'server/core/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Use the clock that is passed in.',
        },
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Use the clock that is passed in.',
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_PHONES.globals],
      'no-restricted-properties': ['error', ...NOT_ON_PHONES.properties],
    },
  },
  {
    files: ['src/common/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_ON_PHONES.properties,
        {object: 'Math', property: 'random', message: 'The domain is pure.'},
      ],
    },
  },
  {
    files: ['src/{screens,components}/**'],
    ignores: TESTS,
    rules: {'no-restricted-syntax': ['error', ...NOT_ON_SCREENS]},
  },
  {
    files: ['src/{screens,components}/**'],
    ignores: [...TESTS, ...STAFF_ONLY],
    rules: {'no-restricted-syntax': ['error', ...NOT_ON_SCREENS, ...NOT_MIRRORED]},
  },
);
