import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import type { Fax } from '../api';
import { CheckCircle } from '../components/CheckCircle';
import { FaxThumbnail } from '../components/FaxThumbnail';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { TouchableCard } from '../components/TouchableCard';

export const PAGE_THUMBNAIL_WIDTH = 88;

/** For a horizontal `FlatList` of pages, which downloads only those near the viewport. */
export const PAGE_STRIP_PROPS = {
  horizontal: true,
  initialNumToRender: 6,
  windowSize: 3,
  keyboardShouldPersistTaps: 'handled',
  style: { flexGrow: 0 },
  contentContainerStyle: { gap: 8 },
} as const;

interface PageChooserProps {
  fax: Fax;
  selectedPageNumbers: readonly number[];
  /** Receives the page numbers in ascending order. */
  onChange(pageNumbers: number[]): void;
}

const PageCard = styled(TouchableCard)`
  align-items: center;
  gap: 8px;
  padding: 8px;
`;

export function listPageNumbers({ pages }: Pick<Fax, 'pages'>): number[] {
  return Array.from({ length: pages }, (_, index) => index + 1);
}

/** A strip of a fax's pages, each of which is a checkbox. */
export function PageChooser({
  fax,
  selectedPageNumbers,
  onChange,
}: PageChooserProps): ReactElement {
  const pageNumbers = listPageNumbers(fax);
  const selection = new Set(selectedPageNumbers);

  function togglePage(toggledNumber: number): void {
    onChange(pageNumbers.filter(number => selection.has(number) !== (number === toggledNumber)));
  }

  return (
    <FlatList
      {...PAGE_STRIP_PROPS}
      data={pageNumbers}
      keyExtractor={String}
      renderItem={({ item: pageNumber }) => (
        <PageCard
          role="checkbox"
          aria-label={`Page ${pageNumber}`}
          aria-checked={selection.has(pageNumber)}
          $isSelected={selection.has(pageNumber)}
          onPress={() => togglePage(pageNumber)}
        >
          <FaxThumbnail fax={fax} pageNumber={pageNumber} width={PAGE_THUMBNAIL_WIDTH} />
          <Row $gap={4}>
            <CheckCircle isChecked={selection.has(pageNumber)} />
            <Text variant="label">Page {pageNumber}</Text>
          </Row>
        </PageCard>
      )}
    />
  );
}
