import type { ConfirmRequest } from '../../components/sheet/ConfirmSheet';
import { useConfirm } from '../../components/sheet/useConfirm';
import { describeUnsentWork } from '../../components/useConfirmSignOut';
import { useUnsentCount } from '../../store';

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
