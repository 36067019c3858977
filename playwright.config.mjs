import {defineConfig} from '@playwright/test';
import getPort from 'get-port';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(name => which.sync(name, {nothrow: true})).find(
      Boolean,
    )
  );
}

// Workers load this file again, and inherit the ports through the environment.
process.env.E2E_API_PORT ??= await getPort();
process.env.E2E_PREVIEW_PORT ??= await getPort();
const {E2E_API_PORT, E2E_PREVIEW_PORT} = process.env;
const apiUrl = `http://127.0.0.1:${E2E_API_PORT}`;
const previewUrl = `http://localhost:${E2E_PREVIEW_PORT}`;

export default defineConfig({
  outputDir: 'out/playwright',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Tests share one server, whose database and clock each of them resets.
  workers: 1,
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    apiUrl,
    baseURL: previewUrl,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromium()},
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/London',
    viewport: {width: 390, height: 844},
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js'},
    {name: 'screenshots', testDir: 'e2e/scenes', testMatch: '*.scenes.js'},
    {
      name: 'gallery',
      testDir: 'e2e/gallery',
      testMatch: '*.gallery.js',
      use: {deviceScaleFactor: 2},
    },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.bench.js',
      timeout: 600_000,
      use: {actionTimeout: 60_000},
    },
  ],
  webServer: [
    {
      name: 'api',
      command: `.venv/bin/python -m dev.e2e --port ${E2E_API_PORT}`,
      cwd: 'server',
      url: `${apiUrl}/health`,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: {signal: 'SIGTERM', timeout: 15_000},
      timeout: 120_000,
    },
    {
      name: 'preview',
      command: `npx vite build dev/preview --logLevel error && npx vite preview dev/preview --port ${E2E_PREVIEW_PORT}`,
      env: {VITE_API_URL: apiUrl},
      url: previewUrl,
      timeout: 120_000,
    },
  ],
});
