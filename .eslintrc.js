const FIREBASE = ['firebase', 'firebase/*'];

/** Forbids imports from the given top-level directories, and imports that match `patterns`. */
function forbidImports({ directories, patterns = [] }) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        // The barrel adds every icon, 2 MB of bytecode, to the bundle.
        paths: [
          { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
        ],
        patterns: [
          {
            group: [
              ...directories.flatMap(name => [`./${name}/*`, `**/../${name}/*`]),
              ...patterns,
            ],
            caseSensitive: true,
            message: 'This import crosses a layer boundary. See docs/architecture.md.',
          },
        ],
      },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', 'functions/lib/'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/no-non-null-assertion': 'error',
    'no-nested-ternary': 'error',
  },
  overrides: [
    {
      files: ['domain/**'],
      rules: {
        ...forbidImports({
          directories: ['src', 'functions', 'cast', 'dev'],
          patterns: [...FIREBASE, 'firebase-*', 'react', 'react-*', 'node:*'],
        }),
        'no-restricted-properties': [
          'error',
          { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
          { object: 'Math', property: 'random', message: 'Take the random value as a parameter.' },
        ],
      },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: forbidImports({ directories: ['functions', 'cast', 'dev'] }),
    },
    {
      files: ['src/screens/**', 'src/components/**', 'src/hooks/**'],
      rules: forbidImports({ directories: ['functions', 'cast', 'dev'], patterns: FIREBASE }),
    },
    {
      files: ['functions/src/**'],
      // The top-level cast/ is at least two levels up, unlike functions/src/cast/.
      rules: forbidImports({ directories: ['src', 'dev'], patterns: ['**/../../cast/*'] }),
    },
    { files: ['cast/**'], rules: forbidImports({ directories: ['src', 'functions', 'dev'] }) },
    {
      files: ['__tests__/**'],
      env: { jest: true },
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] },
        ],
      },
    },
  ],
};
