// These packages publish ES modules or uncompiled JSX.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@fortawesome/react-native-fontawesome',
  '@hyunbinseo',
  '@shopify/flash-list',
  'arkregex',
  'arktype',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  setupFiles: ['<rootDir>/__tests__/support/setupLibraries.ts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/__tests__/(server|e2e)/'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};
