import type { ReactElement, ReactNode } from 'react';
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
  return (
    <Scroller horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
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
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
        {children}
      </Content>
    </Scroller>
  );
}
