import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { SearchMatch } from '../../api';
import { Text } from '../Text';
import { splitMatches } from './splitMatches';

const MatchedWord = styled(Text)`
  font-family: ${({ theme }) => theme.fonts.bold};
`;

/** "Page 2" or "Note". */
export function getMatchLocation({ pageNumber }: SearchMatch): string {
  return pageNumber === null ? 'Note' : `Page ${pageNumber}`;
}

/** Where a search result matched, with the matching words highlighted. */
export function SearchExcerpt({ match }: { match: SearchMatch }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={3}>
      <Text variant="caption">{getMatchLocation(match)} · </Text>
      {splitMatches(match.excerpt, match.matchedWords).map(({ text, isMatch }, index) =>
        isMatch ? (
          <MatchedWord key={index} variant="caption" color="accent">
            {text}
          </MatchedWord>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
