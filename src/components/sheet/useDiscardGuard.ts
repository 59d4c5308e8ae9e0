import { useState } from 'react';
import { useConfirm } from './useConfirm';

interface DiscardGuard {
  /** False while the question is on screen, because iOS presents one sheet at a time. */
  isOpen: boolean;
  onClose(): void;
}

/** Returns the props of a form's `Sheet`, which asks `question` before it drops typed text. */
export function useDiscardGuard(
  isDirty: boolean,
  question: string,
  onClose: () => void,
): DiscardGuard {
  const confirm = useConfirm();
  const [isAsking, setIsAsking] = useState(false);

  async function askBeforeClosing(): Promise<void> {
    setIsAsking(true);
    if (await confirm({ title: question, confirmLabel: 'Discard', cancelLabel: 'Keep editing' })) {
      onClose();
    } else {
      setIsAsking(false);
    }
  }

  return { isOpen: !isAsking, onClose: isDirty ? askBeforeClosing : onClose };
}
