import type { ReactElement } from 'react';
import { usePushStatus, type Settings } from '../../api';
import { GroupRow } from '../../components/GroupRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { usePickOption } from '../../components/sheet/usePickOption';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../services';
import { setAppearance, useAppDispatch, useAppearance } from '../../store';
import { useSaveSettings } from '../common/useSaveSettings';
import { PermissionRow } from './PermissionRow';

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
] as const;

export function PreferencesSection({ settings }: { settings: Settings }): ReactElement {
  const { contacts } = useServices();
  const dispatch = useAppDispatch();
  const appearance = useAppearance();
  const pushStatus = usePushStatus();
  const saveSettings = useSaveSettings();
  const pickOption = usePickOption();

  async function pickAppearance(): Promise<void> {
    const choice = await pickOption({
      title: 'Appearance',
      options: APPEARANCE_OPTIONS,
      selectedValue: appearance,
    });
    if (choice) {
      dispatch(setAppearance(choice));
    }
  }

  return (
    <>
      <SectionTitle title="Preferences" />
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          label="Notifications"
          value={settings.notificationsEnabled}
          onChange={notificationsEnabled => saveSettings({ notificationsEnabled })}
        />
        {settings.notificationsEnabled && pushStatus === 'denied' && (
          <PermissionRow
            label="Notifications are blocked"
            caption="You won't hear about new faxes. Tap to open your device's settings, then allow notifications for Faxroom."
            onPress={() => contacts.openSettings()}
          />
        )}
        <GroupRow
          icon="contrast-outline"
          label="Appearance"
          value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
          onPress={pickAppearance}
        />
      </RowGroup>
    </>
  );
}
