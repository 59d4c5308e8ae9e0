import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useCreateOutboundPreview } from '../api';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Fill } from '../components/Fill';
import { Gutter } from '../components/screen/Gutter';
import { Screen } from '../components/screen/Screen';
import { Text } from '../components/Text';
import { PagePlaceholder } from '../components/viewer/PagePlaceholder';
import { PageViewer } from '../components/viewer/PageViewer';
import { toOutboundForm, useDraft } from '../store';
import { formatPhoneNumber } from '../utils/phoneNumbers';
import type { ScreenProps } from '../utils/routes';
import { formatPageCount } from '../utils/text';

const Content = styled(Gutter)`
  flex: 1 1 0%;
  padding-bottom: 12px;
`;

/** Shows the pages that the server renders for a draft, exactly as they would be sent. */
export function OutboundPreviewScreen({
  navigation,
  route,
}: ScreenProps<'OutboundPreview'>): ReactElement {
  const { draftId, toNumber, ...names } = route.params;
  const draft = useDraft(draftId);
  const { data: preview, error, mutate } = useCreateOutboundPreview();
  const [pageNumber, setPageNumber] = useState(1);

  function createPreview(): void {
    if (draft) {
      mutate(toOutboundForm({ ...draft, ...names, seenVersion: undefined }, toNumber));
    }
  }
  const createFirstPreview = useEffectEvent(createPreview);
  useEffect(() => createFirstPreview(), []);

  function renderContent(): ReactElement {
    if (error?.isRefusal) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          iconColor="danger"
          title="This can't be sent yet"
          message={error.message}
        />
      );
    }
    if (error) {
      const message = error.isNetworkError
        ? 'A preview needs a connection. You can still send the fax.'
        : error.message;
      return (
        <ErrorState title="Couldn't make a preview" message={message} onRetry={createPreview} />
      );
    }
    return (
      <Content>
        <Text variant="caption" align="center">
          {preview
            ? `${formatPageCount(preview.pages)} to ${formatPhoneNumber(toNumber)}`
            : 'Preparing your pages…'}
        </Text>
        <Fill>
          {preview ? (
            <PageViewer
              source={{ previewId: preview.id }}
              pageCount={preview.pages}
              pageNumber={pageNumber}
              onPageChange={setPageNumber}
            />
          ) : (
            <PagePlaceholder onRetry={createPreview} />
          )}
        </Fill>
      </Content>
    );
  }

  return (
    <Screen
      title="Preview"
      isScrollable={false}
      onDismiss={navigation.goBack}
      footer={
        <Button variant="outlined" label="Back to your fax" onPress={() => navigation.goBack()} />
      }
    >
      {renderContent()}
    </Screen>
  );
}
