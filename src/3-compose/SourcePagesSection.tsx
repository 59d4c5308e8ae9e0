import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import styled from 'styled-components/native';
import type { Fax, SourcePage } from '../api';
import { ActionRow } from '../components/ActionRow';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { SectionTitle } from '../components/SectionTitle';
import { Text } from '../components/Text';
import { showUndoToast } from '../components/toast/toastQueue';
import { updateDraft, useAppDispatch, type ComposeDraft } from '../store';
import { formatQuantity } from '../utils/text';
import {
  listPageNumbers,
  PAGE_STRIP_PROPS,
  PAGE_THUMBNAIL_WIDTH,
  PageChooser,
} from './PageChooser';
import { SignedThumbnail } from './signing/SignedThumbnail';
import { createSourcePages } from './useDraftDefaults';

interface PagesProps {
  fax: Fax;
  pages: SourcePage[];
  onChange(pages: SourcePage[]): void;
}

const PageCard = styled(Card)`
  align-items: center;
  gap: 2px;
  padding: 8px;
`;

function ForwardedPages({ fax, pages, onChange }: PagesProps): ReactElement {
  const isEveryPageSelected = pages.length === fax.pages;
  const selectPages = (pageNumbers: number[]): void =>
    onChange(createSourcePages(fax, pageNumbers));
  return (
    <View>
      <ActionRow content={<SectionTitle title={`Pages: ${pages.length} of ${fax.pages}`} />}>
        {fax.pages > 1 && (
          <Button
            variant="text"
            label={isEveryPageSelected ? 'Select none' : 'Select all'}
            onPress={() => selectPages(isEveryPageSelected ? [] : listPageNumbers(fax))}
          />
        )}
      </ActionRow>
      <PageChooser
        fax={fax}
        selectedPageNumbers={pages.map(({ pageNumber }) => pageNumber)}
        onChange={selectPages}
      />
    </View>
  );
}

function SignedPages({
  draftId,
  fax,
  pages,
  onChange,
}: PagesProps & { draftId: string }): ReactElement {
  const navigation = useNavigation();

  function removePages(): void {
    onChange([]);
    showUndoToast('Signed pages removed', () => onChange(pages));
  }

  return (
    <View>
      <SectionTitle title="Signed pages">
        <Row $gap={20} $wrap>
          <Button
            variant="text"
            label="Remove"
            aria-label="Remove signed pages"
            onPress={removePages}
          />
          <Button
            variant="text"
            label="Edit marks"
            onPress={() => navigation.navigate('Sign', { faxId: fax.id, draftId })}
          />
        </Row>
      </SectionTitle>
      <FlatList
        {...PAGE_STRIP_PROPS}
        tabIndex={0}
        data={pages}
        keyExtractor={({ pageNumber }) => String(pageNumber)}
        renderItem={({ item: page, item: { pageNumber, marks } }) => (
          <PageCard>
            <SignedThumbnail fax={fax} page={page} width={PAGE_THUMBNAIL_WIDTH} />
            <Text variant="label">Page {pageNumber}</Text>
            <Text variant="caption" color={marks.length > 0 ? 'accent' : undefined}>
              {marks.length > 0 ? formatQuantity(marks.length, 'mark') : 'No marks'}
            </Text>
          </PageCard>
        )}
      />
    </View>
  );
}

/** The pages that `draft` takes from `fax`: forwarded or, in a reply, signed. */
export function SourcePagesSection({
  draft,
  fax,
}: {
  draft: ComposeDraft;
  fax: Fax;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const props: PagesProps = {
    fax,
    pages: draft.sourcePages ?? [],
    onChange: sourcePages => dispatch(updateDraft({ id: draft.id, changes: { sourcePages } })),
  };
  if (draft.replyToFaxId === undefined) {
    return <ForwardedPages {...props} />;
  }
  return props.pages.length > 0 ? <SignedPages {...props} draftId={draft.id} /> : null;
}
