import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useUpdateSettings } from '../api';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { useContacts } from '../components/contacts/ContactsProvider';
import { Fill } from '../components/Fill';
import { Icon } from '../components/Icon';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { showErrorToast, showToast } from '../components/toast/toastQueue';

const Container = styled(Card)`
  margin-top: 4px;
  padding-bottom: 0px;
`;

const Actions = styled(Row)`
  justify-content: flex-end;
  column-gap: 20px;
`;

/** Explains contact matching before the system asks for its permission. Renders nothing after. */
export function ContactsInvitation(): ReactElement | null {
  const { permission, isMatchingEnabled, requestPermission } = useContacts();
  const updateSettings = useUpdateSettings();
  if (permission !== 'undetermined' || !isMatchingEnabled) {
    return null;
  }

  function declineMatching(): void {
    updateSettings.mutateAsync({ contactsMatching: false }).then(
      () => showToast('You can turn on Match contacts in Settings.'),
      error => showErrorToast(error.message),
    );
  }

  return (
    <Container>
      <Row $gap={12}>
        <Icon name="people-outline" size={24} />
        <Fill>
          <Text>See names instead of numbers</Text>
          <Text variant="caption">Your address book stays on this device.</Text>
        </Fill>
      </Row>
      <Actions $gap={0} $wrap>
        <Button variant="text" label="Not now" onPress={declineMatching} />
        <Button variant="text" label="Match contacts" onPress={() => requestPermission()} />
      </Actions>
    </Container>
  );
}
