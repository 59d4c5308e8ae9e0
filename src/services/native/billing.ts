import { Linking, Platform } from 'react-native';
import type { BillingService, SubscriptionApi } from '../billing';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** Billing without a store adapter: the server holds the state, and nothing can be purchased. */
export function createBilling(api: SubscriptionApi): BillingService {
  return {
    canPurchase: false,
    getState: () => api.getSubscription(),
    startTrial: () => api.startTrial(),
    subscribe: () => Promise.reject(new Error('subscribe requires canPurchase')),
    restore: () => api.getSubscription(),
    manage: () =>
      Linking.openURL(
        Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : PLAY_STORE_SUBSCRIPTIONS_URL,
      ),
  };
}
