const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^#rules/(.*)$': '<rootDir>/../rules/$1.js', '^axios$': require.resolve('axios') },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  testPathIgnorePatterns: ['/node_modules/', '/dist/'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|@?expo|@react-navigation|standard-navigation|stemmer))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
