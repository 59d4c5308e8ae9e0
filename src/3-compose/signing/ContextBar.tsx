import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { scaleBox } from './geometry';
import { RESIZE_STEP } from './MarkView';
import type { Tool } from './ToolBar';
import type { MarkPlacement } from './useMarkPlacement';
import type { PageMarks } from './usePageMarks';

const HINTS: Record<Tool, string> = {
  signature: 'Tap where your signature goes.',
  text: 'Tap where the text starts.',
  date: "Tap where today's date goes.",
  tick: 'Tap each box to tick it.',
};
const IDLE_HINT = 'Choose what to add, or tap a mark.';

// One height for a hint and for buttons, so that selecting a mark does not move the page.
const Bar = styled(Row)`
  justify-content: space-between;
  min-height: ${({ theme }) => theme.touchTarget}px;
  margin: -8px 0px -4px;
`;

const Hint = styled(Text)`
  flex: 1 1 0%;
`;

interface ContextBarProps {
  activeTool: Tool | undefined;
  pageMarks: PageMarks;
  placement: MarkPlacement;
}

/** The selected mark's actions or, without a selection, what to do next. */
export function ContextBar({ activeTool, pageMarks, placement }: ContextBarProps): ReactElement {
  const { selectedIndex, selectedMark, changeBox, deleteMark } = pageMarks;
  if (selectedIndex === undefined || selectedMark === undefined) {
    return (
      <Bar>
        <Hint variant="secondary" aria-live="polite">
          {activeTool ? HINTS[activeTool] : IDLE_HINT}
        </Hint>
        {activeTool === 'signature' && placement.hasSignature && (
          <Button variant="text" label="Redraw" onPress={placement.redrawSignature} />
        )}
      </Bar>
    );
  }
  const resizeMark = (factor: number): void =>
    changeBox(selectedIndex, scaleBox(selectedMark, factor));
  return (
    <Bar $wrap role="toolbar" aria-label="Selected mark">
      <Row $wrap $gap={20}>
        <Button variant="text" label="Smaller" onPress={() => resizeMark(1 / RESIZE_STEP)} />
        <Button variant="text" label="Larger" onPress={() => resizeMark(RESIZE_STEP)} />
        {selectedMark.kind !== 'tick' && (
          <Button
            variant="text"
            label={selectedMark.kind === 'text' ? 'Edit' : 'Redraw'}
            onPress={placement.editSelectedMark}
          />
        )}
      </Row>
      <Button
        variant="text"
        label="Delete"
        icon="trash-outline"
        isDestructive
        onPress={() => deleteMark(selectedIndex)}
      />
    </Bar>
  );
}
