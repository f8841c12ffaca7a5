const DEV = ['**/dev/**', '**/__tests__/**', '**/scripts/**'];
const ADAPTERS = ['**/Apis/**', '**/Native/**'];
const REACT = ['react', 'react-native'];

// Imports point one way: screens → components → Hooks → Services → Domain.
const ABOVE_SCREENS = [...DEV, ...ADAPTERS, '**/functions/src/**'];
const ABOVE_COMPONENTS = [...ABOVE_SCREENS, '**/screens/**'];
const ABOVE_HOOKS = [...ABOVE_COMPONENTS, '**/components/**'];
const ABOVE_SERVICES = [...ABOVE_HOOKS, ...REACT, '**/Hooks/**'];
const ABOVE_HELPERS = [...ABOVE_SERVICES, '**/Services/**'];
const ABOVE_DOMAIN = [...ABOVE_HELPERS, '**/Helpers/**', '**/locales'];

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', 'test-results/', 'vendor/', 'ios/'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      excludedFiles: ['__tests__/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    restrictImports(['index.js', 'App.tsx', 'lib/**', 'functions/src/**'], DEV),
    restrictImports(['navigation/**', 'screens/**'], ABOVE_SCREENS),
    restrictImports(['components/**'], ABOVE_COMPONENTS),
    restrictImports(['lib/Hooks/**'], ABOVE_HOOKS),
    restrictImports(['lib/Services/**'], ABOVE_SERVICES),
    restrictImports(['lib/Helpers/**'], ABOVE_HELPERS),
    restrictImports(['lib/Domain/**'], ABOVE_DOMAIN),
  ],
};
