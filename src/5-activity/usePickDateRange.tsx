import { useShowDialog } from '../components/sheet/DialogProvider';
import { usePickOption } from '../components/sheet/usePickOption';
import { listPresetRanges, type DateRange } from './dateRange';
import { DateRangeSheet } from './DateRangeSheet';

type Preset = { label: string; range: DateRange | undefined };
type PickDateRange = (currentRange: DateRange | undefined) => Promise<DateRange | undefined>;

/** Returns a function that resolves with the new range, or `currentRange` when it is dismissed. */
export function usePickDateRange(): PickDateRange {
  const pickOption = usePickOption();
  const showDialog = useShowDialog();

  return async currentRange => {
    const presets: Preset[] = [{ label: 'Any time', range: undefined }, ...listPresetRanges()];
    const currentPreset = presets.find(
      ({ range }) => JSON.stringify(range) === JSON.stringify(currentRange),
    );
    const choice = await pickOption<Preset | 'custom'>({
      title: 'Dates',
      options: [
        ...presets.map(preset => ({ value: preset, label: preset.label })),
        { value: 'custom', label: 'Custom range' },
      ],
      selectedValue: currentPreset ?? 'custom',
    });

    if (choice === 'custom') {
      return showDialog<DateRange | undefined>(close => (
        <DateRangeSheet
          initialRange={currentRange}
          onClose={range => close(range ?? currentRange)}
        />
      ));
    }
    return choice ? choice.range : currentRange;
  };
}
