import { Linking, Platform } from 'react-native';
import { createFakeServices } from '../../dev/fakes';
import { createMemorySubscriptionApi } from '../../dev/fakes/fakeBilling';
import { createBilling } from './native/billing';

function createFakeWithoutStore(subscriptionApi) {
  const { services, controls } = createFakeServices({ subscriptionApi });
  controls.setState({ canPurchase: false });
  return services.billing;
}

describe.each([
  ['native', createBilling],
  ['fake', createFakeWithoutStore],
])('%s BillingService', (_, create) => {
  let api;

  beforeEach(async () => {
    api = createMemorySubscriptionApi();
    await api.setSubscription({ state: 'none' });
  });

  test.each(['getState', 'restore'])('returns the state of the server from %s', async name => {
    await api.setSubscription({ state: 'active' });

    expect(await create(api)[name]()).toMatchObject({ state: 'active' });
  });

  test('starts the trial on the server', async () => {
    await create(api).startTrial();

    expect(await api.getSubscription()).toMatchObject({ state: 'trial' });
  });

  test('refuses to subscribe while purchasing is unavailable', async () => {
    await expect(create(api).subscribe()).rejects.toThrow('canPurchase');
    expect(await api.getSubscription()).toMatchObject({ state: 'none' });
  });
});

test.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
])('the native service manages a subscription in the %s store', async (os, expectedHost) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createBilling(createMemorySubscriptionApi()).manage();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining(expectedHost));
});
