import {defineConfig} from '@playwright/test';
import which from 'which';
import {getServerUrl, HOST} from './dev/config';
import {TEST_TIME_ZONE} from './tests/support/factories';

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  workers: 2,
  timeout: 240_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: getServerUrl('preview'),
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: TEST_TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--font-render-hinting=none',
        '--autoplay-policy=no-user-gesture-required',
        // No host name resolves, so the browser can reach only the loopback servers.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}`,
      ],
    },
  },
  projects: [
    // tests/support/retryListenerTests.ts gives the reason for the retries.
    {name: 'e2e', testDir: 'tests/e2e', testMatch: '*.e2e.ts', retries: 2},
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.screenshots.ts',
    },
  ],
});
