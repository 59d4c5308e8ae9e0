import type { Fax, FaxCategory } from '../api';
import { useUndoableUpdate } from '../components/faxActions/useUndoableUpdate';
import { CATEGORY_LABELS } from '../components/FaxChips';
import { usePickOption } from '../components/sheet/usePickOption';

/** Spam has an action of its own, which also offers to add the number. */
const MANUAL_CATEGORIES: FaxCategory[] = [
  'NoAction',
  'RepliedFax',
  'RepliedPhone',
  'RepliedText',
  'Completed',
];

export function usePickCategory(): (fax: Fax) => Promise<void> {
  const pickOption = usePickOption();
  const updateWithUndo = useUndoableUpdate();

  return async fax => {
    const selectedValue = fax.categoryManual ? fax.category : 'automatic';
    const category = await pickOption<FaxCategory | 'automatic'>({
      title: 'Category',
      message: 'A category that you choose stays, whatever happens to the fax.',
      selectedValue,
      options: [
        { value: 'automatic', label: 'Automatic', caption: 'Follows the latest reply' },
        ...MANUAL_CATEGORIES.map(value => ({ value, label: CATEGORY_LABELS[value] })),
      ],
    });
    if (category === undefined || category === selectedValue) {
      return;
    }
    if (category === 'automatic') {
      updateWithUndo([fax], { categoryManual: false }, 'Category is automatic again');
    } else {
      updateWithUndo([fax], { category }, `Category set to ${CATEGORY_LABELS[category]}`);
    }
  };
}
