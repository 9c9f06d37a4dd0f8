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
  'htmlparser2',
  'pure-rand',
];

const inNode = {
  testEnvironment: 'node',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${esModules.join('|')})/)`],
  moduleNameMapper,
  modulePathIgnorePatterns,
};

/** The app as a phone runs it: the platform's files, no more than Hermes offers, and stand-ins for native code. */
function onPhone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = preset.transform['\\.[jt]sx?$'];
  const reactNative = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@sentry',
    'sonner-native',
    'lucide-react-native',
    'standard-navigation',
    'mingo',
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/phone/environment.js',
    testMatch: ['<rootDir>/test/phone/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
    resolver: '<rootDir>/test/phone/resolver.js',
    transform: { '\\.mjs$': babel, '\\.po$': '<rootDir>/test/phone/poTransformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...reactNative, ...esModules].join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...moduleNameMapper,
      // Metro takes these packages' browser builds.
      '^joi$': 'joi/dist/joi-browser.min.js',
      '^papaparse$': 'papaparse/papaparse.min.js',
    },
    modulePathIgnorePatterns,
  };
}

module.exports = {
  projects: [
    {
      ...inNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,model,script,test,bench}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/(phone|builds)/'],
    },
    { ...inNode, displayName: 'builds', testMatch: ['<rootDir>/test/builds/*.test.ts'] },
    onPhone('ios'),
    onPhone('android'),
  ],
};
