import { useState, type ReactElement } from 'react';
import type { SubscriptionPhase } from '../../src/api/generated';
import { GroupRow } from '../../src/components/GroupRow';
import { RowGroup } from '../../src/components/RowGroup';
import { SectionTitle } from '../../src/components/SectionTitle';
import { SwitchRow } from '../../src/components/SwitchRow';
import type { ProviderFaults } from '../devApi';
import { ChoiceRow } from './ChoiceRow';
import { useDeviceState, usePanel, usePanelAction } from './panelContext';

interface WorkspaceSectionProps {
  workspaceId: string;
  subscriptionPhase: SubscriptionPhase;
}

export function WorkspaceSection({
  workspaceId,
  subscriptionPhase,
}: WorkspaceSectionProps): ReactElement {
  const { devApi, controls } = usePanel();
  const { billingFault, canPurchase } = useDeviceState();
  const action = usePanelAction();
  const [faults, setFaults] = useState<ProviderFaults>({ sendFault: 'none' });

  function changeFaults(changes: ProviderFaults): void {
    const nextFaults = { ...faults, ...changes };
    action.mutate(async () => {
      await devApi.setFaults(workspaceId, nextFaults);
      setFaults(nextFaults);
    });
  }

  return (
    <>
      <SectionTitle title="Fax provider" />
      <RowGroup>
        <GroupRow
          icon="print-outline"
          label="Deliver a fax"
          caption="It arrives within a few seconds."
          onPress={() => action.mutate(() => devApi.deliverFax(workspaceId))}
        />
        <ChoiceRow
          label="Sending"
          options={{ none: 'Works', busy: 'Busy line', drop_response: 'Lost response' }}
          value={faults.sendFault}
          onChange={sendFault => changeFaults({ sendFault })}
        />
        <SwitchRow
          label="Outage"
          value={faults.isOutage ?? false}
          onChange={isOutage => changeFaults({ isOutage })}
        />
        <SwitchRow
          label="Refuse the credentials"
          value={faults.isCredentialRefused ?? false}
          onChange={isCredentialRefused => changeFaults({ isCredentialRefused })}
        />
      </RowGroup>

      <SectionTitle title="Billing" />
      <RowGroup>
        <ChoiceRow
          label="Subscription"
          options={{ none: 'None', trial: 'Trial', active: 'Active', expired: 'Expired' }}
          value={subscriptionPhase}
          onChange={phase => action.mutate(() => controls.setBillingMode(phase))}
        />
        <ChoiceRow
          label="Store"
          options={{ none: 'Works', slow: 'Slow', failing: 'Failing' }}
          value={billingFault}
          onChange={fault => controls.setState({ billingFault: fault })}
        />
        <SwitchRow
          label="In-app purchase"
          value={canPurchase}
          onChange={isEnabled => controls.setState({ canPurchase: isEnabled })}
        />
      </RowGroup>
    </>
  );
}
