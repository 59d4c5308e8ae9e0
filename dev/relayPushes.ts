import type { PushService } from '../src/services';
import type { DevApi } from './devApi';
import type { DeviceStore } from './fakes/deviceState';
import type { PushControls } from './fakes/fakePush';

const POLL_INTERVAL_MS = 1500;

/** Stands in for APNs and FCM: delivers what the dev server's gateway caught for this device. */
export function relayPushes(
  devApi: DevApi,
  push: PushService,
  controls: PushControls & DeviceStore,
): void {
  let relayedCount = 0;

  async function relayNewPushes(): Promise<void> {
    const registration = await push.register();
    if (registration.status !== 'registered' || !controls.getState().isOnline) {
      return;
    }
    const pushes = await devApi.listPushes(registration.token);
    for (const { title, message, data } of pushes.slice(relayedCount)) {
      if (data?.faxId) {
        controls.emitPushMessage(data.faxId, { title, body: message });
      }
    }
    relayedCount = pushes.length;
  }

  function scheduleRelay(): void {
    // A failure means that the dev server is starting, so it is retried like any other poll.
    setTimeout(() => relayNewPushes().then(scheduleRelay, scheduleRelay), POLL_INTERVAL_MS);
  }
  scheduleRelay();
}
