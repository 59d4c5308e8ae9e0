import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Avatar } from '../../src/components/Avatar';
import { Banner } from '../../src/components/Banner';
import { Chip } from '../../src/components/Chip';
import { GroupRow } from '../../src/components/GroupRow';
import { RowGroup } from '../../src/components/RowGroup';
import { SectionTitle } from '../../src/components/SectionTitle';
import { joinDetails } from '../../src/utils/text';
import { POLL_INTERVAL_MS, useAppProfile, usePanel, usePanelAction } from './panelContext';

const ROLE_LABELS = { owner: 'Owner', member: 'Member' };

export function LoginSection(): ReactElement {
  const { devApi, secureStorage, restartApp } = usePanel();
  const profile = useAppProfile();
  const action = usePanelAction();
  const sample = useQuery({
    queryKey: ['sample'],
    queryFn: devApi.getSampleWorkspace,
    refetchInterval: query => (query.state.data ? false : POLL_INTERVAL_MS),
  });

  function signIn(email: string): void {
    action.mutate(async () => {
      await secureStorage.setItem('sessionToken', await devApi.createSession(email));
      restartApp();
    });
  }

  return (
    <>
      <SectionTitle title="Test logins" />
      {!sample.data && sample.errorUpdateCount > 0 && (
        <Banner icon="time-outline" message="Waiting for the dev server to start." />
      )}
      <RowGroup>
        {sample.data?.logins.map(({ email, displayName, role }) => (
          <GroupRow
            key={email}
            aria-label={`Sign in as ${displayName}`}
            leading={<Avatar name={displayName} size={36} />}
            label={displayName}
            caption={joinDetails(ROLE_LABELS[role], email)}
            trailing={email === profile?.account.email && <Chip label="Signed in" tone="success" />}
            onPress={() => signIn(email)}
          />
        ))}
        <GroupRow
          icon="person-add-outline"
          label="New account"
          caption="Starts at Setup"
          onPress={() => signIn(`owner-${Date.now().toString(36)}@clinic.example`)}
        />
      </RowGroup>
    </>
  );
}
