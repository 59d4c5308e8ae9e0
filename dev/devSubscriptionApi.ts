import { subscriptionApi } from '../src/api';
import { callApi } from '../src/api/client';
import { getProfile } from '../src/api/generated';
import type { DevApi } from './devApi';
import type { DevSubscriptionApi } from './fakes';

/** Lets the fake store change the signed-in workspace's subscription on the dev server. */
export function createDevSubscriptionApi(devApi: DevApi): DevSubscriptionApi {
  return {
    ...subscriptionApi,
    async setSubscription(change) {
      const { workspace } = await callApi(() => getProfile());
      if (workspace === undefined) {
        throw new Error('setSubscription requires a signed-in account with a workspace');
      }
      await devApi.setSubscription(workspace.id, change);
    },
  };
}
