import { defineConfig } from '@playwright/test';

import { API_URL, API_PORT, DATABASE_URL, findChromium, WEB_URL } from './e2e/support/environment';

// Test code and the browser must agree on today's date.
process.env.TZ = 'Europe/Warsaw';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKER_COUNT ?? 2),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: 'pl-PL',
    timezoneId: 'Europe/Warsaw',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts' },
  ],
  webServer: [
    {
      command: 'npm run --silent dev:server -- --reset',
      url: `${API_URL}/health`,
      env: { API_PORT, DATABASE_URL },
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    { command: 'npx tsx e2e/support/serveWebBuild.ts', url: WEB_URL, timeout: 900_000 },
  ],
});
