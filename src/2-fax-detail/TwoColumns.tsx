import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Fill } from '../components/Fill';
import { useBottomInset } from '../components/screen/useBottomInset';
import { Stack } from '../components/Stack';

const Columns = styled(Fill)`
  flex-direction: row;
  gap: 16px;
  padding: 0px ${({ theme }) => theme.gutter}px;
`;

const PageColumn = styled(Fill)<{ $bottomInset: number }>`
  align-items: center;
  padding-bottom: ${({ $bottomInset }) => $bottomInset + 16}px;
`;

const SideColumn = styled.View`
  width: 38%;
  max-width: 320px;
`;

const SideContent = styled(Stack)<{ $bottomInset: number }>`
  padding-bottom: ${({ $bottomInset }) => $bottomInset + 16}px;
`;

/** The page, beside a scrolling column of `children`. */
export function TwoColumns({
  page,
  children,
}: {
  page: ReactNode;
  children: ReactNode;
}): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <Columns>
      <PageColumn $bottomInset={bottomInset}>{page}</PageColumn>
      <SideColumn>
        <ScrollView>
          <SideContent $bottomInset={bottomInset}>{children}</SideContent>
        </ScrollView>
      </SideColumn>
    </Columns>
  );
}
