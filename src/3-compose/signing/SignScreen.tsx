import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/screen/Screen';
import { useConfirm } from '../../components/sheet/useConfirm';
import { showToast } from '../../components/toast/toastQueue';
import { PagePlaceholder } from '../../components/viewer/PagePlaceholder';
import { useDrafts, useFax } from '../../store';
import type { ScreenProps } from '../../utils/routes';
import { SIGN_TITLE, SignEditor } from './SignEditor';

const UNSIGNED_QUESTION = {
  title: 'Continue without signing?',
  message: "You haven't added anything to these pages.",
  confirmLabel: 'Continue anyway',
  cancelLabel: 'Go back and sign',
};

/** Resolves its route parameters to a fax and its reply draft, which `SignEditor` then edits. */
export function SignScreen({ navigation, route }: ScreenProps<'Sign'>): ReactElement {
  const { faxId, draftId, pageNumber } = route.params;
  const { fax, isDeleted, error, refetch } = useFax(faxId);
  const confirm = useConfirm();
  const draft = useDrafts()
    .filter(({ id, replyToFaxId }) => (draftId ? id === draftId : replyToFaxId === faxId))
    .at(-1);

  // This returns to Compose when Compose opened this screen, and replaces this screen otherwise.
  const openCompose = (id: string): void => navigation.popTo('Compose', { draftId: id });

  async function confirmAndContinue(saveDraft: () => string): Promise<void> {
    const isMarked = draft?.sourcePages?.some(({ marks }) => marks.length > 0);
    if (isMarked || (await confirm(UNSIGNED_QUESTION))) {
      openCompose(saveDraft());
    }
  }

  function closeEditor(): void {
    navigation.goBack();
    if (draftId === undefined && draft?.sourcePages?.length) {
      showToast('Draft kept in Sent');
    }
  }

  if (fax) {
    return (
      <SignEditor
        fax={fax}
        draft={draft}
        initialPageNumber={pageNumber}
        onContinue={confirmAndContinue}
        onClose={closeEditor}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (isDeleted) {
      return (
        <EmptyState
          icon="trash-outline"
          title="This fax was deleted"
          message={`Its pages can't be signed or sent back.${draft ? ' Your draft is kept in Sent.' : ''}`}
          action={draft && { label: 'Open draft', onPress: () => openCompose(draft.id) }}
        />
      );
    }
    return error ? (
      <ErrorState title="Couldn't open this fax" message={error.message} onRetry={refetch} />
    ) : (
      <PagePlaceholder onRetry={refetch} />
    );
  }

  return (
    <Screen
      title={SIGN_TITLE}
      dismissLabel="Close"
      onDismiss={navigation.goBack}
      isScrollable={false}
    >
      {renderPlaceholder()}
    </Screen>
  );
}
