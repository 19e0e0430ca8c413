import { join } from 'node:path';

const BABEL_CONFIG_PATH = join(import.meta.dirname, 'app/babel.config.js');

export default {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { configFile: BABEL_CONFIG_PATH, caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
  })),
};
