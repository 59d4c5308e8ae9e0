import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { DateInput } from '../../utils/dates';
import { Banner } from '../Banner';
import { EmptyState, type EmptyStateProps } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { Gutter } from '../screen/Gutter';
import { useBottomInset } from '../screen/useBottomInset';
import { SectionTitle } from '../SectionTitle';
import { Spinner } from '../Spinner';
import { ListCell } from './ListCell';
import { createListEntries, type ListEntry } from './listEntries';
import { ListSkeleton, type SkeletonShape } from './ListSkeleton';

type ItemListProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** When given, items are listed under day headers. */
  getDate?: (item: Item) => DateInput;
  /** A row renders again only when its item or this function changes. Rows are recycled. */
  renderItem: (item: Item) => ReactNode;
  /** Omit it while `header` has content of its own. */
  emptyState?: EmptyStateProps;
  /** Draws each day's rows in one shared card. */
  isGrouped?: boolean;
  isLoading?: boolean;
  skeletonShape?: SkeletonShape;
  /** Replaces an empty list, and follows a list that has items. */
  errorMessage?: string;
  /** Called by pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Defaults to `onRefresh`. */
  onRetry?: () => void;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
  /** Scrolls with the rows, inside the gutters. */
  header?: ReactNode;
  hasFloatingButton?: boolean;
};

const FLOATING_BUTTON_CLEARANCE = 80;
const CONTENT_STYLE = { flexGrow: 1 };
// A new row must appear at the top, not above the viewport.
const VISIBLE_POSITION_OPTIONS = { autoscrollToTopThreshold: 48 };

const DayHeader = styled(Gutter)`
  padding-bottom: 8px;
`;

const Footer = styled(Gutter)<{ $clearance: number }>`
  padding-bottom: ${({ $clearance }) => $clearance + 8}px;
`;

/** The virtualised list behind every list screen. Change its `key` to return to the top. */
export function ItemList<Item>({
  items,
  getKey,
  getDate,
  renderItem,
  emptyState,
  isGrouped = false,
  isLoading = false,
  skeletonShape,
  errorMessage,
  onRefresh,
  onRetry,
  onEndReached,
  isLoadingMore = false,
  header,
  hasFloatingButton = false,
}: ItemListProps<Item>): ReactElement {
  const { colors, maxContentWidth } = useTheme();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const entries = useMemo(
    () => createListEntries(items, getKey, getDate),
    [items, getKey, getDate],
  );

  const renderEntry = useCallback<ListRenderItem<ListEntry<Item>>>(
    ({ item: entry }) =>
      entry.type === 'header' ? (
        <DayHeader>
          <SectionTitle title={entry.title} />
        </DayHeader>
      ) : (
        <ListCell
          item={entry.item}
          renderItem={renderItem}
          isGrouped={isGrouped}
          isFirst={entry.isFirst}
          isLast={entry.isLast}
        />
      ),
    [isGrouped, renderItem],
  );

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  const retryLoading = onRetry ?? refreshItems;

  function renderPlaceholder(): ReactElement | undefined {
    if (isLoading) {
      return (
        <Gutter>
          <ListSkeleton shape={skeletonShape} />
        </Gutter>
      );
    }
    return errorMessage ? (
      <ErrorState message={errorMessage} onRetry={retryLoading} />
    ) : (
      emptyState && <EmptyState {...emptyState} />
    );
  }

  const frameStyle = {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
  } as const;
  return (
    <View style={frameStyle}>
      <FlashList
        tabIndex={0}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.type}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        onEndReached={isLoading || isLoadingMore ? undefined : onEndReached}
        onEndReachedThreshold={1}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={refreshItems}
              tintColor={colors.accent}
              colors={[colors.accent]}
              progressBackgroundColor={colors.surfaceRaised}
            />
          )
        }
        ListHeaderComponent={header ? <Gutter>{header}</Gutter> : null}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          <Footer $clearance={hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : bottomInset}>
            {isLoadingMore && <Spinner label="Loading more" />}
            {errorMessage && items.length > 0 ? (
              <Banner
                message={errorMessage}
                action={{ label: 'Retry', onPress: () => retryLoading() }}
              />
            ) : null}
          </Footer>
        }
      />
    </View>
  );
}
