import { DevSettings } from 'react-native';
import { callApi } from '../../src/api/client';
import { listFaxes } from '../../src/api/generated';
import { BILLING_MODES, type BillingControls } from '../fakes/fakeBilling';
import type { PushControls } from '../fakes/fakePush';

export function addDevMenuItems(controls: BillingControls & PushControls): void {
  for (const mode of BILLING_MODES) {
    DevSettings.addMenuItem(`Billing: ${mode}`, () => controls.setBillingMode(mode));
  }
  DevSettings.addMenuItem('Push: open the newest fax', async () => {
    const [newestFax] = (await callApi(() => listFaxes())).faxes;
    if (newestFax) {
      controls.openNotification(newestFax.id);
    }
  });
}
