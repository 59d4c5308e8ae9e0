import type { ReactElement } from 'react';
import { Image } from 'react-native';
import styled from 'styled-components/native';
import type { Fax } from '../api';
import { Icon } from './Icon';
import { getPageRotation, useFaxImage } from './useFaxImage';

const PAGE_ASPECT_RATIO = 8.5 / 11;

interface FaxThumbnailProps {
  /** Without a fax, as for a send that is still queued, a document icon shows. */
  fax?: Pick<Fax, 'id' | 'remoteNumber' | 'status' | 'pageRotations'>;
  /** Defaults to the first page. */
  pageNumber?: number;
  width?: number;
}

const Frame = styled.View<{ $width: number; $height: number; $hasImage: boolean }>`
  width: ${({ $width }) => $width}px;
  height: ${({ $height }) => $height}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: 3px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme, $hasImage }) =>
    $hasImage ? theme.colors.paper : theme.colors.surfaceRaised};
`;

/** Decorative: the row that contains it carries the label. */
export function FaxThumbnail({ fax, pageNumber = 1, width = 56 }: FaxThumbnailProps): ReactElement {
  const source = fax && {
    faxId: fax.id,
    remoteNumber: fax.remoteNumber,
    pageNumber: pageNumber === 1 ? undefined : pageNumber,
  };
  // An outbound fax may have no pages until its status changes.
  const { image } = useFaxImage(source, fax?.status);
  const degrees = fax ? getPageRotation(fax, pageNumber) : 0;
  const height = Math.round(width / PAGE_ASPECT_RATIO);
  const imageSize = degrees % 180 === 0 ? { width, height } : { width: height, height: width };

  return (
    <Frame aria-hidden $width={width} $height={height} $hasImage={image !== undefined}>
      {image ? (
        <Image
          source={{ uri: image.uri }}
          resizeMode="contain"
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={[imageSize, { transform: [{ rotate: `${degrees}deg` }] }]}
        />
      ) : (
        <Icon name="document-text-outline" color="textMuted" size={24} />
      )}
    </Frame>
  );
}
