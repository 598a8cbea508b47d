const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench|scripts)/',
  message: 'src/ must not import development code.',
};
const NATIVE_MODULES = {
  regex: '^(react-native-maps|expo-location|@react-native-community/|@react-native-async-storage/)',
  message: 'Only src/platform/ imports this module; use AppDependencies.',
};
const REACT = {
  regex: '^(react|expo|@react|@expo|@tanstack|@reduxjs)',
  message: 'src/domain/ and src/services/ run under plain Node.',
};
const UPPER_LAYERS = {
  regex: '^(\\.\\./)+(platform|store|hooks|navigation|screens|components|theme|i18n)/',
  message: 'src/domain/ and src/services/ must not import the layers above them.',
};
const SERVICES = { regex: '^(\\.\\./)+services/', message: 'src/domain/ must not import src/services/.' };

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'e2e/output/'] },
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' }],
    },
  },
  {
    files: ['index.ts', '{src,dev,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['src/**'], rules: { 'no-restricted-globals': ['error', '__DEV__'] } },
  restrictImports(['src/**'], [DEVELOPMENT_CODE, NATIVE_MODULES]),
  restrictImports(['src/platform/**'], [DEVELOPMENT_CODE]),
  restrictImports(['src/services/**'], [DEVELOPMENT_CODE, REACT, UPPER_LAYERS]),
  restrictImports(['src/domain/**'], [DEVELOPMENT_CODE, REACT, UPPER_LAYERS, SERVICES]),
]);
