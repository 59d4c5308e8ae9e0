import { useState } from 'react';
import type { Fax, SourcePage } from '../../api';
import { getPageRotation } from '../../components/useFaxImage';
import {
  discardDraft,
  openDraft,
  updateDraft,
  useAppDispatch,
  type ComposeDraft,
} from '../../store';
import { listPageNumbers } from '../PageChooser';
import { createSourcePages, useDraftDefaults } from '../useDraftDefaults';

interface UndoStep {
  /** Undefined when the change created the draft. */
  draft: ComposeDraft | undefined;
  /** The page that was on screen. */
  pageNumber: number;
}

export interface SignedPages {
  /** The pages that go back, in order. */
  pages: SourcePage[];
  /** Saves `pages` in the reply draft as one undoable change, made on `pageNumber`. */
  changePages(pages: SourcePage[], pageNumber: number): void;
  canUndo: boolean;
  /** Returns the number of the page on which the undone change was made. */
  undoChange(): number | undefined;
  /** Saves the pages as they are shown, and returns the ID of the draft. */
  saveDraft(): string;
}

/** A marked page keeps its rotation, so that a teammate who rotates it cannot displace the marks. */
export function resolvePages(fax: Fax, draftPages: SourcePage[] | undefined): SourcePage[] {
  if (!draftPages?.length) {
    return createSourcePages(fax, listPageNumbers(fax));
  }
  return draftPages.map(page =>
    page.marks.length > 0 ? page : { ...page, rotation: getPageRotation(fax, page.pageNumber) },
  );
}

/** Edits the pages of `draft`, the reply to `fax`. The first change creates that draft if needed. */
export function useSignedPages(fax: Fax, draft: ComposeDraft | undefined): SignedPages {
  const dispatch = useAppDispatch();
  const defaults = useDraftDefaults(fax);
  const [undoSteps, setUndoSteps] = useState<UndoStep[]>([]);
  const pages = resolvePages(fax, draft?.sourcePages);

  function savePages(sourcePages: SourcePage[] | undefined): string {
    const { id } = draft ?? dispatch(openDraft(defaults));
    dispatch(updateDraft({ id, changes: { sourceFaxId: fax.id, sourcePages } }));
    return id;
  }

  return {
    pages,
    changePages(nextPages, pageNumber) {
      setUndoSteps([...undoSteps, { draft, pageNumber }]);
      savePages(nextPages);
    },
    canUndo: undoSteps.length > 0,
    undoChange() {
      const step = undoSteps.at(-1);
      setUndoSteps(undoSteps.slice(0, -1));
      if (step?.draft) {
        savePages(step.draft.sourcePages);
      } else if (step && draft) {
        dispatch(discardDraft(draft.id));
      }
      return step?.pageNumber;
    },
    saveDraft: () => savePages(pages),
  };
}
