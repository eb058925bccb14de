const ES_MODULE_PACKAGES = ['p-limit', 'p-timeout', 'yocto-queue'];

// Under the phone presets, these also resolve to ES modules or untranspiled React Native code.
const PHONE_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase/',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

const ignoreAllPackagesExcept = (names) => [`/node_modules/(?!${names.join('|')})`];

const toTestMatch = (directories) =>
  directories.map((name) => `<rootDir>/test/${name}/**/*.test.js`);

const createNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: toTestMatch(directories),
  transformIgnorePatterns: ignoreAllPackagesExcept(ES_MODULE_PACKAGES),
});

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: toTestMatch(['screens', 'adapters']),
  // Firebase has one .mjs file, which the preset does not transform.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: ignoreAllPackagesExcept(PHONE_PACKAGES),
  setupFilesAfterEnv: [
    '<rootDir>/test/support/phone/mockNativeLibraries.js',
    '<rootDir>/test/support/phone/failOnConsoleOutput.js',
  ],
});

export default {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', ['domain', 'unit']),
    createNodeProject('emulator', ['rules', 'functions', 'integration']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
