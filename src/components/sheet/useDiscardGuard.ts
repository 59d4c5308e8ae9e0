import { useConfirm } from './useConfirm';

/** Returns the `onClose` of a form's `Sheet`, which asks `question` before it drops typed text. */
export function useDiscardGuard(
  isDirty: boolean,
  question: string,
  onClose: () => void,
): () => void {
  const confirm = useConfirm();

  async function askBeforeClosing(): Promise<void> {
    if (await confirm({ title: question, confirmLabel: 'Discard', cancelLabel: 'Keep editing' })) {
      onClose();
    }
  }

  return isDirty ? askBeforeClosing : onClose;
}
