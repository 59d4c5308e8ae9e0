import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { z } from 'zod';
import { useRequestSignIn } from '../api';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { FormFields } from '../components/form/FormFields';
import { showFormError } from '../components/form/showFormError';
import { useZodForm } from '../components/form/useZodForm';
import { NarrowColumn } from '../components/screen/HeroScreen';
import { Screen } from '../components/screen/Screen';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { TrayIllustration } from '../components/TrayIllustration';
import { useAppSelector } from '../store';
import { useIsShort } from '../theme/useIsShort';
import { emailSchema } from '../utils/formSchemas';
import type { ScreenProps } from '../utils/routes';

const SCHEMA = z.object({ email: emailSchema });

const FIELDS = [{ name: 'email', type: 'email', label: 'Work e-mail' }] as const;

const Content = styled(Stack)`
  flex-grow: 1;
  justify-content: center;
  padding: 16px 0px;
`;

const Brand = styled(Stack)`
  align-items: center;
`;

const Wordmark = styled(Text)`
  margin-top: 24px;
`;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const isShort = useIsShort();
  const form = useZodForm(SCHEMA, { email: '' });
  const requestSignIn = useRequestSignIn();
  // Signing out clears the data's owner, and an expired session does not.
  const hasSessionExpired = useAppSelector(state => state.dataOwner.memberId !== null);

  const submit = form.handleSubmit(({ email }) => {
    if (!requestSignIn.isPending) {
      requestSignIn.mutate(email, {
        onSuccess: () => navigation.navigate('CheckEmail', { email }),
        onError: error => showFormError(form, error),
      });
    }
  });

  return (
    <Screen>
      <NarrowColumn>
        <Content $gap={isShort ? 24 : 40}>
          <Brand $gap={0}>
            <TrayIllustration size={isShort ? 136 : 230} />
            <Wordmark variant="wordmark" role="heading" maxFontSizeMultiplier={1.1}>
              Faxroom
            </Wordmark>
            <Text
              variant={isShort ? 'sectionTitle' : 'button'}
              color="textSecondary"
              align="center"
            >
              Your team's fax line, in one inbox.
            </Text>
          </Brand>
          <Stack $gap={24}>
            {hasSessionExpired && (
              <Banner message="You've been signed out. Sign in again to continue." />
            )}
            <FormFields form={form} fields={FIELDS} onSubmit={submit} />
            <Stack $gap={12}>
              <Button
                label="E-mail me a sign-in link"
                isLoading={requestSignIn.isPending}
                onPress={() => submit()}
              />
              <Text variant="caption" align="center">
                No password needed.
              </Text>
            </Stack>
          </Stack>
        </Content>
        <Text variant="caption" align="center">
          An independent app for the corporate{'\n'}cloud-fax account you already have.
        </Text>
      </NarrowColumn>
    </Screen>
  );
}
