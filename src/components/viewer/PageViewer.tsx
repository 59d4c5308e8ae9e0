import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import type { FaxImageSource } from '../../api';
import { Fill } from '../Fill';
import { Screen } from '../screen/Screen';
import { ModalWindow } from '../sheet/ModalWindow';
import { useFaxImage } from '../useFaxImage';
import type { PageTool } from './PageControls';
import { PageSurface } from './PageSurface';
import { usePageImage } from './usePageImage';

interface PageViewerProps {
  /** Whose pages to show: a fax, or the preview of an outbound one. */
  source: { faxId: string; remoteNumber: string } | { previewId: string };
  pageCount: number;
  /** From 1. */
  pageNumber: number;
  onPageChange(pageNumber: number): void;
  /** The current page's clockwise rotation. */
  degrees?: number;
  /** Adds a rotate button, and receives the page's new rotation. */
  onRotate?(degrees: number): void;
  /** The page loads again when this changes. */
  revision?: string;
}

const FullScreenArea = styled(Fill)<{ $bottomInset: number }>`
  margin-bottom: ${({ $bottomInset }) => $bottomInset}px;
`;

/** Fills its parent with one page at a time: swipe, pinch, double tap, rotation and full screen. */
export function PageViewer({
  source,
  degrees = 0,
  onRotate,
  revision,
  ...paging
}: PageViewerProps): ReactElement {
  const { pageNumber, pageCount } = paging;
  const [isFullScreen, setIsFullScreen] = useState(false);
  const insets = useSafeAreaInsets();
  const image = usePageImage({ ...source, pageNumber }, revision);

  // The neighbours wait for the current page, so that they never delay it.
  function getNeighbour(step: number): FaxImageSource | undefined {
    const neighbourNumber = pageNumber + step;
    const isSettled = image.dataUri !== undefined || image.error !== undefined;
    return isSettled && neighbourNumber >= 1 && neighbourNumber <= pageCount
      ? { ...source, pageNumber: neighbourNumber }
      : undefined;
  }
  useFaxImage(getNeighbour(1));
  useFaxImage(getNeighbour(-1));

  const surface = { ...paging, image, degrees };
  const tools: PageTool[] = onRotate
    ? [
        {
          icon: 'refresh-outline',
          label: 'Rotate page',
          onPress: () => onRotate((degrees + 90) % 360),
        },
      ]
    : [];
  const fullScreenTool: PageTool = {
    icon: 'expand-outline',
    label: 'Full screen',
    onPress: () => setIsFullScreen(true),
  };
  const closeFullScreen = (): void => setIsFullScreen(false);

  return (
    <>
      <PageSurface {...surface} tools={[...tools, fullScreenTool]} />
      {isFullScreen && (
        <ModalWindow aria-label="Full screen" onRequestClose={closeFullScreen}>
          <Screen isScrollable={false} dismissLabel="Done" onDismiss={closeFullScreen}>
            <FullScreenArea $bottomInset={insets.bottom}>
              <PageSurface {...surface} tools={tools} isFullScreen />
            </FullScreenArea>
          </Screen>
        </ModalWindow>
      )}
    </>
  );
}
