import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ActionRow } from '../components/ActionRow';
import { Button } from '../components/Button';
import { useContacts } from '../components/contacts/ContactsProvider';
import { SectionTitle } from '../components/SectionTitle';
import { SendCard } from '../components/SendCard';
import { useConfirm } from '../components/sheet/useConfirm';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { useExclusiveAction } from '../components/useExclusiveAction';
import {
  discardBulkReplyDraft,
  discardDraft,
  useAppDispatch,
  type BulkReplyDraft,
  type ComposeDraft,
} from '../store';
import { parsePhoneNumber } from '../utils/phoneNumbers';
import { formatFaxCount } from '../utils/text';
import { describeDraft } from './describeDraft';

interface DraftRowProps {
  title: string;
  caption: string;
  refusalMessage: string | undefined;
  onOpen(): void;
  onDiscard(): void;
}

const Container = styled(Stack)`
  padding-bottom: 8px;
`;

function DraftRow({ refusalMessage, onOpen, onDiscard, ...summary }: DraftRowProps): ReactElement {
  const confirm = useConfirm();
  const runExclusively = useExclusiveAction();

  async function confirmAndDiscard(): Promise<void> {
    const message = "It hasn't been sent, and can't be brought back.";
    if (
      await confirm({
        title: 'Discard this draft?',
        message,
        confirmLabel: 'Discard draft',
        cancelLabel: 'Keep draft',
      })
    ) {
      onDiscard();
    }
  }

  const reason = refusalMessage ? (
    <Text variant="secondary" color="danger">
      {refusalMessage}
    </Text>
  ) : undefined;
  return (
    <SendCard
      {...summary}
      chip={
        refusalMessage ? { label: 'Not sent', tone: 'danger', icon: 'alert' } : { label: 'Draft' }
      }
      onPress={onOpen}
    >
      <ActionRow isSpaced content={reason}>
        <Button variant="text" label="Discard" onPress={() => runExclusively(confirmAndDiscard)} />
        <Button
          variant="outlined"
          size="small"
          icon="create-outline"
          label="Edit"
          onPress={() => onOpen()}
        />
      </ActionRow>
    </SendCard>
  );
}

interface DraftListProps {
  drafts: ComposeDraft[];
  bulkReplyDrafts: BulkReplyDraft[];
}

/** Takes the drafts oldest first, and lists them newest first. */
export function DraftList({ drafts, bulkReplyDrafts }: DraftListProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { getParty } = useContacts();

  function getTitle({ number, country }: ComposeDraft): string {
    const parsed = parsePhoneNumber(number, country);
    return parsed.isValid ? getParty(parsed.e164).displayName : number.trim() || 'No recipient yet';
  }

  return (
    <Container>
      <SectionTitle title="Drafts" />
      {[...drafts].reverse().map(draft => (
        <DraftRow
          key={draft.id}
          title={getTitle(draft)}
          caption={describeDraft(draft)}
          refusalMessage={draft.refusalMessage}
          onOpen={() => navigation.navigate('Compose', { draftId: draft.id })}
          onDiscard={() => dispatch(discardDraft(draft.id))}
        />
      ))}
      {[...bulkReplyDrafts]
        .reverse()
        .map(({ idempotencyKey, body: { faxIds }, refusalMessage }) => (
          <DraftRow
            key={idempotencyKey}
            title="Bulk reply"
            caption={`Answers ${formatFaxCount(faxIds.length)}`}
            refusalMessage={refusalMessage}
            onOpen={() => navigation.navigate('BulkReply', { faxIds })}
            onDiscard={() => dispatch(discardBulkReplyDraft(idempotencyKey))}
          />
        ))}
    </Container>
  );
}
