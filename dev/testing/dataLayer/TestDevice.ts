import type { Fax, FaxFilter } from '../../../src/api';
import type { KeyValueStorage } from '../../../src/api/cachePersistence';
import { client } from '../../../src/api/generated/client.gen';
import { selectRange } from '../../../src/api/sync/faxCache';
import { matchesFilter } from '../../../src/api/sync/faxFilters';
import { getFaxCache } from '../../../src/api/sync/faxLoader';
import { startDataLayer, type DataLayer } from '../../../src/store/dataLayer';
import type { AppDispatch, RootState } from '../../../src/store/store';
import { createFakeServices, createMemoryHost, getSecureStorageKey } from '../../fakes';
import { StandInServer } from './StandInServer';

/** A signed-in phone that runs the data layer against a stand-in server, without any UI. */
export class TestDevice {
  readonly server = new StandInServer();
  readonly host = createMemoryHost();
  readonly fakes = createFakeServices({ host: this.host });
  readonly disk = new Map<string, string>();
  /** How long a write takes to reach `disk`. One that a crash interrupts is lost. */
  diskDelayMs = 0;
  private process?: { dataLayer: DataLayer; controller: AbortController };

  constructor() {
    this.host.storage.setItem(getSecureStorageKey('sessionToken'), 'token');
    client.setConfig({ adapter: this.server.adapter });
  }

  get dataLayer(): DataLayer {
    if (!this.process) {
      throw new Error('TestDevice.start must be called first');
    }
    return this.process.dataLayer;
  }

  get state(): RootState {
    return this.dataLayer.store.getState();
  }

  get dispatch(): AppDispatch {
    return this.dataLayer.store.dispatch;
  }

  /** Launches the app. If it is running, it first ends as in a crash. */
  async start(): Promise<void> {
    this.stop();
    const controller = new AbortController();
    const storage = this.createStorage(controller.signal);
    this.process = { controller, dataLayer: await startDataLayer(this.fakes.services, storage) };
  }

  stop(): void {
    this.process?.controller.abort();
    this.process?.dataLayer.stop();
  }

  setOnline(isOnline: boolean): void {
    this.fakes.controls.setState({ isOnline });
  }

  /** Returns the cached rows of `filter`, without pending writes. */
  listFaxes(filter: FaxFilter): Fax[] {
    const cache = getFaxCache(this.dataLayer.queryClient);
    return selectRange(cache, filter).filter(fax => matchesFilter(fax, filter));
  }

  async listFilePaths(): Promise<string[]> {
    return (await this.host.fileRecords.list()).map(({ path }) => path);
  }

  private createStorage(signal: AbortSignal): KeyValueStorage {
    return {
      getItem: async key => this.disk.get(key) ?? null,
      removeItem: async key => {
        this.disk.delete(key);
      },
      setItem: (key, value) =>
        new Promise(resolve =>
          setTimeout(() => {
            // After a crash the promise never settles, so the old process runs no further.
            if (!signal.aborted) {
              this.disk.set(key, value);
              resolve();
            }
          }, this.diskDelayMs),
        ),
    };
  }
}
