import type { ReactElement, ReactNode } from 'react';
import type { AuditEventGroup } from '../api';
import { FilterBar, type FilterOption } from '../components/FilterBar';
import { FilterButton } from '../components/FilterButton';
import type { Option } from '../components/sheet/OptionSheet';
import { usePickOption } from '../components/sheet/usePickOption';

export type KindFilter = AuditEventGroup | 'all';

const COMMON_OPTIONS: FilterOption<KindFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'replies', label: 'Replies' },
  { value: 'status', label: 'Status' },
  { value: 'spam', label: 'Spam' },
];

const OTHER_OPTIONS: Option<KindFilter>[] = [
  {
    value: 'sending',
    label: 'Sending',
    icon: 'paper-plane-outline',
    caption: 'Faxes sent, delivered and failed',
  },
  {
    value: 'team',
    label: 'Teamwork',
    icon: 'people-outline',
    caption: 'Assignments, notes and named senders',
  },
  {
    value: 'downloads',
    label: 'Downloads',
    icon: 'download-outline',
    caption: 'Faxes downloaded and logs exported',
  },
];

interface KindFilterBarProps {
  value: KindFilter;
  onChange(value: KindFilter): void;
  /** Shown after the common kinds, so that it is on screen without scrolling. */
  children: ReactNode;
}

export function KindFilterBar({ value, onChange, children }: KindFilterBarProps): ReactElement {
  const pickOption = usePickOption();
  const otherOption = OTHER_OPTIONS.find(option => option.value === value);

  async function pickOtherKind(): Promise<void> {
    onChange(
      (await pickOption({ title: 'More kinds', options: OTHER_OPTIONS, selectedValue: value })) ??
        value,
    );
  }

  return (
    <FilterBar label="Kinds" options={COMMON_OPTIONS} value={value} onChange={onChange}>
      {children}
      <FilterButton
        label={otherOption?.label ?? 'More kinds'}
        isSelected={otherOption !== undefined}
        trailingIcon="caret-down"
        onPress={pickOtherKind}
      />
    </FilterBar>
  );
}
