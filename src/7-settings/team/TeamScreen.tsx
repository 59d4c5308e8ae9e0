import { useState, type ReactElement } from 'react';
import { useCurrentMember, useMembers } from '../../api';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { SectionTitle } from '../../components/SectionTitle';
import { formatQuantity } from '../../utils/text';
import { PendingPage } from '../common/PendingPage';
import { SettingsPage } from '../common/SettingsPage';
import { useOwnerOnlyReason } from '../common/useOwnerOnlyReason';
import { InviteSheet } from './InviteSheet';
import { MemberCard } from './MemberCard';
import { useTeamActions } from './useTeamActions';

export function TeamScreen(): ReactElement {
  const query = useMembers();
  const currentMember = useCurrentMember();
  const ownerOnlyReason = useOwnerOnlyReason('who is on the team');
  const { manageMember, manageInvitation, leaveTeam } = useTeamActions();
  const [isInviting, setIsInviting] = useState(false);

  if (query.data === undefined) {
    return <PendingPage title="Teammates" query={query} />;
  }
  const isOwner = ownerOnlyReason === undefined;
  const members = query.data.filter(({ joinedAt }) => joinedAt !== null);
  const invitations = query.data.filter(({ joinedAt }) => joinedAt === null);

  return (
    <SettingsPage
      title="Teammates"
      footer={
        isOwner ? (
          <Button
            icon="person-add-outline"
            label="Invite a teammate"
            onPress={() => setIsInviting(true)}
          />
        ) : (
          <Button isDestructive variant="outlined" label="Leave the team" onPress={leaveTeam} />
        )
      }
    >
      <SectionTitle
        title="On the team"
        detail={formatQuantity(members.length, 'person', 'people')}
      />
      {members.map(member => (
        <MemberCard
          key={member.id}
          member={member}
          isCurrent={member.id === currentMember?.id}
          onManage={isOwner && member.role !== 'owner' ? manageMember : undefined}
        />
      ))}
      {invitations.length > 0 && <SectionTitle title="Invited" />}
      {invitations.map(member => (
        <MemberCard
          key={member.id}
          member={member}
          onManage={isOwner ? manageInvitation : undefined}
        />
      ))}
      {ownerOnlyReason ? (
        <Note icon="lock-closed-outline" text={ownerOnlyReason} />
      ) : (
        <Note text="Teammates share the inbox and can send faxes. They never see your API key." />
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </SettingsPage>
  );
}
