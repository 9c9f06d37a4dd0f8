const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.toolchain', '<rootDir>/.cache', '<rootDir>/dist'];

// These ship only as ES modules, which Jest must transform.
const esModules = ['@lingui', '@messageformat', 'htmlparser2', 'entities', 'dom.*', 'fast-png', 'iobuffer', '@exodus'];

module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,model,script,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/phone/'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')})/)`],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
  ],
};
