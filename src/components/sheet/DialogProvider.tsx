import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';

/** Shows a sheet, and resolves with the value passed to `close` once that sheet is unmounted. */
type ShowDialog = <Result>(
  renderSheet: (close: (result: Result) => void) => ReactElement,
) => Promise<Result>;

type Dialog = { sheet: ReactElement; resolveResult?: () => void };

const DialogContext = createContext<ShowDialog | undefined>(undefined);

/** Hosts the sheets of `useConfirm` and `usePickOption`, one at a time and in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialogs, setDialogs] = useState<Dialog[]>([]);
  const [current] = dialogs;

  const showDialog = useCallback<ShowDialog>(
    renderSheet =>
      new Promise(resolve => {
        const dialog: Dialog = {
          sheet: renderSheet(result => {
            const closedDialog = { ...dialog, resolveResult: () => resolve(result) };
            setDialogs(queue => queue.map(other => (other === dialog ? closedDialog : other)));
          }),
        };
        setDialogs(queue => [...queue, dialog]);
      }),
    [],
  );

  // The caller may present a native picker next, which iOS refuses while a sheet is presented.
  useEffect(() => {
    if (current?.resolveResult) {
      current.resolveResult();
      setDialogs(queue => queue.filter(other => other !== current));
    }
  }, [current]);

  return (
    <DialogContext value={showDialog}>
      {children}
      {current?.resolveResult ? null : current?.sheet}
    </DialogContext>
  );
}

export function useShowDialog(): ShowDialog {
  const showDialog = useContext(DialogContext);
  if (showDialog === undefined) {
    throw new Error('useShowDialog requires a DialogProvider ancestor');
  }
  return showDialog;
}
