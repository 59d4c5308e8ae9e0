import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import styled, { useTheme } from 'styled-components/native';
import { LIGHT_COLORS } from '../../theme/colors';
import { clamp, type Point, type Size } from './geometry';
import { PEN_PROPS } from './MarkInk';
import { smoothStroke, toPathData, type Stroke } from './signature';

const MAX_PAD_HEIGHT = 220;
const PEN_WIDTH = 2.5;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const Paper = styled.View<{ $height: number }>`
  height: ${({ $height }) => $height}px;
  overflow: hidden;
  border-width: 1px;
  border-radius: ${({ theme }) => theme.radius}px;
  border-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.paper};
`;

interface SignaturePadProps {
  strokes: Stroke[];
  onStroke(stroke: Stroke): void;
}

export function SignaturePad({ strokes, onStroke }: SignaturePadProps): ReactElement {
  const { colors } = useTheme();
  const height = Math.min(MAX_PAD_HEIGHT, useWindowDimensions().height * 0.4);
  const padSize = useSharedValue<Size>({ width: 0, height: 0 });
  const liveStroke = useSharedValue<Stroke>([]);
  const isDrawing = useSharedValue(false);

  // A finished stroke stays on screen until `strokes` has it.
  useEffect(() => {
    liveStroke.modify(stroke => {
      'worklet';
      return isDrawing.get() ? stroke : stroke.slice(0, 0);
    });
  }, [isDrawing, liveStroke, strokes]);

  function clampToPad({ x, y }: Point): Point {
    'worklet';
    return { x: clamp(x, 0, padSize.get().width), y: clamp(y, 0, padSize.get().height) };
  }

  const pan = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: event => {
      isDrawing.set(true);
      liveStroke.set([clampToPad(event)]);
    },
    onUpdate: event => liveStroke.set([...liveStroke.get(), clampToPad(event)]),
    onFinalize: () => {
      if (isDrawing.get()) {
        isDrawing.set(false);
        scheduleOnRN(onStroke, liveStroke.get());
      }
    },
  });
  const liveProps = useAnimatedProps(() => ({ d: toPathData(smoothStroke(liveStroke.get())) }));
  const pen = { ...PEN_PROPS, stroke: colors.ink, strokeWidth: PEN_WIDTH };

  // A sheet is a window of its own on Android, so it needs its own root view.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={pan}>
        <Paper
          accessible
          role="img"
          aria-label="Signature pad"
          accessibilityHint="Double-tap and hold, then draw. You can also type your name with Text."
          collapsable={false}
          $height={height}
          onLayout={({ nativeEvent }) => padSize.set(nativeEvent.layout)}
        >
          <Svg width="100%" height="100%">
            <Line x1="6%" x2="94%" y1="72%" y2="72%" stroke={LIGHT_COLORS.switchTrack} />
            <Path {...pen} d={strokes.map(smoothStroke).map(toPathData).join('')} />
            <AnimatedPath {...pen} animatedProps={liveProps} />
          </Svg>
        </Paper>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flexGrow: 0 } });
