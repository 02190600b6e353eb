// A zone with DST and a negative offset exposes code that relies on the engine's own zone.
process.env.TZ = 'America/New_York';

/** Packages that ship untranspiled code, in addition to those that the presets list. */
const ESM_PACKAGES = '@reduxjs|immer|react-redux|@shopify/flash-list|supercluster|kdbush';

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: '<rootDir>/test/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ),
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [
    createProject('ios'),
    createProject('android'),
    { displayName: 'dev', roots: ['<rootDir>/dev'] },
  ],
  // By default Jest leaves one core idle, which doubles its time on a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
