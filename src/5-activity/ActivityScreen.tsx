import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import {
  useExportActivity,
  useExportDeletedFaxes,
  useSettings,
  type ActivityFilter,
  type AuditEventGroup,
  type DeletedFaxFilter,
  type Member,
} from '../api';
import { Banner } from '../components/Banner';
import { Divider } from '../components/Divider';
import { Fill } from '../components/Fill';
import { FilterBar, type FilterOption } from '../components/FilterBar';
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
import { MemberFilterButton } from './MemberFilterButton';
import { TimelineList } from './TimelineList';
import { usePickDateRange } from './usePickDateRange';

const VIEW_OPTIONS = [
  { value: 'timeline', label: 'Timeline' },
  { value: 'deleted', label: 'Deleted log' },
] as const;

const GROUP_OPTIONS: FilterOption<AuditEventGroup | 'all'>[] = [
  { value: 'all', label: 'All' },
  { value: 'replies', label: 'Replies' },
  { value: 'status', label: 'Status' },
  { value: 'sending', label: 'Sending' },
  { value: 'spam', label: 'Spam' },
  { value: 'team', label: 'Teamwork' },
  { value: 'downloads', label: 'Downloads' },
];

const MemberSlot = styled(Row)`
  max-width: 45%;
  padding-right: ${({ theme }) => theme.gutter}px;
`;

const Separator = styled(Divider)`
  width: 1px;
  height: 36px;
`;

const LogCaption = styled(Gutter)`
  padding-top: 8px;
  padding-bottom: 8px;
`;

export function ActivityScreen(): ReactElement {
  const canExport = useSettings().data?.downloadsEnabled ?? false;
  const pickDateRange = usePickDateRange();
  const exportActivity = useExportActivity();
  const exportDeletedFaxes = useExportDeletedFaxes();
  const [view, setView] = useState<'timeline' | 'deleted'>('timeline');
  const [group, setGroup] = useState<AuditEventGroup | 'all'>('all');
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
      <Row $gap={0}>
        <Fill>
          {view === 'timeline' ? (
            <FilterBar label="Kinds" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
          ) : (
            <LogCaption>
              <Note icon="lock-closed-outline" text="Nobody can edit this log." />
            </LogCaption>
          )}
        </Fill>
        <MemberSlot>
          {view === 'timeline' && <Separator />}
          <MemberFilterButton actor={actor} onChange={setActor} />
        </MemberSlot>
      </Row>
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
