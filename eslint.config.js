const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**/*.{ts,tsx}'];
const PRODUCTION_FILES = ['index.tsx', 'app/**/*.tsx', 'src/**/*.{ts,tsx}'];

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Production code must not import dev/.' };
const DEVICE_IMPORTS = {
  regex: '^(expo-(?!router|font)|@react-native-async-storage)|/services/device/',
  message: 'Only src/services/device/ imports device libraries. Use a service interface.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|zustand$)',
  message: 'This layer must not import React, React Native or Expo.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(src/)?(${layers.join('|')})/`,
    message: 'Imports run one way: app -> components -> hooks -> lib -> services.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on the phone, does not implement this API.';
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
];
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'Iterator',
  'crypto',
  'document',
  'localStorage',
  'window',
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'android/',
      'ios/',
      'coverage/',
      'test-results/',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // react-native-svg's typings deprecate x and y as transforms, and with them the attributes.
      '@typescript-eslint/no-deprecated': ['error', { allow: ['x', 'y'] }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: TEST_FILES, extends: [typescriptEslint.configs.recommended] },
  {
    // TypeScript checks these, and eslint-plugin-import would parse every dependency to repeat it.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: HERMES_MESSAGE,
        },
        {
          selector: "Property[key.name='fontWeight'][value.value!='normal']",
          message: 'Each weight is its own font family. Use fonts from constants/theme.',
        },
      ],
    },
  },
  restrictImports(['index.tsx'], []),
  restrictImports(
    ['app/**', 'src/*.tsx', 'src/components/**', 'src/constants/**'],
    [DEVICE_IMPORTS],
  ),
  restrictImports(['src/hooks/**'], [DEVICE_IMPORTS, forbidLayers('components')]),
  restrictImports(
    ['src/lib/**', 'src/utils/**'],
    [DEVICE_IMPORTS, FRAMEWORK_IMPORTS, forbidLayers('components', 'hooks')],
  ),
  restrictImports(
    ['src/services/*.ts'],
    [FRAMEWORK_IMPORTS, forbidLayers('components', 'hooks', 'lib')],
  ),
  restrictImports(['src/services/device/**'], [forbidLayers('components', 'hooks', 'lib')]),
]);
