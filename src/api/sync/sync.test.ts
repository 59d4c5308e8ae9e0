import { focusManager } from '@tanstack/react-query';
import { createIndexedFax } from '../../../dev/testing/dataLayer/fixtures';
import { TestDevice } from '../../../dev/testing/dataLayer/TestDevice';
import { CACHE_STORAGE_KEY } from '../cachePersistence';
import { loadImage } from '../files';
import { EMPTY_FAX_CACHE, mergeFaxes, PERSISTED_ROWS_PER_LIST, removeFaxes } from './faxCache';
import { getCachedProfile, loadNextPage } from './faxLoader';
import { faxArrivals } from './syncChanges';
import { getSyncStatus } from './syncStatus';

describe('merging', () => {
  test('an older version does not replace a newer one', () => {
    const cache = mergeFaxes(EMPTY_FAX_CACHE, [createIndexedFax(1, { version: 5 })]);
    expect(mergeFaxes(cache, [createIndexedFax(1, { version: 4 })])).toBe(cache);
  });

  test('a late response does not restore a deleted fax', () => {
    const cache = removeFaxes(EMPTY_FAX_CACHE, [createIndexedFax(1).id]);
    expect(mergeFaxes(cache, [createIndexedFax(1)]).faxes).toEqual([]);
  });

  test('rows are ordered by microsecond, then by ID', () => {
    const expected = [
      createIndexedFax(1, { receivedAt: '2027-01-01T00:00:00.00025Z' }),
      createIndexedFax(3, { receivedAt: '2027-01-01T00:00:00Z' }),
      createIndexedFax(2, { receivedAt: '2027-01-01T01:00:00+01:00' }),
    ];
    expect(mergeFaxes(EMPTY_FAX_CACHE, [...expected].reverse()).faxes).toEqual(expected);
  });
});

describe('the sync loop', () => {
  let device, server, faxes;
  const advance = (ms = 100) => jest.advanceTimersByTimeAsync(ms);
  const countRequests = isSync =>
    server.listRequests('GET /faxes').filter(({ query }) => query.has('since') === isSync).length;

  async function startDevice(faxCount) {
    jest.useFakeTimers();
    device = new TestDevice();
    server = device.server;
    faxes = server.addFaxes(faxCount);
    await device.start();
    await advance(2000);
  }

  async function loadPages(pageCount) {
    for (let index = 0; index < pageCount; index++) {
      await loadNextPage(device.dataLayer.queryClient, 'all');
    }
  }

  afterEach(() => device.stop());

  test('a change to a list 200 pages deep requests no page and replaces one row', async () => {
    await startDevice(10_000);
    await loadPages(199);
    const previousRows = new Set(device.listFaxes('all'));
    const expectedRequestCount = countRequests(false);
    server.changeFax(faxes[5].id, { status: 'Viewed' });
    await advance();
    expect(previousRows.size).toBe(10_000);
    expect(device.listFaxes('all').filter(fax => !previousRows.has(fax))).toHaveLength(1);
    expect(countRequests(false)).toBe(expectedRequestCount);
  }, 30_000);

  test('the persisted cache is bounded, and is restored without a request', async () => {
    await startDevice(1000);
    await loadPages(19);
    await advance(2000);
    device.setOnline(false);
    server.requests.length = 0;
    await device.start();
    const expected = server.listFaxes('all').slice(0, PERSISTED_ROWS_PER_LIST);
    expect(device.listFaxes('all')).toEqual(expected);
    expect(device.disk.get(CACHE_STORAGE_KEY).length).toBeLessThan(30_000);
    expect(server.requests).toEqual([]);
  });

  test('cached data survives a second offline launch, after its refetch failed', async () => {
    await startDevice(1);
    device.setOnline(false);
    await device.start();
    await advance(5000);
    await device.start();
    expect(getCachedProfile(device.dataLayer.queryClient)).toEqual(server.profile);
  });

  test('a corrupt cache is discarded', async () => {
    await startDevice(1);
    // The library logs the parse failure.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    device.disk.set(CACHE_STORAGE_KEY, '{"buster":');
    await device.start();
    await advance();
    expect(device.listFaxes('all')).toEqual(faxes);
  });

  test('a deletion removes the row and its images', async () => {
    await startDevice(1);
    await loadImage(device.fakes.services.files, {
      faxId: faxes[0].id,
      remoteNumber: faxes[0].remoteNumber,
      pageNumber: 1,
    });
    server.deleteFax(faxes[0].id);
    await advance();
    expect(device.listFaxes('all')).toEqual([]);
    expect(await device.listFilePaths()).toEqual([]);
  });

  test('only a new fax that is not spam is announced', async () => {
    await startDevice(60);
    const listener = jest.fn();
    const unsubscribe = faxArrivals.subscribe(listener);
    const expected = server.addFax();
    server.addFax({ category: 'Spam', hidden: true });
    server.changeFax(faxes[0].id, { pages: 2 });
    server.changeFax(faxes[59].id, { pages: 2 });
    await advance();
    unsubscribe();
    expect(listener.mock.calls).toEqual([[expected]]);
  });

  test('a workspace change refreshes the profile', async () => {
    await startDevice(0);
    server.profile.workspace.isCredentialRefused = true;
    server.announceWorkspaceChange();
    await advance();
    expect(getCachedProfile(device.dataLayer.queryClient)).toEqual(server.profile);
  });

  test('nothing is polled in the background, and the foreground catches up', async () => {
    await startDevice(0);
    focusManager.setFocused(false);
    const expectedRequestCount = countRequests(true);
    await advance(60_000);
    expect(countRequests(true)).toBe(expectedRequestCount);
    const fax = server.addFax();
    focusManager.setFocused(true);
    await advance();
    expect(device.listFaxes('all')).toEqual([fax]);
  });

  test('an outage is reported, polled with backoff, and cleared on recovery', async () => {
    await startDevice(0);
    server.getFault = () => ({ loss: 'request' });
    server.requests.length = 0;
    await advance(60_000);
    expect(getSyncStatus(device.dataLayer.queryClient).isServerReachable).toBe(false);
    expect(countRequests(true)).toBeLessThan(8);
    server.getFault = () => undefined;
    await advance(30_000);
    expect(getSyncStatus(device.dataLayer.queryClient).isServerReachable).toBe(true);
  });
});
