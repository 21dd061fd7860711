const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const testFiles = ['**/*.test.{ts,tsx}', 'tests/**'];

const barrelImports = [
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
  '@expo-google-fonts/fraunces',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/zen-kaku-gothic-new',
  '@expo-google-fonts/zen-maru-gothic',
].map((name) => ({ name, message: 'Import by subpath: the barrel is bundled whole.' }));

const forbiddenImportDirections = [
  { target: './src/utils', from: ['./src/components', './src/screens', './src/state'] },
  { target: './src/components', from: ['./src/screens', './src/state'] },
  { target: './src/state', from: ['./src/components', './src/screens'] },
  { target: './src/screens', from: './src/state/database' },
  { target: ['./src', './index.ts', './modules'], from: ['./dev', './tests', './scripts'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results'] },
  expoConfig,
  {
    rules: {
      'no-restricted-imports': ['error', { paths: barrelImports }],
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: forbiddenImportDirections }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/components/**', 'src/screens/**'],
    ignores: ['src/components/translation.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...barrelImports,
            {
              name: 'react-i18next',
              message: 'Import useTranslation from components/translation.',
            },
            {
              name: 'react-native',
              importNames: ['Pressable', 'TouchableOpacity', 'TouchableWithoutFeedback'],
              message: 'Use Touchable or GuardedPressable, which ignore a double tap.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [
            {
              group: ['react*', '@react*', 'expo*', '@expo*', 'zustand*'],
              message: 'src/utils holds pure rules: no React, Expo or storage.',
            },
          ],
        },
      ],
    },
  },
]);
