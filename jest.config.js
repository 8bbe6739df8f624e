/** The tests that need React Native, run once as iOS and once as Android. */

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => {
    const { watchPlugins, transform, setupFiles, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [, babel] = transform['\\.[jt]sx?$'];
    return {
      ...require('jest-expo/jest-preset'),
      ...preset,
      roots: ['app', 'src', 'tests/phone'],
      testMatch: [`**/*.test.ts`, `**/*.test.${platform}.ts`],
      setupFiles,
      setupFilesAfterEnv: ['./tests/phone/support/libraries.ts'],
      transform: {
        ...transform,
        '\\.[jt]sx?$': ['babel-jest', { ...babel, presets: ['expo/internal/babel-preset'] }],
        '\\.pack$': './tests/phone/support/assetPath.js',
      },
    };
  }),
};
