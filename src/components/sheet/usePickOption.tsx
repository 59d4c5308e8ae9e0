import { useCallback } from 'react';
import { useShowDialog } from './DialogProvider';
import { type OptionRequest, OptionSheet } from './OptionSheet';

type PickOption = <const Value>(request: OptionRequest<Value>) => Promise<Value | undefined>;

/** Returns a function that resolves with the chosen value, or undefined when the sheet is closed. */
export function usePickOption(): PickOption {
  const showDialog = useShowDialog();
  return useCallback<PickOption>(
    request =>
      showDialog(close => (
        <OptionSheet {...request} isOpen onSelect={close} onClose={() => close(undefined)} />
      )),
    [showDialog],
  );
}
