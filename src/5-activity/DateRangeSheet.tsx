import { addMonths, format, isSameMonth, startOfMonth, subMonths } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { Fill } from '../components/Fill';
import { IconButton } from '../components/IconButton';
import { Row } from '../components/Row';
import { Sheet } from '../components/sheet/Sheet';
import { Text } from '../components/Text';
import { createDateRange, formatDateRange, type DateRange } from './dateRange';
import { MonthGrid } from './MonthGrid';

interface DateRangeSheetProps {
  initialRange: DateRange | undefined;
  /** Receives undefined when the sheet is dismissed. */
  onClose(range: DateRange | undefined): void;
}

export function DateRangeSheet({ initialRange, onClose }: DateRangeSheetProps): ReactElement {
  const [range, setRange] = useState(initialRange);
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  const [month, setMonth] = useState(() => startOfMonth(initialRange?.lastDay ?? new Date()));

  function selectDay(day: Date): void {
    setRange(createDateRange(isChoosingEnd && range ? range.firstDay : day, day));
    setIsChoosingEnd(!isChoosingEnd);
  }

  return (
    <Sheet
      isOpen
      title="Custom range"
      onClose={() => onClose(undefined)}
      footer={
        <Button
          label="Show activity"
          isDisabled={range === undefined}
          onPress={() => onClose(range)}
        />
      }
    >
      <Text color="textSecondary" aria-live="polite">
        {range ? formatDateRange(range) : 'Tap the first day, then the last.'}
      </Text>
      <Row>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(subMonths(month, 1))}
        />
        <Fill>
          <Text variant="rowTitle" align="center">
            {format(month, 'MMMM yyyy')}
          </Text>
        </Fill>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={isSameMonth(month, new Date())}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <MonthGrid month={month} range={range} onSelect={selectDay} />
    </Sheet>
  );
}
