import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const config: PlaywrightTestConfig = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results/screenshots'),
  timeout: 900_000,
  use: { ...baseConfig.use, colorScheme: 'dark' },
  webServer: [baseConfig.webServer ?? []].flat().map(server => ({
    ...server,
    cwd: PROJECT_DIRECTORY,
    command: server.command.replace(' -sample=false', ''),
    // The sample's office hours are in the server's time zone.
    env: { ...server.env, TZ: baseConfig.use!.timezoneId! },
  })),
};

export default config;
