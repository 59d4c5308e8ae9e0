import { useCallback } from 'react';
import { type ConfirmRequest, ConfirmSheet } from './ConfirmSheet';
import { useShowDialog } from './DialogProvider';

/** Returns a function that asks a question and resolves with true when the user confirms. */
export function useConfirm(): (request: ConfirmRequest) => Promise<boolean> {
  const showDialog = useShowDialog();
  return useCallback(
    request =>
      showDialog<boolean>(close => (
        <ConfirmSheet
          {...request}
          isOpen
          onConfirm={() => close(true)}
          onCancel={() => close(false)}
        />
      )),
    [showDialog],
  );
}
