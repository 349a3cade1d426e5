const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const NON_TEXT_PARENT =
  ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/])';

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
      'no-restricted-syntax': [
        'error',
        {
          selector: `${NON_TEXT_PARENT} > JSXText[value=/\\S|^ +$/], ${NON_TEXT_PARENT} > JSXExpressionContainer > Literal`,
          message:
            'Native views reject text, a space included, outside <AppText>.',
        },
      ],
    },
  },
];
