import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { getCenter, toFractions } from './geometry';
import { MarkView } from './MarkView';
import { useCanvasGesture, type CanvasInteraction } from './useCanvasGesture';
import type { MeasuredPage } from './useMeasuredPage';
import { getPageFrame, type PageLayout, type Zoom } from './zoom';

const PAGE_ACTIONS = [{ name: 'activate' }];

interface PageCanvasProps {
  page: MeasuredPage;
  pageNumber: number;
  zoom: SharedValue<Zoom>;
  layout: PageLayout;
  interaction: CanvasInteraction;
}

/** Fills its parent with a page and its marks. */
export function PageCanvas({
  page,
  pageNumber,
  zoom,
  layout,
  interaction,
}: PageCanvasProps): ReactElement {
  const { colors } = useTheme();
  const { uri, imageSize, size: pageSize, degrees } = page;
  const { marks, selectedIndex, isPlacing, onSelect, onBoxChange, onTapPage } = interaction;
  const { gesture, draggedBox } = useCanvasGesture(zoom, layout, interaction);
  const pageFrame = useDerivedValue(() => getPageFrame(zoom.get(), layout));

  // The image is laid out at its pixel size and scaled down, so that it is decoded in full.
  const imageStyle = useAnimatedStyle(() => {
    const frame = pageFrame.get();
    const center = getCenter(frame);
    return {
      transform: [
        { translateX: center.x - imageSize.width / 2 },
        { translateY: center.y - imageSize.height / 2 },
        { scale: frame.width / pageSize.width },
        { rotate: `${degrees}deg` },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.canvas}>
        <Animated.View
          accessible
          role="img"
          aria-label={`Page ${pageNumber}`}
          accessibilityHint={isPlacing ? 'Adds the mark in the middle of the view' : undefined}
          accessibilityActions={PAGE_ACTIONS}
          onAccessibilityAction={() =>
            onTapPage(toFractions(getCenter(layout.area), pageFrame.get()))
          }
          style={[styles.page, imageSize, { backgroundColor: colors.paper }, imageStyle]}
        >
          <Image
            aria-hidden
            accessibilityIgnoresInvertColors
            source={{ uri }}
            fadeDuration={0}
            style={imageSize}
          />
        </Animated.View>
        {marks.map((mark, index) => (
          <MarkView
            key={index}
            mark={mark}
            index={index}
            isSelected={index === selectedIndex}
            pageSize={pageSize}
            pageFrame={pageFrame}
            draggedBox={draggedBox}
            onSelect={onSelect}
            onBoxChange={onBoxChange}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute' },
});
