import { useState, type ReactElement } from 'react';
import {
  useAddSpamNumber,
  useCurrentMember,
  useRemoveSpamNumber,
  useSpamNumbers,
  type SpamNumber,
} from '../../api';
import { Button } from '../../components/Button';
import { useContacts } from '../../components/contacts/ContactsProvider';
import { showUndoToast } from '../../components/toast/toastQueue';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { formatDayAndMonth } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { reportOutcome } from '../shared/reportOutcome';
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
  const [isAdding, setIsAdding] = useState(false);

  async function addNumber(number: string): Promise<void> {
    await addSpamNumber.mutateAsync({ number, organisation: getParty(number).organisation });
    setIsAdding(false);
  }

  async function removeEntry({ id, number, spamFaxCount }: SpamNumber): Promise<void> {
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
      footer={<Button icon="add" label="Add a number" onPress={() => setIsAdding(true)} />}
    >
      {isAdding && (
        <NumberSheet
          title="Add a spam number"
          message="Its next faxes will go straight to Spam for the whole team."
          submitLabel="Add"
          onSave={addNumber}
          onClose={() => setIsAdding(false)}
        />
      )}
    </SenderListPage>
  );
}
