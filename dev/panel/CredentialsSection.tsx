import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Card } from '../../src/components/Card';
import { SectionTitle } from '../../src/components/SectionTitle';
import { Stack } from '../../src/components/Stack';
import { Text } from '../../src/components/Text';
import { useAppProfile, usePanel } from './panelContext';

const FIELDS = [
  ['appId', 'App ID'],
  ['apiKey', 'API key'],
  ['userId', 'User ID'],
  ['faxNumber', 'Fax number'],
] as const;

/** Unused credentials during Setup, and the sample workspace's own inside that workspace. */
export function CredentialsSection(): ReactElement | null {
  const { devApi } = usePanel();
  const profile = useAppProfile();
  const sample = useQuery({ queryKey: ['sample'], queryFn: devApi.getSampleWorkspace });
  const isInSetup = profile !== null && profile.workspace === undefined;
  const unusedAccount = useQuery({
    queryKey: ['providerAccount', profile?.account.id],
    queryFn: devApi.createProviderAccount,
    enabled: isInSetup,
    staleTime: Infinity,
  });

  const isInSample = profile?.workspace?.id === sample.data?.workspaceId;
  const credentials = isInSample ? sample.data?.credentials : unusedAccount.data;
  if (credentials === undefined) {
    return null;
  }
  return (
    <>
      <SectionTitle title={isInSetup ? 'Credentials for Setup' : 'Fax credentials'} />
      <Card>
        <Stack>
          {FIELDS.map(([name, label]) => (
            <Stack key={name} $gap={0}>
              <Text variant="caption">{label}</Text>
              <Text selectable>{credentials[name]}</Text>
            </Stack>
          ))}
        </Stack>
      </Card>
    </>
  );
}
