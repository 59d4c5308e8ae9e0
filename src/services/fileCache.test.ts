import fc from 'fast-check';
import { selectEvictions } from './fileCache';

const entriesArbitrary = fc.array(
  fc.record({ path: fc.string(), sizeBytes: fc.nat(100), storedAtMs: fc.nat(1000) }),
);

function assertForEvictions(assertion) {
  fc.assert(
    fc.property(entriesArbitrary, fc.nat(500), (entries, maxBytes) => {
      const evicted = selectEvictions(entries, maxBytes);
      assertion({ evicted, kept: entries.filter(entry => !evicted.includes(entry)), maxBytes });
    }),
    { seed: 1 },
  );
}

test('the kept entries fit the limit', () => {
  assertForEvictions(({ kept, maxBytes }) => {
    expect(kept.reduce((total, entry) => total + entry.sizeBytes, 0)).toBeLessThanOrEqual(maxBytes);
  });
});

test('no evicted entry is newer than a kept one', () => {
  assertForEvictions(({ evicted, kept }) => {
    const newestEvictedMs = Math.max(...evicted.map(entry => entry.storedAtMs));
    expect(kept.filter(entry => entry.storedAtMs < newestEvictedMs)).toEqual([]);
  });
});
