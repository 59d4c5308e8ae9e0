export interface SubscriptionState {
  state: 'none' | 'trial' | 'active' | 'expired';
  trialEndsAt?: string;
  periodEndsAt?: string;
  isCancelled: boolean;
  productId: string;
}

/** The API calls that billing needs. An entry point supplies them, as `api` is a higher layer. */
export interface SubscriptionApi {
  getSubscription(): Promise<SubscriptionState>;
  startTrial(): Promise<SubscriptionState>;
}

export interface BillingService {
  /** While false, `subscribe` rejects and the Paywall refers the owner to sales. */
  readonly canPurchase: boolean;
  getState(): Promise<SubscriptionState>;
  startTrial(): Promise<SubscriptionState>;
  subscribe(): Promise<SubscriptionState>;
  restore(): Promise<SubscriptionState>;
  /** Opens the store's subscription page. */
  manage(): Promise<void>;
}
