import { addDays } from 'date-fns';
import type { BillingService, SubscriptionApi, SubscriptionState } from '../../src/services';
import type { DeviceStore } from './deviceState';

const TRIAL_DAYS = 30;
const SLOW_DELAY_MS = 4000;

type BillingMode = SubscriptionState['state'] | 'failing' | 'slow';

export type SubscriptionChange = Pick<SubscriptionState, 'state' | 'trialEndsAt'>;

export interface DevSubscriptionApi extends SubscriptionApi {
  /** Calls `PUT /dev/workspaces/{id}/subscription`, so that the server's 402 agrees. */
  setSubscription(change: SubscriptionChange): Promise<void>;
}

export interface BillingControls {
  /** `failing` and `slow` keep the subscription as it is; the other modes set it. */
  setBillingMode(mode: BillingMode): Promise<void>;
}

function createChange(state: SubscriptionState['state']): SubscriptionChange {
  if (state === 'trial' || state === 'expired') {
    const remainingDays = state === 'trial' ? TRIAL_DAYS : -1;
    return { state, trialEndsAt: addDays(new Date(), remainingDays).toISOString() };
  }
  return { state };
}

/** For tests that have no server. Starts on trial. */
export function createMemorySubscriptionApi(): DevSubscriptionApi {
  let change = createChange('trial');
  const getSubscription = async (): Promise<SubscriptionState> => ({
    ...change,
    isCancelled: false,
    productId: 'faxroom.team.monthly',
  });
  return {
    getSubscription,
    startTrial() {
      change = createChange('trial');
      return getSubscription();
    },
    async setSubscription(nextChange) {
      change = nextChange;
    },
  };
}

export function createFakeBilling(
  store: DeviceStore,
  api: DevSubscriptionApi,
): { billing: BillingService; controls: BillingControls } {
  async function runWithFault<Result>(operation: () => Promise<Result>): Promise<Result> {
    const { billingFault } = store.getState();
    if (billingFault === 'failing') {
      throw new Error('Billing failed because billingFault is "failing"');
    }
    if (billingFault === 'slow') {
      await new Promise<void>(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
    return operation();
  }

  const billing: BillingService = {
    get canPurchase() {
      return store.getState().canPurchase;
    },
    getState: () => runWithFault(api.getSubscription),
    startTrial: () => runWithFault(api.startTrial),
    subscribe: () =>
      runWithFault(async () => {
        if (!billing.canPurchase) {
          throw new Error('subscribe requires canPurchase');
        }
        await api.setSubscription(createChange('active'));
        return api.getSubscription();
      }),
    restore: () => runWithFault(api.getSubscription),
    manage: () =>
      runWithFault(async () => store.setState({ lastOpenedPage: 'storeSubscriptions' })),
  };

  async function setBillingMode(mode: BillingMode): Promise<void> {
    if (mode === 'failing' || mode === 'slow') {
      store.setState({ billingFault: mode });
      return;
    }
    store.setState({ billingFault: 'none' });
    await api.setSubscription(createChange(mode));
  }

  return { billing, controls: { setBillingMode } };
}
