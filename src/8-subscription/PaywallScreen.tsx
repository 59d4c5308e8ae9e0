import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { hasFaxAccess, useProfile, useSubscription } from '../api';
import { Banner } from '../components/Banner';
import { NarrowColumn } from '../components/screen/HeroScreen';
import { Screen } from '../components/screen/Screen';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { TrayIllustration } from '../components/TrayIllustration';
import type { ScreenProps } from '../utils/routes';
import { BenefitList } from './BenefitList';
import { describeSubscription } from './describeSubscription';
import { MemberActions, OwnerActions } from './PaywallActions';

const MIN_TALL_WINDOW_HEIGHT = 740;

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
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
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
        <Summary $gap={4}>
          <TrayIllustration size={isTall ? 166 : 88} />
          <Text variant="screenTitle" role="heading" align="center" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="secondary" align="center">
            {message}
          </Text>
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
