const NATIVE_ONLY_PACKAGES = [
  '@bugsnag/*',
  '@invertase/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-app-auth',
  'react-native-config',
  'react-native-file-access',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-maps',
  'react-native-nitro-*',
  'react-native-share',
  'react-native-vision-camera',
];
const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'Release code must not import dev/.',
};
const NATIVE_IMPORTS = {
  group: [
    ...NATIVE_ONLY_PACKAGES,
    '**/services/native',
    '**/services/native/**',
  ],
  message:
    'Only src/services/native/ imports native-only code. Use useServices().',
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server', '/.dev', '/src/api/generated.ts'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    '@typescript-eslint/no-explicit-any': 'error',
    // memo(function Name() {}) repeats the name so that React DevTools shows it.
    '@typescript-eslint/no-shadow': 'off',
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [DEV_IMPORTS, NATIVE_IMPORTS] },
        ],
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
          'navigator',
        ],
      },
    },
    {
      files: ['index.js', 'src/services/native/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      },
    },
    {
      files: ['e2e/**'],
      // Playwright names a fixture's callback `use`, and reads dependencies from the destructuring.
      rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
    },
  ],
};
