import type { ReactElement } from 'react';
import { z } from 'zod';
import { useCurrentAccount, useUpdateAccount } from '../../api';
import { useZodForm } from '../../components/form/useZodForm';
import { displayNameSchema } from '../../utils/formSchemas';
import { FormPage } from '../common/FormPage';

const SCHEMA = z.object({ displayName: displayNameSchema });

const FIELDS = [
  {
    name: 'displayName',
    type: 'name',
    label: 'Name',
    autoFocus: true,
    hint: 'Your teammates see it on replies, notes and activity.',
  },
] as const;

export function DisplayNameScreen(): ReactElement {
  const account = useCurrentAccount();
  const { mutateAsync } = useUpdateAccount();
  const form = useZodForm(SCHEMA, { displayName: account?.displayName ?? '' });

  return (
    <FormPage
      title="Your name"
      form={form}
      fields={FIELDS}
      successMessage="Name saved"
      onSave={mutateAsync}
    />
  );
}
