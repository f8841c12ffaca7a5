module.exports = {
  roots: ['<rootDir>/__tests__/server'],
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testTimeout: 120_000,
  transformIgnorePatterns: ['node_modules/(?!arkregex|arktype)'],
};
