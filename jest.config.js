import { createRequire } from 'node:module';

const defineProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.jsx'],
  setupFiles: ['<rootDir>/test/app/support/nativeMocks.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  // uuid's React Native entry is an ES module, which Jest loads only as its CommonJS build.
  moduleNameMapper: { '^uuid$': createRequire(import.meta.url).resolve('uuid') },
  fakeTimers: { enableGlobally: true },
});

export default {
  projects: ['ios', 'android'].map(defineProject),
  // The first render in a worker also compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
};
