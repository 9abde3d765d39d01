import { fromRoot } from '../../dev/stack/root.js';
import { launchOptions, PHONE } from '../support/chromium.js';

export default {
  outputDir: fromRoot('test-results/e2e'),
  reporter: [
    ['list'],
    ['json', { outputFile: fromRoot('test-results/e2e.json') }],
  ],
  // The tests share one carrier, whose faults and sweeps reach every company.
  workers: 1,
  forbidOnly: true,
  timeout: 180 * 1000,
  expect: { timeout: 30 * 1000 },
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 30 * 1000,
    screenshot: 'only-on-failure',
  },
};
