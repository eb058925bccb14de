// Packages that ship ES modules or untranspiled React Native code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase/',
  '@reduxjs',
  'immer',
  'react-redux',
  'p-timeout',
  'uuid',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

const toTestMatch = (directories) =>
  directories.map((name) => `<rootDir>/test/${name}/**/*.test.js`);

const createNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: toTestMatch(directories),
  transformIgnorePatterns: ['/node_modules/(?!p-timeout)'],
});

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: toTestMatch(['screens', 'adapters']),
  transformIgnorePatterns,
});

export default {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['domain', 'unit']),
    createNodeProject('emulator', ['rules', 'functions', 'integration']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
