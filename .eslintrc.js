const HERMES_MESSAGE = 'Hermes does not implement this API.';

const DEVICE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-app-auth',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-date-picker',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-restart',
];

const restrictImports = (target, sources) => ({ target, from: sources });

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', '*.generated.*'],
  rules: { 'no-void': 'off', 'react/react-in-jsx-scope': 'off' },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['*.test.*', '*.spec.*', '*.screens.*'],
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          ...DEVICE_PACKAGES.map(name => ({
            name,
            message: 'Use its interface from useDependencies().',
          })),
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-console': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              restrictImports('src', ['dev', 'e2e']),
              restrictImports(
                ['src/!(services)/**', 'src/*.tsx', 'src/services/*.{ts,tsx}'],
                ['src/services/native/**'],
              ),
              restrictImports(['src/components', 'src/store'], ['src/screens']),
              restrictImports('src/store', [
                'src/components',
                'src/navigation',
              ]),
              restrictImports(
                ['src/services', 'src/libs', 'src/types'],
                [
                  'src/screens',
                  'src/navigation',
                  'src/components',
                  'src/store',
                ],
              ),
              restrictImports('src/types', ['src/services', 'src/libs']),
              ...require('node:fs')
                .readdirSync(`${__dirname}/src/screens`)
                .map(screenName => ({
                  target: `src/screens/${screenName}`,
                  from: 'src/screens',
                  except: [screenName],
                })),
            ],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "JSXElement[openingElement.name.name!='Text'] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])",
            message: 'React Native renders a string only inside Text.',
          },
        ],
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'crypto', 'TextDecoder'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { property: 'formatToParts' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            { object: 'Array', property: 'fromAsync' },
            { object: 'AbortSignal', property: 'timeout' },
            { object: 'Intl', property: 'DisplayNames' },
            { object: 'Intl', property: 'ListFormat' },
            { object: 'Intl', property: 'Locale' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
          ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
        ],
      },
    },
  ],
};
