import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Banner } from '../components/Banner';
import { useContacts } from '../components/contacts/ContactsProvider';
import { GroupRow } from '../components/GroupRow';
import { SearchField } from '../components/SearchField';
import { SectionTitle } from '../components/SectionTitle';
import { Sheet } from '../components/sheet/Sheet';
import { Text } from '../components/Text';
import { useServices } from '../services';
import { useRecipientChoices } from './useRecipientChoices';

interface RecipientSheetProps {
  /** Receives the number in E.164. */
  onSelect(number: string): void;
  onClose(): void;
}

function ContactsAccessBanner(): ReactElement | null {
  const { contacts } = useServices();
  const { permission, isMatchingEnabled, requestPermission } = useContacts();
  const style = { icon: 'people-outline', tone: 'accent' } as const;
  if (!isMatchingEnabled) {
    return (
      <Banner {...style} message="Turn on Match contacts in Settings to see your contacts here." />
    );
  }
  if (permission !== 'undetermined' && permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      {...style}
      message="Allow access to your contacts to choose from them. They stay on this device."
      action={
        permission === 'denied'
          ? { label: 'Open settings', onPress: () => contacts.openSettings() }
          : { label: 'Allow', onPress: () => requestPermission() }
      }
    />
  );
}

export function RecipientSheet({ onSelect, onClose }: RecipientSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const sections = useRecipientChoices(useDeferredValue(query));

  return (
    <Sheet
      isOpen
      isFullHeight
      title="Choose a recipient"
      onClose={onClose}
      header={
        <SearchField
          label="Search recipients"
          placeholder="Name or organisation"
          value={query}
          onChange={setQuery}
        />
      }
    >
      <ContactsAccessBanner />
      {sections.map(({ title, detail, choices }) => (
        <View key={title}>
          <SectionTitle title={title} detail={detail} />
          {choices.map(({ number, name, caption }, index) => (
            <GroupRow
              key={index}
              label={name}
              caption={caption}
              leading={<Avatar name={name} size={36} />}
              hasChevron={false}
              onPress={() => onSelect(number)}
            />
          ))}
        </View>
      ))}
      {sections.length === 0 && (
        <Text color="textMuted">
          {query
            ? 'Nobody matches. You can type the number instead.'
            : 'Numbers that your team faxes will appear here.'}
        </Text>
      )}
    </Sheet>
  );
}
