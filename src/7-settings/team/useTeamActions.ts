import {
  useCurrentMember,
  useRemoveMember,
  useResendInvitation,
  useTransferOwnership,
  type Member,
} from '../../api';
import { useConfirm } from '../../components/sheet/useConfirm';
import { usePickOption } from '../../components/sheet/usePickOption';
import { useConfirmDeparture } from '../../components/useConfirmDeparture';
import { reportOutcome } from '../common/reportOutcome';

interface TeamActions {
  manageMember(member: Member): Promise<void>;
  manageInvitation(member: Member): Promise<void>;
  leaveTeam(): Promise<void>;
}

export function useTeamActions(): TeamActions {
  const currentMember = useCurrentMember();
  const confirm = useConfirm();
  const confirmDeparture = useConfirmDeparture();
  const pickOption = usePickOption();
  const removeMember = useRemoveMember();
  const resendInvitation = useResendInvitation();
  const transferOwnership = useTransferOwnership();

  async function confirmTransfer({ id, displayName }: Member): Promise<void> {
    const isConfirmed = await confirm({
      title: `Make ${displayName} the owner?`,
      message:
        'They take over the fax account, the team and the subscription. You stay as a member, and only they can hand it back.',
      confirmLabel: 'Transfer ownership',
    });
    if (isConfirmed) {
      await reportOutcome(transferOwnership.mutateAsync(id), `${displayName} is now the owner`);
    }
  }

  async function confirmRemoval({ id, displayName }: Member): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message:
        "They lose access at once, and their device clears the team's faxes. Their activity stays on record.",
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      await reportOutcome(removeMember.mutateAsync(id), `${displayName} was removed`);
    }
  }

  return {
    async manageMember(member) {
      const action = await pickOption({
        title: member.displayName,
        options: [
          { value: confirmTransfer, label: 'Make owner', icon: 'ribbon-outline' },
          {
            value: confirmRemoval,
            label: 'Remove from the team',
            icon: 'person-remove-outline',
            isDestructive: true,
          },
        ],
      });
      await action?.(member);
    },

    async manageInvitation({ id, invitedEmail }) {
      const action = await pickOption({
        title: invitedEmail,
        options: [
          { value: 'resend', label: 'Resend invitation', icon: 'mail-outline' },
          {
            value: 'revoke',
            label: 'Revoke invitation',
            icon: 'close-circle-outline',
            isDestructive: true,
          },
        ],
      });
      if (action === 'resend') {
        await reportOutcome(resendInvitation.mutateAsync(id), 'Invitation sent again');
      } else if (action === 'revoke') {
        await reportOutcome(removeMember.mutateAsync(id), 'Invitation revoked');
      }
    },

    async leaveTeam() {
      const isConfirmed = await confirmDeparture({
        title: 'Leave the team?',
        message: "This device clears the team's faxes, and you'll need a new invitation to return.",
        confirmLabel: 'Leave',
      });
      if (isConfirmed && currentMember) {
        await reportOutcome(removeMember.mutateAsync(currentMember.id));
      }
    },
  };
}
