// Dates in tests are those of a Polish grower, on any machine.
process.env.TZ = 'Europe/Warsaw';

const commonOptions = {
  roots: ['app', 'src', 'dev', 'modules', 'plugins', 'scripts', 'test']
    .filter((directory) => require('node:fs').existsSync(`${__dirname}/${directory}`))
    .map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^expo-crypto$': '<rootDir>/test/expoCrypto.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};

function createScreenProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setupScreens.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'domain',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
