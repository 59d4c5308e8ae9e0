// Mirrors server/internal/document/mark.go, which stamps the marks on the fax.
import type { ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Mark } from '../../api';
import { clamp, projectBox, type Box, type Size } from './geometry';
import { FONT_SCALE } from './marks';
import { toPathData } from './signature';

const TICK_STROKE = [0.1, 0.55, 0.4, 0.85, 0.9, 0.15];

// A pen's radius, in page pixels, is the box's shorter side over its divisor, within these bounds.
const PEN_DIVISORS = { signature: 80, tick: 16 };
const MIN_PEN_RADIUS = 1.5;
export const MAX_PEN_RADIUS = 4;

/** From the middle of a line of Roboto to its baseline, in em: (ascent - descent) / 2. */
const BASELINE_OFFSET = (1900 - 500) / 2048 / 2;

export const PEN_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Returns the box of `mark` in page pixels. */
export function getPixelBox(mark: Mark, pageSize: Size): Box {
  return projectBox(mark, { x: 0, y: 0, ...pageSize });
}

function toStrokeData(coordinates: number[], box: Box): string {
  const points = Array.from({ length: coordinates.length / 2 }, (_, index) => {
    const [x = 0, y = 0] = coordinates.slice(2 * index, 2 * index + 2);
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  });
  return toPathData(points);
}

/** Draws within an `Svg` whose units are the pixels of the rotated page. */
export function MarkInk({ mark, pageSize }: { mark: Mark; pageSize: Size }): ReactElement {
  const { colors, fonts } = useTheme();
  const box = getPixelBox(mark, pageSize);

  if (mark.kind === 'text') {
    const fontSize = FONT_SCALE * box.height;
    return (
      <Text
        x={box.x}
        y={box.y + box.height / 2 + BASELINE_OFFSET * fontSize}
        fontFamily={fonts.regular}
        fontSize={fontSize}
        fill={colors.ink}
      >
        {mark.text}
      </Text>
    );
  }
  const strokes = mark.strokes ?? [TICK_STROKE];
  const penRadius = Math.min(box.width, box.height) / PEN_DIVISORS[mark.kind];
  return (
    <Path
      {...PEN_PROPS}
      d={strokes.map(stroke => toStrokeData(stroke, box)).join('')}
      stroke={colors.ink}
      strokeWidth={2 * clamp(penRadius, MIN_PEN_RADIUS, MAX_PEN_RADIUS)}
    />
  );
}
