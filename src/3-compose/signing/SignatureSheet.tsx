import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { useDiscardGuard } from '../../components/sheet/useDiscardGuard';
import { createSignature, MAX_STROKE_COUNT, type Signature, type Stroke } from './signature';
import { SignaturePad } from './SignaturePad';

interface SignatureSheetProps {
  onSave(signature: Signature): void;
  onClose(): void;
}

export function SignatureSheet({ onSave, onClose }: SignatureSheetProps): ReactElement {
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const signature = createSignature(strokes);
  const closeSheet = useDiscardGuard(signature !== undefined, 'Discard this signature?', onClose);

  function addStroke(stroke: Stroke): void {
    setStrokes(previous => [...previous, stroke].slice(0, MAX_STROKE_COUNT));
  }

  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title="Draw your signature"
      header={<SignaturePad strokes={strokes} onStroke={addStroke} />}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            label="Clear"
            isDisabled={strokes.length === 0}
            onPress={() => setStrokes([])}
          />
          <Button
            label="Save signature"
            isDisabled={!signature}
            onPress={() => signature && onSave(signature)}
          />
        </ButtonRow>
      }
    >
      {strokes.length < MAX_STROKE_COUNT ? (
        <Note icon="lock-closed-outline" text="Kept on this device until you sign out." />
      ) : (
        <Note color="danger" text="The pad is full. Save this signature, or clear it." />
      )}
    </Sheet>
  );
}
