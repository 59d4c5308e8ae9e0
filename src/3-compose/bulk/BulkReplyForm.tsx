import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { z } from 'zod';
import type { Fax } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useContacts } from '../../components/contacts/ContactsProvider';
import { FormField } from '../../components/form/FormField';
import { useAskPhoneNumber } from '../../components/form/useAskPhoneNumber';
import { useZodForm } from '../../components/form/useZodForm';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import {
  clearSelection,
  discardBulkReplyDraft,
  saveBulkReplyDraft,
  sendBulkReply,
  useAppDispatch,
  type BulkReplyDraft,
} from '../../store';
import { MAX_COVER_TEXT_LENGTH } from '../../utils/limits';
import { formatFaxCount } from '../../utils/text';
import { coverTextSchema } from '../coverText';
import { useConfirmSecondReply, useReplyConflict } from '../useConfirmSecondReply';
import { useLeavePrompt } from '../useLeavePrompt';
import {
  describeSelection,
  groupRecipients,
  toBulkRecipients,
  type RecipientGroup,
} from './bulkRecipients';
import { RecipientCard } from './RecipientCard';

interface BulkReplyFormProps {
  idempotencyKey: string;
  /** Absent until the user changes something. */
  draft: BulkReplyDraft | undefined;
  selectedFaxIds: string[];
  /** The selected faxes that can be answered. */
  faxes: Fax[];
  template: string;
}

const schema = z.object({ coverText: coverTextSchema.regex(/\S/, 'Write a message.') });

export function BulkReplyForm({
  idempotencyKey,
  draft,
  selectedFaxIds,
  faxes,
  template,
}: BulkReplyFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { getParty } = useContacts();
  const askPhoneNumber = useAskPhoneNumber();
  const runExclusively = useExclusiveAction();
  const conflict = useReplyConflict(faxes);
  const confirmSecondReply = useConfirmSecondReply(faxes);
  const form = useZodForm(schema, { coverText: draft?.body.coverText ?? template });
  const groups = groupRecipients(
    faxes,
    fax => getParty(fax.remoteNumber, fax),
    draft?.body.recipients,
  );
  const omittedCount = selectedFaxIds.length - faxes.length;

  function saveDraft(coverText: string, savedGroups: RecipientGroup[]): void {
    const body = { faxIds: selectedFaxIds, coverText, recipients: toBulkRecipients(savedGroups) };
    dispatch(saveBulkReplyDraft({ ...draft, idempotencyKey, body }));
  }
  const saveCoverText = useEffectEvent((coverText: string) => saveDraft(coverText, groups));
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveCoverText(values.coverText),
      }),
    [form],
  );
  useLeavePrompt({
    hasDraft: draft !== undefined,
    onDiscard: () => dispatch(discardBulkReplyDraft(idempotencyKey)),
  });

  async function editNumber(group: RecipientGroup): Promise<void> {
    const toNumber = await askPhoneNumber({
      title: `Reply to ${group.party.source === 'unknown' ? 'an unknown sender' : group.party.displayName}`,
      message: group.party.formattedNumber
        ? undefined
        : 'This fax came without a number. Check its pages for one to reply to.',
      label: 'Fax number',
      confirmLabel: 'Use this number',
      initialNumber: group.toNumber,
    });
    if (toNumber) {
      saveDraft(
        form.getValues('coverText'),
        groups.map(other => (other === group ? { ...group, toNumber } : other)),
      );
    }
  }

  const submitForm = form.handleSubmit(async ({ coverText }) => {
    const incompleteGroup = groups.find(({ toNumber }) => toNumber === '');
    if (incompleteGroup) {
      await editNumber(incompleteGroup);
    } else if (await confirmSecondReply()) {
      dispatch(
        sendBulkReply(idempotencyKey, {
          faxIds: faxes.map(({ id }) => id),
          coverText,
          recipients: toBulkRecipients(groups),
          seenVersion: Math.max(...faxes.map(({ version }) => version)),
        }),
      );
      dispatch(clearSelection());
    }
  });

  return (
    <Screen
      title="Bulk reply"
      dismissLabel="Cancel"
      onDismiss={navigation.goBack}
      footer={
        <Button
          label={`Confirm and send ${formatFaxCount(groups.length)}`}
          icon="paper-plane-outline"
          onPress={() => runExclusively(submitForm)}
        />
      }
    >
      {draft?.refusalMessage ? <Banner tone="danger" message={draft.refusalMessage} /> : null}
      {omittedCount > 0 && (
        <Banner
          message={`Leaving out ${formatFaxCount(omittedCount)} marked as spam or no longer here.`}
        />
      )}
      {conflict ? <Banner icon="people-outline" message={conflict} /> : null}
      <OfflineBanner consequence="These will send when you're back." />
      <SectionTitle title="Message" />
      <FormField
        control={form.control}
        definition={{
          name: 'coverText',
          type: 'multiline',
          label: 'Message',
          isLabelHidden: true,
          maxLength: MAX_COVER_TEXT_LENGTH,
          hasPlaceholderButtons: true,
        }}
      />
      <SectionTitle title="Recipients" />
      <Text variant="caption">
        {describeSelection(faxes.length, groups.length)} Each gets one cover sheet with only their
        own details.
      </Text>
      {groups.map(group => (
        <RecipientCard
          key={group.faxIds[0]}
          group={group}
          onEdit={() => runExclusively(() => editNumber(group))}
        />
      ))}
    </Screen>
  );
}
