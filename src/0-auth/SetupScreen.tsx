import type { ReactElement } from 'react';
import { toApiError, useCreateWorkspace, useCurrentAccount, useUpdateAccount } from '../api';
import { Button } from '../components/Button';
import { CREDENTIALS_FIELDS, credentialsSchema } from '../components/form/credentialsForm';
import { FormFields } from '../components/form/FormFields';
import { showFormError } from '../components/form/showFormError';
import { useZodForm } from '../components/form/useZodForm';
import { Note } from '../components/Note';
import { HeaderButton } from '../components/screen/HeaderButton';
import { NarrowColumn } from '../components/screen/HeroScreen';
import { Screen } from '../components/screen/Screen';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useConfirmSignOut } from '../components/useConfirmSignOut';
import { findCountry } from '../utils/countries';
import { displayNameSchema, workspaceNameSchema } from '../utils/formSchemas';
import { toPhoneNumberInput } from '../utils/phoneNumbers';
import type { ScreenProps } from '../utils/routes';

const SCHEMA = credentialsSchema.extend({
  name: workspaceNameSchema,
  displayName: displayNameSchema,
});

const FIELDS = [
  ...CREDENTIALS_FIELDS,
  { name: 'name', type: 'name', label: 'Organisation', hint: 'Printed on your cover sheets.' },
  { name: 'displayName', type: 'name', label: 'Your name' },
] as const;

/** "en-GB" → "GB". */
function getLocaleCountry(locale: string): string | undefined {
  return findCountry(/-([A-Z]{2})\b/.exec(locale)?.[1] ?? '')?.iso;
}

export function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactElement {
  const account = useCurrentAccount();
  const updateAccount = useUpdateAccount();
  const createWorkspace = useCreateWorkspace();
  const confirmSignOut = useConfirmSignOut();
  const { locale, timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const form = useZodForm(SCHEMA, {
    appId: '',
    apiKey: '',
    userId: '',
    faxNumber: toPhoneNumberInput(null, getLocaleCountry(locale)),
    name: '',
    displayName: account?.displayName ?? '',
  });
  const isSaving = updateAccount.isPending || createWorkspace.isPending;

  const submit = form.handleSubmit(async ({ displayName, ...workspace }) => {
    if (isSaving) {
      return;
    }
    try {
      // The name goes first, because this screen ends as soon as the workspace exists.
      await updateAccount.mutateAsync({ displayName });
      await createWorkspace.mutateAsync({ ...workspace, timeZone });
    } catch (error) {
      showFormError(form, toApiError(error));
    }
  });

  return (
    <Screen
      onDismiss={navigation.canGoBack() ? navigation.goBack : confirmSignOut}
      actions={
        <HeaderButton
          label="I'm joining a team"
          onPress={() => navigation.navigate('Invitation', undefined, { pop: true })}
        />
      }
      footer={
        <NarrowColumn>
          <Button label="Test and connect" isLoading={isSaving} onPress={() => submit()} />
        </NarrowColumn>
      }
    >
      <NarrowColumn $gap={20}>
        <Stack>
          <Text variant="screenTitle" role="heading">
            Connect your{'\n'}fax account
          </Text>
          <Text variant="secondary">
            Faxroom works with eFax Corporate accounts. Their admin portal lists the first four
            details. We check them before saving anything.
          </Text>
        </Stack>
        <FormFields form={form} fields={FIELDS} onSubmit={submit} />
        <Note icon="lock-closed-outline" text="Stored encrypted. Teammates never see the key." />
      </NarrowColumn>
    </Screen>
  );
}
