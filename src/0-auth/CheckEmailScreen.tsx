import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useRequestSignIn } from '../api';
import { Button } from '../components/Button';
import { FormField } from '../components/form/FormField';
import { showFormError } from '../components/form/showFormError';
import { useZodForm } from '../components/form/useZodForm';
import { LinkRow } from '../components/LinkRow';
import { HeroScreen } from '../components/screen/HeroScreen';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { showErrorToast, showToast } from '../components/toast/toastQueue';
import { useLatestCallback } from '../components/useLatestCallback';
import { useSignIn } from '../store';
import type { ScreenProps } from '../utils/routes';

const SCHEMA = z.object({
  code: z
    .string()
    .transform(text => text.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{8}$/, 'Enter the 8-digit code from the e-mail.')),
});

export function CheckEmailScreen({ navigation, route }: ScreenProps<'CheckEmail'>): ReactElement {
  const { email } = route.params;
  const form = useZodForm(SCHEMA, { code: '' });
  const signIn = useSignIn();
  const requestSignIn = useRequestSignIn();

  const submit = useLatestCallback(
    form.handleSubmit(({ code }) => {
      if (!signIn.isPending) {
        signIn.mutate({ email, code }, { onError: error => showFormError(form, error) });
      }
    }),
  );

  // A complete code submits itself, because the number pad on iOS has no return key.
  const completeCode = SCHEMA.safeParse(useWatch({ control: form.control })).data?.code;
  useEffect(() => {
    if (completeCode) {
      submit();
    }
  }, [completeCode, submit]);

  function resendMail(): void {
    requestSignIn.mutate(email, {
      onSuccess() {
        form.reset();
        showToast('We sent you a new e-mail.');
      },
      onError: error => showErrorToast(error.message),
    });
  }

  return (
    <HeroScreen
      icon="mail-outline"
      title="Check your e-mail"
      message={
        <>
          We sent a link and a code to <Text variant="bodyStrong">{email}</Text>. Open the link on
          this device, or enter the code. Both work for 15 minutes.
        </>
      }
      onDismiss={navigation.goBack}
    >
      <FormField
        control={form.control}
        definition={{ name: 'code', type: 'code', label: '8-digit code' }}
        returnKeyProps={{ enterKeyHint: 'go', onSubmitEditing: () => submit() }}
      />
      <Stack>
        <Button label="Sign in" isLoading={signIn.isPending} onPress={() => submit()} />
        <LinkRow>
          <Button
            variant="text"
            label="Send it again"
            isLoading={requestSignIn.isPending}
            onPress={resendMail}
          />
          <Button variant="text" label="Change address" onPress={() => navigation.goBack()} />
        </LinkRow>
      </Stack>
    </HeroScreen>
  );
}
