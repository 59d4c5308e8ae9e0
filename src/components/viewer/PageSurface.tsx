import { type ReactElement, useEffect, useReducer, useRef, useState } from 'react';
import styled from 'styled-components/native';
import { useServices, type WebViewHandle } from '../../services';
import { Fill } from '../Fill';
import { PageControls, type PageTool } from './PageControls';
import { PAGE_DOCUMENT, parsePageEvent, type PageCommand } from './pageDocument';
import { PagePlaceholder } from './PagePlaceholder';
import type { PageImage } from './usePageImage';

/** A page in app storage loads faster than this, and so replaces the last one with no skeleton. */
const PLACEHOLDER_DELAY_MS = 200;

interface PageSurfaceProps {
  image: PageImage;
  degrees: number;
  pageNumber: number;
  pageCount: number;
  onPageChange(pageNumber: number): void;
  tools: PageTool[];
  isFullScreen?: boolean;
}

// The padding keeps the controls off the page's last lines, where a form is signed.
const Frame = styled(Fill)<{ $isFullScreen: boolean; $isPaper: boolean }>`
  overflow: hidden;
  padding-bottom: ${({ $isFullScreen }) => ($isFullScreen ? 60 : 40)}px;
  border-radius: ${({ $isFullScreen }) => ($isFullScreen ? 0 : 4)}px;
  background-color: ${({ theme, $isPaper }) => theme.colors[$isPaper ? 'paper' : 'background']};
`;

/** One web view, with its controls. */
export function PageSurface({
  image,
  degrees,
  tools,
  isFullScreen = false,
  ...paging
}: PageSurfaceProps): ReactElement {
  const { WebView } = useServices();
  const { pageNumber, pageCount, onPageChange } = paging;
  const { dataUri, error } = image;
  const webViewRef = useRef<WebViewHandle>(null);
  // The document loads again when the system ends its process, and then needs the page again.
  const [loadCount, countLoad] = useReducer((count: number) => count + 1, 0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isShowingPage, setIsShowingPage] = useState(false);
  const isCovered = error !== undefined || !isShowingPage;
  const description = `Page ${pageNumber} of ${pageCount}`;

  function postCommand(command: PageCommand): void {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }

  useEffect(() => {
    if (dataUri === undefined || loadCount === 0) {
      const timer = setTimeout(() => setIsShowingPage(false), PLACEHOLDER_DELAY_MS);
      return () => clearTimeout(timer);
    }
    postCommand({ type: 'show', dataUri, description, degrees, pageNumber, pageCount });
    setIsShowingPage(true);
  }, [loadCount, dataUri, description, degrees, pageNumber, pageCount]);

  function handleMessage(message: string): void {
    const event = parsePageEvent(message);
    if (event.type === 'ready') {
      countLoad();
      setIsZoomed(false);
    } else if (event.type === 'zoom') {
      setIsZoomed(event.isZoomed);
    } else {
      onPageChange(Math.min(pageCount, Math.max(1, pageNumber + event.step)));
    }
  }

  const zoomTool: PageTool = {
    icon: isZoomed ? 'remove' : 'add',
    label: isZoomed ? 'Zoom out' : 'Zoom in',
    onPress: () => postCommand({ type: 'toggleZoom' }),
  };

  return (
    <Frame $isFullScreen={isFullScreen} $isPaper={!isFullScreen && !isCovered}>
      <WebView
        ref={webViewRef}
        html={PAGE_DOCUMENT}
        onMessage={handleMessage}
        capturesDrags={isZoomed}
        accessibilityLabel={description}
        testID={isFullScreen ? 'full-screen-page' : 'fax-page'}
      />
      {isCovered && <PagePlaceholder error={error} onRetry={image.retry} />}
      <PageControls
        {...paging}
        tools={isFullScreen ? [zoomTool, ...tools] : tools}
        warning={image.isIncomplete ? 'Only part of this page arrived.' : undefined}
      />
    </Frame>
  );
}
