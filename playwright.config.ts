import { execFileSync, spawnSync } from 'node:child_process';
import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import { API_ADDRESS, API_URL, DATABASE_URL, METRO_PORT, METRO_URL } from './e2e/support/addresses';

const START_TIMEOUT_MS = 300_000;

// With E2E_REUSE_SERVERS=1, the tests use an `npm run dev` that already listens on their ports.
const reuseExistingServer = process.env.E2E_REUSE_SERVERS === '1';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export function createWebServers(
  previewBuild: 'development' | 'production',
): PlaywrightTestConfig['webServer'] {
  return [
    {
      name: 'server',
      command: 'go -C server run ./dev -reset -sample=false',
      cwd: __dirname,
      env: { DATABASE_URL, HTTP_ADDR: API_ADDRESS },
      url: `${API_URL}/healthz`,
      timeout: START_TIMEOUT_MS,
      reuseExistingServer,
    },
    {
      name: 'metro',
      command: 'npm run dev:metro',
      cwd: __dirname,
      env: { RCT_METRO_PORT: METRO_PORT, HTTP_ADDR: API_ADDRESS, PREVIEW_BUILD: previewBuild },
      // Waiting for the bundle builds it once, before the first test.
      url: `${METRO_URL}/dev/preview/index.bundle?platform=web&dev=${previewBuild === 'development'}`,
      timeout: START_TIMEOUT_MS,
      reuseExistingServer,
    },
  ];
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Tesseract is optional for a developer. CI installs it.
  grepInvert: spawnSync('tesseract', ['--version']).error ? /@tesseract/ : undefined,
  retries: 0,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: METRO_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
      ],
    },
  },
  webServer: createWebServers('development'),
});
