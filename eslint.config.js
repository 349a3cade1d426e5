const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      '**/dist/',
      'test-results/',
      'vendor/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['*.js', '*.cjs', '{server,dev,test,bench,scripts}/**'],
    languageOptions: {globals: globals.node},
  },
  {
    rules: {'react/react-in-jsx-scope': 'off', curly: 'error'},
  },
  {
    files: [
      'App.tsx',
      '{src,contract/src,server/src,dev,bench,scripts}/**/*.{ts,tsx}',
    ],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
];
