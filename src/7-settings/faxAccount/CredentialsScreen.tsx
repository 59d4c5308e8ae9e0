import type { ReactElement } from 'react';
import { useProfile, useUpdateCredentials, type Workspace } from '../../api';
import { Banner } from '../../components/Banner';
import { CREDENTIALS_FIELDS, credentialsSchema } from '../../components/form/credentialsForm';
import { useZodForm } from '../../components/form/useZodForm';
import { Note } from '../../components/Note';
import { toPhoneNumberInput } from '../../utils/phoneNumbers';
import { FormPage } from '../common/FormPage';
import { SettingsPage } from '../common/SettingsPage';
import { useOwnerOnlyReason } from '../common/useOwnerOnlyReason';
import { useStoredApiKey } from './useStoredApiKey';

function CredentialsForm({
  workspace,
  apiKey,
}: {
  workspace: Workspace;
  apiKey: string;
}): ReactElement {
  const { mutateAsync } = useUpdateCredentials();
  const form = useZodForm(credentialsSchema, {
    appId: workspace.appId,
    apiKey,
    userId: workspace.userId,
    faxNumber: toPhoneNumberInput(workspace.faxNumber),
  });

  return (
    <FormPage
      title="Credentials"
      introduction="Your fax provider's admin portal lists these four details. We check them before saving anything."
      form={form}
      fields={CREDENTIALS_FIELDS}
      submitLabel="Test and save"
      successMessage="Fax account connected"
      onSave={mutateAsync}
    >
      <Note icon="lock-closed-outline" text="Stored encrypted. Teammates never see the key." />
    </FormPage>
  );
}

export function CredentialsScreen(): ReactElement {
  const workspace = useProfile().data?.workspace;
  const apiKey = useStoredApiKey();
  const ownerOnlyReason = useOwnerOnlyReason('the credentials');

  if (workspace && apiKey !== undefined && !ownerOnlyReason) {
    return <CredentialsForm workspace={workspace} apiKey={apiKey} />;
  }
  return (
    <SettingsPage title="Credentials">
      {ownerOnlyReason && (
        <Banner icon="lock-closed-outline" tone="accent" message={ownerOnlyReason} />
      )}
    </SettingsPage>
  );
}
