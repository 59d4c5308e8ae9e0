import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { createDevApi, type DevApi } from '../../dev/devApi';
import { DEVICE_STATE_KEY, type DeviceState } from '../../dev/fakes/deviceState';
import { getSecureStorageKey } from '../../dev/fakes/fakeSystem';
import { API_URL, METRO_URL } from './addresses';
import { AppDriver } from './AppDriver';
import { TestWorkspace } from './TestWorkspace';

// Chromium's own log of an HTTP refusal or a blocked request.
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

export interface LaunchOptions {
  /** A session token. Without one, the app starts signed out. */
  token?: string;
  device?: Partial<DeviceState>;
  /** Further keys and values of the device's storage. */
  storage?: Record<string, string>;
  viewport?: { width: number; height: number };
}

interface Fixtures {
  devApi: DevApi;
  workspace: TestWorkspace;
  /** Starts the app on a new device. The test fails if that app logs an error or a warning. */
  launchApp: (options?: LaunchOptions) => Promise<AppDriver>;
  ownerApp: AppDriver;
  memberApp: AppDriver;
}

function recordConsoleProblems(page: Page, problems: string[]): void {
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push(message.text());
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  devApi: createDevApi(API_URL),

  workspace: async ({ devApi }, provide) => {
    await provide(new TestWorkspace(devApi, await devApi.createWorkspace()));
  },

  launchApp: async ({ browser, viewport: defaultViewport }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async ({ token, device = {}, storage = {}, viewport = defaultViewport } = {}) => {
      const localStorage = [
        { name: DEVICE_STATE_KEY, value: JSON.stringify(device) },
        ...Object.entries(storage).map(([name, value]) => ({ name, value })),
        ...(token ? [{ name: getSecureStorageKey('sessionToken'), value: token }] : []),
      ];
      const context = await browser.newContext({
        viewport,
        storageState: { cookies: [], origins: [{ origin: METRO_URL, localStorage }] },
      });
      contexts.push(context);
      const app = new AppDriver(await context.newPage());
      recordConsoleProblems(app.page, consoleProblems);
      await app.start();
      return app;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleProblems, 'Console errors and warnings').toEqual([]);
  },

  ownerApp: async ({ launchApp, workspace }, provide) => {
    const app = await launchApp({ token: workspace.owner.token });
    await app.waitForTabs();
    await provide(app);
  },

  memberApp: async ({ launchApp, workspace }, provide) => {
    const app = await launchApp({ token: workspace.member.token });
    await app.waitForTabs();
    await provide(app);
  },
});

export { expect };
