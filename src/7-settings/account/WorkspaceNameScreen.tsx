import type { ReactElement } from 'react';
import { z } from 'zod';
import { useProfile, useUpdateWorkspace } from '../../api';
import { useZodForm } from '../../components/form/useZodForm';
import { workspaceNameSchema } from '../../utils/formSchemas';
import { FormPage } from '../common/FormPage';

const SCHEMA = z.object({ name: workspaceNameSchema });

const FIELDS = [
  {
    name: 'name',
    type: 'name',
    label: 'Name',
    autoFocus: true,
    hint: 'Printed on your cover sheets, and shown in invitations.',
  },
] as const;

export function WorkspaceNameScreen(): ReactElement {
  const workspace = useProfile().data?.workspace;
  const { mutateAsync } = useUpdateWorkspace();
  const form = useZodForm(SCHEMA, { name: workspace?.name ?? '' });

  return (
    <FormPage
      title="Organisation"
      form={form}
      fields={FIELDS}
      successMessage="Name saved"
      onSave={mutateAsync}
    />
  );
}
