import { useState, type ReactElement } from 'react';
import { useReplyPresence, type Fax } from '../../api';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { HeaderButton } from '../../components/screen/HeaderButton';
import { Screen } from '../../components/screen/Screen';
import { rotatePage, useAppDispatch, type ComposeDraft } from '../../store';
import { ContextBar } from './ContextBar';
import { clamp, type Point } from './geometry';
import { PageArea } from './PageArea';
import { PagesSheet } from './PagesSheet';
import { ToolBar, type Tool } from './ToolBar';
import { useMarkPlacement } from './useMarkPlacement';
import { useMeasuredPage } from './useMeasuredPage';
import { usePageMarks } from './usePageMarks';
import { useSignedPages } from './useSignedPages';

export const SIGN_TITLE = 'Sign and return';

interface SignEditorProps {
  fax: Fax;
  /** The reply to `fax`, once there is one. */
  draft: ComposeDraft | undefined;
  /** Defaults to the first page that has marks. */
  initialPageNumber?: number;
  /** `saveDraft` stores the pages as they are shown, and returns the ID of the draft. */
  onContinue(saveDraft: () => string): void;
  onClose(): void;
}

function getPageWarning(isIncluded: boolean, isIncomplete = false): string | undefined {
  if (!isIncluded) {
    return "This page won't be sent unless you mark it.";
  }
  return isIncomplete ? 'Only part of this page arrived.' : undefined;
}

export function SignEditor({
  fax,
  draft,
  initialPageNumber,
  onContinue,
  onClose,
}: SignEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const signedPages = useSignedPages(fax, draft);
  const { pages } = signedPages;
  const firstMarkedPage = pages.find(({ marks }) => marks.length > 0);
  const [pageNumber, setPageNumber] = useState(
    clamp(initialPageNumber ?? firstMarkedPage?.pageNumber ?? 1, 1, fax.pages),
  );
  // An unmarked fax starts with the signature, so that one tap signs it.
  const [activeTool, setActiveTool] = useState<Tool | undefined>(
    firstMarkedPage ? undefined : 'signature',
  );
  const [isChoosingPages, setIsChoosingPages] = useState(false);
  const pageMarks = usePageMarks(fax, pageNumber, signedPages);
  const { marks, degrees, selectMark } = pageMarks;
  const pageState = useMeasuredPage(fax, pageNumber, degrees);
  const placement = useMarkPlacement(pageMarks, pageState.page?.size);
  useReplyPresence(fax.id);

  function showPage(nextPageNumber: number): void {
    selectMark(undefined);
    setPageNumber(nextPageNumber);
  }

  function chooseTool(tool: Tool): void {
    selectMark(undefined);
    setActiveTool(tool);
  }

  function placeMark(point: Point): void {
    if (activeTool) {
      placement.placeMark(activeTool, point);
      // Ticks usually come several at a time.
      setActiveTool(activeTool === 'tick' ? activeTool : undefined);
    }
  }

  return (
    <Screen
      title={SIGN_TITLE}
      dismissLabel="Close"
      onDismiss={onClose}
      isScrollable={false}
      actions={
        <HeaderButton
          label="Undo"
          isDisabled={!signedPages.canUndo}
          onPress={() => showPage(signedPages.undoChange() ?? pageNumber)}
        />
      }
      footer={
        <>
          <ContextBar activeTool={activeTool} pageMarks={pageMarks} placement={placement} />
          <ToolBar activeTool={activeTool} isDisabled={!pageState.page} onChange={chooseTool} />
          <ButtonRow>
            {fax.pages > 1 && (
              <Button
                variant="outlined"
                icon="documents-outline"
                label={`${pages.length} of ${fax.pages} pages`}
                onPress={() => setIsChoosingPages(true)}
              />
            )}
            <Button label="Continue" onPress={() => onContinue(signedPages.saveDraft)} />
          </ButtonRow>
        </>
      }
    >
      <PageArea
        pageState={pageState}
        pageNumber={pageNumber}
        pageCount={fax.pages}
        warning={getPageWarning(pageMarks.isIncluded, pageState.page?.isIncomplete)}
        interaction={{
          marks,
          selectedIndex: pageMarks.selectedIndex,
          isPlacing: activeTool !== undefined,
          onSelect: selectMark,
          onBoxChange: pageMarks.changeBox,
          onTapPage: placeMark,
        }}
        onPageChange={showPage}
        onRotate={
          marks.length === 0
            ? () => dispatch(rotatePage(fax.id, pageNumber, (degrees + 90) % 360))
            : undefined
        }
      />
      {placement.pendingElement}
      {isChoosingPages && (
        <PagesSheet
          fax={fax}
          pages={pages}
          onSave={chosenPages => {
            setIsChoosingPages(false);
            selectMark(undefined);
            signedPages.changePages(chosenPages, pageNumber);
          }}
          onClose={() => setIsChoosingPages(false)}
        />
      )}
    </Screen>
  );
}
