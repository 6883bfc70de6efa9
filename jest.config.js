const inNode = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '<rootDir>/tests/setup/esbuildTransform.js' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,reader,scripts}/**/*.test.ts', '<rootDir>/tests/receipts/**/*.test.ts'],
    },
    { ...inNode, displayName: 'api', testMatch: ['<rootDir>/server/**/*.test.ts', '<rootDir>/tests/api/**/*.test.ts'] },
    {
      displayName: 'app',
      preset: 'jest-expo',
      // Their builds are ES modules, which Jest can't require.
      moduleNameMapper: {
        '^@react-navigation/([\\w-]+)$': '<rootDir>/node_modules/@react-navigation/$1/src/index.tsx',
        '^nanoid/non-secure$': '<rootDir>/node_modules/nanoid/non-secure/index.cjs',
      },
      modulePathIgnorePatterns: ['<rootDir>/dist'],
      setupFiles: ['<rootDir>/tests/setup/app.ts'],
      testMatch: ['<rootDir>/{components,contexts,hooks,locales,navigation,repositories,screens,services,utils}/**/*.test.{ts,tsx}'],
    },
    { ...inNode, displayName: 'system', testMatch: ['<rootDir>/tests/{system,released}/**/*.test.ts'] },
    { ...inNode, displayName: 'browser', testMatch: ['<rootDir>/tests/browser/**/*.test.ts'] },
  ],
};
