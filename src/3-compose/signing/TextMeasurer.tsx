import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MAX_TEXT_LENGTH } from './marks';

const FONT_SIZE = 40;

/** Keeps the box of a lone combining accent, which has no width, selectable. */
const MIN_EM_WIDTH = 0.25;

const Clip = styled.View`
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  opacity: 0;
`;

// Wide enough that no text wraps.
const Track = styled.View`
  position: absolute;
  align-items: flex-start;
  width: ${2 * FONT_SIZE * MAX_TEXT_LENGTH}px;
`;

const Line = styled.Text`
  font-family: ${({ theme }) => theme.fonts.regular};
  font-size: ${FONT_SIZE}px;
`;

interface TextMeasurerProps {
  text: string;
  /** Receives the width of `text` divided by its font size. */
  onMeasure(emWidth: number): void;
}

/** Lays out `text` invisibly in the font of a mark, which ignores the device's text size. */
export function TextMeasurer({ text, onMeasure }: TextMeasurerProps): ReactElement {
  return (
    <Clip aria-hidden>
      <Track>
        <Line
          allowFontScaling={false}
          onLayout={({ nativeEvent: { layout } }) =>
            onMeasure(Math.max(MIN_EM_WIDTH, layout.width / FONT_SIZE))
          }
        >
          {text}
        </Line>
      </Track>
    </Clip>
  );
}
