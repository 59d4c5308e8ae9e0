import type { ReactElement } from 'react';
import {
  useAddSpamNumber,
  useCurrentMember,
  useRemoveSpamNumber,
  useSpamNumbers,
  type SpamNumber,
} from '../../api';
import { Button } from '../../components/Button';
import { useContacts } from '../../components/contacts/ContactsProvider';
import { useShowDialog } from '../../components/sheet/DialogProvider';
import { showUndoToast } from '../../components/toast/toastQueue';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { formatDayAndMonth } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { reportOutcome } from '../common/reportOutcome';
import { NumberSheet } from './NumberSheet';
import { SenderCard } from './SenderCard';
import { SenderListPage } from './SenderListPage';
import { formatSpamFaxCount, useOfferRestoration } from './useOfferRestoration';

export function SpamNumbersScreen(): ReactElement {
  const query = useSpamNumbers();
  const member = useCurrentMember();
  const { getParty } = useContacts();
  const addSpamNumber = useAddSpamNumber();
  const removeSpamNumber = useRemoveSpamNumber();
  const offerRestoration = useOfferRestoration();
  const runExclusively = useExclusiveAction();
  const showDialog = useShowDialog();

  function addNumber(number: string): Promise<SpamNumber> {
    return addSpamNumber.mutateAsync({ number, organisation: getParty(number).organisation });
  }

  function openNumberSheet(): void {
    showDialog<void>(close => (
      <NumberSheet
        title="Add a spam number"
        message="Its next faxes will go straight to Spam for the whole team."
        submitLabel="Add"
        onSave={number => addNumber(number).then(() => close())}
        onClose={close}
      />
    ));
  }

  async function removeEntry({ id, number }: SpamNumber): Promise<void> {
    // A fax may have arrived since the list was loaded.
    const { data: entries } = await query.refetch();
    const spamFaxCount = entries?.find(entry => entry.id === id)?.spamFaxCount ?? 0;

    if (await reportOutcome(removeSpamNumber.mutateAsync(id))) {
      showUndoToast('Number removed', () => reportOutcome(addNumber(number)));
      await offerRestoration([number], spamFaxCount);
    }
  }

  function renderEntry(entry: SpamNumber): ReactElement {
    const { name, organisation, formattedNumber } = getParty(entry.number);
    const canRemove = member?.role === 'owner' || entry.addedBy === member?.id;
    return (
      <SenderCard
        icon="ban-outline"
        iconColor="warning"
        title={formattedNumber}
        caption={joinDetails(
          name || organisation,
          `Added ${formatDayAndMonth(entry.at)}`,
          entry.spamFaxCount > 0 && `${formatSpamFaxCount(entry.spamFaxCount)} in Spam`,
        )}
        onRemove={canRemove ? () => runExclusively(() => removeEntry(entry)) : undefined}
      />
    );
  }

  return (
    <SenderListPage
      title="Spam numbers"
      introduction="Faxes from these numbers go straight to Spam, with no notification."
      query={query}
      renderEntry={renderEntry}
      emptyState={{
        icon: 'ban-outline',
        title: 'No spam numbers',
        message: 'Faxes from a number on this list go straight to Spam, with no notification.',
      }}
      footer={<Button icon="add" label="Add a number" onPress={openNumberSheet} />}
    />
  );
}
