import type { ReactElement } from 'react';
import { GroupRow } from '../../src/components/GroupRow';
import { RowGroup } from '../../src/components/RowGroup';
import { SectionTitle } from '../../src/components/SectionTitle';
import { SwitchRow } from '../../src/components/SwitchRow';
import { ChoiceRow } from './ChoiceRow';
import { useDeviceState, usePanel } from './panelContext';

export function DeviceSection(): ReactElement {
  const { controls, restartApp } = usePanel();
  const device = useDeviceState();
  return (
    <>
      <SectionTitle title="Device" />
      <RowGroup>
        <SwitchRow
          label="Online"
          value={device.isOnline}
          onChange={isOnline => controls.setState({ isOnline })}
        />
        <ChoiceRow
          label="Biometrics"
          options={{ success: 'Match', failed: 'Fail', noPasscode: 'No passcode' }}
          value={device.biometricsResult}
          onChange={biometricsResult => controls.setState({ biometricsResult })}
        />
        <ChoiceRow
          label="Contacts"
          options={{
            granted: 'Allowed',
            limited: 'Limited',
            denied: 'Denied',
            undetermined: 'Ask',
          }}
          value={device.contactsPermission}
          onChange={contactsPermission => controls.setState({ contactsPermission })}
        />
        <ChoiceRow
          label="Camera"
          options={{ available: 'Allowed', denied: 'Denied', unavailable: 'None' }}
          value={device.camera}
          onChange={camera => controls.setState({ camera })}
        />
        <SwitchRow
          label="5,000 contacts"
          value={device.addressBook === 'large'}
          onChange={isLarge => controls.setState({ addressBook: isLarge ? 'large' : 'sample' })}
        />
        <SwitchRow
          label="Can call and text"
          value={device.hasTelephony}
          onChange={hasTelephony => controls.setState({ hasTelephony })}
        />
        <GroupRow icon="refresh-outline" label="Restart the app" onPress={() => restartApp()} />
      </RowGroup>
      {(device.lastDialledNumber || device.lastComposedMessage || device.lastSharedFile) && (
        <RowGroup>
          {device.lastDialledNumber && (
            <GroupRow icon="call-outline" label="Dialled" caption={device.lastDialledNumber} />
          )}
          {device.lastComposedMessage && (
            <GroupRow
              icon="chatbubble-outline"
              label={`Text to ${device.lastComposedMessage.phoneNumber}`}
              caption={device.lastComposedMessage.body}
            />
          )}
          {device.lastSharedFile && (
            <GroupRow icon="share-outline" label="Shared" caption={device.lastSharedFile.name} />
          )}
        </RowGroup>
      )}
    </>
  );
}
