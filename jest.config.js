/** Dependencies that ship only as ES modules, which Jest has to transform. */
const esModulePackages = [
  'node-diff3',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
];

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,editor,test}/**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esModulePackages.join('|')}|`),
    ),
    moduleNameMapper: {
      // Jest 29 misreads the two-wildcard pattern in chrono-node's `exports`; Node and Metro do not.
      '^chrono-node/en$': require.resolve('chrono-node/en'),
      // Metro uses this source; the compiled copy lacks its worklets and logs an error per row.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
