import type { ReactElement } from 'react';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export type ConfirmRequest = {
  title: string;
  message?: string;
  /** Names the action: "Delete fax", not "OK". */
  confirmLabel: string;
  cancelLabel?: string;
};

type ConfirmSheetProps = ConfirmRequest & {
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} onPress={() => onConfirm()} />
          <Button variant="outlined" label={cancelLabel} onPress={() => onCancel()} />
        </>
      }
    >
      {message ? <Text color="textSecondary">{message}</Text> : null}
    </Sheet>
  );
}
