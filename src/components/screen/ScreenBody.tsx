import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Gutter } from './Gutter';
import { useBottomInset } from './useBottomInset';

type ScreenBodyProps = { children: ReactNode; hasFooter?: boolean };

const CONTENT_STYLE = { flexGrow: 1 };

const Content = styled(Gutter)<{ $bottomInset: number }>`
  flex-grow: 1;
  padding-bottom: ${({ $bottomInset }) => $bottomInset + 16}px;
`;

/** A scrolling column with gutters, whose children are 8 points apart. */
export function ScreenBody({ children, hasFooter = false }: ScreenBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    >
      <Content $bottomInset={hasFooter ? 0 : bottomInset}>{children}</Content>
    </ScrollView>
  );
}
