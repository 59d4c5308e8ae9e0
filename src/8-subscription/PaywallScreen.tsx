import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { hasFaxAccess, useProfile, useSubscription } from '../api';
import { Banner } from '../components/Banner';
import { NarrowColumn } from '../components/screen/HeroScreen';
import { HeroTitle } from '../components/screen/HeroTitle';
import { Screen } from '../components/screen/Screen';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { TrayIllustration } from '../components/TrayIllustration';
import { useIsShort } from '../theme/useIsShort';
import type { ScreenProps } from '../utils/routes';
import { BenefitList } from './BenefitList';
import { describeSubscription } from './describeSubscription';
import { MemberActions, OwnerActions } from './PaywallActions';

const Column = styled(NarrowColumn)`
  justify-content: center;
  padding-top: 12px;
`;

const Summary = styled(Stack)`
  align-items: center;
`;

/** Shows the server's state, which decides access, so a slow or failing store hides nothing. */
export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement | null {
  const profile = useProfile().data;
  const billingState = useSubscription();
  const isShort = useIsShort();
  if (profile === undefined) {
    return null;
  }

  const { subscription } = profile;
  const isOwner = profile.member?.role === 'owner';
  const isBlocking = !hasFaxAccess(profile);
  const { title, message } = describeSubscription(subscription, isOwner);
  const Actions = isOwner ? OwnerActions : MemberActions;

  return (
    <Screen
      onDismiss={isBlocking ? undefined : navigation.goBack}
      footer={
        <NarrowColumn>
          <Actions subscription={subscription} isBlocking={isBlocking} />
        </NarrowColumn>
      }
    >
      <Column $gap={24}>
        <Summary $gap={12}>
          <TrayIllustration size={isShort ? 80 : 166} />
          <Stack $gap={4}>
            <HeroTitle title={title} />
            <Text variant="secondary" align="center">
              {message}
            </Text>
          </Stack>
        </Summary>
        {isOwner && billingState.isError && (
          <Banner
            message="Couldn't check for a subscription."
            action={{ label: 'Retry', onPress: () => billingState.refetch() }}
          />
        )}
        <BenefitList />
      </Column>
    </Screen>
  );
}
