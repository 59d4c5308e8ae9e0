import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { Fax } from '../api';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/screen/Screen';
import { usePickOption } from '../components/sheet/usePickOption';
import { getPageRotation } from '../components/useFaxImage';
import { PageViewer } from '../components/viewer/PageViewer';
import { markViewed, rotatePage, useAppDispatch } from '../store';
import { useIsCompact } from '../theme/useIsCompact';
import { formatShortDate } from '../utils/dates';
import { ActionList, QuickActions, ReplyButtons } from './ActionButtons';
import { NoteSheet } from './NoteSheet';
import { OutboundStatus } from './OutboundStatus';
import { SenderCard } from './SenderCard';
import { SenderSheet } from './SenderSheet';
import { Timeline } from './Timeline';
import { TwoColumns } from './TwoColumns';
import { useDetailActions } from './useDetailActions';

export interface LoadedFaxProps {
  fax: Fax;
  /** The page to open at. */
  pageNumber?: number;
  /** The available width, which chooses between one column and two. */
  width: number;
  onClose(): void;
  onOpenFax(faxId: string): void;
}

const MIN_TWO_COLUMN_WIDTH = 640;
/** A phone on its side keeps one column, where the page is wide enough to read. */
const MIN_TWO_COLUMN_HEIGHT = 500;
/** A letter page, with room for the viewer's controls below it. */
const PAGE_ASPECT_RATIO = 8.5 / 12;

const PageFrame = styled.View`
  width: 100%;
  max-height: 100%;
  aspect-ratio: ${PAGE_ASPECT_RATIO};
`;

/** Runs once for each opening, so that a later "Mark as new" by anyone stays. */
function useMarkViewed(fax: Fax): void {
  const dispatch = useAppDispatch();
  const [openedFax] = useState(fax);

  useEffect(() => dispatch(markViewed(openedFax)), [dispatch, openedFax]);
}

/** Give it a `key` for each fax: the page number and the Viewed status belong to one opening. */
export function LoadedFax({
  fax,
  pageNumber: initialPageNumber = 1,
  width,
  onClose,
  onOpenFax,
}: LoadedFaxProps): ReactElement {
  const dispatch = useAppDispatch();
  const pickOption = usePickOption();
  const isCompact = useIsCompact();
  const { height, fontScale } = useWindowDimensions();
  const hasTwoColumns =
    width / fontScale >= MIN_TWO_COLUMN_WIDTH && height >= MIN_TWO_COLUMN_HEIGHT;
  const [openSheet, setOpenSheet] = useState<'note' | 'sender'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const [requestedPageNumber, setPageNumber] = useState(initialPageNumber);
  const pageCount = Math.max(1, fax.pages);
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  const actions = useDetailActions(fax, pageNumber, onClose);
  const isInbound = fax.direction === 'in';
  useMarkViewed(fax);

  async function openMenu(): Promise<void> {
    const options = actions.menu.map(action => ({
      label: action.label,
      icon: action.icon,
      isDestructive: action.isDestructive,
      value: action,
    }));
    (await pickOption({ title: 'More actions', options }))?.onPress();
  }

  const header = {
    title: formatShortDate(fax.receivedAt, { isCompact }),
    dismissLabel: 'Close',
    onDismiss: onClose,
    actions: (
      <>
        {actions.archive && <IconButton {...actions.archive} />}
        <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />
      </>
    ),
  } as const;
  const summary = (
    <>
      <SenderCard fax={fax} isNarrow={hasTwoColumns} onPress={() => setOpenSheet('sender')} />
      {!isInbound && <OutboundStatus fax={fax} />}
    </>
  );
  const page = (
    <PageFrame>
      <PageViewer
        source={{ faxId: fax.id, remoteNumber: fax.remoteNumber }}
        pageCount={pageCount}
        pageNumber={pageNumber}
        onPageChange={setPageNumber}
        degrees={getPageRotation(fax, pageNumber)}
        onRotate={degrees => dispatch(rotatePage(fax.id, pageNumber, degrees))}
        revision={isInbound ? undefined : fax.status}
      />
    </PageFrame>
  );
  const timeline = <Timeline fax={fax} onAddNote={() => setOpenSheet('note')} />;

  // The sheets are outside the layout, so that rotating a tablet keeps their typed text.
  return (
    <>
      {hasTwoColumns ? (
        <Screen {...header} isScrollable={false}>
          <TwoColumns page={page}>
            {summary}
            {actions.replies && <ReplyButtons isStacked {...actions.replies} />}
            <ActionList actions={actions.sidebar} />
            {timeline}
          </TwoColumns>
        </Screen>
      ) : (
        <Screen {...header} footer={actions.replies && <ReplyButtons {...actions.replies} />}>
          {summary}
          {page}
          <QuickActions actions={actions.quick} />
          {timeline}
        </Screen>
      )}
      {openSheet === 'note' && <NoteSheet faxId={fax.id} onClose={closeSheet} />}
      {openSheet === 'sender' && (
        <SenderSheet fax={fax} onClose={closeSheet} onOpenFax={onOpenFax} />
      )}
    </>
  );
}
