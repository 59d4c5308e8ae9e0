import {
  addDays,
  format,
  isAfter,
  isSameDay,
  isSameMonth,
  isWithinInterval,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Fill } from '../components/Fill';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { ColorName } from '../theme/colors';
import { formatDate } from '../utils/dates';
import type { DateRange } from './dateRange';

interface MonthGridProps {
  month: Date;
  range: DateRange | undefined;
  onSelect(day: Date): void;
}

const WEEKDAY_COUNT = 7;
// Every month gets the rows of the longest, so that the month buttons stay in place.
const WEEK_COUNT = 6;

const DayButton = styled(Touchable)<{ $fill?: ColorName; $isEnd: boolean }>`
  justify-content: center;
  min-width: 0px;
  border-radius: ${({ theme, $isEnd }) => ($isEnd ? theme.radius : 0)}px;
  background-color: ${({ theme, $fill }) => ($fill ? theme.colors[$fill] : 'transparent')};
`;

const Week = styled.View`
  flex-direction: row;
  min-height: ${({ theme }) => theme.touchTarget}px;
`;

function listWeekDays(month: Date, weekIndex: number): Date[] {
  const firstDay = startOfWeek(startOfMonth(month), { weekStartsOn: 1 });
  return Array.from({ length: WEEKDAY_COUNT }, (_, dayIndex) =>
    addDays(firstDay, weekIndex * WEEKDAY_COUNT + dayIndex),
  );
}

function Day({
  day,
  range,
  onSelect,
}: Omit<MonthGridProps, 'month'> & { day: Date }): ReactElement {
  const isInRange =
    range !== undefined && isWithinInterval(day, { start: range.firstDay, end: range.lastDay });
  const isEnd = isInRange && (isSameDay(day, range.firstDay) || isSameDay(day, range.lastDay));
  const rangeFill = isEnd ? 'accent' : 'surfaceSelected';

  return (
    <DayButton
      role="checkbox"
      aria-label={formatDate(day)}
      aria-checked={isInRange}
      disabled={isAfter(day, new Date())}
      $fill={isInRange ? rangeFill : undefined}
      $isEnd={isEnd}
      onPress={() => onSelect(day)}
    >
      <Text
        variant={isEnd ? 'bodyStrong' : 'body'}
        color={isEnd ? 'onAccent' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {day.getDate()}
      </Text>
    </DayButton>
  );
}

/** One month's days, from Monday. A day in the future is disabled. */
export function MonthGrid({ month, ...props }: MonthGridProps): ReactElement {
  return (
    <Stack $gap={2}>
      <Row aria-hidden $gap={0}>
        {listWeekDays(month, 0).map(day => (
          <Fill key={day.getDay()}>
            <Text variant="caption" align="center">
              {format(day, 'EEEEEE')}
            </Text>
          </Fill>
        ))}
      </Row>
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <Week key={weekIndex}>
          {listWeekDays(month, weekIndex).map(day => (
            <Fill key={day.getDay()}>
              {isSameMonth(day, month) && <Day day={day} {...props} />}
            </Fill>
          ))}
        </Week>
      ))}
    </Stack>
  );
}
