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

function createProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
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

const PLATFORM_DIRECTORIES = ['app', 'components', 'hooks', 'native'];
// These have no platform branch, so their tests run under one preset.
const SHARED_DIRECTORIES = ['constants', 'data', 'lib', 'modules', 'plugins', 'scripts'];

module.exports = {
  testTimeout: 30_000,
  projects: [
    createProject('android', [...PLATFORM_DIRECTORIES, ...SHARED_DIRECTORIES]),
    createProject('ios', PLATFORM_DIRECTORIES),
  ],
};
