import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useSenders, useSettings } from '../api';
import { Banner } from '../components/Banner';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/screen/Screen';
import { createDraft, openDraft, useAppDispatch, useDraft, useFax } from '../store';
import type { ScreenProps } from '../utils/routes';
import { DraftEditor } from './DraftEditor';
import { FormSkeleton } from './FormSkeleton';
import { listPageNumbers } from './PageChooser';
import { createSourcePages, useDraftDefaults } from './useDraftDefaults';

/** Resolves its route parameters to a draft, which `DraftEditor` then edits. */
export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>): ReactElement {
  const { draftId, replyToFaxId, forwardFaxId } = route.params ?? {};
  const dispatch = useAppDispatch();
  const draft = useDraft(draftId);
  const faxId = replyToFaxId ?? forwardFaxId;
  const { fax, error, refetch } = useFax(faxId);
  const defaults = { ...useDraftDefaults(replyToFaxId ? fax : undefined), isPristine: true };
  const settings = useSettings();
  const senders = useSenders();
  const isReady =
    !settings.isLoading && !senders.isLoading && (faxId === undefined || fax !== undefined);
  const [resumedDraftId, setResumedDraftId] = useState<string>();

  const openRequestedDraft = useEffectEvent(() => {
    const forwardedFields = fax &&
      forwardFaxId && {
        sourceFaxId: fax.id,
        sourcePages: createSourcePages(fax, listPageNumbers(fax)),
      };
    const { id, isPristine } = dispatch(openDraft({ ...defaults, ...forwardedFields }));
    setResumedDraftId(faxId === undefined && !isPristine ? id : undefined);
    navigation.setParams({ draftId: id });
  });
  useEffect(() => {
    if (draftId === undefined && isReady) {
      openRequestedDraft();
    }
  }, [draftId, isReady]);

  function startNewDraft(): void {
    navigation.setParams({ draftId: dispatch(createDraft(defaults)).id });
  }

  if (draft) {
    return (
      <DraftEditor key={draft.id} draft={draft}>
        {draft.id === resumedDraftId && (
          <Banner
            icon="create-outline"
            tone="accent"
            message="This is your unsent draft."
            action={{ label: 'Start a new fax', onPress: startNewDraft }}
          />
        )}
      </DraftEditor>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (draftId !== undefined) {
      return (
        <EmptyState
          icon="document-outline"
          title="This draft is gone"
          message="It was already sent or discarded."
          action={{
            label: 'Go to Sent',
            onPress: () => navigation.popTo('Tabs', { screen: 'Sent' }),
          }}
        />
      );
    }
    return error ? (
      <ErrorState title="Couldn't open this fax" message={error.message} onRetry={refetch} />
    ) : (
      <FormSkeleton />
    );
  }

  return (
    <Screen dismissLabel="Cancel" onDismiss={navigation.goBack}>
      {renderPlaceholder()}
    </Screen>
  );
}
