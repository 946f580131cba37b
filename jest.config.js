const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  'mime',
  'content-disposition',
];

function createProject(platform, testPatterns) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}.test.{ts,tsx}`),
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // On 2 cores, the default is one worker.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first screen test of a run with an empty cache also transforms React Native.
  testTimeout: 90_000,
  projects: [
    createProject('android', ['**/*']),
    // The other tests reach no code that differs between the platforms.
    createProject('ios', ['native/**/*', 'app/{Autofill,Browser}Screen']),
  ],
};
