import fc from 'fast-check';
import { TestDevice } from '../../../dev/testing/dataLayer/TestDevice';
import { updateFax } from '../../store';
import { ensureFirstPage, getFaxCache, loadNextPage } from './faxLoader';

const FILTERS = ['all', 'new', 'archived'];

const faultArbitrary = fc.record({
  loss: fc.constantFrom(undefined, undefined, undefined, undefined, 'response'),
  requestDelayMs: fc.nat(400),
  responseDelayMs: fc.nat(2500),
});

/** Lets syncs overtake the pages and mutation responses that are in flight. */
function shortenSyncDelay(query, fault) {
  return fault && query.has('since') ? { ...fault, responseDelayMs: 50 } : fault;
}

const ACTIONS = {
  receive: ({ server }) => server.addFax(),
  receiveMany: ({ server }) => server.addFaxes(8),
  view: ({ server }, fax) => server.changeFax(fax.id, { status: 'Viewed' }),
  toggleArchived: ({ server }, fax) => server.changeFax(fax.id, { archived: !fax.archived }),
  delete: ({ server }, fax) => server.deleteFax(fax.id),
  archiveOnDevice: (device, fax) => device.dispatch(updateFax(fax.id, { archived: true })),
  restart: device => device.start(),
  // These stay in flight while the next steps run.
  openList({ dataLayer }, _fax, filter) {
    ensureFirstPage(dataLayer.queryClient, filter).catch(() => {});
  },
  scrollList({ dataLayer }, _fax, filter) {
    loadNextPage(dataLayer.queryClient, filter).catch(() => {});
  },
};

const stepArbitrary = fc.record({
  // A reset or a restart reloads rows and would hide a wrong merge, so those are rarer.
  action: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
    { weight: 1, arbitrary: fc.constantFrom('openList', 'scrollList', 'view', 'toggleArchived') },
  ),
  faxIndex: fc.nat(80),
  filter: fc.constantFrom(...FILTERS),
  durationMs: fc.nat(900),
});

test("each list equals the server's, through late pages, resets and restarts", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    fc.array(faultArbitrary, { minLength: 60, maxLength: 80 }),
    async (steps, faults) => {
      jest.useFakeTimers();
      const device = new TestDevice();
      const { server } = device;
      server.pageSize = 30;
      server.maxSyncChangeCount = 6;
      server.addFaxes(80);
      const listAllFaxes = () => [...server.listFaxes('all'), ...server.listFaxes('archived')];
      const remainingFaults = [...faults];
      server.getFault = ({ route, id, query }) =>
        route.startsWith('PATCH') && !listAllFaxes().some(fax => fax.id === id)
          ? { refusal: { status: 404, code: 'not_found' } }
          : shortenSyncDelay(query, remainingFaults.shift());
      await device.start();

      for (const { action, faxIndex, filter, durationMs } of steps) {
        const faxes = listAllFaxes();
        await ACTIONS[action](device, faxes[faxIndex % faxes.length], filter);
        await jest.advanceTimersByTimeAsync(durationMs);
      }
      remainingFaults.length = 0;
      await jest.advanceTimersByTimeAsync(40_000);
      device.stop();

      const { queryClient } = device.dataLayer;
      for (const filter of FILTERS) {
        await ensureFirstPage(queryClient, filter);
        while (getFaxCache(queryClient).ranges[filter].oldest) {
          const actual = device.listFaxes(filter);
          expect(actual).toEqual(server.listFaxes(filter).slice(0, actual.length));
          await loadNextPage(queryClient, filter);
        }
        expect(device.listFaxes(filter)).toEqual(server.listFaxes(filter));
      }
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 60, endOnFailure: true });
}, 60_000);
