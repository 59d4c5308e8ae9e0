import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { EmptyStateProps } from '../EmptyState';
import { Fill } from '../Fill';
import { Note } from '../Note';
import { Row } from '../Row';
import { HeaderButton } from '../screen/HeaderButton';
import { SearchField } from '../SearchField';
import { Stack } from '../Stack';
import type { FaxSearch } from './useFaxSearch';

const Container = styled(Stack)`
  padding: 4px 6px 4px ${({ theme }) => theme.gutter}px;
`;

/** The `header` of a `TabScreen` while its search is open. */
export function SearchHeader({ search }: { search: FaxSearch }): ReactElement {
  return (
    <Container>
      <Row $gap={4}>
        <Fill>
          <SearchField
            autoFocus
            label="Search faxes"
            placeholder="Name, number or any word"
            value={search.text}
            onChange={search.setText}
          />
        </Fill>
        <HeaderButton label="Cancel" onPress={search.close} />
      </Row>
      {search.list.isOfflineSearch && (
        <Note
          icon="cloud-offline-outline"
          color="warning"
          text="You're offline, so this searches only the names and numbers of saved faxes."
        />
      )}
    </Container>
  );
}

export const NO_RESULTS_STATE: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching faxes',
  message: 'Try a name, a number, or a word from a page or a note.',
};
