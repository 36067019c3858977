module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/out/',
    '/server/',
    '/vendor/',
    '*.d.ts',
  ],
  env: {es2022: true},
  rules: {
    curly: 'error',
    'no-console': ['error', {allow: ['error', 'warn']}],
    'react/jsx-key': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.js', '*.jsx', '*.mjs'],
      parser: 'espree',
      parserOptions: {
        ecmaFeatures: {jsx: true},
        ecmaVersion: 'latest',
        sourceType: 'module',
      },
    },
    {
      files: ['src/**/*.{js,jsx}', 'App.jsx', './index.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['**/dev/**', '**/__tests__/**', 'react-native-web']},
        ],
      },
    },
    {files: ['__tests__/**/*.{js,jsx}'], env: {jest: true, node: true}},
    {
      files: ['dev/**/*.{js,jsx}', 'e2e/**/*.js'],
      env: {browser: true},
    },
    {
      files: ['*.mjs', '*.config.js', 'e2e/**/*.js'],
      env: {node: true},
      rules: {'no-console': 'off'},
    },
    {
      // Playwright reads a fixture's dependencies from its first parameter's pattern.
      files: ['e2e/**/*.js'],
      rules: {
        'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
      },
    },
  ],
};
