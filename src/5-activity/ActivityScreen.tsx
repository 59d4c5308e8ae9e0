import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import {
  useExportActivity,
  useExportDeletedFaxes,
  useSettings,
  type ActivityFilter,
  type DeletedFaxFilter,
  type Member,
} from '../api';
import { Banner } from '../components/Banner';
import { Fill } from '../components/Fill';
import { IconButton } from '../components/IconButton';
import { Note } from '../components/Note';
import { OfflineBanner } from '../components/OfflineBanner';
import { Row } from '../components/Row';
import { Gutter } from '../components/screen/Gutter';
import { TabScreen } from '../components/screen/TabScreen';
import { SegmentedControl } from '../components/SegmentedControl';
import { showErrorToast } from '../components/toast/toastQueue';
import { formatDateRange, toTimeBounds, type DateRange } from './dateRange';
import { DeletedLogList } from './DeletedLogList';
import { KindFilterBar, KindFilterButton, type KindFilter } from './KindFilterBar';
import { MemberFilterButton } from './MemberFilterButton';
import { TimelineList } from './TimelineList';
import { usePickDateRange } from './usePickDateRange';

const VIEW_OPTIONS = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'deleted', label: 'Deleted log' },
] as const;

const LogToolbar = styled(Row)`
  padding: 4px ${({ theme }) => theme.gutter}px;
`;

export function ActivityScreen(): ReactElement {
  const canExport = useSettings().data?.downloadsEnabled ?? false;
  const pickDateRange = usePickDateRange();
  const exportActivity = useExportActivity();
  const exportDeletedFaxes = useExportDeletedFaxes();
  const [view, setView] = useState<'timeline' | 'deleted'>('timeline');
  const [group, setGroup] = useState<KindFilter>('all');
  const [actor, setActor] = useState<Member>();
  const [dateRange, setDateRange] = useState<DateRange>();

  const logFilter: DeletedFaxFilter = {
    actorId: actor?.id,
    ...(dateRange && toTimeBounds(dateRange)),
  };
  const timelineFilter: ActivityFilter = {
    ...logFilter,
    group: group === 'all' ? undefined : group,
  };
  const filter = view === 'timeline' ? timelineFilter : logFilter;
  const isFiltered = Object.values(filter).some(Boolean);
  const listProps = { filter, onClearFilters: isFiltered ? clearFilters : undefined };
  const exportMutation = view === 'timeline' ? exportActivity : exportDeletedFaxes;
  const memberButton = <MemberFilterButton actor={actor} onChange={setActor} />;

  function clearFilters(): void {
    setGroup('all');
    setActor(undefined);
    setDateRange(undefined);
  }

  async function changeDateRange(): Promise<void> {
    setDateRange(await pickDateRange(dateRange));
  }

  return (
    <TabScreen
      title="Activity"
      actions={
        <>
          {canExport && (
            <IconButton
              icon={exportMutation.isPending ? 'hourglass-outline' : 'share-outline'}
              label="Export as CSV"
              isDisabled={exportMutation.isPending}
              onPress={() =>
                exportMutation.mutate(filter, { onError: error => showErrorToast(error.message) })
              }
            />
          )}
          {view === 'timeline' && <KindFilterButton value={group} onChange={setGroup} />}
          <IconButton
            icon={dateRange ? 'calendar' : 'calendar-outline'}
            label="Choose dates"
            onPress={changeDateRange}
          />
        </>
      }
    >
      <Gutter>
        <OfflineBanner consequence="Showing saved activity." />
        <SegmentedControl label="Record" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </Gutter>
      {view === 'timeline' ? (
        <KindFilterBar value={group} onChange={setGroup}>
          {memberButton}
        </KindFilterBar>
      ) : (
        <LogToolbar>
          <Fill>
            <Note icon="lock-closed-outline" text="Nobody can edit this log." />
          </Fill>
          {memberButton}
        </LogToolbar>
      )}
      {dateRange && (
        <Gutter>
          <Banner
            icon="calendar-outline"
            tone="accent"
            message={formatDateRange(dateRange)}
            action={{ label: 'Clear', onPress: () => setDateRange(undefined) }}
          />
        </Gutter>
      )}
      {view === 'timeline' ? (
        <TimelineList key={JSON.stringify(filter)} {...listProps} />
      ) : (
        <DeletedLogList key={JSON.stringify(filter)} {...listProps} />
      )}
    </TabScreen>
  );
}
