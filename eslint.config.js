const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEV_IMPORTS = {
  regex: '^(@|\\.{1,2})(/\\.\\.)*/dev/',
  message: 'Only tests and benchmarks may import dev/.',
};
const NATIVE_IMPORTS = {
  regex: '^[@.].*/native/',
  message: 'Only index.ts may import the phone-only adapters.',
};
const IMPURE_IMPORTS = {
  regex:
    '^(react|expo|@expo|@react-|@reduxjs|firebase|@firebase|node:|@/(app|components|hooks)/|@/lib/(?!(analysis|formats|contracts|drawing|text)/))',
  message: 'Pure modules import no React, Expo, Firebase or Node code.',
};

const PEER_IMPORTS = {
  regex: '^@sports-alliance/',
  message: 'This library is AGPL, so only bench/ may import it.',
};

/** Node and Chromium have these, so no test fails where a phone would throw. */
const HERMES_UNSUPPORTED_SELECTORS = [
  'MemberExpression[property.name=/^(toSorted|fromAsync|formatRange|throwIfAborted)$/]',
  'MemberExpression[object.name=/^(crypto|Buffer|Iterator)$/]',
  'MemberExpression[object.name=Intl][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  // Iterator helpers.
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!=Object][property.name=/^(map|flatMap|filter|find|some|every|reduce|forEach|take|drop|toArray)$/]',
  // Expo's decoder reads only UTF-8.
  'NewExpression[callee.name=TextDecoder] > Literal[value!="utf-8"]',
];

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [PEER_IMPORTS, ...patterns] }],
});

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  { rules: restrictImports(DEV_IMPORTS, NATIVE_IMPORTS) },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['lib/{analysis,formats,contracts,drawing,text}/**', 'constants/**'],
    rules: restrictImports(DEV_IMPORTS, NATIVE_IMPORTS, IMPURE_IMPORTS),
  },
  {
    files: ['index.ts', '{app,components,constants,hooks,lib}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...HERMES_UNSUPPORTED_SELECTORS.map((selector) => ({
          selector,
          message: "React Native's runtime does not support this API.",
        })),
        {
          selector:
            'ImportSpecifier[imported.name=/^(useDeferredValue|useTransition|startTransition)$/]',
          message:
            'FlashList changes its own state while it renders. After an interrupted render it reads items past the end of `data`.',
        },
      ],
    },
  },
  { files: ['index.ts', 'lib/native/**'], rules: restrictImports(DEV_IMPORTS) },
  {
    files: ['dev/**', 'playwright.config.ts'],
    rules: restrictImports(NATIVE_IMPORTS),
  },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['__tests__/**', 'bench/**'],
    rules: { 'no-restricted-imports': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
]);
