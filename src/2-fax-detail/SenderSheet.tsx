import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSenders, type Fax } from '../api';
import type { Party } from '../components/contacts/party';
import { GroupRow } from '../components/GroupRow';
import { Sheet } from '../components/sheet/Sheet';
import { Text } from '../components/Text';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import { joinDetails } from '../utils/text';
import { OtherFaxes } from './OtherFaxes';
import { SenderFormSheet } from './SenderFormSheet';

interface SenderSheetProps {
  fax: Fax;
  party: Party;
  onClose(): void;
  onOpenFax(faxId: string): void;
}

export function SenderSheet({ fax, party, onClose, onOpenFax }: SenderSheetProps): ReactElement {
  const sender = useSenders().data?.find(({ number }) => number === fax.remoteNumber);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) {
    return (
      <SenderFormSheet number={fax.remoteNumber} party={party} sender={sender} onClose={onClose} />
    );
  }

  function openFax(faxId: string): void {
    onClose();
    onOpenFax(faxId);
  }

  return (
    <Sheet isOpen title={party.displayName} onClose={onClose}>
      {party.name && party.organisation ? (
        <Text color="textSecondary">{party.organisation}</Text>
      ) : null}
      <View>
        <GroupRow icon="print-outline" label={party.formattedNumber} value="Fax" />
        {party.replyFaxNumber !== fax.remoteNumber && (
          <GroupRow
            icon="arrow-undo-outline"
            label={formatPhoneNumber(party.replyFaxNumber)}
            value="Replies go here"
          />
        )}
        {party.voiceNumbers.map(({ number, label }) => (
          <GroupRow
            key={number}
            icon="call-outline"
            label={formatPhoneNumber(number)}
            value={label.charAt(0).toUpperCase() + label.slice(1)}
          />
        ))}
        <GroupRow
          icon={sender ? 'create-outline' : 'person-add-outline'}
          label={sender ? "Edit the team's name" : 'Name this sender for the team'}
          caption={sender && joinDetails(sender.name, sender.organisation)}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <OtherFaxes fax={fax} onOpenFax={openFax} />
    </Sheet>
  );
}
