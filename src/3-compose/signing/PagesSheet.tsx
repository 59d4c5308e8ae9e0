import { useState, type ReactElement } from 'react';
import type { Fax, SourcePage } from '../../api';
import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { formatPageCount } from '../../utils/text';
import { listPageNumbers, PageChooser } from '../PageChooser';
import { createSourcePages } from '../useDraftDefaults';

interface PagesSheetProps {
  fax: Fax;
  pages: SourcePage[];
  onSave(pages: SourcePage[]): void;
  onClose(): void;
}

/** Chooses the pages that go back. */
export function PagesSheet({ fax, pages, onSave, onClose }: PagesSheetProps): ReactElement {
  const [pageNumbers, setPageNumbers] = useState(pages.map(({ pageNumber }) => pageNumber));
  const markedPages = pages.filter(({ marks }) => marks.length > 0);
  const markedNumbers = markedPages.map(({ pageNumber }) => pageNumber);
  const droppedNumbers = markedNumbers.filter(pageNumber => !pageNumbers.includes(pageNumber));
  const isEveryPageSelected = pageNumbers.length === fax.pages;
  const reduceLabel = markedPages.length > 0 ? 'Marked pages only' : 'Select none';

  function savePages(): void {
    onSave(
      createSourcePages(fax, pageNumbers).map(
        page => markedPages.find(({ pageNumber }) => pageNumber === page.pageNumber) ?? page,
      ),
    );
  }

  return (
    <Sheet
      isOpen
      title="Pages to send back"
      onClose={onClose}
      footer={
        <Button
          label={
            pageNumbers.length > 0 ? `Use ${formatPageCount(pageNumbers.length)}` : 'Choose a page'
          }
          isDisabled={pageNumbers.length === 0}
          onPress={savePages}
        />
      }
    >
      <ActionRow
        content={<Text variant="secondary">{`${pageNumbers.length} of ${fax.pages} chosen`}</Text>}
      >
        <Button
          variant="text"
          label={isEveryPageSelected ? reduceLabel : 'Select all'}
          onPress={() => setPageNumbers(isEveryPageSelected ? markedNumbers : listPageNumbers(fax))}
        />
      </ActionRow>
      <PageChooser fax={fax} selectedPageNumbers={pageNumbers} onChange={setPageNumbers} />
      {droppedNumbers.length > 0 && (
        <Note
          icon="warning-outline"
          color="warning"
          text={`This removes your marks from ${droppedNumbers.length === 1 ? 'page' : 'pages'} ${droppedNumbers.join(', ')}.`}
        />
      )}
    </Sheet>
  );
}
