import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PageNumberSheet } from './PageNumberSheet';

export interface PageTool {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

interface PageControlsProps {
  pageNumber: number;
  pageCount: number;
  onPageChange(pageNumber: number): void;
  tools: PageTool[];
  warning?: string;
}

const Group = styled(Row)`
  min-height: ${({ theme }) => theme.touchTarget}px;
  border-radius: ${({ theme }) => theme.radius}px;
  background-color: ${({ theme }) => theme.colors.solidGrey};
`;

const Warning = styled(Group)`
  padding: 8px 12px;
  background-color: ${({ theme }) => theme.colors.solidAmber};
`;

const WarningText = styled(Text)`
  flex: 1 1 0%;
`;

const Counter = styled(Text)<{ $isAlone: boolean }>`
  padding: 0px ${({ $isAlone }) => ($isAlone ? 12 : 0)}px;
`;

const CounterButton = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;

/** Floats over the bottom of the page. */
export function PageControls({
  pageNumber,
  pageCount,
  onPageChange,
  tools,
  warning,
}: PageControlsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasSeveralPages = pageCount > 1;
  const counter = (
    <Counter
      variant="label"
      color="onPrimary"
      aria-live="polite"
      maxFontSizeMultiplier={1.3}
      $isAlone={!hasSeveralPages}
    >
      {pageNumber} of {pageCount}
    </Counter>
  );

  function selectPage(selectedPageNumber: number): void {
    setIsSheetOpen(false);
    onPageChange(selectedPageNumber);
  }

  function renderStepButton(step: number, icon: IconName, label: string): ReactElement {
    const targetPageNumber = pageNumber + step;
    return (
      <IconButton
        icon={icon}
        label={label}
        size={18}
        color="onPrimary"
        isDisabled={targetPageNumber < 1 || targetPageNumber > pageCount}
        onPress={() => onPageChange(targetPageNumber)}
      />
    );
  }

  return (
    <View pointerEvents="box-none" style={styles.overlay}>
      {warning ? (
        <Warning role="status">
          <Icon name="warning-outline" size={18} color="onPrimary" />
          <WarningText variant="caption" color="onPrimary">
            {warning}
          </WarningText>
        </Warning>
      ) : null}
      <View pointerEvents="box-none" style={styles.bar}>
        <Group $gap={0}>
          {hasSeveralPages && renderStepButton(-1, 'chevron-back', 'Previous page')}
          {hasSeveralPages ? (
            <CounterButton
              aria-label={`${pageNumber} of ${pageCount}, go to page`}
              onPress={() => setIsSheetOpen(true)}
            >
              {counter}
            </CounterButton>
          ) : (
            counter
          )}
          {hasSeveralPages && renderStepButton(1, 'chevron-forward', 'Next page')}
        </Group>
        <Group $gap={0}>
          {tools.map(tool => (
            <IconButton key={tool.icon} size={18} color="onPrimary" {...tool} />
          ))}
        </Group>
      </View>
      {isSheetOpen && (
        <PageNumberSheet
          pageNumber={pageNumber}
          pageCount={pageCount}
          onSelect={selectPage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: 8, bottom: 8, left: 8, gap: 8 },
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 4 },
});
