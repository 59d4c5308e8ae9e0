import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSenders, type Fax } from '../api';
import { useParty } from '../components/contacts/useParty';
import { GroupRow } from '../components/GroupRow';
import { Sheet } from '../components/sheet/Sheet';
import { Text } from '../components/Text';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import { capitalizeText, joinDetails } from '../utils/text';
import { OtherFaxes } from './OtherFaxes';
import { SenderFormSheet } from './SenderFormSheet';

interface SenderSheetProps {
  fax: Fax;
  onClose(): void;
  onOpenFax(faxId: string): void;
}

export function SenderSheet({ fax, onClose, onOpenFax }: SenderSheetProps): ReactElement {
  const party = useParty(fax.remoteNumber, fax);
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
            value={capitalizeText(label)}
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
