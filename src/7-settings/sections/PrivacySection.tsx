import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useExclusions, useSpamNumbers, type Settings } from '../../api';
import { useContacts } from '../../components/contacts/ContactsProvider';
import { GroupRow } from '../../components/GroupRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { usePickOption } from '../../components/sheet/usePickOption';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../services';
import { useOwnerOnlyReason } from '../common/useOwnerOnlyReason';
import { useSaveSettings } from '../common/useSaveSettings';
import { PermissionRow } from './PermissionRow';

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF', caption: 'Opens on any phone or computer.' },
  { value: 'tiff', label: 'TIFF', caption: 'The original fax image, for records systems.' },
] as const;

export function PrivacySection({ settings }: { settings: Settings }): ReactElement {
  const navigation = useNavigation();
  const { contacts } = useServices();
  const { permission, requestPermission } = useContacts();
  const ownerOnlyReason = useOwnerOnlyReason();
  const saveSettings = useSaveSettings();
  const pickOption = usePickOption();
  const spamNumberCount = useSpamNumbers().data?.length;
  const exclusionCount = useExclusions().data?.length;
  const { downloadsEnabled, downloadFormat, contactsMatching } = settings;

  async function pickDownloadFormat(): Promise<void> {
    const choice = await pickOption({
      title: 'Download format',
      options: FORMAT_OPTIONS,
      selectedValue: downloadFormat,
    });
    if (choice) {
      await saveSettings({ downloadFormat: choice });
    }
  }

  async function setContactsMatching(isEnabled: boolean): Promise<void> {
    if ((await saveSettings({ contactsMatching: isEnabled })) && isEnabled) {
      await requestPermission();
    }
  }

  return (
    <>
      <SectionTitle title="Spam and privacy" />
      <RowGroup>
        <GroupRow
          icon="ban-outline"
          label="Spam numbers"
          value={spamNumberCount?.toString()}
          onPress={() => navigation.navigate('SpamNumbers')}
        />
        <GroupRow
          icon="shield-checkmark-outline"
          label="Protected senders"
          value={exclusionCount?.toString()}
          onPress={() => navigation.navigate('ProtectedSenders')}
        />
        {ownerOnlyReason ? (
          <GroupRow
            icon="download-outline"
            label="Allow downloads"
            caption={ownerOnlyReason}
            value={downloadsEnabled ? 'On' : 'Off'}
          />
        ) : (
          <SwitchRow
            icon="download-outline"
            label="Allow downloads"
            value={downloadsEnabled}
            onChange={isEnabled => saveSettings({ downloadsEnabled: isEnabled })}
          />
        )}
        {downloadsEnabled && (
          <GroupRow
            icon="document-outline"
            label="Download format"
            value={FORMAT_OPTIONS.find(({ value }) => value === downloadFormat)?.label}
            onPress={ownerOnlyReason ? undefined : pickDownloadFormat}
          />
        )}
        <SwitchRow
          icon="person-outline"
          label="Match contacts"
          value={contactsMatching}
          onChange={setContactsMatching}
        />
        {contactsMatching && permission === 'undetermined' && (
          <PermissionRow
            label="Allow access to contacts"
            caption="See names instead of numbers. Your contacts stay on this device."
            onPress={() => requestPermission()}
          />
        )}
        {contactsMatching && permission === 'denied' && (
          <PermissionRow
            label="Contacts access is off"
            caption="Faxes show numbers instead of names. Tap to open your device's settings, then turn on Contacts for Faxroom."
            onPress={() => contacts.openSettings()}
          />
        )}
        {contactsMatching && permission === 'limited' && (
          <PermissionRow
            label="Only some contacts are shared"
            caption="Tap to open your device's settings and share more of them with Faxroom."
            onPress={() => contacts.openSettings()}
          />
        )}
      </RowGroup>
    </>
  );
}
