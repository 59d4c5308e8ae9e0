import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { useToastClearance } from '../toast/useToastClearance';
import { Gutter } from './Gutter';
import { useBottomInset } from './useBottomInset';

const Container = styled.View<{ $bottomInset: number }>`
  padding: 12px 0px ${({ $bottomInset }) => Math.max($bottomInset, 12)}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.background};
`;

/** Holds a screen's main actions, pinned below its body. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  const handleLayout = useToastClearance();
  return (
    <Container $bottomInset={bottomInset} onLayout={handleLayout}>
      <Gutter>{children}</Gutter>
    </Container>
  );
}
