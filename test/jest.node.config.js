import { fromRoot } from '../dev/stack/root.js';

// These run as real ES modules, just as the functions do when deployed.
const project = (name, options) => ({
  displayName: name,
  rootDir: fromRoot(),
  roots: [`test/${name}`],
  transform: {},
  ...options,
});

export default {
  testTimeout: 180 * 1000,
  maxWorkers: 2,
  projects: [
    project('domain'),
    project('rules'),
    project('functions', {
      setupFilesAfterEnv: ['./test/support/enforceIndexes.js'],
    }),
    project('release'),
  ],
};
