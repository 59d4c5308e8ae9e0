import { useCurrentMember, useMembers, type Fax } from '../../api';
import { assignFax, useAppDispatch } from '../../store';
import { formatFaxCount, getFirstName } from '../../utils/text';
import { usePickOption } from '../sheet/usePickOption';
import { showUndoToast } from '../toast/toastQueue';

/** Returns a function that asks who owns the faxes, and resolves with false when nobody is picked. */
export function useAssignFaxes(): (faxes: Fax[]) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const pickOption = usePickOption();
  const memberId = useCurrentMember()?.id ?? '';
  const teammates = (useMembers().data ?? []).filter(
    ({ id, joinedAt }) => joinedAt !== null && id !== memberId,
  );

  function describeAssignment(assigneeId: string | null): string {
    const teammate = teammates.find(({ id }) => id === assigneeId);
    return assigneeId === null
      ? 'No longer assigned'
      : `Assigned to ${teammate ? getFirstName(teammate.displayName) : 'you'}`;
  }

  return async faxes => {
    const assigneeId = await pickOption<string | null>({
      title: faxes.length === 1 ? 'Assign to' : `Assign ${formatFaxCount(faxes.length)} to`,
      selectedValue: faxes.length === 1 ? faxes[0]?.assigneeId : undefined,
      options: [
        { value: memberId, label: 'Me', icon: 'person-circle-outline' },
        ...teammates.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
          icon: 'person-outline' as const,
        })),
        { value: null, label: 'Nobody', icon: 'remove-circle-outline' },
      ],
    });
    if (assigneeId === undefined) {
      return false;
    }
    const changedFaxes = faxes.filter(fax => fax.assigneeId !== assigneeId);
    changedFaxes.forEach(fax => dispatch(assignFax(fax, assigneeId)));
    if (changedFaxes.length > 0) {
      showUndoToast(describeAssignment(assigneeId), () =>
        changedFaxes.forEach(fax =>
          dispatch(assignFax({ id: fax.id, assigneeId }, fax.assigneeId)),
        ),
      );
    }
    return true;
  };
}
