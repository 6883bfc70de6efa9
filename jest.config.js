const inNode = {
  testEnvironment: 'node',
  runtime: '<rootDir>/tests/setup/SharingRuntime.js',
  transform: { '\\.tsx?$': '<rootDir>/tests/setup/esbuildTransform.js' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  // Looking up a global is slow in Jest's sandbox, and PGlite, Drizzle and the reader use these in their tightest loops.
  // String and Number can't join them, since css-tree declares its own.
  sandboxInjectedGlobals: [
    ...['Array', 'ArrayBuffer', 'DataView', 'Uint8Array', 'Buffer', 'Map', 'Set', 'Promise'],
    ...['Math', 'Object', 'Reflect', 'Symbol'],
  ],
};

// The API test files that run a second time, on PostgreSQL. Name a file here when its result can differ there.
const ALSO_ON_POSTGRES = [
  // Races and locks, which the embedded database's one connection hides.
  ...['changes', 'history', 'importMembers', 'inbox', 'promos', 'schedule', 'signIn', 'support', 'vouchers'],
  // The driver's handling of values: odd ones, and each raw or prepared statement that no file above runs.
  ...['audit', 'events', 'health', 'images', 'importing', 'ledger', 'profile', 'reports', 'search', 'SteadyClock'],
];

// Those that `npm test` runs on PostgreSQL alone. They are slow on the embedded database, where other files run their raw SQL.
const RATHER_ON_POSTGRES = [
  ...['access', 'allowance', 'asOneConnection', 'badInput', 'bonuses', 'claimQueue', 'confirmations', 'malls', 'model', 'oversight'],
  ...['person', 'pointsReport', 'receipts', 'repeats', 'reversal', 'review', 'rewards', 'team', 'tills', 'wording'],
];

const apiTests = name => [`<rootDir>/server/**/${name}.test.ts`, `<rootDir>/tests/api/**/${name}.test.ts`];

module.exports = {
  testTimeout: 60_000,
  testSequencer: '<rootDir>/tests/setup/LongestFirst.js',
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,reader,scripts}/**/*.test.ts', '<rootDir>/tests/receipts/**/*.test.ts'],
    },
    {
      ...inNode,
      displayName: 'api',
      testMatch: apiTests('*'),
      testPathIgnorePatterns: process.env.TEST_BESIDE_POSTGRES ? RATHER_ON_POSTGRES.map(name => `/${name}\\.test\\.ts$`) : [],
    },
    {
      ...inNode,
      displayName: 'postgres',
      testMatch: [...ALSO_ON_POSTGRES, ...RATHER_ON_POSTGRES].flatMap(apiTests),
      globalSetup: '<rootDir>/tests/setup/startPostgres.ts',
      globalTeardown: '<rootDir>/tests/setup/stopPostgres.ts',
      setupFiles: ['<rootDir>/tests/setup/usePostgres.ts'],
    },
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
      setupFilesAfterEnv: ['<rootDir>/tests/setup/patience.ts'],
      testMatch: ['<rootDir>/{components,contexts,hooks,locales,navigation,repositories,screens,services,utils}/**/*.test.{ts,tsx}'],
    },
    { ...inNode, displayName: 'system', testMatch: ['<rootDir>/tests/{system,released}/**/*.test.ts'] },
    { ...inNode, displayName: 'browser', testMatch: ['<rootDir>/tests/browser/**/*.test.ts'] },
  ],
};
