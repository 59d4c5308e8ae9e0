import { type ReactElement, useMemo } from 'react';
import { SelectList } from 'react-native-dropdown-select-list';
import { CheckCircle } from '../CheckCircle';
import { GroupRow, type GroupRowProps } from '../GroupRow';

export type SelectOption = Pick<GroupRowProps, 'label' | 'caption' | 'icon'> & {
  value: string;
  /** Shown at the end of the row. */
  detail?: string;
};

type SelectOptionListProps = {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectOption[];
  selectedValue?: string;
  onSelect: (value: string) => void;
};

// The sheet around the list opens, scrolls and closes it, so the library's own box is hidden.
const BOX_STYLE = { display: 'none' } as const;
const LIST_STYLE = { maxHeight: undefined, marginTop: 0, borderWidth: 0, borderRadius: 0 };
const OPTION_STYLE = { paddingHorizontal: 0, paddingVertical: 0 };

/** The app's one use of react-native-dropdown-select-list. It mounts every option at once. */
export function SelectOptionList({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectOptionListProps): ReactElement {
  const data = useMemo(
    () =>
      options.map(({ value, detail, ...row }) => ({
        key: value,
        selected: value === selectedValue,
        value: (
          <GroupRow
            {...row}
            value={detail}
            trailing={
              selectedValue !== undefined && <CheckCircle isChecked={value === selectedValue} />
            }
          />
        ),
      })),
    [options, selectedValue],
  );
  return (
    <SelectList
      dropdownShown
      search={false}
      placeholder={label}
      data={data}
      setSelected={onSelect}
      boxStyles={BOX_STYLE}
      dropdownStyles={LIST_STYLE}
      dropdownItemStyles={OPTION_STYLE}
    />
  );
}
