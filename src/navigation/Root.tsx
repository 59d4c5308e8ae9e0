import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { BiometricGate } from '../0-auth/BiometricGate';
import { ProfileErrorScreen } from '../0-auth/ProfileErrorScreen';
import { useAppLock } from '../0-auth/useAppLock';
import { profileQuery } from '../api';
import { DialogProvider } from '../components/sheet/DialogProvider';
import { ToastProvider } from '../components/toast/ToastProvider';
import { useIsSignedIn } from '../store';
import { ErrorBoundary } from './ErrorBoundary';
import { LaunchScreen } from './LaunchScreen';
import { RootNavigator } from './RootNavigator';
import { getStage } from './stage';
import { useFormerWorkspaceName } from './useFormerWorkspaceName';
import { useIncomingLink } from './useIncomingLink';

/** Chooses between the launch screen, the biometric gate and the navigator. */
export function Root(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const { data, error, isFetching, refetch } = useQuery({ ...profileQuery, enabled: isSignedIn });
  const profile = isSignedIn ? data : undefined;
  const stage = getStage(profile);
  const { isLocked, unlock } = useAppLock(!isSignedIn);
  const formerWorkspaceName = useFormerWorkspaceName(profile);
  const { link, clearLink } = useIncomingLink();

  if (isSignedIn && profile === undefined) {
    return error && !isFetching ? (
      <DialogProvider>
        <ProfileErrorScreen message={error.message} onRetry={refetch} />
      </DialogProvider>
    ) : (
      <LaunchScreen />
    );
  }

  const isGateShown = isLocked && profile?.workspace !== undefined;
  const isInvitationFirst = formerWorkspaceName !== undefined || !!profile?.invitations.length;
  return (
    <BiometricGate isLocked={isGateShown} onUnlock={unlock}>
      <ToastProvider>
        {/* The key discards every screen and open dialog of the previous account or stage. */}
        <DialogProvider key={`${profile?.account.id}/${stage}`}>
          <ErrorBoundary>
            <RootNavigator
              stage={stage}
              initialState={
                stage === 'noWorkspace' && isInvitationFirst
                  ? { routes: [{ name: 'Invitation', params: { formerWorkspaceName } }] }
                  : undefined
              }
              link={isGateShown ? null : link}
              onLinkHandled={clearLink}
            />
          </ErrorBoundary>
        </DialogProvider>
      </ToastProvider>
    </BiometricGate>
  );
}
