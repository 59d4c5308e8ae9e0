import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { Fax } from '../api';
import { Fill } from '../components/Fill';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/screen/Screen';
import { useBottomInset } from '../components/screen/useBottomInset';
import { usePickOption } from '../components/sheet/usePickOption';
import { Stack } from '../components/Stack';
import { getPageRotation } from '../components/useFaxImage';
import { PageViewer } from '../components/viewer/PageViewer';
import { rotatePage, updateFax, useAppDispatch } from '../store';
import { formatDayAndTime } from '../utils/dates';
import { ActionList, QuickActions, ReplyButtons } from './ActionButtons';
import { OutboundStatus } from './OutboundStatus';
import { SenderCard } from './SenderCard';
import { Timeline } from './Timeline';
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
const PAGE_ASPECT_RATIO = 8.5 / 11;

const Columns = styled(Fill)`
  flex-direction: row;
  gap: 16px;
  padding: 0px ${({ theme }) => theme.gutter}px;
`;

const PageColumn = styled(Fill)<{ $bottomInset: number }>`
  align-items: center;
  padding-bottom: ${({ $bottomInset }) => $bottomInset + 16}px;
`;

const SideColumn = styled.View`
  width: 38%;
  max-width: 320px;
`;

const SideContent = styled(Stack)<{ $bottomInset: number }>`
  padding-bottom: ${({ $bottomInset }) => $bottomInset + 16}px;
`;

const PageFrame = styled.View`
  width: 100%;
  max-height: 100%;
  aspect-ratio: ${PAGE_ASPECT_RATIO};
`;

/** Runs once for each opening, so that a later "Mark as new" by anyone stays. */
function useMarkViewed(fax: Fax): void {
  const dispatch = useAppDispatch();
  const isUnreadRef = useRef(fax.status === 'New');
  useEffect(() => {
    if (isUnreadRef.current) {
      isUnreadRef.current = false;
      dispatch(updateFax(fax.id, { status: 'Viewed' }));
    }
  }, [dispatch, fax.id]);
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
  const bottomInset = useBottomInset();
  const { fontScale } = useWindowDimensions();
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
    title: formatDayAndTime(fax.receivedAt),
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
      <SenderCard
        fax={fax}
        isNarrow={width / fontScale >= MIN_TWO_COLUMN_WIDTH}
        onOpenFax={onOpenFax}
      />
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

  if (width / fontScale < MIN_TWO_COLUMN_WIDTH) {
    return (
      <Screen {...header} footer={actions.replies && <ReplyButtons {...actions.replies} />}>
        {summary}
        {page}
        <QuickActions actions={actions.quick} />
        <Timeline fax={fax} />
      </Screen>
    );
  }
  return (
    <Screen {...header} isScrollable={false}>
      <Columns>
        <PageColumn $bottomInset={bottomInset}>{page}</PageColumn>
        <SideColumn>
          <ScrollView keyboardShouldPersistTaps="handled">
            <SideContent $bottomInset={bottomInset}>
              {summary}
              {actions.replies && <ReplyButtons isStacked {...actions.replies} />}
              <ActionList actions={actions.sidebar} />
              <Timeline fax={fax} />
            </SideContent>
          </ScrollView>
        </SideColumn>
      </Columns>
    </Screen>
  );
}
