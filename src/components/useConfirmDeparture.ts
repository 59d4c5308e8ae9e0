import { useUnsentCount } from '../store';
import type { ConfirmRequest } from './sheet/ConfirmSheet';
import { useConfirm } from './sheet/useConfirm';
import { describeUnsentWork } from './useConfirmSignOut';

/** Like `useConfirm`, for an action that clears this device: it also warns about unsent work. */
export function useConfirmDeparture(): (
  request: ConfirmRequest & { message: string },
) => Promise<boolean> {
  const confirm = useConfirm();
  const unsentCount = useUnsentCount();

  return request =>
    confirm(
      unsentCount > 0
        ? { ...request, message: `${request.message} ${describeUnsentWork(unsentCount)}` }
        : request,
    );
}
