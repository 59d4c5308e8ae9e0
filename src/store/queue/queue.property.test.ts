import fc from 'fast-check';
import { TestDevice } from '../../../dev/testing/dataLayer/TestDevice';
import { addNote, openDraft, sendDraft, updateFax } from '..';

const FAX_COUNT = 3;

const faultArbitrary = fc.record({
  loss: fc.constantFrom(undefined, undefined, 'request', 'response'),
  refusal: fc.constantFrom(undefined, undefined, undefined, { status: 503, code: 'unavailable' }),
  responseDelayMs: fc.nat(1500),
});

const stepArbitrary = fc.record({
  kind: fc.constantFrom('note', 'reply', 'archive', 'unarchive', 'restart', 'offline', 'online'),
  faxIndex: fc.nat(FAX_COUNT - 1),
  // At least the time that the write needs to reach the disk.
  durationMs: fc.integer({ min: 30, max: 2000 }),
});

async function runStep(device, { kind }, fax, text) {
  if (kind === 'note') {
    device.dispatch(addNote(fax.id, text));
  } else if (kind === 'reply') {
    const draft = device.dispatch(openDraft({ replyToFaxId: fax.id, coverText: text }));
    device.dispatch(sendDraft(draft.id, fax.remoteNumber));
  } else if (kind === 'archive' || kind === 'unarchive') {
    device.dispatch(updateFax(fax.id, { archived: kind === 'archive' }));
  } else if (kind === 'restart') {
    await device.start();
  } else {
    device.setOnline(kind === 'online');
  }
}

test('each write is applied once and in order per fax, through failures and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 25, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 40, size: 'max' }),
    async (steps, faults) => {
      jest.useFakeTimers();
      const device = new TestDevice();
      const { server } = device;
      const faxes = server.addFaxes(FAX_COUNT);
      const expected = faxes.map(() => ({ texts: [], archived: false }));
      device.diskDelayMs = 3;
      await device.start();
      await jest.advanceTimersByTimeAsync(2000);
      const remainingFaults = [...faults];
      server.getFault = () => remainingFaults.shift();

      for (const [index, step] of steps.entries()) {
        await runStep(device, step, faxes[step.faxIndex], `write ${index}`);
        await jest.advanceTimersByTimeAsync(step.durationMs);
        if (step.kind === 'note' || step.kind === 'reply') {
          expected[step.faxIndex].texts.push(`write ${index}`);
        } else if (step.kind.endsWith('archive')) {
          expected[step.faxIndex].archived = step.kind === 'archive';
        }
      }
      remainingFaults.length = 0;
      device.setOnline(true);
      await jest.advanceTimersByTimeAsync(40_000);
      device.stop();

      const actual = faxes.map(fax => ({
        texts: server.appliedWrites
          .filter(({ id, body }) => (id || body.replyToFaxId) === fax.id)
          .flatMap(({ body }) => body.text ?? body.coverText ?? []),
        archived: server.listFaxes('archived').some(({ id }) => id === fax.id),
      }));
      expect(actual).toEqual(expected);
      expect(device.state).toMatchObject({ queue: [], drafts: [], notices: [] });
      expect(device.listFaxes('all')).toEqual(server.listFaxes('all'));
    },
  );
  await fc.assert(property, { seed: 20270111, numRuns: 50 });
}, 60_000);
