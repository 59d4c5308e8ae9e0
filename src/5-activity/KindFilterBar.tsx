import type { ReactElement, ReactNode } from 'react';
import type { AuditEventGroup } from '../api';
import { FilterBar } from '../components/FilterBar';
import { IconButton } from '../components/IconButton';
import type { Option } from '../components/sheet/OptionSheet';
import { usePickOption } from '../components/sheet/usePickOption';

export type KindFilter = AuditEventGroup | 'all';

const COMMON_KINDS: KindFilter[] = ['all', 'replies', 'status', 'spam'];

// The other kinds precede the common ones, so that a selected one is on screen without scrolling.
const KIND_OPTIONS: Option<KindFilter>[] = [
  { value: 'all', label: 'All', icon: 'list-outline', caption: 'Everything your team did' },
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
  {
    value: 'replies',
    label: 'Replies',
    icon: 'arrow-undo-outline',
    caption: 'By fax, phone and text',
  },
  { value: 'status', label: 'Status', icon: 'eye-outline', caption: 'Faxes opened and put away' },
  { value: 'spam', label: 'Spam', icon: 'ban-outline', caption: 'Spam faxes and numbers' },
];

interface KindFilterProps {
  value: KindFilter;
  onChange(value: KindFilter): void;
}

/** Shows the common kinds, then `children`. Another kind is shown only while it is selected. */
export function KindFilterBar(props: KindFilterProps & { children: ReactNode }): ReactElement {
  const options = KIND_OPTIONS.filter(
    ({ value }) => COMMON_KINDS.includes(value) || value === props.value,
  );
  return <FilterBar label="Kinds" options={options} {...props} />;
}

/** Offers every kind. */
export function KindFilterButton({ value, onChange }: KindFilterProps): ReactElement {
  const pickOption = usePickOption();

  async function pickKind(): Promise<void> {
    const kind = await pickOption({ title: 'Show', options: KIND_OPTIONS, selectedValue: value });
    onChange(kind ?? value);
  }

  return (
    <IconButton
      icon={value === 'all' ? 'funnel-outline' : 'funnel'}
      label="Choose what to show"
      onPress={pickKind}
    />
  );
}
