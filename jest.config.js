const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.toolchain', '<rootDir>/.cache', '<rootDir>/dist'];

// These ship only as ES modules, which Jest must transform.
const esModules = [
  '@exodus',
  '@formatjs',
  '@lingui',
  '@messageformat',
  'dom.*',
  'entities',
  'fast-check',
  'fast-png',
  'htmlparser2',
  'iobuffer',
  'pure-rand',
];

const inNode = {
  testEnvironment: 'node',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')})/)`],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

module.exports = {
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,model,script,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(phone|builds)/'],
    },
    { ...inNode, displayName: 'builds', testMatch: ['<rootDir>/test/builds/*.test.ts'] },
  ],
};
