const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native(-community)?',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rn-primitives',
  '@rnmapbox',
  '@gorhom',
  '@noble',
  '@reduxjs',
  'immer',
  'supercluster',
  'kdbush',
  'react-redux',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/testing/native-modules.ts'],
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  testPathIgnorePatterns: ['/node_modules/', '/dist/'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
