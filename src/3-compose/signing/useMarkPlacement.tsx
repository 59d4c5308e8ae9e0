import { useState, type ReactElement } from 'react';
import { showErrorToast } from '../../components/toast/toastQueue';
import { formatDate } from '../../utils/dates';
import { getCenter, type Point, type Size } from './geometry';
import { createSignatureMark, createTextMark, createTickMark, getTextStart } from './marks';
import type { Signature } from './signature';
import { SignatureSheet } from './SignatureSheet';
import { TextMeasurer } from './TextMeasurer';
import { TextSheet } from './TextSheet';
import type { Tool } from './ToolBar';
import type { PageMarks } from './usePageMarks';
import { useSavedSignature } from './useSavedSignature';

/** A mark that awaits input. With `index`, it replaces that mark. */
type PendingMark =
  | { step: 'draw'; point?: Point; index?: number }
  | { step: 'type' | 'measure'; point: Point; index?: number; text: string; height?: number };

export interface MarkPlacement {
  hasSignature: boolean;
  /** `point` is in fractions of the page. */
  placeMark(tool: Tool, point: Point): void;
  /** Opens the selected text for typing, or the pad to redraw the selected signature. */
  editSelectedMark(): void;
  redrawSignature(): void;
  /** Render this: it is the sheet or the measurement that a pending mark awaits. */
  pendingElement: ReactElement | undefined;
}

/** Turns a tool and a point into a mark. `pageSize` is undefined until the page has loaded. */
export function useMarkPlacement(
  { putMark, selectedIndex, selectedMark }: PageMarks,
  pageSize: Size | undefined,
): MarkPlacement {
  const { signature, saveSignature } = useSavedSignature();
  const [pending, setPending] = useState<PendingMark>();
  const clearPending = (): void => setPending(undefined);

  function placeMark(tool: Tool, point: Point): void {
    if (tool === 'text') {
      setPending({ step: 'type', point, text: '' });
    } else if (tool === 'date') {
      setPending({ step: 'measure', point, text: formatDate(new Date()) });
    } else if (tool === 'tick' && pageSize) {
      putMark(createTickMark(point, pageSize));
    } else if (signature && pageSize) {
      putMark(createSignatureMark(signature, point, pageSize));
    } else {
      setPending({ step: 'draw', point });
    }
  }

  function editSelectedMark(): void {
    if (selectedMark?.kind === 'signature') {
      setPending({ step: 'draw', point: getCenter(selectedMark), index: selectedIndex });
    } else if (selectedMark) {
      const { text = '', height } = selectedMark;
      const point = getTextStart(selectedMark);
      setPending({ step: 'type', point, index: selectedIndex, text, height });
    }
  }

  function acceptSignature(drawnSignature: Signature): void {
    clearPending();
    saveSignature(drawnSignature).catch(() =>
      showErrorToast("Couldn't keep your signature for next time."),
    );
    if (pending?.point && pageSize) {
      putMark(createSignatureMark(drawnSignature, pending.point, pageSize), pending.index);
    }
  }

  function renderPending(mark: PendingMark): ReactElement | undefined {
    if (mark.step === 'draw') {
      return <SignatureSheet onSave={acceptSignature} onClose={clearPending} />;
    }
    const { text, point, height, index } = mark;
    if (mark.step === 'type') {
      return (
        <TextSheet
          initialText={text}
          onSave={typedText => setPending({ ...mark, step: 'measure', text: typedText })}
          onClose={clearPending}
        />
      );
    }
    return (
      pageSize && (
        <TextMeasurer
          text={text}
          onMeasure={emWidth => {
            clearPending();
            putMark(createTextMark({ text, emWidth }, point, pageSize, height), index);
          }}
        />
      )
    );
  }

  return {
    hasSignature: signature !== undefined,
    placeMark,
    editSelectedMark,
    redrawSignature: () => setPending({ step: 'draw' }),
    pendingElement: pending && renderPending(pending),
  };
}
