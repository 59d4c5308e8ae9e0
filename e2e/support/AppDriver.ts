import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceState } from '../../dev/fakes/deviceState';
import type {} from '../../dev/preview/globals';
import { API_URL } from './addresses';

const API_REQUEST_PATTERN = `${API_URL}/**`;

// The app writes its query cache at most once a second.
const CACHE_WRITE_DELAY_MS = 1100;

export type TabName = 'Inbox' | 'Sent' | 'Activity' | 'Bulletins' | 'Settings';

/** One device with the app on it. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async start(): Promise<void> {
    await this.page.goto('/preview?view=app');
  }

  /** Ends the app and starts it again. Its storage and the fakes' switches remain. */
  async restart(): Promise<void> {
    await this.page.evaluate(
      delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
      CACHE_WRITE_DELAY_MS,
    );
    await this.page.reload();
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) });
  }

  async openTab(name: TabName): Promise<void> {
    await this.getTab(name).click();
  }

  async waitForTabs(): Promise<void> {
    await expect(this.getTab('Inbox')).toBeVisible();
  }

  /** Resolves when a held poll returns, by which time the app has finished its start-up calls. */
  async waitForIdleSync(): Promise<void> {
    await this.page.waitForResponse(response => response.url().includes('timeoutSeconds=5'));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Ignores the screens that are mounted behind the visible one. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.fakeControls.getState());
  }

  async setDeviceState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(state => window.fakeControls.setState(state), changes);
  }

  async openLink(url: string): Promise<void> {
    await this.page.evaluate(link => window.fakeControls.openLink(link), url);
  }

  async openNotification(faxId: string): Promise<void> {
    await this.page.evaluate(id => window.fakeControls.openNotification(id), faxId);
  }

  /** Lasts through a restart. */
  async goOffline(): Promise<void> {
    await this.page.route(API_REQUEST_PATTERN, route => route.abort('internetdisconnected'));
    await this.setDeviceState({ isOnline: false });
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(API_REQUEST_PATTERN);
    await this.setDeviceState({ isOnline: true });
  }

  /** Sends the app to the background, moves the clock on by `durationMs`, and returns to it. */
  async switchAwayAndBack(durationMs = 0): Promise<void> {
    await this.page.evaluate(elapsedMs => {
      // react-native-web derives AppState from the document's visibility.
      function setVisibility(value: DocumentVisibilityState): void {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
      setVisibility('hidden');
      const getEarlierTime = Date.now;
      Date.now = () => getEarlierTime() + elapsedMs;
      setVisibility('visible');
    }, durationMs);
  }
}
