import { useEffect, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../components/Card';
import { Fill } from '../../components/Fill';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useServices } from '../../services';
import type { DraftAttachment } from '../../store';
import { formatByteSize, joinDetails } from '../../utils/text';

const TYPE_LABELS: Record<string, string> = {
  'application/pdf': 'PDF',
  'image/jpeg': 'Photo',
  'image/png': 'Photo',
  'image/tiff': 'TIFF',
};

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 8px 0px 8px 12px;
`;

const Frame = styled.View`
  width: 38px;
  height: 49px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: 3px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.paper};
`;

const Photo = styled.Image`
  width: 38px;
  height: 49px;
`;

interface AttachmentRowProps {
  attachment: DraftAttachment;
  onRemove(): void;
}

export function AttachmentRow({
  attachment: { path, name, mimeType, sizeBytes },
  onRemove,
}: AttachmentRowProps): ReactElement {
  const { files } = useServices();
  const [photoUri, setPhotoUri] = useState<string | null>(null);
  const typeLabel = TYPE_LABELS[mimeType];

  useEffect(() => {
    if (typeLabel === 'Photo') {
      files.getFileUri(path).then(setPhotoUri);
    }
  }, [files, path, typeLabel]);

  return (
    <Container>
      <Frame aria-hidden>
        {photoUri ? (
          <Photo
            source={{ uri: photoUri }}
            resizeMethod="resize"
            accessibilityIgnoresInvertColors
          />
        ) : (
          <Icon name="document-text-outline" color="primary" size={22} />
        )}
      </Frame>
      <Fill>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption">{joinDetails(typeLabel, formatByteSize(sizeBytes))}</Text>
      </Fill>
      <IconButton
        icon="close-circle"
        label={`Remove ${name}`}
        color="textMuted"
        size={22}
        onPress={onRemove}
      />
    </Container>
  );
}
