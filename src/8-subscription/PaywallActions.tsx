import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMembers, type SubscriptionState } from '../api';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { LinkRow } from '../components/LinkRow';
import { Stack } from '../components/Stack';
import { useServices } from '../services';
import { useBillingActions } from './useBillingActions';

interface PaywallActionsProps {
  subscription: SubscriptionState;
  /** True when the Paywall stands in for the tabs, and so leads to Settings. */
  isBlocking: boolean;
}

export function OwnerActions({ subscription, isBlocking }: PaywallActionsProps): ReactElement {
  const navigation = useNavigation();
  const { canPurchase } = useServices().billing;
  const actions = useBillingActions();
  const { state, isCancelled } = subscription;
  const contactSales = (): void => navigation.navigate('Support', { topic: 'sales' });
  const subscribeButton = canPurchase
    ? { label: 'Subscribe', ...actions.subscribe }
    : { label: 'Contact sales to subscribe', onPress: contactSales };

  return (
    <Stack>
      {state === 'none' && <Button label="Start free trial" {...actions.startTrial} />}
      {state === 'active' ? (
        <Button variant="outlined" label="Manage subscription" {...actions.manage} />
      ) : (
        <Button variant={state === 'none' ? 'outlined' : 'filled'} {...subscribeButton} />
      )}
      <LinkRow>
        <Button variant="text" label="Restore" {...actions.restore} />
        {isBlocking && (
          <Button variant="text" label="Settings" onPress={() => navigation.navigate('Settings')} />
        )}
        {!isBlocking && !isCancelled && (
          <Button
            variant="text"
            label={state === 'trial' ? 'Cancel trial' : 'Cancel subscription'}
            {...actions.cancel}
          />
        )}
        {(canPurchase || state === 'active') && (
          <Button variant="text" label="Contact sales" onPress={contactSales} />
        )}
      </LinkRow>
    </Stack>
  );
}

export function MemberActions({ subscription, isBlocking }: PaywallActionsProps): ReactElement {
  const navigation = useNavigation();
  const owner = useMembers().data?.find(({ role }) => role === 'owner');
  const ownerName = owner?.displayName ?? "your team's owner";
  const request = subscription.state === 'none' ? 'start the free trial' : 'subscribe';
  const message = isBlocking
    ? `Ask ${ownerName} to ${request}. Your inbox opens as soon as they do.`
    : `Only ${ownerName} can change the subscription.`;

  return (
    <Stack>
      <Banner icon="person-outline" tone="accent" message={message} />
      <LinkRow>
        {isBlocking && (
          <Button variant="text" label="Settings" onPress={() => navigation.navigate('Settings')} />
        )}
        <Button
          variant="text"
          label="Contact support"
          onPress={() => navigation.navigate('Support', { topic: 'support' })}
        />
      </LinkRow>
    </Stack>
  );
}
