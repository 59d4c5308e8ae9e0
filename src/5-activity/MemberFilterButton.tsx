import type { ReactElement } from 'react';
import { useMembers, type Member } from '../api';
import { FilterButton } from '../components/FilterButton';
import { usePickOption } from '../components/sheet/usePickOption';
import { getFirstName } from '../utils/text';

interface MemberFilterButtonProps {
  /** Undefined for anyone. */
  actor: Member | undefined;
  onChange(actor: Member | undefined): void;
}

export function MemberFilterButton({ actor, onChange }: MemberFilterButtonProps): ReactElement {
  const members = useMembers().data?.filter(({ joinedAt }) => joinedAt !== null) ?? [];
  const pickOption = usePickOption();
  const label = actor ? getFirstName(actor.displayName) : 'Anyone';

  async function pickMember(): Promise<void> {
    const memberId = await pickOption({
      title: 'Whose activity?',
      options: [
        { value: '', label: 'Anyone' },
        ...members.map(({ id, displayName }) => ({ value: id, label: displayName })),
      ],
      selectedValue: actor?.id ?? '',
    });
    if (memberId !== undefined) {
      onChange(members.find(({ id }) => id === memberId));
    }
  }

  return (
    <FilterButton
      label={label}
      aria-label={`Teammate: ${label}`}
      isSelected={actor !== undefined}
      trailingIcon="caret-down"
      onPress={pickMember}
    />
  );
}
