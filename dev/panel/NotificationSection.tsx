import type { ReactElement } from 'react';
import { GroupRow } from '../../src/components/GroupRow';
import { RowGroup } from '../../src/components/RowGroup';
import { SectionTitle } from '../../src/components/SectionTitle';
import { ChoiceRow } from './ChoiceRow';
import { useDeviceState, usePanel } from './panelContext';

const MAX_NOTIFICATION_COUNT = 3;

export function NotificationSection(): ReactElement {
  const { controls } = usePanel();
  const { pushPermission, notifications } = useDeviceState();
  return (
    <>
      <SectionTitle title="Notifications" />
      <RowGroup>
        {notifications
          .slice(-MAX_NOTIFICATION_COUNT)
          .reverse()
          .map(({ faxId, title, body }, index) => (
            <GroupRow
              key={index}
              icon="notifications-outline"
              label={title}
              caption={body}
              onPress={() => controls.openNotification(faxId)}
            />
          ))}
        <ChoiceRow
          label="Permission"
          options={{ granted: 'Allowed', denied: 'Denied', unavailable: 'No token' }}
          value={pushPermission}
          onChange={permission => controls.setState({ pushPermission: permission })}
        />
      </RowGroup>
    </>
  );
}
