import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { formatBadgeCount } from '../utils/text';
import { FilterButton } from './FilterButton';
import { Row } from './Row';

export type FilterOption<Value> = { value: Value; label: string; count?: number };

type FilterBarProps<Value> = {
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
  /** Further `FilterButton`s, shown after the options. */
  children?: ReactNode;
};

/** How far from the start of the bar the selected option may be. */
const SELECTED_OPTION_INSET = 160;

const Scroller = styled.ScrollView`
  flex-grow: 0;
  flex-shrink: 0;
`;

const Content = styled(Row)`
  padding: 4px ${({ theme }) => theme.gutter}px;
`;

/** Spans the screen's width and brings its own gutters. A count of 0 is not shown. */
export function FilterBar<Value extends string>({
  options,
  value,
  onChange,
  label = 'Filters',
  children,
}: FilterBarProps<Value>): ReactElement {
  const scrollerRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Value, number>());
  const isMotionReduced = useReducedMotion();

  // Keeps the selected option on screen, also when another control selects it.
  useEffect(() => {
    const x = Math.max(0, (offsetsRef.current.get(value) ?? 0) - SELECTED_OPTION_INSET);
    scrollerRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, value]);

  return (
    <Scroller
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <Content>
        <Row role="tablist" aria-label={label}>
          {options.map(option => (
            <FilterButton
              key={option.value}
              role="tab"
              aria-selected={option.value === value}
              isSelected={option.value === value}
              label={
                option.count ? `${option.label} ${formatBadgeCount(option.count)}` : option.label
              }
              onLayout={({ nativeEvent }) =>
                offsetsRef.current.set(option.value, nativeEvent.layout.x)
              }
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
        {children}
      </Content>
    </Scroller>
  );
}
