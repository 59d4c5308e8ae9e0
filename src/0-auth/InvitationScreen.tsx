import type { ReactElement } from 'react';
import {
  useAcceptInvitation,
  useDeclineInvitation,
  useProfile,
  type ApiError,
  type Invitation,
} from '../api';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { HeaderButton } from '../components/screen/HeaderButton';
import { HeroScreen } from '../components/screen/HeroScreen';
import { useConfirm } from '../components/sheet/useConfirm';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { showErrorToast } from '../components/toast/toastQueue';
import { useConfirmDeleteAccount } from '../components/useConfirmDeleteAccount';
import { useConfirmSignOut } from '../components/useConfirmSignOut';
import type { ScreenProps } from '../utils/routes';

const MUTATION_OPTIONS = { onError: (error: ApiError) => showErrorToast(error.message) };

function InvitationButtons({ invitation }: { invitation: Invitation }): ReactElement {
  const confirm = useConfirm();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Decline this invitation?',
      message: `To join later, you'd need a new one from ${invitation.ownerName}.`,
      confirmLabel: 'Decline invitation',
    });
    if (isConfirmed) {
      decline.mutate(invitation.id, MUTATION_OPTIONS);
    }
  }

  return (
    <Stack>
      <Button
        label="Join the team"
        isLoading={accept.isPending}
        isDisabled={decline.isPending}
        onPress={() => accept.mutate(invitation.id, MUTATION_OPTIONS)}
      />
      <Button
        variant="outlined"
        label="Decline"
        isLoading={decline.isPending}
        isDisabled={accept.isPending}
        onPress={confirmDecline}
      />
    </Stack>
  );
}

/** Shows the account's invitations one at a time, or waits for one. */
export function InvitationScreen({ navigation, route }: ScreenProps<'Invitation'>): ReactElement {
  const formerWorkspaceName = route.params?.formerWorkspaceName;
  const profile = useProfile().data;
  const confirmSignOut = useConfirmSignOut();
  const confirmDeletion = useConfirmDeleteAccount();
  const [invitation, ...otherInvitations] = profile?.invitations ?? [];
  const header = {
    onDismiss: navigation.canGoBack() ? navigation.goBack : undefined,
    actions: <HeaderButton label="Sign out" onPress={confirmSignOut} />,
  };
  const removalBanner = formerWorkspaceName !== undefined && (
    <Banner
      icon="information-circle-outline"
      message={`You're no longer a member of ${formerWorkspaceName}, so its faxes were removed from this device.`}
    />
  );

  if (invitation === undefined) {
    return (
      <HeroScreen
        {...header}
        icon="people-outline"
        title="Join your team"
        message={
          <>
            Ask the owner of your team's Faxroom to invite{' '}
            <Text variant="bodyStrong">{profile?.account.email}</Text> from Settings. The invitation
            will appear here.
          </>
        }
      >
        {removalBanner}
        <Button
          variant="outlined"
          label="Connect my own fax account"
          onPress={() => navigation.navigate('Setup', undefined, { pop: true })}
        />
        <Button isDestructive variant="text" label="Delete account" onPress={confirmDeletion} />
      </HeroScreen>
    );
  }
  return (
    <HeroScreen
      {...header}
      icon="mail-open-outline"
      title="You're invited"
      message={
        <>
          {invitation.ownerName} invited you to share the fax inbox of{' '}
          <Text variant="bodyStrong">{invitation.workspaceName}</Text>.
        </>
      }
    >
      {removalBanner}
      <InvitationButtons key={invitation.id} invitation={invitation} />
      {otherInvitations.length > 0 && (
        <Text variant="caption" align="center">
          You can join one team. Decline to see your invitation from{' '}
          {otherInvitations.map(({ workspaceName }) => workspaceName).join(', ')}.
        </Text>
      )}
    </HeroScreen>
  );
}
