import type { ReactElement } from 'react';
import {
  useAddExclusion,
  useExclusions,
  useIsOwner,
  useRemoveExclusion,
  type ExclusionCreation,
  type ExclusionEntry,
} from '../../api';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useContacts } from '../../components/contacts/ContactsProvider';
import { useShowDialog } from '../../components/sheet/DialogProvider';
import { showUndoToast } from '../../components/toast/toastQueue';
import { useExclusiveAction } from '../../components/useExclusiveAction';
import { formatQuantity, joinDetails } from '../../utils/text';
import { reportOutcome } from '../common/reportOutcome';
import { NumberSheet } from './NumberSheet';
import { OrganisationSheet } from './OrganisationSheet';
import { SenderCard } from './SenderCard';
import { SenderListPage } from './SenderListPage';
import { useOfferRestoration } from './useOfferRestoration';

export function ProtectedSendersScreen(): ReactElement {
  const query = useExclusions();
  const isOwner = useIsOwner();
  const { getParty } = useContacts();
  const addExclusion = useAddExclusion();
  const removeExclusion = useRemoveExclusion();
  const offerRestoration = useOfferRestoration();
  const runExclusively = useExclusiveAction();
  const showDialog = useShowDialog();

  async function addEntry(kind: 'number' | 'organisation'): Promise<void> {
    const entry = await showDialog<ExclusionEntry | undefined>(close => {
      const saveEntry = (creation: ExclusionCreation): Promise<void> =>
        addExclusion.mutateAsync(creation).then(close);
      return kind === 'number' ? (
        <NumberSheet
          title="Protect a number"
          message="Nobody on your team will be able to mark its faxes as spam."
          submitLabel="Protect"
          onSave={number => saveEntry({ number })}
          onClose={() => close(undefined)}
        />
      ) : (
        <OrganisationSheet onSave={saveEntry} onClose={() => close(undefined)} />
      );
    });
    if (entry) {
      await offerRestoration(
        entry.number ? [entry.number] : entry.organisationNumbers,
        entry.spamFaxCount,
      );
    }
  }

  async function removeEntry({
    id,
    number,
    organisation,
    organisationNumbers,
  }: ExclusionEntry): Promise<void> {
    const creation = number
      ? { number }
      : { organisation: organisation ?? '', organisationNumbers };
    if (await reportOutcome(removeExclusion.mutateAsync(id))) {
      showUndoToast('No longer protected', () => reportOutcome(addExclusion.mutateAsync(creation)));
    }
  }

  function renderEntry(entry: ExclusionEntry): ReactElement {
    const { name, organisation, formattedNumber } = getParty(entry.number ?? '');
    const numberCount = entry.organisationNumbers.length;
    return (
      <SenderCard
        icon={entry.number ? 'shield-checkmark-outline' : 'business-outline'}
        iconColor="success"
        title={entry.organisation ?? formattedNumber}
        caption={
          entry.number
            ? joinDetails(name, organisation) || 'Fax number'
            : joinDetails('Organisation', numberCount > 0 && formatQuantity(numberCount, 'number'))
        }
        onRemove={isOwner ? () => runExclusively(() => removeEntry(entry)) : undefined}
      />
    );
  }

  return (
    <SenderListPage
      title="Protected senders"
      introduction="Faxes from these senders never go to Spam, and nobody can mark them as spam."
      query={query}
      renderEntry={renderEntry}
      emptyState={{
        icon: 'shield-checkmark-outline',
        title: 'No protected senders',
        message: 'Faxes from a protected number or organisation can never be marked as spam.',
      }}
      footer={
        <ButtonRow>
          <Button label="Add number" onPress={() => addEntry('number')} />
          <Button
            variant="outlined"
            label="Add organisation"
            onPress={() => addEntry('organisation')}
          />
        </ButtonRow>
      }
    />
  );
}
