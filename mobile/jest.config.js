const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@10play',
  'supercluster',
  'kdbush',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    clearMocks: true,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/**/*.test.{ts,tsx}', '!**/*.android.test.tsx']),
    // Only the adapters, and the app that they are mounted in, differ by platform.
    createProject('android', [
      '<rootDir>/src/adapters/**/*.test.{ts,tsx}',
      '<rootDir>/src/*.test.tsx',
      '<rootDir>/src/**/*.android.test.tsx',
      '<rootDir>/test/phone/*.test.tsx',
    ]),
  ],
};
