import { useState, type ReactElement } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import { Fill } from '../../components/Fill';
import { PageControls, type PageTool } from '../../components/viewer/PageControls';
import { PagePlaceholder } from '../../components/viewer/PagePlaceholder';
import { clamp, getCenter, type Size } from './geometry';
import { PageCanvas } from './PageCanvas';
import type { CanvasInteraction } from './useCanvasGesture';
import type { MeasuredPageState } from './useMeasuredPage';
import { FITTED_ZOOM, MAX_ZOOM_SCALE } from './zoom';

const ZOOM_STEP = 2;

/** Around the fitted page, in points. The bottom one keeps it clear of the controls. */
const MARGINS = { top: 12, side: 16, bottom: 60 };

interface PageAreaProps {
  pageState: MeasuredPageState;
  pageNumber: number;
  pageCount: number;
  warning?: string;
  interaction: Omit<CanvasInteraction, 'onSwipe'>;
  onPageChange(pageNumber: number): void;
  /** Without it, the rotate button is disabled. */
  onRotate?(): void;
}

const Container = styled(Fill)`
  background-color: ${({ theme }) => theme.colors[theme.isDark ? 'surface' : 'surfaceRaised']};
`;

/** Fills its parent with one page, and the controls to turn, rotate and zoom it. */
export function PageArea({
  pageState: { page, error, retry },
  pageNumber,
  pageCount,
  warning,
  interaction,
  onPageChange,
  onRotate,
}: PageAreaProps): ReactElement {
  const { transitionDurationMs } = useTheme();
  const [canvasSize, setCanvasSize] = useState<Size>();
  const [isFitted, setIsFitted] = useState(true);
  const zoom = useSharedValue(FITTED_ZOOM);

  useAnimatedReaction(
    () => zoom.get().scale === 1,
    (isCurrentlyFitted, wasFitted) => {
      if (isCurrentlyFitted !== wasFitted) {
        scheduleOnRN(setIsFitted, isCurrentlyFitted);
      }
    },
  );

  function changePage(nextPageNumber: number): void {
    if (nextPageNumber >= 1 && nextPageNumber <= pageCount) {
      zoom.set(FITTED_ZOOM);
      onPageChange(nextPageNumber);
    }
  }

  /** Centres the selected mark, if there is one. */
  function zoomBy(factor: number): void {
    const { marks, selectedIndex } = interaction;
    const selectedMark = selectedIndex === undefined ? undefined : marks[selectedIndex];
    const { x, y } = selectedMark ? getCenter(selectedMark) : zoom.get();
    const scale = clamp(zoom.get().scale * factor, 1, MAX_ZOOM_SCALE);
    zoom.set(withTiming({ scale, x, y }, { duration: transitionDurationMs }));
  }

  const tools: PageTool[] = [
    {
      icon: 'refresh-outline',
      label: 'Rotate page',
      isDisabled: !page || !onRotate,
      onPress: () => onRotate?.(),
    },
    {
      icon: 'remove',
      label: 'Zoom out',
      isDisabled: isFitted,
      onPress: () => zoomBy(1 / ZOOM_STEP),
    },
    { icon: 'add', label: 'Zoom in', isDisabled: !page, onPress: () => zoomBy(ZOOM_STEP) },
  ];
  const area = canvasSize && {
    x: MARGINS.side,
    y: MARGINS.top,
    width: Math.max(1, canvasSize.width - 2 * MARGINS.side),
    height: Math.max(1, canvasSize.height - MARGINS.top - MARGINS.bottom),
  };

  return (
    <Container onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}>
      {page && area ? (
        <PageCanvas
          key={`${pageNumber}:${page.degrees}`}
          page={page}
          pageNumber={pageNumber}
          zoom={zoom}
          layout={{ pageSize: page.size, area }}
          interaction={{ ...interaction, onSwipe: step => changePage(pageNumber + step) }}
        />
      ) : (
        <PagePlaceholder error={error} onRetry={retry} />
      )}
      <PageControls
        pageNumber={pageNumber}
        pageCount={pageCount}
        onPageChange={changePage}
        tools={tools}
        warning={warning}
      />
    </Container>
  );
}
