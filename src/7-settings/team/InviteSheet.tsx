import type { ReactElement } from 'react';
import { z } from 'zod';
import { useInviteMember } from '../../api';
import { useZodForm } from '../../components/form/useZodForm';
import { showToast } from '../../components/toast/toastQueue';
import { emailSchema } from '../../utils/formSchemas';
import { FormSheet } from '../common/FormSheet';

const SCHEMA = z.object({ email: emailSchema });

export function InviteSheet({ onClose }: { onClose(): void }): ReactElement {
  const inviteMember = useInviteMember();
  const form = useZodForm(SCHEMA, { email: '' });

  return (
    <FormSheet
      title="Invite a teammate"
      message="They sign in with this address and join your inbox. They don't need your fax account details."
      form={form}
      field={{ name: 'email', type: 'email', label: 'Work e-mail', autoFocus: true }}
      submitLabel="Send invitation"
      onClose={onClose}
      onSave={async ({ email }) => {
        await inviteMember.mutateAsync(email);
        onClose();
        showToast('Invitation sent');
      }}
    />
  );
}
