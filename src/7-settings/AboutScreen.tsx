import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { version } from '../../package.json';
import { GroupRow } from '../components/GroupRow';
import { RowGroup } from '../components/RowGroup';
import { Screen } from '../components/screen/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';
import { TrayIllustration } from '../components/TrayIllustration';
import type { ScreenProps } from '../utils/routes';

const LICENCES = [
  { name: 'Playfair Display, EB Garamond and Roboto', licence: 'SIL Open Font License 1.1' },
  { name: 'Ionicons', licence: 'MIT License' },
  { name: 'Dialling codes, from libphonenumber', licence: 'Apache License 2.0' },
  { name: 'Country names, from Unicode CLDR', licence: 'Unicode License v3' },
  { name: 'Time zones, from the IANA database', licence: 'Public domain' },
];

const Masthead = styled.View`
  align-items: center;
  padding: 8px 0px;
`;

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen title="About" onDismiss={navigation.goBack}>
      <Masthead>
        <TrayIllustration size={112} />
        <Text variant="screenTitle">Faxroom</Text>
        <Text variant="caption">Version {version}</Text>
      </Masthead>
      <RowGroup>
        <GroupRow
          icon="compass-outline"
          label="An independent product"
          caption="Faxroom isn't made, endorsed or supported by your fax provider. Its trademarks belong to its owners."
        />
        <GroupRow
          icon="information-circle-outline"
          label="No compliance claims"
          caption="Faxroom doesn't claim to meet HIPAA, GDPR or any other standard. Your organisation decides whether it suits your faxes."
        />
      </RowGroup>
      <SectionTitle title="Fonts and data" />
      <RowGroup>
        {LICENCES.map(({ name, licence }) => (
          <GroupRow key={name} label={name} caption={licence} />
        ))}
      </RowGroup>
    </Screen>
  );
}
