const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'axios',
  'p-queue',
  'p-timeout',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: '.',
    roots: ['<rootDir>/test/components', '<rootDir>/mobile/src'],
    fakeTimers: { enableGlobally: true, doNotFake: ['queueMicrotask'] },
    testMatch: ['**/*.test.ts?(x)'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/components/support/setUpNativeModules.ts'],
  };
}

module.exports = {
  rootDir: '..',
  testTimeout: 60_000,
  maxWorkers: 3,
  projects: ['ios', 'android'].map(createProject),
};
