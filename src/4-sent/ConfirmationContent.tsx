import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import type { DeliveryConfirmation, Fax } from '../api';
import { Card } from '../components/Card';
import { useParty } from '../components/contacts/useParty';
import { Fill } from '../components/Fill';
import { Icon } from '../components/Icon';
import { Note } from '../components/Note';
import { Row } from '../components/Row';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';
import { useFaxImage } from '../components/useFaxImage';
import { PagePlaceholder } from '../components/viewer/PagePlaceholder';
import { formatPageCount } from '../utils/text';
import { listDeliveryFacts, listReferenceFacts } from './confirmationFacts';
import { FactList } from './FactList';

const Summary = styled(Card)`
  padding: 16px;
`;

const PageFrame = styled.View`
  width: 100%;
  aspect-ratio: ${8.5 / 11};
  overflow: hidden;
  border-width: 1px;
  border-radius: ${({ theme }) => theme.radius}px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.paper};
`;

/** Unrotated, as it was transmitted. */
function FirstPage({ fax }: { fax: Fax }): ReactElement {
  const source = { faxId: fax.id, remoteNumber: fax.remoteNumber, pageNumber: 1 };
  const { image, error, retry } = useFaxImage(source);
  return (
    <PageFrame>
      {image ? (
        <Image
          accessible
          aria-label="First page of the fax"
          accessibilityIgnoresInvertColors
          source={{ uri: image.uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PagePlaceholder error={error} onRetry={retry} />
      )}
    </PageFrame>
  );
}

interface ConfirmationContentProps {
  fax: Fax;
  confirmation: DeliveryConfirmation;
}

export function ConfirmationContent({ fax, confirmation }: ConfirmationContentProps): ReactElement {
  const { displayName } = useParty(fax.remoteNumber, fax);
  return (
    <>
      <Summary>
        <Row $gap={12}>
          <Icon name="checkmark-circle" color="success" size={44} />
          <Fill>
            <Text variant="headline" role="heading" aria-level={2}>
              Delivered
            </Text>
            <Text variant="secondary">{`${formatPageCount(confirmation.pages)} to ${displayName}`}</Text>
          </Fill>
        </Row>
      </Summary>
      <SectionTitle title="Transmission" />
      <FactList facts={listDeliveryFacts(confirmation)} />
      <SectionTitle title="References" />
      <FactList facts={listReferenceFacts(confirmation)} />
      <Note text="The SHA-256 is the fingerprint of the exact document that was transmitted." />
      <SectionTitle title="First page" />
      <FirstPage fax={fax} />
    </>
  );
}
