const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@sentry',
  '@shopify/flash-list',
  'nativewind',
  'pretendard',
  'standard-navigation',
];

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join('|')})`],
  })),
};
