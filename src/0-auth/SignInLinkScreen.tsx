import { useEffect, useState, type ReactElement } from 'react';
import { useCurrentAccount } from '../api';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { HeroScreen } from '../components/screen/HeroScreen';
import { Spinner } from '../components/Spinner';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { describeUnsentWork } from '../components/useConfirmSignOut';
import { useSignIn, useUnsentCount } from '../store';
import type { ScreenProps } from '../utils/routes';

/** Opened by the e-mailed link. Anyone can send a link, so replacing an account takes a tap. */
export function SignInLinkScreen({ navigation, route }: ScreenProps<'SignInLink'>): ReactElement {
  const { token } = route.params;
  const signedInEmail = useCurrentAccount()?.email;
  const unsentCount = useUnsentCount();
  const [isConfirmed, setIsConfirmed] = useState(signedInEmail === undefined);
  const { mutate: signIn, error } = useSignIn();

  useEffect(() => {
    if (isConfirmed) {
      signIn({ token });
    }
  }, [isConfirmed, signIn, token]);

  if (error?.isRefusal) {
    return (
      <HeroScreen icon="link-outline" title="Link no longer works" message={error.message}>
        <Button
          label={signedInEmail ? 'Stay signed in' : 'Get a new link'}
          onPress={() => navigation.goBack()}
        />
      </HeroScreen>
    );
  }
  if (error) {
    return (
      <HeroScreen
        icon="cloud-offline-outline"
        title="Couldn't sign you in"
        message={error.message}
        onDismiss={navigation.goBack}
      >
        <Button label="Try again" onPress={() => signIn({ token })} />
      </HeroScreen>
    );
  }
  if (isConfirmed) {
    return (
      <HeroScreen icon="link-outline" title="Signing you in" message="This takes a moment.">
        <Spinner label="Signing you in" />
      </HeroScreen>
    );
  }
  return (
    <HeroScreen
      icon="swap-horizontal-outline"
      title="Switch account?"
      message={
        <>
          You're signed in as <Text variant="bodyStrong">{signedInEmail}</Text>. Use this link only
          if you asked for it: it signs that account out.
        </>
      }
    >
      {unsentCount > 0 && <Banner message={describeUnsentWork(unsentCount)} />}
      <Stack>
        <Button label="Stay signed in" onPress={() => navigation.goBack()} />
        <Button variant="outlined" label="Use the link" onPress={() => setIsConfirmed(true)} />
      </Stack>
    </HeroScreen>
  );
}
