// A zone behind UTC exposes calendar dates that pass through a UTC conversion.
process.env.TZ = 'America/Los_Angeles';

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|ios|android|functions/lib|dev/.data)/'],
};

function createNodeProject(displayName, options) {
  return {
    ...sharedOptions,
    displayName,
    testEnvironment: 'node',
    transform: { '\\.[jt]sx?$': '@swc/jest' },
    // jose is published as ES modules only.
    transformIgnorePatterns: ['/node_modules/(?!jose/)'],
    ...options,
  };
}

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    // The preset resolves uuid to its ES module build, which it does not transform.
    moduleNameMapper: { ...sharedOptions.moduleNameMapper, '^uuid$': require.resolve('uuid') },
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // Queries wait in simulated time, so machine load cannot time them out, and no timer fires
    // outside act().
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('node', {
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(emulator|webdav|build)/'],
    }),
    createScreenProject('ios'),
    createScreenProject('android'),
    ...['emulator', 'webdav', 'build'].map((name) =>
      createNodeProject(name, { testMatch: [`<rootDir>/test/${name}/**/*.test.ts`] }),
    ),
  ],
};
