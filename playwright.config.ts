import { defineConfig } from '@playwright/test';
import { sync as findOnPath } from 'which';

const STATIC_PREVIEW_PORT = 8090;

const executablePath =
  process.env.CHROMIUM_PATH ??
  findOnPath('chromium', { nothrow: true }) ??
  findOnPath('chromium-browser', { nothrow: true }) ??
  undefined;

/** Set to a running `expo start` to skip the export of the static preview. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testMatch: '*.bench.ts', workers: 1 },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
    },
  ],
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Africa/Nairobi',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `tsx dev/preview/serve.ts ${STATIC_PREVIEW_PORT}`,
        port: STATIC_PREVIEW_PORT,
        timeout: 600_000,
      },
});
