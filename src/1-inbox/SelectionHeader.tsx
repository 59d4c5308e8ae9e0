import type { ReactElement } from 'react';
import type { Fax } from '../api';
import { useAssignFaxes } from '../components/faxActions/useAssignFaxes';
import { IconButton } from '../components/IconButton';
import { HeaderButton } from '../components/screen/HeaderButton';
import { ScreenHeader } from '../components/screen/ScreenHeader';
import { clearSelection, setSelection, useAppDispatch } from '../store';

interface SelectionHeaderProps {
  listedFaxes: Fax[];
  selectedFaxes: Fax[];
}

export function SelectionHeader({
  listedFaxes,
  selectedFaxes,
}: SelectionHeaderProps): ReactElement {
  const dispatch = useAppDispatch();
  const assignFaxes = useAssignFaxes();
  const selectedCount = selectedFaxes.length;
  const isAllSelected = selectedCount > 0 && selectedCount === listedFaxes.length;

  async function assignSelection(): Promise<void> {
    if (await assignFaxes(selectedFaxes)) {
      dispatch(clearSelection());
    }
  }

  return (
    <ScreenHeader
      title={selectedCount > 0 ? `${selectedCount} selected` : 'Select faxes'}
      dismissLabel="Cancel"
      onDismiss={() => dispatch(clearSelection())}
      actions={
        <>
          <IconButton
            icon="person-add-outline"
            size={22}
            label="Assign"
            isDisabled={selectedCount === 0}
            onPress={assignSelection}
          />
          <HeaderButton
            label={isAllSelected ? 'None' : 'All'}
            onPress={() =>
              dispatch(setSelection(isAllSelected ? [] : listedFaxes.map(({ id }) => id)))
            }
          />
        </>
      }
    />
  );
}
