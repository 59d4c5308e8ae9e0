import type { Fax, FaxUpdate } from '../../api';
import { updateFax, useAppDispatch } from '../../store';
import { showUndoToast } from '../toast/toastQueue';

/** Returns the update that restores what `update` changes in `fax`. */
function createReverseUpdate(fax: Fax, update: FaxUpdate): FaxUpdate {
  const changesCategory = update.category !== undefined || update.categoryManual !== undefined;
  // Only a manual category can put a fax back in Spam.
  const isManual = fax.categoryManual || fax.category === 'Spam';
  return {
    ...(update.status !== undefined && { status: fax.status }),
    ...(update.archived !== undefined && { archived: fax.archived }),
    ...((update.hidden !== undefined || changesCategory) && { hidden: fax.hidden }),
    ...(changesCategory && (isManual ? { category: fax.category } : { categoryManual: false })),
  };
}

type UndoableUpdate = (
  faxes: Fax[],
  update: FaxUpdate,
  message: string,
  onUndo?: () => void,
) => void;

/** Returns a function that queues `update` for each fax, and shows `message` with Undo. */
export function useUndoableUpdate(): UndoableUpdate {
  const dispatch = useAppDispatch();
  return (faxes, update, message, onUndo) => {
    faxes.forEach(fax => dispatch(updateFax(fax.id, update)));
    showUndoToast(message, () => {
      faxes.forEach(fax => dispatch(updateFax(fax.id, createReverseUpdate(fax, update))));
      onUndo?.();
    });
  };
}
